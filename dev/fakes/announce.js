/** Speaks through the screen reader, in a browser that has `ariaNotify`. */
export function announce(message) {
  document.ariaNotify?.(message);
}
