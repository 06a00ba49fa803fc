import {getColumnWidths} from '../../../src/text/markdown/table_columns';

function getWidths(rows, availableWidth) {
  return getColumnWidths(rows, {availableWidth, characterWidth: 1, padding: 2});
}

test('fits each column to its longest cell', () => {
  expect(
    getWidths(
      [
        ['a', 'bb'],
        ['ccc', ''],
      ],
      100,
    ),
  ).toEqual([5, 4]);
});

test('narrows a long column to the available width', () => {
  expect(getWidths([['a', 'b'.repeat(30)]], 25)).toEqual([3, 22]);
});

test('overflows rather than squeezing a column', () => {
  expect(getWidths([['a'.repeat(30), 'b'.repeat(10)]], 5)).toEqual([18, 12]);
});

test('counts an East Asian character twice', () => {
  expect(getWidths([['東京']], 100)).toEqual([6]);
});
