import {countGraphemes, graphemeSegments} from 'unicode-segmenter/grapheme';
import {clampOffset, isLowSurrogate} from './edits';

/** Characters that can join a neighbour. Any two others never form one grapheme. */
const JOINING_RUN = /[\r\u0300-\uFFFF]+/g;

/** Counts graphemes, and segments only the parts of `text` that need it. */
export function countCharacters(text) {
  let count = text.length;
  JOINING_RUN.lastIndex = 0;
  for (let run; (run = JOINING_RUN.exec(text));) {
    const start = Math.max(run.index - 1, 0);
    const part = text.slice(start, JOINING_RUN.lastIndex + 1);
    count -= part.length - countGraphemes(part);
  }
  return count;
}

/**
 * True if a grapheme ends at `offset` whatever lies beyond the two code points
 * around it: they do not join, and the first does not extend an earlier one.
 */
function isStableBoundary(document, offset) {
  if (isLowSurrogate(document.getCharacter(offset))) {
    return false;
  }
  const start = clampOffset(document, offset - 1);
  const end = clampOffset(document, offset + 2);
  const [first, second] = document.slice(start, end);
  return countGraphemes(`a${first}${second}`) === 3;
}

/** Returns the nearest stable grapheme boundary from `offset`, in `direction` 1 or -1. */
export function findStableBoundary(document, offset, direction) {
  let result = offset;
  while (
    result > 0 &&
    result < document.length &&
    !isStableBoundary(document, result)
  ) {
    result += direction;
  }
  return clampOffset(document, result);
}

/** Returns the grapheme that holds the code unit at `offset`, or '' at the end. */
export function getGraphemeAt(document, offset) {
  const start = findStableBoundary(document, offset, -1);
  const end = findStableBoundary(document, offset + 1, 1);
  for (const {segment, index} of graphemeSegments(document.slice(start, end))) {
    if (start + index + segment.length > offset) {
      return segment;
    }
  }
  return '';
}
