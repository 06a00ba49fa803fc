import {getControls, onControlsChange} from '../controls';
import {createEmitter} from '../emitter.mjs';
import {postTask} from '../task_queue';
import {isTextInputFocused} from './focus';

const KEYBOARD_HEIGHT = 336;
const MAX_WINDOW_FRACTION = 0.52;

function getKeyboardHeight() {
  if (!getControls().hasSoftwareKeyboard || !isTextInputFocused()) {
    return 0;
  }
  return Math.min(
    KEYBOARD_HEIGHT,
    Math.round(innerHeight * MAX_WINDOW_FRACTION),
  );
}

/** Draws a block where the software keyboard would cover the window. */
export function createKeyboard() {
  const heightEmitter = createEmitter();
  const block = document.createElement('div');
  block.className = 'system keyboard';
  block.ariaHidden = 'true';
  block.textContent = 'Software keyboard';
  document.body.append(block);
  let height = 0;
  let isShiftDown = false;

  function updateHeight() {
    if (getKeyboardHeight() !== height) {
      height = getKeyboardHeight();
      document.body.style.setProperty('--keyboard-height', `${height}px`);
      heightEmitter.emit(height);
    }
  }

  // The delay keeps the keyboard up while focus moves between two fields.
  for (const type of ['focusin', 'focusout', 'resize']) {
    window.addEventListener(type, () => postTask(updateHeight));
  }
  onControlsChange(updateHeight);
  window.addEventListener(
    'pointerdown',
    event => (isShiftDown = event.shiftKey),
    {capture: true},
  );

  return {
    onChange: heightEmitter.subscribe,
    isShiftDown: async () => isShiftDown,
  };
}
