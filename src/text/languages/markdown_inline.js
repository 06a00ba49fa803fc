import {htmlTokenizer} from './html';
import {TOKEN} from './tokens';

/*
 * The content of each span pattern stops at the next delimiter of its kind, so
 * that a line full of unclosed delimiters takes linear time.
 */
const MARKUP_START_PATTERN = /[\\`*_~[<|]|!\[|\bhttps?:\/\//g;
const ESCAPE_PATTERN = /\\[!-/:-@[-`{-~]/y;
const CODE_PATTERN = /(`{1,3})(?!`).*?[^`]\1(?!`)/y;
const URL_PATTERN =
  /https?:\/\/[^\s<>()]*[^\s<>().,;:!?*_]|<\w+[:@][^\s<>]*>|https?:/y;
const FOOTNOTE_PATTERN = /\[\^[\w-]+\]/y;
const TAG_PATTERN = /<(?:\/?[a-z][\w-]*(?:[\s/][^<>]*)?>|!--[^<]*?-->)/iy;
const PIPE_PATTERN = /\|/y;
const LITERAL_PATTERN = /`+|./sy;

/** Each pattern captures an opener, the content and a closer. */
const SPANS = [
  {
    pattern:
      /(!?\[)((?:[^[\]]|\[[^[\]]*\])*)(\](?:\((?:[^()]|\([^()]*\))*\)|\[[^[\]]*\]))/y,
    type: TOKEN.link,
  },
  {pattern: /(\*\*\*)(?!\s)([^*]*[^\s*])(\*\*\*)/y, type: TOKEN.strong},
  {
    pattern: /(\*\*)(?![\s*])((?:[^*]|\*(?!\*))+\*?)(?<!\s)(\*\*)/y,
    type: TOKEN.strong,
  },
  {
    pattern: /(?<![\w\u00C0-\u024F])(__)(?!\s)([^_]*[^\s_])(__)(?!\w)/y,
    type: TOKEN.strong,
  },
  {pattern: /(\*)(?!\s)([^*]*[^\s*])(\*)/y, type: TOKEN.emphasis},
  {
    pattern: /(?<![\w\u00C0-\u024F])(_)(?!\s)([^_]*[^\s_])(_)(?!\w)/y,
    type: TOKEN.emphasis,
  },
  {pattern: /(~~)(?!\s)([^~]*[^\s~])(~~)/y, type: TOKEN.muted},
];

function readSpan(scanner, {pattern, type}, textType) {
  const match = scanner.peekMatch(pattern);
  if (!match) {
    return false;
  }
  const [, opener, content, closer] = match;
  const keepsTextType = textType === TOKEN.heading || textType === TOKEN.link;
  scanner.readLength(opener.length, TOKEN.punctuation);
  readInline(scanner.takeSpan(content.length), keepsTextType ? textType : type);
  scanner.readLength(closer.length, TOKEN.punctuation);
  return true;
}

function readTag(scanner) {
  const match = scanner.peekMatch(TAG_PATTERN);
  if (match) {
    const span = scanner.takeSpan(match[0].length);
    htmlTokenizer.readLine(span, htmlTokenizer.initialState);
  }
  return match !== null;
}

function readMarkup(scanner, textType) {
  return (
    scanner.readPattern(ESCAPE_PATTERN, textType) ||
    scanner.readPattern(CODE_PATTERN, TOKEN.code) ||
    scanner.readPattern(PIPE_PATTERN, TOKEN.punctuation) ||
    scanner.readPattern(URL_PATTERN, TOKEN.link) ||
    scanner.readPattern(FOOTNOTE_PATTERN, TOKEN.link) ||
    SPANS.some(span => readSpan(scanner, span, textType)) ||
    readTag(scanner)
  );
}

/** Consumes the rest of `scanner`. Text outside any markup gets `textType`. */
export function readInline(scanner, textType = null) {
  while (!scanner.isAtEnd()) {
    const length = scanner.findIndex(MARKUP_START_PATTERN) - scanner.position;
    scanner.readLength(length, textType);
    if (!scanner.isAtEnd() && !readMarkup(scanner, textType)) {
      scanner.readPattern(LITERAL_PATTERN, textType);
    }
  }
}
