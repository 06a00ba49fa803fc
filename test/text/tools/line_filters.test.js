import {applyTool} from '../../support/tools';

test('dedupe keeps the first occurrence', () => {
  expect(applyTool('removeDuplicates', 'x\ny\nx')).toMatchObject({
    text: 'x\ny',
    message: 'Removed 1 duplicate line',
  });
});

test('dedupe tells cases apart', () => {
  expect(applyTool('removeDuplicates', 'x\nX').message).toBe(
    'No duplicate lines',
  );
});

test('removes empty lines and lines of whitespace', () => {
  expect(applyTool('removeEmptyLines', '\na\n \t\nb\n').text).toBe('a\nb\n');
});

test.each([
  ['a\n\n\nb', 2, 4, 'a\nb'],
  ['a\n  ', 2, 4, 'a'],
  ['\n\n', 0, 0, ''],
])(
  'leaves no line behind when all of %j at %i..%i is empty',
  (text, start, end, expectedText) => {
    expect(applyTool('removeEmptyLines', text, {}, {start, end}).text).toBe(
      expectedText,
    );
  },
);

test('an empty document has no line to remove', () => {
  expect(applyTool('removeEmptyLines', '').message).toBe('No empty lines');
});
