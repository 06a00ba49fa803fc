import {validateDelimiter} from './fields';

const QUOTE = '"';

/** Returns the index of the field's closing quote, or -1. `""` is an escaped quote. */
function findClosingQuote(line, openingIndex) {
  let index = line.indexOf(QUOTE, openingIndex + 1);
  while (index !== -1 && line[index + 1] === QUOTE) {
    index = line.indexOf(QUOTE, index + 2);
  }
  return index;
}

/**
 * Reads the field at `offset`. Returns the `{start, end}` of its value, which
 * leaves out enclosing quotes, and `nextOffset`, which is -1 for the last field.
 */
function readField(line, offset, delimiter) {
  let openingIndex = offset;
  while (
    line[openingIndex] === ' ' &&
    !line.startsWith(delimiter, openingIndex)
  ) {
    openingIndex++;
  }
  const closingIndex =
    line[openingIndex] === QUOTE && !delimiter.includes(QUOTE)
      ? findClosingQuote(line, openingIndex)
      : -1;
  const delimiterIndex = line.indexOf(
    delimiter,
    closingIndex === -1 ? offset : closingIndex + 1,
  );
  const end = delimiterIndex === -1 ? line.length : delimiterIndex;
  const isQuoted = closingIndex !== -1 && closingIndex === end - 1;
  return {
    start: isQuoted ? openingIndex + 1 : offset,
    end: isQuoted ? closingIndex : end,
    isQuoted,
    nextOffset: delimiterIndex === -1 ? -1 : end + delimiter.length,
  };
}

/** Returns the field with the 1-based `columnNumber`, or null in a short row. */
function findField(line, delimiter, columnNumber) {
  let field = readField(line, 0, delimiter);
  for (let number = 1; number < columnNumber; number++) {
    if (field.nextOffset === -1) {
      return null;
    }
    field = readField(line, field.nextOffset, delimiter);
  }
  return field;
}

function getExtractionEdits(line, field) {
  const edits = [{start: 0, end: field.start, text: ''}];
  let index = field.isQuoted ? line.indexOf(QUOTE, field.start) : field.end;
  while (index < field.end) {
    edits.push({start: index, end: index + 1, text: ''});
    index = line.indexOf(QUOTE, index + 2);
  }
  edits.push({start: field.end, end: line.length, text: ''});
  return edits;
}

export function createColumnRule({delimiter, column}) {
  const columnNumber = Number(column);
  const isSingleValue = line =>
    columnNumber === 1 && readField(line, 0, delimiter).end === line.length;
  return {
    matches: line => line !== '' && !isSingleValue(line),
    getEdits: line => {
      const field = findField(line, delimiter, columnNumber);
      return field
        ? getExtractionEdits(line, field)
        : [{start: 0, end: line.length, text: ''}];
    },
  };
}

export function validateColumn(values) {
  return Number(values.column) < 1
    ? 'Type a column number from 1'
    : validateDelimiter(values);
}
