import {escapeRegex} from '../find/pattern';
import {
  createRow,
  MAX_ROW_EDIT_COUNT,
  PREVIEW_ROW_COUNT,
  truncateText,
} from './preview';

/** Joined lines are shortened in the preview, so that several joints show. */
const MAX_JOINED_LINE_LENGTH = 16;

/** A kept delimiter that already ends its line needs no further line break. */
function splitAtDelimiter(text, {delimiter, keepsDelimiter}) {
  return text.split(
    keepsDelimiter
      ? new RegExp(`${escapeRegex(delimiter)}(?!\\n|$)`)
      : delimiter,
  );
}

export function addLineBreaks({text}, values) {
  const parts = splitAtDelimiter(text, values);
  const separator = values.keepsDelimiter ? `${values.delimiter}\n` : '\n';
  return {text: parts.join(separator), count: parts.length - 1};
}

/** Shows the first lines that end in a new line break, numbered as in the result. */
export function previewAddedLineBreaks({text}, values) {
  const {delimiter, keepsDelimiter} = values;
  const parts = splitAtDelimiter(text, values);
  const count = parts.length - 1;
  const rows = [];
  let lineIndex = -1;
  for (const part of parts.slice(0, Math.min(count, PREVIEW_ROW_COUNT))) {
    const partLines = part.split('\n');
    const line = partLines[partLines.length - 1] + delimiter;
    const end = line.length;
    const start = keepsDelimiter ? end : end - delimiter.length;
    lineIndex += partLines.length;
    rows.push(createRow(lineIndex, line, [{start, end, text: '\n'}]));
  }
  if (count < PREVIEW_ROW_COUNT) {
    const [lastLine] = parts[count].split('\n', 1);
    rows.push(createRow(lineIndex + 1, lastLine));
  }
  return {count, totalRowCount: parts.length, rows};
}

export function joinLines({lines}, {delimiter}) {
  return {text: lines.join(delimiter), count: lines.length};
}

export function previewJoinedLines({lines}, {delimiter}) {
  const firstLines = lines
    .slice(0, MAX_ROW_EDIT_COUNT + 1)
    .map(line => truncateText(line, MAX_JOINED_LINE_LENGTH));
  let offset = 0;
  const edits = firstLines.slice(0, -1).map(line => {
    offset += line.length;
    return {start: offset, end: offset, text: delimiter};
  });
  const ellipsis = lines.length > firstLines.length ? '…' : '';
  return {
    count: lines.length > 1 ? lines.length : 0,
    totalRowCount: 1,
    rows: [createRow(0, firstLines.join('') + ellipsis, edits)],
  };
}
