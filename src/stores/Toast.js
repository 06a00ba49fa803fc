import {action, makeObservable, observableRef} from 'mobx';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

export class Toast {
  /** `{message, detail, action: {title, onPress}, isPersistent, subject}` or null. */
  current = null;
  timer = null;

  constructor({platform}) {
    this.announce = platform.announce;
    makeObservable(this, {
      current: observableRef,
      show: action,
      dismiss: action,
    });
  }

  /** `subject` is the tab that the toast concerns, if any. */
  show(toast) {
    this.dismiss();
    this.current = toast;
    this.announce([toast.message, toast.detail].filter(Boolean).join('. '));
    if (!toast.isPersistent) {
      this.timer = setTimeout(
        () => this.dismiss(),
        toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
      );
    }
  }

  dismiss() {
    clearTimeout(this.timer);
    this.current = null;
  }

  dismissSubject(subject) {
    if (this.current?.subject === subject) {
      this.dismiss();
    }
  }
}
