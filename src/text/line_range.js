import {isEmptySelection} from './edits';

/**
 * Returns `{firstLineIndex, lastLineIndex}` for the lines that `selection`
 * touches. A selection that ends at column 0 leaves out that last line.
 */
export function getSelectedLineRange(document, selection) {
  const lastOffset = isEmptySelection(selection)
    ? selection.end
    : selection.end - 1;
  return {
    firstLineIndex: document.getLineIndex(selection.start),
    lastLineIndex: document.getLineIndex(lastOffset),
  };
}

/** Returns the selection of two lines and those between, final newline included. */
export function selectLineRange(document, anchorLineIndex, headLineIndex) {
  return {
    start: document.getLineStart(Math.min(anchorLineIndex, headLineIndex)),
    end: document.getLineStart(Math.max(anchorLineIndex, headLineIndex) + 1),
  };
}
