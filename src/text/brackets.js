import {MAX_LINE_LENGTH} from './languages/tokenize';
import {TOKEN} from './languages/tokens';

/** The search ends in the line that is this many code units from the cursor. */
export const MAX_PAIR_DISTANCE = 20000;
/** Most pairs are close, so the search widens to its limit in these steps. */
const SEARCH_DISTANCES = [0, 1000, MAX_PAIR_DISTANCE];

const BRACKET_PAIRS = ['()', '[]', '{}'];
const QUOTES = ['"', "'", '`'];
const LITERAL_TYPES = [TOKEN.string, TOKEN.property, TOKEN.comment];
const PROSE_LANGUAGES = ['plain', 'markdown'];
/** A single quote between two letters is an apostrophe. */
const QUOTATION_PATTERN =
  /"[^"]*"|`[^`]+`|(?<![\p{L}\p{N}])'(?:[^']|(?<=\p{L})'(?=\p{L}))*'(?![\p{L}\p{N}])/gu;

/*
 * A delimiter is `{column, isOpening}`. The next three functions return those
 * of one kind in a tokenized line, from left to right.
 */

function findBrackets({text, tokens}, [opener, closer]) {
  const delimiters = [];
  if (!text.includes(opener) && !text.includes(closer)) {
    return delimiters;
  }
  let index = 0;
  for (let column = 0; column < text.length; column++) {
    const character = text[column];
    if (character === opener || character === closer) {
      while (index < tokens.length && tokens[index + 1] <= column) {
        index += 3;
      }
      const isLiteral =
        tokens[index] <= column && LITERAL_TYPES.includes(tokens[index + 2]);
      if (!isLiteral) {
        delimiters.push({column, isOpening: character === opener});
      }
    }
  }
  return delimiters;
}

function findStringQuotes({quotes}) {
  return quotes;
}

function findProseQuotes({text}) {
  return [...text.matchAll(QUOTATION_PATTERN)].flatMap(match => [
    {column: match.index, isOpening: true},
    {column: match.index + match[0].length - 1, isOpening: false},
  ]);
}

/** Returns `{offset, isOpening}` for each delimiter of the lines that touch `start..end`. */
function collectDelimiters(highlighter, start, end, findDelimiters) {
  const {document} = highlighter;
  const firstLineIndex = document.getLineIndex(Math.max(start, 0));
  const lastLineIndex = document.getLineIndex(Math.min(end, document.length));
  const delimiters = [];
  let lineStart = document.getLineStart(firstLineIndex);
  highlighter.getLines(firstLineIndex, lastLineIndex).forEach(line => {
    // Without tokens, strings cannot be told from code.
    if (line.text.length <= MAX_LINE_LENGTH) {
      findDelimiters(line).forEach(({column, isOpening}) =>
        delimiters.push({offset: lineStart + column, isOpening}),
      );
    }
    lineStart += line.text.length + 1;
  });
  return delimiters;
}

function findDelimiterAt(highlighter, offset, findDelimiters) {
  return collectDelimiters(highlighter, offset, offset, findDelimiters).find(
    delimiter => delimiter.offset === offset,
  );
}

/** Returns the offset of the delimiter that balances `origin`, or null. */
function findPartner(highlighter, origin, findDelimiters) {
  const {offset, isOpening} = origin;
  for (const distance of SEARCH_DISTANCES) {
    const start = isOpening ? offset : offset - distance;
    const end = isOpening ? offset + distance : offset;
    const delimiters = collectDelimiters(
      highlighter,
      start,
      end,
      findDelimiters,
    );
    const candidates = isOpening
      ? delimiters.filter(delimiter => delimiter.offset > offset)
      : delimiters.filter(delimiter => delimiter.offset < offset).reverse();
    let depth = 1;
    for (const candidate of candidates) {
      depth += candidate.isOpening === isOpening ? 1 : -1;
      if (depth === 0) {
        return candidate.offset;
      }
    }
  }
  return null;
}

/** Returns the functions, in order of precedence, that can find `character` as a delimiter. */
function getDelimiterFinders(character, language) {
  const pair = BRACKET_PAIRS.find(
    ([opener, closer]) => character === opener || character === closer,
  );
  if (pair) {
    return [line => findBrackets(line, pair)];
  }
  if (!QUOTES.includes(character)) {
    return [];
  }
  return PROSE_LANGUAGES.includes(language)
    ? [findStringQuotes, findProseQuotes]
    : [findStringQuotes];
}

function findPairAt(highlighter, offset) {
  const {document, language} = highlighter;
  const character = document.getCharacter(offset);
  for (const findDelimiters of getDelimiterFinders(character, language)) {
    const origin = findDelimiterAt(highlighter, offset, findDelimiters);
    if (origin) {
      const partner = findPartner(highlighter, origin, findDelimiters);
      return partner === null
        ? null
        : [Math.min(offset, partner), Math.max(offset, partner)];
    }
  }
  return null;
}

/**
 * Returns the offsets `[opening, closing]` of the brackets or quotes of which one
 * is beside `cursor`, or null. The character before the cursor has precedence.
 */
export function findMatchingPair(highlighter, cursor) {
  return findPairAt(highlighter, cursor - 1) ?? findPairAt(highlighter, cursor);
}
