import {createCursor, isEmptySelection} from './edits';
import {getSelectedLineRange} from './line_range';

export function getIndentation(line) {
  return /^[ \t]*/.exec(line)[0];
}

export function getIndentUnit({insertSpaces, tabWidth}) {
  return insertSpaces ? ' '.repeat(tabWidth) : '\t';
}

/** Returns the number of spaces from the end of `lineHead` to the next tab stop. */
export function getTabStopDistance(lineHead, tabWidth) {
  // A tab character ends on a tab stop, so only the text after it counts.
  const column = lineHead.length - lineHead.lastIndexOf('\t') - 1;
  return tabWidth - (column % tabWidth);
}

/** Rewrites the start of each selected line, and keeps the selection on its text. */
function reindentLines({document, selection}, reindentLine) {
  const {firstLineIndex, lastLineIndex} = getSelectedLineRange(
    document,
    selection,
  );
  const lines = document.getLines(firstLineIndex, lastLineIndex);
  const newLines = lines.map(reindentLine);
  const edit = {
    start: document.getLineStart(firstLineIndex),
    end: document.getLineEnd(lastLineIndex),
    text: newLines.join('\n'),
  };
  const growth = edit.text.length - (edit.end - edit.start);
  if (growth === 0) {
    return null;
  }
  const firstLineGrowth = newLines[0].length - lines[0].length;
  const start =
    selection.start === edit.start
      ? edit.start
      : Math.max(selection.start + firstLineGrowth, edit.start);
  const lastLineStart =
    edit.start + edit.text.length - newLines[newLines.length - 1].length;
  return {
    edit,
    selection: isEmptySelection(selection)
      ? createCursor(start)
      : {start, end: Math.max(selection.end + growth, lastLineStart)},
    keepsScrollPosition: true,
  };
}

/** Returns the change that indents the selected lines, empty ones aside. */
export function indentLines(state, options) {
  const unit = getIndentUnit(options);
  return reindentLines(state, line => (line === '' ? line : unit + line));
}

export function outdentLines(state, {tabWidth}) {
  const unitPattern = new RegExp(
    `^(?: {0,${tabWidth - 1}}\t| {1,${tabWidth}})`,
  );
  return reindentLines(state, line => line.replace(unitPattern, ''));
}
