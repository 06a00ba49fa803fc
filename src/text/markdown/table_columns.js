/** A longer cell wraps, unless the table has room to spare. */
const MAX_CELL_LENGTH = 36;
/** A cell of up to this length never wraps. */
const UNWRAPPED_CELL_LENGTH = 16;
/** East Asian characters, which are twice as wide as Latin ones. */
const WIDE_CHARACTER = /[\u2E80-\uD7FF\uF900-\uFFEF]/g;

function getDisplayLength(text) {
  return text.length + (text.match(WIDE_CHARACTER)?.length ?? 0);
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Returns the width of each column of `rows`, which are arrays of cell text.
 * Long columns shrink to fit `availableWidth`, but only as far as stays
 * readable, so the sum can exceed it.
 */
export function getColumnWidths(
  rows,
  {availableWidth, characterWidth, padding},
) {
  const lengths = rows[0].map((_, index) =>
    rows.reduce(
      (longest, row) => Math.max(longest, getDisplayLength(row[index])),
      1,
    ),
  );
  const getWidths = maxLength =>
    lengths.map(length =>
      Math.ceil(Math.min(length, maxLength) * characterWidth + padding),
    );
  let maxLength = MAX_CELL_LENGTH;
  while (
    maxLength > UNWRAPPED_CELL_LENGTH &&
    sumValues(getWidths(maxLength)) > availableWidth
  ) {
    maxLength--;
  }
  return getWidths(maxLength);
}
