import {applyTool, getPreview} from '../../support/tools';

test.each([
  ['keeps the final newline', 'z\ny\n', 'y\nz\n'],
  ['adds no final newline', 'b\na', 'a\nb'],
  ['ignores case', 'B\na', 'a\nB'],
  ['follows the locale', 'z\né\ne', 'e\né\nz'],
  ['is stable', 'b\nA\na\nA', 'A\na\nA\nb'],
])('sort %s', (_, text, expectedText) => {
  expect(applyTool('sort', text).text).toBe(expectedText);
});

test('descending sort is stable', () => {
  expect(applyTool('sort', 'a\nA\nb', {order: 'descending'}).text).toBe(
    'b\na\nA',
  );
});

test('sort leaves out the line that the selection reaches at column 0', () => {
  expect(applyTool('sort', 'c\nb\na', {}, {start: 0, end: 4}).text).toBe(
    'b\nc\na',
  );
});

test('the sort preview shows the first lines of the result', () => {
  expect(getPreview('sort', 'f\nB\ne\nb\nd\na').rows).toEqual([
    '1 a',
    '2 B',
    '3 b',
    '4 d',
  ]);
});

test('the sort preview detects sorted lines', () => {
  expect(getPreview('sort', 'a\nb').reason).toBe('Already in this order');
});

test('reverse keeps the final newline', () => {
  expect(applyTool('reverse', 'a\nb\n').text).toBe('b\na\n');
});
