import {action, computed, makeObservable, observableRef} from 'mobx';

/** Below this, the height is that of a hardware keyboard's shortcut bar. */
const MIN_SOFTWARE_KEYBOARD_HEIGHT = 120;

export class Keyboard {
  /** The points at the bottom of the window that the keyboard covers. */
  height = 0;

  constructor({platform}) {
    makeObservable(this, {height: observableRef, isVisible: computed});
    platform.keyboard.onChange(
      action(height => {
        this.height = height;
      }),
    );
  }

  get isVisible() {
    return this.height >= MIN_SOFTWARE_KEYBOARD_HEIGHT;
  }
}
