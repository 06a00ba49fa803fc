import {clamp} from '../utils/numbers';
import {clampOffset} from './edits';

/** Returns the 1-based `{line, column}` of `offset`, with columns in code units. */
export function getPosition(document, offset) {
  const lineIndex = document.getLineIndex(offset);
  return {
    line: lineIndex + 1,
    column: offset - document.getLineStart(lineIndex) + 1,
  };
}

/** Parses `120` or `120:8` into `{line, column}`, or returns null. */
export function parsePosition(input) {
  const match = /^\s*(-?\d[\d,]*)\s*(?::\s*(\d*)\s*)?$/.exec(input);
  return (
    match && {
      line: Number(match[1].replace(/,/g, '')),
      column: Number(match[2] || 1),
    }
  );
}

/** A position out of range gives the nearest end of the document or line. */
export function getPositionOffset(document, {line, column}) {
  const lineIndex = clamp(line - 1, 0, document.lineCount - 1);
  const start = document.getLineStart(lineIndex);
  const end = document.getLineEnd(lineIndex);
  return clampOffset(document, clamp(start + column - 1, start, end));
}

/** Returns the offset in `target` with the line and column that `offset` has in `source`. */
export function transferOffset(source, target, offset) {
  return getPositionOffset(target, getPosition(source, offset));
}
