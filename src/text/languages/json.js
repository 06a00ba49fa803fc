import {TOKEN} from './tokens';

const VALUE_STATE = {isInComment: false};
const COMMENT_STATE = {isInComment: true};

const KEY_PATTERN = /"(?:[^"\\]|\\.)*"\s*:/y;
const COMMENT_START_PATTERN = /\/\*/y;
const RULES = [
  {pattern: /\s+/y, type: null},
  {pattern: /[{}[\],:]+/y, type: TOKEN.punctuation},
  {pattern: /-?\d+(?:\.\d*)?(?:e[+-]?\d+)?/iy, type: TOKEN.number},
  {pattern: /(?:true|false|null)\b/y, type: TOKEN.keyword},
  {pattern: /\/\/.*/sy, type: TOKEN.comment},
  {pattern: /\w+/y, type: null},
];

function readLine(scanner, state) {
  let {isInComment} = state;
  while (!scanner.isAtEnd()) {
    if (isInComment) {
      isInComment = !scanner.readThrough('*/', TOKEN.comment);
    } else if (scanner.peekCharacter() === '"') {
      const isKey = scanner.peekMatch(KEY_PATTERN);
      scanner.readString(isKey ? TOKEN.property : TOKEN.string);
    } else if (scanner.readPattern(COMMENT_START_PATTERN, TOKEN.comment)) {
      isInComment = true;
    } else {
      scanner.readRule(RULES);
    }
  }
  return isInComment ? COMMENT_STATE : VALUE_STATE;
}

/** JSON, with the comments that configuration files use. */
export const jsonTokenizer = {
  initialState: VALUE_STATE,
  readLine,
  getStateMarkers: ({isInComment}) => (isInComment ? ['*/'] : ['/*']),
};
