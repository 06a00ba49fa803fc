import {EVERY_LINE} from './scanner';
import {TOKEN} from './tokens';

const COMMENT_START_PATTERN = /\/\*/y;
const TERMINATOR_PATTERN = /[{};]/y;
const AT_RULE_PATTERN = /@[\w-]+/y;
const URL_START_PATTERN = /url(?=\((?!\s*["']))/iy;
const URL_BODY_PATTERN = /[^)]*/y;
const NAME_AND_COLON_PATTERN = /([\w-]+)\s*:(\S?)/y;
const STATEMENT_END_PATTERN = /[{};]/g;

const SELECTOR_RULES = [
  {pattern: /\s+/y, type: null},
  {pattern: /\d{1,3}(?:\.\d{1,9})?%/y, type: TOKEN.number},
  {pattern: /::?[\w-]+/y, type: TOKEN.number},
  {pattern: /[.#]*[\w\u0080-\uFFFF-]+|[.#&*]+/y, type: TOKEN.keyword},
  {pattern: /[,>+~()[\]=^$|:]/y, type: TOKEN.punctuation},
];
const VALUE_RULES = [
  {pattern: /\s+/y, type: null},
  {pattern: /#\w+|[+-]?\.?\d[\d.]*(?:%|[a-z]*)/iy, type: TOKEN.number},
  {pattern: /--[\w-]*|[\w-]+(?=:)/y, type: TOKEN.property},
  {pattern: /!\w+|[\w-]+(?=\()/y, type: TOKEN.keyword},
  {pattern: /[\w-]+/y, type: null},
  {pattern: /[,:/()[\]*+<>=]/y, type: TOKEN.punctuation},
];

/**
 * Consumes the name of a declaration, if the statement is one. With nested
 * rules only its end tells `a:hover {` from `color:red;`.
 */
function readPropertyName(scanner) {
  const match = scanner.peekMatch(NAME_AND_COLON_PATTERN);
  if (!match) {
    return false;
  }
  const terminator = scanner.text[scanner.findIndex(STATEMENT_END_PATTERN)];
  const isDeclaration = terminator ? terminator !== '{' : match[2] === '';
  if (isDeclaration) {
    scanner.readLength(match[1].length, TOKEN.property);
  }
  return isDeclaration;
}

/** Consumes one token, and returns the next context: `start`, `selector` or `value`. */
function readToken(scanner, context) {
  const character = scanner.peekCharacter();
  if (scanner.readPattern(TERMINATOR_PATTERN, TOKEN.punctuation)) {
    return 'start';
  }
  if (context === 'start' && character.trim() !== '') {
    return scanner.readPattern(AT_RULE_PATTERN, TOKEN.keyword) ||
      readPropertyName(scanner)
      ? 'value'
      : 'selector';
  }
  if (character === '"' || character === "'") {
    scanner.readString(TOKEN.string);
  } else if (scanner.readPattern(URL_START_PATTERN, TOKEN.keyword)) {
    scanner.readLength(1, TOKEN.punctuation);
    scanner.readPattern(URL_BODY_PATTERN, TOKEN.string);
  } else {
    scanner.readRule(context === 'value' ? VALUE_RULES : SELECTOR_RULES);
  }
  return context;
}

function readLine(scanner, state) {
  let {isInComment} = state;
  let context = state.isInValue ? 'value' : 'start';
  while (!scanner.isAtEnd()) {
    if (isInComment) {
      isInComment = !scanner.readThrough('*/', TOKEN.comment);
    } else if (scanner.readPattern(COMMENT_START_PATTERN, TOKEN.comment)) {
      isInComment = true;
    } else {
      context = readToken(scanner, context);
    }
  }
  const isInValue = context === 'value';
  return isInComment === state.isInComment && isInValue === state.isInValue
    ? state
    : {isInComment, isInValue};
}

function getStateMarkers({isInComment, isInValue}) {
  if (isInComment) {
    return ['*/'];
  }
  return isInValue ? EVERY_LINE : [':', '@', '/*'];
}

export const cssTokenizer = {
  initialState: {isInComment: false, isInValue: false},
  readLine,
  getStateMarkers,
};
