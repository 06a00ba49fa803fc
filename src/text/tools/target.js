import {formatCount, formatNumber} from '../../utils/numbers';
import {isEmptySelection, isSameSelection} from '../edits';
import {getSelectedLineRange} from '../line_range';

/** The empty line after a final newline is left out. An empty document has one line. */
function getDocumentLineRange(document) {
  const hasFinalNewline = document.getCharacter(document.length - 1) === '\n';
  return {
    firstLineIndex: 0,
    lastLineIndex: document.lineCount - (hasFinalNewline ? 2 : 1),
  };
}

/**
 * The part of a document that a tool reads and replaces. `scope` is one of:
 * - `lines`: the lines that the selection touches, or all, without the last newline;
 * - `text`: the selected text, or all;
 * - `cursor`: the selected text, even if it is empty.
 */
export class Target {
  cachedText = null;
  cachedLines = null;

  constructor({document, selection}, scope) {
    this.document = document;
    this.selection = selection;
    this.scope = scope;
    this.isWholeDocument = scope !== 'cursor' && isEmptySelection(selection);
    const {firstLineIndex, lastLineIndex} = this.isWholeDocument
      ? getDocumentLineRange(document)
      : getSelectedLineRange(document, selection);
    this.firstLineIndex = firstLineIndex;
    this.lineCount = lastLineIndex - firstLineIndex + 1;
    if (scope === 'lines') {
      this.start = document.getLineStart(firstLineIndex);
      this.end = document.getLineEnd(lastLineIndex);
    } else {
      this.start = this.isWholeDocument ? 0 : selection.start;
      this.end = this.isWholeDocument ? document.length : selection.end;
    }
  }

  /** True while the target still stands for `state`, so that its lines can be reused. */
  isCurrent({document, selection}) {
    return (
      document === this.document && isSameSelection(selection, this.selection)
    );
  }

  get text() {
    this.cachedText ??= this.document.slice(this.start, this.end);
    return this.cachedText;
  }

  /** Shared between callers, which must not modify it. */
  get lines() {
    this.cachedLines ??= this.text.split('\n');
    return this.cachedLines;
  }
}

/** Returns a caption such as `Lines 5–9`. */
export function describeTarget(target) {
  const {firstLineIndex, lineCount, scope} = target;
  if (target.isWholeDocument) {
    return `Whole document, ${formatCount(lineCount, 'line')}`;
  }
  const first = formatNumber(firstLineIndex + 1);
  const last = formatNumber(firstLineIndex + lineCount);
  const range = lineCount === 1 ? ` ${first}` : `s ${first}–${last}`;
  if (scope === 'lines') {
    return `Line${range}`;
  }
  return isEmptySelection(target.selection)
    ? `At the cursor on line${range}`
    : `Selection on line${range}`;
}
