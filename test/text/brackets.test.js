import {findMatchingPair, MAX_PAIR_DISTANCE} from '../../src/text/brackets';
import {TextDocument} from '../../src/text/document';
import {Highlighter} from '../../src/text/highlighter';
import {MAX_LINE_LENGTH} from '../../src/text/languages/tokenize';

/** `source` marks the cursor with `‸`. */
function findPair(language, source) {
  const document = TextDocument.fromText(source.replace('‸', ''));
  return findMatchingPair(
    new Highlighter(language, document),
    source.indexOf('‸'),
  );
}

test.each([
  ['a bracket after the cursor', 'plain', '‸(a)', [0, 2]],
  ['a bracket before the cursor', 'plain', '[a]‸', [0, 2]],
  ['the bracket before the cursor first', 'plain', '()‸[]', [0, 1]],
  ['around nested brackets', 'plain', '(()())‸', [0, 5]],
  ['across lines', 'json', '‸{\n\n}', [0, 3]],
  ['past a bracket in a string', 'json', '‸["]"]', [0, 4]],
  ['past a bracket in a key', 'json', '{"{":1}‸', [0, 6]],
  ['past a bracket in a comment', 'css', '‸{/*\n}*/}', [0, 7]],
  ['in a code fence', 'markdown', '```js\n‸{}', [6, 7]],
  ['the quotes of a string', 'json', '["a", ‸"b"]', [6, 8]],
  ['past an escaped quote', 'json', '"\\""‸', [0, 3]],
  ['quotes across lines', 'html', '<a b="c\nd‸">', [5, 9]],
  ['quotes in prose', 'plain', '"a" "b"‸', [4, 6]],
  ['single quotes around an apostrophe', 'plain', "‸'it's'", [0, 5]],
  ['the backticks of a code span', 'markdown', '‸`a`', [0, 2]],
])('matches %s', (_name, language, source, expected) => {
  expect(findPair(language, source)).toEqual(expected);
});

test.each([
  ['away from a bracket', 'plain', '(a‸b)'],
  ['in an empty document', 'plain', '‸'],
  ['for an unbalanced bracket', 'plain', '‸(()'],
  ['for a bracket in a string', 'json', '"(‸a" )'],
  ['for an open string', 'json', '‸"a\n"b"'],
  ['for an apostrophe in prose', 'plain', "it‸'s Ana's"],
  ['for an apostrophe in YAML', 'yaml', "note: it‸'s 'fine'"],
  [
    'past the search limit',
    'plain',
    `‸(${'\n'.repeat(MAX_PAIR_DISTANCE + 1)})`,
  ],
  ['in a line without tokens', 'json', `‸[]${' '.repeat(MAX_LINE_LENGTH)}`],
])('finds no pair %s', (_name, language, source) => {
  expect(findPair(language, source)).toBeNull();
});
