/* Counts are `{wordCount, characterCount, utf8ByteCount}`. */
import {ENCODINGS} from './encoding';
import {countCharacters, findStableBoundary} from './graphemes';
import {LINE_ENDINGS} from './line_endings';

const STEP_LENGTH = 16384;
const WORD = /\S+/g;
const INSIDE_WORD = /^\S\S/;
/** A boundary depends on the code point at each side, of up to 2 code units. */
const BOUNDARY_MARGIN = 2;

/** The counts of whole chunks, which undo and selections find again. */
const chunkCounts = new WeakMap();

function countText(text) {
  return {
    wordCount: text.match(WORD)?.length ?? 0,
    characterCount: countCharacters(text),
    utf8ByteCount: ENCODINGS.utf8.encode(text).length,
  };
}

/** Counts from `from` towards `end`, within one chunk. Returns `{counts, to}`. */
function countStep(document, from, end) {
  const index = document.getChunkIndex(from);
  const chunk = document.chunks[index];
  const chunkEnd = document.chunkOffsets[index] + chunk.text.length;
  const limit = Math.min(chunkEnd, end);
  const to =
    limit - from > STEP_LENGTH
      ? Math.min(findStableBoundary(document, from + STEP_LENGTH, 1), limit)
      : limit;
  if (to - from < chunk.text.length) {
    return {counts: countText(document.slice(from, to)), to};
  }
  if (!chunkCounts.has(chunk)) {
    chunkCounts.set(chunk, countText(chunk.text));
  }
  return {counts: chunkCounts.get(chunk), to};
}

/** Counts `start` to `end` as a text of its own, and yields between steps. */
export function* countRange(document, start, end) {
  const total = {wordCount: 0, characterCount: 0, utf8ByteCount: 0};
  let from = start;
  while (from < end) {
    const {counts, to} = countStep(document, from, end);
    const continuesWord =
      from > start && INSIDE_WORD.test(document.slice(from - 1, from + 1));
    total.wordCount += counts.wordCount - Number(continuesWord);
    total.characterCount += counts.characterCount;
    total.utf8ByteCount += counts.utf8ByteCount;
    from = to;
    yield;
  }
  return total;
}

/**
 * Returns the counts of `document`, given the `counts` of `source` and the
 * changed `range` between the two. It reads only the text around the range.
 */
export function* updateCounts(counts, source, document, range) {
  const start = findStableBoundary(source, range.start - BOUNDARY_MARGIN, -1);
  const rangeEnd = source.length - range.suffixLength;
  const sourceEnd = findStableBoundary(source, rangeEnd + BOUNDARY_MARGIN, 1);
  if (sourceEnd - start > source.length / 2) {
    return yield* countRange(document, 0, document.length);
  }
  const end = sourceEnd + document.length - source.length;
  const removed = yield* countRange(source, start, sourceEnd);
  const added = yield* countRange(document, start, end);
  const update = name => counts[name] - removed[name] + added[name];
  return {
    wordCount: update('wordCount'),
    characterCount: update('characterCount'),
    utf8ByteCount: update('utf8ByteCount'),
  };
}

function countCrlfEndings({lineCount, endingCodes}, {lineEnding, isMixed}) {
  const isCrlfDefault = lineEnding === 'crlf';
  if (!isMixed || endingCodes === null) {
    return isCrlfDefault ? lineCount - 1 : 0;
  }
  const countCode = name =>
    endingCodes.split(LINE_ENDINGS[name].code).length - 1;
  return isCrlfDefault
    ? lineCount - 1 - countCode('lf') - countCode('cr')
    : countCode('crlf');
}

/** Returns the length of `encodeFile({document, format})` without encoding. */
export function getFileByteCount(document, format, {utf8ByteCount}) {
  const {encoding, hasBom} = format;
  const unitCount = encoding === 'utf8' ? utf8ByteCount : document.length;
  const unitSize = encoding.startsWith('utf16') ? 2 : 1;
  return (
    (hasBom ? ENCODINGS[encoding].bom.length : 0) +
    (unitCount + countCrlfEndings(document, format)) * unitSize
  );
}
