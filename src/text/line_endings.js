/*
 * The model holds `\n` only. A file's most frequent ending is its `lineEnding`.
 * A file that mixes endings also has `endingCodes`: one character per newline,
 * which is DEFAULT_CODE or the code of that line's own ending.
 */

export const LINE_ENDINGS = {
  lf: {title: 'LF', separator: '\n', code: 'n'},
  crlf: {title: 'CRLF', separator: '\r\n', code: 'w'},
  cr: {title: 'CR', separator: '\r', code: 'r'},
};

const DEFAULT_CODE = '-';
const SEPARATOR_PATTERN = /\r\n?|\n/g;
const ENDINGS = Object.values(LINE_ENDINGS);

export function normalizeLineEndings(text) {
  return text.split('\r\n').join('\n').split('\r').join('\n');
}

function describeMixedEndings(text) {
  const separators = text.match(SEPARATOR_PATTERN);
  const countEnding = name =>
    separators.filter(value => value === LINE_ENDINGS[name].separator).length;
  const lineEnding = Object.keys(LINE_ENDINGS).reduce((best, name) =>
    countEnding(name) > countEnding(best) ? name : best,
  );
  const codes = Object.fromEntries(
    ENDINGS.map(({separator, code}) => [separator, code]),
  );
  codes[LINE_ENDINGS[lineEnding].separator] = DEFAULT_CODE;
  return {
    lineEnding,
    endingCodes: separators.map(separator => codes[separator]).join(''),
  };
}

/** Returns `{text, lineEnding, endingCodes}`, with `\n` endings in `text`. */
export function parseLineEndings(fileText) {
  if (!fileText.includes('\r')) {
    return {text: fileText, lineEnding: 'lf', endingCodes: null};
  }
  const lineEnding = fileText.includes('\n') ? 'crlf' : 'cr';
  const lines = fileText.split(LINE_ENDINGS[lineEnding].separator);
  if (lines.some(line => line.includes('\r') || line.includes('\n'))) {
    const text = normalizeLineEndings(fileText);
    return {text, ...describeMixedEndings(fileText)};
  }
  return {text: lines.join('\n'), lineEnding, endingCodes: null};
}

/** The inverse of `parseLineEndings`. */
export function restoreLineEndings({text, lineEnding, endingCodes}) {
  const defaultSeparator = LINE_ENDINGS[lineEnding].separator;
  if (endingCodes === null) {
    return lineEnding === 'lf' ? text : text.split('\n').join(defaultSeparator);
  }
  const separators = Object.fromEntries(
    ENDINGS.map(({separator, code}) => [code, separator]),
  );
  separators[DEFAULT_CODE] = defaultSeparator;
  let previousSeparator = '';
  return text
    .split('\n')
    .map((line, index) => {
      const separator = separators[endingCodes[index]] ?? '';
      // CR, an empty line and LF would read back as one CRLF.
      const isAmbiguous =
        previousSeparator === '\r' && line === '' && separator === '\n';
      previousSeparator = isAmbiguous ? '\r' : separator;
      return line + previousSeparator;
    })
    .join('');
}

/** Gives each inserted line the code of a removed line with the same text. */
function matchEndingCodes(removedLines, removedCodes, insertedLines) {
  const codeStacks = new Map();
  for (let index = removedLines.length - 1; index >= 0; index--) {
    const stack = codeStacks.get(removedLines[index]) ?? [];
    stack.push(removedCodes[index]);
    codeStacks.set(removedLines[index], stack);
  }
  return insertedLines
    .map(line => codeStacks.get(line)?.pop() ?? DEFAULT_CODE)
    .join('');
}

/** Returns the `endingCodes` of `document` after `edit`. */
export function spliceEndingCodes(document, {start, end, text}) {
  const {endingCodes} = document;
  const first = document.getLineIndex(start);
  const last = document.getLineIndex(end);
  const insertedLines = text.split('\n').slice(0, -1);
  if (insertedLines.length === last - first) {
    return endingCodes;
  }
  const insertedCodes = matchEndingCodes(
    document.slice(start, end).split('\n').slice(0, -1),
    endingCodes.slice(first, last),
    insertedLines,
  );
  return endingCodes.slice(0, first) + insertedCodes + endingCodes.slice(last);
}
