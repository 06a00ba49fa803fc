const MAX_LINE_COUNT = 500;
const OPENING_LINE = /^---\s*$/;
const CLOSING_LINE = /^(---|\.\.\.)\s*$/;
const FIRST_ENTRY = /^(#|["'\w][^:]*:(\s|$))/;

/** Returns the number of lines of YAML front matter, delimiters included. */
export function getFrontMatterLineCount(document) {
  if (
    !OPENING_LINE.test(document.getLine(0)) ||
    !FIRST_ENTRY.test(document.getLine(1))
  ) {
    return 0;
  }
  const lineCount = Math.min(document.lineCount, MAX_LINE_COUNT);
  for (let lineIndex = 2; lineIndex < lineCount; lineIndex++) {
    if (CLOSING_LINE.test(document.getLine(lineIndex))) {
      return lineIndex + 1;
    }
  }
  return 0;
}
