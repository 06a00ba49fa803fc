import {cssTokenizer} from './css';
import {getFenceLanguage} from './fence';
import {htmlTokenizer} from './html';
import {jsonTokenizer} from './json';
import {readInline} from './markdown_inline';
import {EVERY_LINE} from './scanner';
import {TOKEN} from './tokens';
import {yamlTokenizer} from './yaml';

const FIRST_LINE_STATE = {mode: 'firstLine'};
const TEXT_STATE = {mode: 'text'};
const COMMENT_STATE = {mode: 'comment'};

const FRONT_MATTER_PATTERN = /---\s*$/y;
const INDENT_PATTERN = /\s*/y;
const QUOTE_PATTERN = /(?:>\s*)+/y;
const RULE_PATTERN = /(?:(?:-\s*){3,}|(?:\*\s*){3,}|(?:_\s*){3,}|=+\s*)$/y;
const TABLE_RULE_PATTERN = /(?=[^|]*\|)(?=[^-]*-)[|:\s-]+$/y;
const LIST_MARKER_PATTERN = /(?:[-+*]|\d{1,9}[.)])(?:\s+\[[ xX]\])?(?!\S)/y;
const HEADING_PATTERN = /#{1,6}(?!\S)/y;
const DEFINITION_PATTERN = /\[[^[\]]+\](?=:)/y;
const FENCE_PATTERN = /(`{3,}(?!`)|~{3,}(?!~))([^`]*)$/y;
const FENCE_END_PATTERN = /\s*(`{3,}|~{3,}|-{3})\s*$/y;
const COMMENT_START_PATTERN = /<!--/y;

const codeTokenizer = {
  initialState: null,
  readLine(scanner) {
    scanner.readRest(TOKEN.code);
    return null;
  },
  getStateMarkers: () => [],
};

/** Fenced Markdown carries no state, which keeps fences from nesting. */
const nestedMarkdownTokenizer = {
  ...codeTokenizer,
  readLine(scanner) {
    readText(scanner);
    return null;
  },
};

const FENCE_TOKENIZERS = {
  plain: codeTokenizer,
  markdown: nestedMarkdownTokenizer,
  json: jsonTokenizer,
  yaml: yamlTokenizer,
  html: htmlTokenizer,
  css: cssTokenizer,
};

function createFenceState(fence, language) {
  const innerState = FENCE_TOKENIZERS[language].initialState;
  return {mode: 'fence', fence, language, innerState};
}

function readFirstLine(scanner) {
  return scanner.readPattern(FRONT_MATTER_PATTERN, TOKEN.punctuation)
    ? createFenceState('---', 'yaml')
    : readText(scanner);
}

function readText(scanner) {
  scanner.readPattern(INDENT_PATTERN);
  const isQuote = scanner.readPattern(QUOTE_PATTERN, TOKEN.punctuation);
  if (
    scanner.readPattern(RULE_PATTERN, TOKEN.punctuation) ||
    scanner.readPattern(TABLE_RULE_PATTERN, TOKEN.punctuation)
  ) {
    return TEXT_STATE;
  }
  while (scanner.readPattern(LIST_MARKER_PATTERN, TOKEN.keyword)) {
    scanner.readPattern(INDENT_PATTERN);
  }
  const fenceMatch = !isQuote && scanner.peekMatch(FENCE_PATTERN);
  if (fenceMatch) {
    const [, fence, info] = fenceMatch;
    scanner.readLength(fence.length, TOKEN.punctuation);
    scanner.readRest(TOKEN.keyword);
    return createFenceState(fence, getFenceLanguage(info));
  }
  if (scanner.readPattern(COMMENT_START_PATTERN, TOKEN.comment)) {
    return readComment(scanner);
  }
  if (scanner.readPattern(HEADING_PATTERN, TOKEN.punctuation)) {
    scanner.readPattern(INDENT_PATTERN);
    readInline(scanner, TOKEN.heading);
  } else {
    scanner.readPattern(DEFINITION_PATTERN, TOKEN.link);
    readInline(scanner, isQuote ? TOKEN.muted : null);
  }
  return TEXT_STATE;
}

function readComment(scanner) {
  if (!scanner.readThrough('-->', TOKEN.comment)) {
    return COMMENT_STATE;
  }
  readInline(scanner);
  return TEXT_STATE;
}

function readFence(scanner, state) {
  if (scanner.peekMatch(FENCE_END_PATTERN)?.[1].startsWith(state.fence)) {
    scanner.readRest(TOKEN.punctuation);
    return TEXT_STATE;
  }
  const tokenizer = FENCE_TOKENIZERS[state.language];
  const innerState = tokenizer.readLine(scanner, state.innerState);
  return innerState === state.innerState ? state : {...state, innerState};
}

const MODES = {
  firstLine: {read: readFirstLine, getMarkers: () => EVERY_LINE},
  text: {read: readText, getMarkers: () => ['```', '~~~', '<!--']},
  comment: {read: readComment, getMarkers: () => ['-->']},
  fence: {
    read: readFence,
    getMarkers: ({fence, language, innerState}) => [
      fence,
      ...FENCE_TOKENIZERS[language].getStateMarkers(innerState),
    ],
  },
};

export const markdownTokenizer = {
  initialState: FIRST_LINE_STATE,
  readLine: (scanner, state) => MODES[state.mode].read(scanner, state),
  getStateMarkers: state => MODES[state.mode].getMarkers(state),
};
