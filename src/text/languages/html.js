import {cssTokenizer} from './css';
import {EVERY_LINE} from './scanner';
import {TOKEN} from './tokens';

const TEXT_STATE = {mode: 'text'};
const COMMENT_STATE = {mode: 'comment'};
/** The state after the start tag of an element whose content is not HTML. */
const CONTENT_STATES = new Map([
  ['script', {mode: 'script'}],
  ['style', {mode: 'style', cssState: cssTokenizer.initialState}],
]);

const MARKUP_START_PATTERN = /[<&]/g;
const COMMENT_START_PATTERN = /<!--/y;
const TAG_START_PATTERN = /(<[/!?]?)([a-z][\w:.-]*)/iy;
const TAG_END_PATTERN = /[/?]?>/y;
const SCRIPT_END_PATTERN = /<\/script/gi;
const STYLE_END_PATTERN = /<\/style/gi;
const STRING_BODIES = {'"': /[^"]*/y, "'": /[^']*/y};
const TEXT_RULES = [{pattern: /&#?\w+;/y, type: TOKEN.number}];
const TAG_RULES = [
  {pattern: /\s+/y, type: null},
  {pattern: /[=]/y, type: TOKEN.punctuation},
  {pattern: /(?<==)[^\s"'<>]+/y, type: TOKEN.string},
  {pattern: /[^\s"'<>=/?]+/y, type: TOKEN.property},
];

function readText(scanner) {
  scanner.position = scanner.findIndex(MARKUP_START_PATTERN);
  if (scanner.readPattern(COMMENT_START_PATTERN, TOKEN.comment)) {
    return COMMENT_STATE;
  }
  const match = scanner.peekMatch(TAG_START_PATTERN);
  if (!match) {
    scanner.readRule(TEXT_RULES);
    return TEXT_STATE;
  }
  const [, opener, name] = match;
  scanner.readLength(opener.length, TOKEN.punctuation);
  scanner.readLength(name.length, TOKEN.keyword);
  const contentState = opener === '<' && CONTENT_STATES.get(name.toLowerCase());
  return {mode: 'tag', quote: null, nextState: contentState || TEXT_STATE};
}

function readTag(scanner, state) {
  let {quote} = state;
  while (!scanner.isAtEnd()) {
    const character = scanner.peekCharacter();
    if (quote) {
      quote = scanner.readStringRest(quote, TOKEN.string, STRING_BODIES);
    } else if (character === '"' || character === "'") {
      quote = scanner.readString(TOKEN.string, STRING_BODIES);
    } else if (character === '<') {
      // The tag is half typed, and must not swallow the next one.
      return TEXT_STATE;
    } else if (scanner.readPattern(TAG_END_PATTERN, TOKEN.punctuation)) {
      return state.nextState;
    } else {
      scanner.readRule(TAG_RULES);
    }
  }
  return {...state, quote};
}

function readComment(scanner) {
  return scanner.readThrough('-->', TOKEN.comment) ? TEXT_STATE : COMMENT_STATE;
}

function readScript(scanner, state) {
  scanner.position = scanner.findIndex(SCRIPT_END_PATTERN);
  return scanner.isAtEnd() ? state : TEXT_STATE;
}

function readStyle(scanner, state) {
  const length = scanner.findIndex(STYLE_END_PATTERN) - scanner.position;
  const span = scanner.takeSpan(length);
  const cssState = cssTokenizer.readLine(span, state.cssState);
  return scanner.isAtEnd() ? {...state, cssState} : TEXT_STATE;
}

const MODES = {
  text: {read: readText, markers: ['<']},
  tag: {read: readTag, markers: EVERY_LINE},
  comment: {read: readComment, markers: ['-->']},
  script: {read: readScript, markers: ['</']},
  style: {read: readStyle, markers: EVERY_LINE},
};

function readLine(scanner, startState) {
  let state = startState;
  while (!scanner.isAtEnd()) {
    state = MODES[state.mode].read(scanner, state);
  }
  return state;
}

export const htmlTokenizer = {
  initialState: TEXT_STATE,
  readLine,
  getStateMarkers: ({mode}) => MODES[mode].markers,
};
