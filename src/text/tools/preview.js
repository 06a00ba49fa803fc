/*
 * A preview is `{count, rows, totalRowCount}`. `count` is what the tool's
 * messages count, and `rows` are the first of `totalRowCount` lines to show.
 * A row is `{lineIndex, segments}`, with `lineIndex` relative to the target.
 * A segment is `{kind, text}`, where `kind` is `kept`, `added` or `removed`.
 */
import {isLowSurrogate} from '../edits';

export const PREVIEW_ROW_COUNT = 4;
/** More edits than this do not fit in a row. */
export const MAX_ROW_EDIT_COUNT = 12;
const MAX_SEGMENT_LENGTH = 80;

/** Shortens `text` to about `maxLength` code units, with an ellipsis. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const end = isLowSurrogate(text[maxLength]) ? maxLength - 1 : maxLength;
  return `${text.slice(0, end)}…`;
}

export function showWhitespace(text, spaceSymbol = '·') {
  return text
    .replace(/ /g, spaceSymbol)
    .replace(/\t/g, '→')
    .replace(/\n/g, '↵');
}

/** Returns the row that shows `edits`, in ascending order, within `line`. */
export function createRow(lineIndex, line, edits = []) {
  const segments = [];
  const addSegment = (kind, text) =>
    text !== '' &&
    segments.push({kind, text: truncateText(text, MAX_SEGMENT_LENGTH)});
  let offset = 0;
  for (const {start, end, text} of edits.slice(0, MAX_ROW_EDIT_COUNT)) {
    addSegment('kept', line.slice(offset, start));
    addSegment('removed', line.slice(start, end));
    addSegment('added', text);
    offset = end;
  }
  addSegment('kept', line.slice(offset));
  return {lineIndex, segments};
}

/** Returns the rows of the first `lines`, without edits. */
export function createPlainRows(lines) {
  return lines
    .slice(0, PREVIEW_ROW_COUNT)
    .map((line, lineIndex) => createRow(lineIndex, line));
}
