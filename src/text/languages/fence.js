import {getLanguageForFileName} from './catalog';

/** Names without a tokenizer of their own, and the extension that fits them. */
const ALIASES = new Map([
  ['jsonc', 'json'],
  ['json5', 'json'],
  ['xml', 'html'],
  ['svg', 'html'],
]);

/** Returns the language that a code fence's `info` string names, or 'plain'. */
export function getFenceLanguage(info) {
  const name = /\w*/.exec(info.trimStart())[0].toLowerCase();
  return getLanguageForFileName(`.${ALIASES.get(name) ?? name}`);
}
