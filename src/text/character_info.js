// Metro's inline requires load this large table at the first lookup.
import {unicodeAliases, unicodeName, unicodeSequenceName} from 'unicode-name';
import {ENCODINGS} from './encoding';

const SYMBOLS = {' ': '␣', '\t': '⇥', '\n': '↵'};
const DOTTED_CIRCLE = '◌';
const INVISIBLE = new RegExp(
  '^[\\p{Z}\\p{Cc}\\p{Cf}\\u034F\\u115F\\u1160\\u2800\\u3164\\uFE00-\\uFE0F\\uFFA0]+$',
  'u',
);
const LEADING_MARK = new RegExp('^\\p{M}', 'u');
/** The parts of a name that stay in capitals: `CJK`, a code such as `4E2D`, a capital letter and a country. */
const CAPITALS =
  /\bcjk\b|^.|\b[\da-f]*\d[\da-f]*\b|(?<=capital letter ).\b|(?<=^flag:.* )./g;

function formatHex(value, digitCount) {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

/** Turns `LATIN CAPITAL LETTER A` into `Latin capital letter A`. */
function formatName(name) {
  if (name === undefined || name.startsWith('<')) {
    return 'Unnamed character';
  }
  return name.toLowerCase().replace(CAPITALS, part => part.toUpperCase());
}

function describeCodePoint(character) {
  const bytes = Array.from(ENCODINGS.utf8.encode(character));
  return {
    name: formatName(unicodeName(character)),
    codePoint: `U+${formatHex(character.codePointAt(0), 4)}`,
    utf8: bytes.map(byte => formatHex(byte, 2)).join(' '),
  };
}

/** Returns a symbol, or an abbreviation such as `ZWSP`, for a grapheme that draws nothing. */
function getSymbol(grapheme) {
  const [first] = grapheme;
  return SYMBOLS[first] ?? unicodeAliases(first)?.abbreviation?.[0] ?? '␣';
}

/**
 * Returns `{glyph, isInvisible, name, codePoints}`, where each of `codePoints`
 * is `{name, codePoint, utf8}`.
 */
export function describeGrapheme(grapheme) {
  const codePoints = Array.from(grapheme, describeCodePoint);
  const isInvisible = INVISIBLE.test(grapheme);
  const base = LEADING_MARK.test(grapheme) ? DOTTED_CIRCLE : '';
  const [first] = grapheme.normalize('NFC');
  return {
    glyph: isInvisible ? getSymbol(grapheme) : base + grapheme,
    isInvisible,
    name: formatName(unicodeSequenceName(grapheme) ?? unicodeName(first)),
    codePoints,
  };
}
