import {describeGrapheme} from '../../src/text/character_info';

test('describes each code point of a grapheme', () => {
  expect(describeGrapheme('e\u0301').codePoints).toEqual([
    {name: 'Latin small letter e', codePoint: 'U+0065', utf8: '65'},
    {name: 'Combining acute accent', codePoint: 'U+0301', utf8: 'CC 81'},
  ]);
});

test('describes a surrogate pair as one code point', () => {
  expect(describeGrapheme('😀').codePoints).toEqual([
    {name: 'Grinning face', codePoint: 'U+1F600', utf8: 'F0 9F 98 80'},
  ]);
});

test.each([
  ['É', 'Latin capital letter E with acute'],
  ['e\u0301', 'Latin small letter e with acute'],
  ['中', 'CJK unified ideograph-4E2D'],
  ['\n', 'Line feed'],
  ['👩‍👩‍👧', 'Family: woman, woman, girl'],
  ['🇳🇿', 'Flag: New Zealand'],
  ['\uE000', 'Unnamed character'],
])('names %j %j', (grapheme, expected) => {
  expect(describeGrapheme(grapheme).name).toBe(expected);
});

test.each([
  [' ', '␣'],
  ['\t', '⇥'],
  ['\n', '↵'],
  ['\u00A0', 'NBSP'],
  ['\u200B', 'ZWSP'],
  ['\0', 'NUL'],
  ['\u2003', '␣'],
  ['\u0301', '◌\u0301'],
])('shows %j as %j', (grapheme, expected) => {
  expect(describeGrapheme(grapheme).glyph).toBe(expected);
});
