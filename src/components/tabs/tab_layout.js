/* Geometry of a row of tabs, from their `widths` in order. Also runs on the UI thread. */

export function getTabOffset(widths, index) {
  'worklet';
  return widths.slice(0, index).reduce((sum, width) => sum + width, 0);
}

/** Returns the index at which the tab at `index` lands when moved by `translation`. */
export function getDropIndex(widths, index, translation) {
  'worklet';
  const step = Math.sign(translation);
  let remaining = Math.abs(translation);
  let dropIndex = index;
  while (step !== 0 && remaining > widths[dropIndex + step] / 2) {
    dropIndex += step;
    remaining -= widths[dropIndex];
  }
  return dropIndex;
}

/** Returns how far the tab at `index` slides to make room for the dragged one. */
export function getNeighborShift(widths, index, draggedIndex, dropIndex) {
  'worklet';
  if (index > draggedIndex && index <= dropIndex) {
    return -widths[draggedIndex];
  }
  return index < draggedIndex && index >= dropIndex ? widths[draggedIndex] : 0;
}
