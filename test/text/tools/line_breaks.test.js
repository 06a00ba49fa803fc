import {applyTool, getPreview} from '../../support/tools';

test('replaces each delimiter with a line break', () => {
  expect(applyTool('addLineBreaks', 'a,b,c\n')).toMatchObject({
    text: 'a\nb\nc\n',
    message: 'Added 2 line breaks',
  });
});

test('keeps the delimiter when asked', () => {
  expect(
    applyTool('addLineBreaks', 'a|b', {delimiter: '|', keepsDelimiter: true})
      .text,
  ).toBe('a|\nb');
});

test('adds no break after a kept delimiter that ends its line', () => {
  expect(
    applyTool('addLineBreaks', 'a,\nb,c,', {keepsDelimiter: true}).text,
  ).toBe('a,\nb,\nc,');
});

test('numbers the preview as the result', () => {
  expect(getPreview('addLineBreaks', 'x\na,b\ny').rows).toEqual([
    '2 a{-,}{+\n}',
    '3 b',
  ]);
});

test.each([
  [', ', 'a, b\n'],
  ['', 'ab\n'],
  ['$&', 'a$&b\n'],
])(
  'joins lines with %j and keeps the final newline',
  (delimiter, expectedText) => {
    expect(applyTool('removeLineBreaks', 'a\nb\n', {delimiter}).text).toBe(
      expectedText,
    );
  },
);

test('previews joined lines in one row', () => {
  expect(getPreview('removeLineBreaks', 'a\nb\nc').rows).toEqual([
    '1 a{+,}b{+,}c',
  ]);
});
