const LONG_PRESS_MS = 300;

/**
 * On the device, a tab's long press wins over its scroll view. A browser starts
 * scrolling and cancels the press, unless the move is prevented.
 */
export function preventScrollAfterLongPress() {
  let startTime = 0;
  let isLongPress = null;
  document.addEventListener('touchstart', event => {
    startTime = event.timeStamp;
    isLongPress = null;
  });
  document.addEventListener(
    'touchmove',
    event => {
      isLongPress ??= event.timeStamp - startTime >= LONG_PRESS_MS;
      if (isLongPress && event.target.closest('[role=tablist]')) {
        event.preventDefault();
      }
    },
    {passive: false},
  );
}
