import {action, computed, makeObservable, observableRef} from 'mobx';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

/**
 * A toast is `{message, detail, action: {title, onPress}, isPersistent, subject}`.
 * A later toast replaces a timed one, and only covers a persistent one.
 */
export class Toast {
  timedToast = null;
  /** At most one per subject, latest last. */
  persistentToasts = [];
  timer = null;

  constructor({platform}) {
    this.announce = platform.announce;
    makeObservable(this, {
      timedToast: observableRef,
      persistentToasts: observableRef,
      current: computed,
      show: action,
      dismiss: action,
      dismissSubject: action,
      dismissTimedToast: action,
    });
  }

  /** The toast on screen, or null. */
  get current() {
    return this.timedToast ?? this.persistentToasts.at(-1) ?? null;
  }

  /** `subject` is the tab that the toast concerns, if any. */
  show(toast) {
    this.dismissTimedToast();
    this.announce([toast.message, toast.detail].filter(Boolean).join('. '));
    if (toast.isPersistent) {
      this.dismissSubject(toast.subject);
      this.persistentToasts = [...this.persistentToasts, toast];
    } else {
      this.timedToast = toast;
      this.timer = setTimeout(
        () => this.dismissTimedToast(),
        toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
      );
    }
  }

  /** Dismisses the toast on screen. */
  dismiss() {
    if (this.timedToast) {
      this.dismissTimedToast();
    } else {
      this.persistentToasts = this.persistentToasts.slice(0, -1);
    }
  }

  dismissSubject(subject) {
    if (this.timedToast?.subject === subject) {
      this.dismissTimedToast();
    }
    this.persistentToasts = this.persistentToasts.filter(
      toast => toast.subject !== subject,
    );
  }

  dismissTimedToast() {
    clearTimeout(this.timer);
    this.timedToast = null;
  }
}
