/** A browser keeps these keys with ⌘ or Ctrl, so Alt stands for ⌘. */
const RESERVED_KEYS = ['w', 't', 'n'];

const PUNCTUATION_KEYS = {
  BracketLeft: '[',
  BracketRight: ']',
  Comma: ',',
  Period: '.',
  Slash: '/',
  Backslash: '\\',
  Minus: '-',
  Equal: '=',
};

/** Returns the key without Shift and Option, which both change `event.key`. */
function getBaseKey({code, key}) {
  const character = /^(?:Key|Digit)(.)$/.exec(code)?.[1];
  return (PUNCTUATION_KEYS[code] ?? character ?? key).toLowerCase();
}

/** Returns whether the keyboard `event` is a press of `shortcut`. */
export function matchesShortcut(event, {key, modifiers}) {
  const isBaseKey = getBaseKey(event) === key;
  if (!isBaseKey && event.key !== key) {
    return false;
  }
  // A symbol such as `+` needs Shift without naming it.
  if (isBaseKey && event.shiftKey !== modifiers.includes('shift')) {
    return false;
  }
  const [command, option, control] = ['command', 'option', 'control'].map(
    name => modifiers.includes(name),
  );
  const isPressed = (metaKey, ctrlKey, altKey) =>
    event.metaKey === metaKey &&
    event.ctrlKey === ctrlKey &&
    event.altKey === altKey;

  if (isPressed(command, control, option)) {
    return true;
  }
  return (
    command &&
    !control &&
    (isPressed(false, true, option) ||
      (RESERVED_KEYS.includes(key) && !option && isPressed(false, false, true)))
  );
}
