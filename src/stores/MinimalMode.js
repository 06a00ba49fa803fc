import {action, computed, makeObservable, observableRef, reaction} from 'mobx';

const EXIT_CONTROL_DURATION_MS = 5000;

/** The editor without its toolbar, tab bar, gutter and status line. */
export class MinimalMode {
  isExitControlVisible = false;
  timer = null;

  constructor({platform, settings, workspace, panels, toast}) {
    this.settings = settings;
    this.workspace = workspace;
    makeObservable(this, {
      isExitControlVisible: observableRef,
      isActive: computed,
      setExitControlVisible: action,
    });
    reaction(
      () => this.isActive,
      isActive => platform.setTopEdgeDeferred(isActive),
    );
    reaction(
      () => this.isActive && !panels.isOpen('settings'),
      isOnScreen => {
        // A save failure outranks the hint.
        if (isOnScreen && !toast.current?.isPersistent) {
          toast.show({
            message: platform.isDesktop
              ? 'To exit, point at the top edge or press ⌘⇧M'
              : 'To exit, swipe down from the top or press ⌘⇧M',
            subject: this,
          });
        } else {
          toast.dismissSubject(this);
        }
      },
    );
  }

  get isActive() {
    return this.settings.values.minimalMode && this.workspace.tabs.length > 0;
  }

  /** Enters the mode; inside it, shows the exit control; with that shown, exits. */
  advance() {
    if (!this.isActive) {
      this.settings.setValue('minimalMode', true);
    } else if (this.isExitControlVisible) {
      this.exit();
    } else {
      this.setExitControlVisible(true);
    }
  }

  exit() {
    this.setExitControlVisible(false);
    this.settings.setValue('minimalMode', false);
  }

  setExitControlVisible(isVisible) {
    clearTimeout(this.timer);
    this.isExitControlVisible = isVisible;
    if (isVisible) {
      this.timer = setTimeout(
        () => this.setExitControlVisible(false),
        EXIT_CONTROL_DURATION_MS,
      );
    }
  }
}
