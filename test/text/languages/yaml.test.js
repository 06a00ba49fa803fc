import {getTokenTexts} from '../../support/highlighting';

test.each([
  [
    'starts no string at an apostrophe',
    "note: it's fine\nnext: it's",
    'string',
    [],
  ],
  ['marks keys', 'a b: 1\n- "c": 2', 'property', ['a b', '"c"']],
  ['finds no key in a URL', '- https://a.example', 'property', []],
  ['marks only whole numbers', 'a: 1.5\nb: 1 day', 'number', ['1.5']],
  [
    'marks constants, anchors and aliases',
    'a: &b true\nc: *b',
    'keyword',
    ['&b', 'true', '*b'],
  ],
  ['starts a comment only after a space', 'a: b#c # d', 'comment', ['# d']],
  [
    'reads a block scalar until the indent ends',
    'a: |\n  b: 1\n\n  # c\nd: 2',
    'string',
    ['  b: 1', '  # c'],
  ],
  [
    'ends a block scalar at a sibling key in a list',
    '- a: >-\n    b\n  c: 1',
    'property',
    ['a', 'c'],
  ],
  [
    'carries a string across lines',
    'a: "b\n  c: d"',
    'string',
    ['"b', '  c: d"'],
  ],
  [
    'ends a half-typed string at the next key',
    'a: "b\nc: 1',
    'property',
    ['a', 'c'],
  ],
  [
    'keeps a doubled quote inside a string',
    "a: 'it''s' # b",
    'string',
    ["'it''s'"],
  ],
  [
    'carries a flow collection across lines',
    'a: [\n  1, 2\n]',
    'number',
    ['1', '2'],
  ],
])('%s', (_name, source, typeName, expected) => {
  expect(getTokenTexts('yaml', source, typeName)).toEqual(expected);
});
