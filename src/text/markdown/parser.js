import MarkdownIt from 'markdown-it';

const MAX_LINE_LENGTH = 10000;
const EMBEDDED_DATA = /;base64,[A-Za-z0-9+/=]+/g;

/** Raw HTML is off, so the renderer escapes it. */
export function createParser() {
  const parser = new MarkdownIt({html: false, linkify: true});
  // Every destination parses as a link; `isOpenableUrl` decides which ones open.
  parser.validateLink = () => true;
  return parser;
}

const blockParser = createParser();

/** Returns `{tokens, references}` for `source`, without parsing inline content. */
export function parseBlockTokens(source) {
  const tokens = [];
  const environment = {};
  blockParser.block.parse(source, blockParser, environment, tokens);
  return {tokens, references: environment.references ?? null};
}

/** Bounds the cost of one line. An embedded image keeps its syntax, without its data. */
export function limitLineLength(line) {
  if (line.length <= MAX_LINE_LENGTH) {
    return line;
  }
  const text = line.replace(EMBEDDED_DATA, '');
  return text.length <= MAX_LINE_LENGTH
    ? text
    : `${text.slice(0, MAX_LINE_LENGTH).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/**
 * Sets `meta.number` on each item of an ordered list. The first items take
 * their numbers from `initialNumbers`, and later ones count on.
 */
export function numberListItems(tokens, initialNumbers) {
  const nextNumbers = [];
  let itemCount = 0;
  for (const token of tokens) {
    if (token.type === 'ordered_list_open') {
      nextNumbers[token.level + 1] = Number(token.attrGet('start') ?? 1);
    } else if (token.type === 'list_item_open' && token.info !== '') {
      const number = initialNumbers[itemCount++] ?? nextNumbers[token.level];
      token.meta = {number};
      nextNumbers[token.level] = number + 1;
    }
  }
}
