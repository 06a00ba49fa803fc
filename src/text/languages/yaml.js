import {ESCAPED_STRING_BODIES, EVERY_LINE} from './scanner';
import {TOKEN} from './tokens';

/**
 * In any other state a value is open. It continues on the lines that are
 * indented past `parentColumn`, the column of its key or dash.
 */
const ROOT_STATE = {
  parentColumn: -1,
  flowDepth: 0,
  quote: null,
  isBlockScalar: false,
};
const ROOT_MARKERS = ['|', '>', '"', "'", '[', '{'];

const STRING_BODIES = {...ESCAPED_STRING_BODIES, "'": /(?:[^']+|'')*/y};
const DOCUMENT_MARKER_PATTERN = /(?:---|\.\.\.)(?!\S)/y;
const ENTRY_PATTERN = /[-?](?!\S)/y;
const BLOCK_SCALAR_PATTERN = /[|>][+\d-]{0,2}(?=\s*$|\s+#)/y;
const QUOTED_KEY_PATTERN = /(?:"(?:[^"\\]|\\.)*"|'(?:[^']|'')*')\s*:/y;
const COLON_PATTERN = /\s*:/y;
const BLOCK_PLAIN_PATTERN = /(?:[^\s:]|:(?=\S)|\s+(?=[^\s#:]|:\S))+/y;
const FLOW_PLAIN_PATTERN =
  /(?:[^\s:,[\]{}]|:(?=[^\s,[\]{}])|\s+(?=[^\s#:,[\]{}]))+/y;
const NUMBER_PATTERN =
  /^[+-]?(?:\d[\d_]*(?:\.\d*)?(?:e[+-]?\d+)?|\.\d+|0x[\da-f]+|0o\d+|\.inf|\.nan)$/i;
const CONSTANT_PATTERN = /^(?:true|false|null|~)$/i;
const RULES = [
  {pattern: /\s+/y, type: null},
  {pattern: /#.*/sy, type: TOKEN.comment},
  {pattern: /[:,]/y, type: TOKEN.punctuation},
  {pattern: /[&*!%][^\s,[\]{}]*/y, type: TOKEN.keyword},
];
const RULE_START_PATTERN = /[\s#:,&*!%]/;

function getScalarType(text) {
  if (NUMBER_PATTERN.test(text)) {
    return TOKEN.number;
  }
  return CONSTANT_PATTERN.test(text) ? TOKEN.keyword : null;
}

/** Consumes a quoted or plain scalar, and returns whether it is a key. */
function readScalar(scanner, state) {
  if (STRING_BODIES[scanner.peekCharacter()]) {
    const isKey = scanner.peekMatch(QUOTED_KEY_PATTERN) !== null;
    const type = isKey ? TOKEN.property : TOKEN.string;
    state.quote = scanner.readString(type, STRING_BODIES);
    return isKey;
  }
  const [text] = scanner.peekMatch(
    state.flowDepth > 0 ? FLOW_PLAIN_PATTERN : BLOCK_PLAIN_PATTERN,
  );
  const span = scanner.takeSpan(text.length);
  const isKey = scanner.peekMatch(COLON_PATTERN) !== null;
  span.readRest(isKey ? TOKEN.property : getScalarType(text));
  return isKey;
}

/** Consumes one token, and updates `state`. */
function readToken(scanner, state) {
  const column = scanner.position;
  const character = scanner.peekCharacter();
  const isInFlow = state.flowDepth > 0;
  if (RULE_START_PATTERN.test(character)) {
    scanner.readRule(RULES);
  } else if ('[{'.includes(character)) {
    scanner.readLength(1, TOKEN.punctuation);
    state.flowDepth++;
  } else if (isInFlow && ']}'.includes(character)) {
    scanner.readLength(1, TOKEN.punctuation);
    state.flowDepth--;
  } else if (isInFlow) {
    readScalar(scanner, state);
  } else if (scanner.readPattern(BLOCK_SCALAR_PATTERN, TOKEN.keyword)) {
    state.isBlockScalar = true;
  } else if (
    scanner.readPattern(ENTRY_PATTERN, TOKEN.punctuation) ||
    readScalar(scanner, state)
  ) {
    state.parentColumn = column;
  }
}

function readLine(scanner, startState) {
  const indent = scanner.text.search(/\S/);
  if (indent === -1) {
    return startState;
  }
  const isMarker = scanner.readPattern(
    DOCUMENT_MARKER_PATTERN,
    TOKEN.punctuation,
  );
  const isContinuation =
    !isMarker &&
    isValueOpen(startState) &&
    (indent > startState.parentColumn ||
      (startState.flowDepth > 0 && ']}#'.includes(scanner.text[indent])));
  if (isContinuation && startState.isBlockScalar) {
    scanner.readRest(TOKEN.string);
    return startState;
  }
  const state = isContinuation
    ? {...startState}
    : {...ROOT_STATE, parentColumn: indent - 1};
  if (state.quote) {
    const {quote} = state;
    state.quote = scanner.readStringRest(quote, TOKEN.string, STRING_BODIES);
  }
  while (!scanner.isAtEnd()) {
    readToken(scanner, state);
  }
  return isValueOpen(state) ? state : ROOT_STATE;
}

function isValueOpen({flowDepth, quote, isBlockScalar}) {
  return flowDepth > 0 || quote !== null || isBlockScalar;
}

export const yamlTokenizer = {
  initialState: ROOT_STATE,
  readLine,
  getStateMarkers: state => (isValueOpen(state) ? EVERY_LINE : ROOT_MARKERS),
};
