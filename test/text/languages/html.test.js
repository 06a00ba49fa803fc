import {getTokenTexts} from '../../support/highlighting';

test.each([
  ['marks tag names', '<p>a</p>', 'keyword', ['p', 'p']],
  ['marks quoted and bare values', '<a b="c" d=e>', 'string', ['"c"', 'e']],
  ['carries a tag across lines', '<a\n  b\n>c', 'property', ['b']],
  ['carries a value across lines', '<a b="c\n>d">', 'string', ['"c', '>d"']],
  [
    'carries a comment across lines',
    '<!-- a\n<b> -->',
    'comment',
    ['<!-- a', '<b> -->'],
  ],
  ['marks entities', 'a &amp; b & c', 'number', ['&amp;']],
  ['starts no string in text', "<p>it's</p>", 'string', []],
  [
    'highlights a style element as CSS',
    '<STYLE>\na {top: 0}\n</style>b: c;',
    'property',
    ['top'],
  ],
  [
    'ends a style element inside a CSS comment',
    '<style>/*</style>',
    'comment',
    ['/*'],
  ],
  [
    'finds no tags in a script',
    '<script>\na<b\n</script>',
    'keyword',
    ['script', 'script'],
  ],
  ['ends a half-typed tag at the next one', '<a\n<b>', 'keyword', ['a', 'b']],
])('%s', (_name, source, typeName, expected) => {
  expect(getTokenTexts('html', source, typeName)).toEqual(expected);
});
