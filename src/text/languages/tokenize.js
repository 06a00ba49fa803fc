/*
 * A tokenizer is `{initialState, readLine, getStateMarkers}`.
 * - A state is an immutable JSON value: what one line passes to the next.
 * - `readLine(scanner, state)` consumes a line and returns the next state.
 * - `getStateMarkers(state)` returns strings. A line that contains none of
 *   them leaves `state` as it is.
 */
import {cssTokenizer} from './css';
import {htmlTokenizer} from './html';
import {jsonTokenizer} from './json';
import {markdownTokenizer} from './markdown';
import {Scanner} from './scanner';
import {yamlTokenizer} from './yaml';

/** A longer line has no tokens, and passes its state on unchanged. */
export const MAX_LINE_LENGTH = 10000;

const plainTokenizer = {
  initialState: {},
  readLine: (_scanner, state) => state,
  getStateMarkers: () => [],
};

export const TOKENIZERS = {
  plain: plainTokenizer,
  markdown: markdownTokenizer,
  json: jsonTokenizer,
  yaml: yamlTokenizer,
  html: htmlTokenizer,
  css: cssTokenizer,
};

/** Returns `{text, tokens, quotes, endState}`: see `Scanner`. */
export function tokenizeLine(tokenizer, text, state) {
  const scanner = new Scanner(text);
  const endState =
    text.length > MAX_LINE_LENGTH ? state : tokenizer.readLine(scanner, state);
  return {text, tokens: scanner.tokens, quotes: scanner.quotes, endState};
}

/** Returns the result of `tokenizeLine` for each line of `text`. */
export function tokenizeText(language, text) {
  const tokenizer = TOKENIZERS[language];
  let state = tokenizer.initialState;
  return text.split('\n').map(lineText => {
    const line = tokenizeLine(tokenizer, lineText, state);
    state = line.endState;
    return line;
  });
}

/** Returns `[{text, type}]` that covers `text`, with a null type outside tokens. */
export function splitIntoSpans(language, text) {
  const spans = [];
  let offset = 0;
  let lineStart = 0;
  const addSpan = (end, type) => {
    if (end > offset) {
      spans.push({text: text.slice(offset, end), type});
      offset = end;
    }
  };
  for (const line of tokenizeText(language, text)) {
    const {tokens} = line;
    for (let index = 0; index < tokens.length; index += 3) {
      addSpan(lineStart + tokens[index], null);
      addSpan(lineStart + tokens[index + 1], tokens[index + 2]);
    }
    lineStart += line.text.length + 1;
  }
  addSpan(text.length, null);
  return spans;
}
