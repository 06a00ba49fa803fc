import {createCursor, isEmptySelection, isSameSelection} from './edits';
import {getIndentation, getIndentUnit, getTabStopDistance} from './indent';

const BRACKET_PAIRS = {'(': ')', '[': ']', '{': '}'};
const QUOTE_PAIRS = {'"': '"', "'": "'", '`': '`'};
const PAIRS = {...BRACKET_PAIRS, ...QUOTE_PAIRS};
const CLOSERS = Object.values(PAIRS);
// A surrogate counts as a letter, as it is tested one code unit at a time.
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}\p{M}_\uD800-\uDFFF]/u;
const MAX_CONTEXT_LENGTH = 1000;

function isWordCharacter(character) {
  return WORD_CHARACTER_PATTERN.test(character);
}

/** Replaces `start..end` with `head + tail`, and puts the cursor between them. */
function insertAroundCursor({start, end}, head, tail = '') {
  return {
    edit: {start, end, text: head + tail},
    selection: createCursor(start + head.length),
  };
}

/** Returns the text of the line before `offset`, cut to MAX_CONTEXT_LENGTH. */
function getLineHead(document, offset) {
  const lineStart = document.getLineStart(document.getLineIndex(offset));
  return document.slice(
    Math.max(lineStart, offset - MAX_CONTEXT_LENGTH),
    offset,
  );
}

function getNewlineAid(document, edit, options) {
  const lineStart = document.getLineStart(document.getLineIndex(edit.start));
  const indentation = getIndentation(
    document.slice(
      lineStart,
      Math.min(edit.start, lineStart + MAX_CONTEXT_LENGTH),
    ),
  );
  const lastCharacter = getLineHead(document, edit.start).trimEnd().slice(-1);
  const closer = BRACKET_PAIRS[lastCharacter];
  const isYaml = options.language === 'yaml';
  if (!closer && !(isYaml && lastCharacter === ':')) {
    return indentation ? insertAroundCursor(edit, `\n${indentation}`) : null;
  }
  // YAML forbids tab characters in indentation.
  const unit = getIndentUnit(
    isYaml ? {...options, insertSpaces: true} : options,
  );
  const isInPair = closer === document.getCharacter(edit.end);
  return insertAroundCursor(
    edit,
    `\n${indentation}${unit}`,
    isInPair ? `\n${indentation}` : '',
  );
}

function getTabAid(document, edit, {insertSpaces, tabWidth}) {
  if (!insertSpaces) {
    return null;
  }
  const lineHead = getLineHead(document, edit.start);
  return insertAroundCursor(
    edit,
    ' '.repeat(getTabStopDistance(lineHead, tabWidth)),
  );
}

function getPairDeletionAid(document, {start, end}) {
  const isEmptyPair =
    PAIRS[document.getCharacter(start)] === document.getCharacter(end);
  return isEmptyPair ? insertAroundCursor({start, end: end + 1}, '') : null;
}

function getWrapAid(document, {start, end, text: opener}) {
  const text = opener + document.slice(start, end) + PAIRS[opener];
  return {
    edit: {start, end, text},
    selection: {start: start + 1, end: end + 1},
  };
}

function getPairAid(document, edit) {
  const {start, end, text} = edit;
  if (start < end) {
    return PAIRS[text] ? getWrapAid(document, edit) : null;
  }
  const nextCharacter = document.getCharacter(end);
  if (text === nextCharacter && CLOSERS.includes(text)) {
    return insertAroundCursor({start, end: end + 1}, text);
  }
  if (!PAIRS[text] || isWordCharacter(nextCharacter)) {
    return null;
  }
  // A quote after a letter is an apostrophe or a closer, and one after its own
  // kind continues a run such as a code fence.
  const previousCharacter = document.getCharacter(start - 1);
  const isLiteralQuote =
    QUOTE_PAIRS[text] &&
    (isWordCharacter(previousCharacter) ||
      previousCharacter === text ||
      previousCharacter === '\\' ||
      hasOpenQuote(getLineHead(document, start), text));
  return isLiteralQuote ? null : insertAroundCursor(edit, text, PAIRS[text]);
}

/** Apostrophes make the count of single quotes meaningless. */
function hasOpenQuote(lineHead, quote) {
  return quote !== "'" && lineHead.split(quote).length % 2 === 0;
}

/**
 * Returns the `{edit, selection}` that a keystroke's `edit` should have been,
 * or null. `options` is `{language, autoClose, insertSpaces, tabWidth}`.
 */
export function getTypingAid({document, selection}, edit, options) {
  const isBackspace =
    edit.text === '' &&
    isEmptySelection(selection) &&
    edit.end === selection.end &&
    edit.end - edit.start === 1;
  if (isBackspace) {
    return options.autoClose ? getPairDeletionAid(document, edit) : null;
  }
  if (edit.text.length !== 1 || !isSameSelection(edit, selection)) {
    return null;
  }
  if (edit.text === '\n') {
    return getNewlineAid(document, edit, options);
  }
  if (edit.text === '\t') {
    return getTabAid(document, edit, options);
  }
  return options.autoClose ? getPairAid(document, edit) : null;
}
