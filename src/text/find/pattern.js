import {isLowSurrogate} from '../edits';

/** The most characters that one regex step skips in a bounded search. */
const PROBE_LENGTH = 1024;
const WORD_CLASS = '[\\p{L}\\p{M}\\p{N}_]';
const INSIDE_WORD_SOURCE = `(?<=${WORD_CLASS})${WORD_CLASS}`;
const INSIDE_WORD = new RegExp(INSIDE_WORD_SOURCE, 'uy');
const HALF_PAIR_AT_EDGE = /^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/;

/** Regex syntax that might match a newline. A false positive only costs time. */
const NEWLINE_SYNTAX = /[\0-\n]|\\[sWDnpPxuc\d]|\\[tb]-|\[\^|\(\?[im]*s/;

export function escapeRegex(text) {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** The flag `u` keeps surrogate pairs whole, but forbids syntax such as `\"` or a lone `{`. */
function compileRegex(source, flags) {
  try {
    return new RegExp(source, `${flags}u`);
  } catch {
    return new RegExp(source, flags);
  }
}

/** Returns the pattern of a find query. Throws a SyntaxError for an invalid regex. */
export function compilePattern({text, caseSensitive, wholeWord, regex}) {
  const flags = caseSensitive ? 'm' : 'im';
  const base = regex
    ? compileRegex(text, flags)
    : new RegExp(escapeRegex(text), flags);
  // The assertion lets `cat|cats` backtrack to the alternative that ends a word.
  const source =
    wholeWord && base.unicode
      ? `(?:${base.source})(?!${INSIDE_WORD_SOURCE})`
      : base.source;
  const isMultiline = regex ? NEWLINE_SYNTAX.test(text) : text.includes('\n');
  const probeSource = `[\\s\\S]{0,${PROBE_LENGTH}}?(?=${source})`;
  return {
    expression: new RegExp(source, `${base.flags}g`),
    /** Set if a match can span lines. It ends at the next match, if that is near. */
    probe: isMultiline ? new RegExp(probeSource, `${base.flags}y`) : null,
    isRegex: regex,
    isWholeWord: wholeWord,
    canSplitPair: regex ? !base.unicode : HALF_PAIR_AT_EDGE.test(text),
    /** Set if every match is this very text. */
    exactText: caseSensitive && !regex ? text : null,
    /** Maps a chunk to its matches, unless a match can span lines. */
    chunkMatches: new WeakMap(),
  };
}

function isInsideWord(text, offset) {
  INSIDE_WORD.lastIndex = offset;
  return INSIDE_WORD.test(text);
}

function isAcceptable({isWholeWord, canSplitPair}, match, end) {
  const {input, index} = match;
  return !(
    isLowSurrogate(input.charAt(index)) ||
    (canSplitPair && match.some(group => HALF_PAIR_AT_EDGE.test(group))) ||
    (isWholeWord && (isInsideWord(input, index) || isInsideWord(input, end)))
  );
}

function getNextCodePointOffset(text, offset) {
  return offset + (isLowSurrogate(text.charAt(offset + 1)) ? 2 : 1);
}

/** Returns the start of the first match from `from`, or `to` if none starts before it. */
function probeMatchStart(probe, text, from, to) {
  for (let offset = from; offset < to; offset += PROBE_LENGTH) {
    probe.lastIndex = offset;
    if (probe.test(text)) {
      return probe.lastIndex;
    }
  }
  return to;
}

/**
 * Calls `visit(match, start, end)` for each match that starts at or after
 * `from` and before `to`, until it returns false. A pattern that can span lines
 * is not tried much beyond `to`, which keeps the call short in a long `text`.
 */
export function forEachMatch(pattern, text, from, to, visit) {
  const {expression, isWholeWord, canSplitPair} = pattern;
  const probe = to <= text.length ? pattern.probe : null;
  const needsCheck = isWholeWord || canSplitPair;
  let offset = from;
  while (offset < to) {
    if (probe) {
      offset = probeMatchStart(probe, text, offset, to);
    }
    expression.lastIndex = offset;
    const match = offset < to ? expression.exec(text) : null;
    if (match === null || match.index >= to) {
      return;
    }
    const start = match.index;
    const end = expression.lastIndex;
    const isMatch =
      (end > start && !needsCheck) || isAcceptable(pattern, match, end);
    if (isMatch && visit(match, start, end) === false) {
      return;
    }
    offset =
      isMatch && end > start
        ? end
        : getNextCodePointOffset(text, Math.max(start, offset));
  }
}
