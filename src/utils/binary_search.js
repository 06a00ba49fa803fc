/**
 * Returns the index of the last element of the ascending array `values` that
 * is at most `target`, or 0 if there is none.
 */
export function findFloorIndex(values, target) {
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    // eslint-disable-next-line no-bitwise
    const middle = (low + high + 1) >> 1;
    if (values[middle] <= target) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
