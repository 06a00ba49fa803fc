export function isTextInputFocused() {
  return document.activeElement.matches(
    'textarea, input:not([type=checkbox], [type=radio]), [contenteditable=true]',
  );
}

/** On the device, a tap on anything but text leaves the keyboard focus alone. */
export function keepFocusOnTap() {
  document.addEventListener(
    'mousedown',
    event => {
      const isText =
        event.target.closest('input, textarea, .cm-editor') !== null ||
        getComputedStyle(event.target).userSelect === 'text';
      if (!isText) {
        event.preventDefault();
      }
    },
    {capture: true},
  );
}
