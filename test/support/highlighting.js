import fc from 'fast-check';
import {splitIntoSpans} from '../../src/text/languages/tokenize';
import {TOKEN} from '../../src/text/languages/tokens';

const FRAGMENTS = [
  ...'\n\n\n\n  \t"\'`*_~#>|-:,;=&!?@%/\\<[](){}.a1é😀\r\u2028\u00A0',
  ...['\n```', '\n```json\n', '\n```css\n', '\n```html\n', '\n~~~yaml\n'],
  ...['\n```md\n', '\n```\n', '---\n', '**', '~~', '](', 'http://', '\n  '],
  ...['/*', '*/', '//', '<!--', '-->', '<a ', '</a>', 'url(', 'true'],
  ...['<style>', '</style>', '<script>', '</script>', 'key: ', '- ', ': |\n'],
];

/** Broken text that is dense in the syntax of every language. */
export const sourceArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), {maxLength: 60, size: 'max'})
  .map(fragments => fragments.join(''));

/** Returns the text of each token of `source` whose type is named `typeName`. */
export function getTokenTexts(language, source, typeName) {
  return splitIntoSpans(language, source)
    .filter(span => span.type === TOKEN[typeName])
    .map(span => span.text);
}
