import {createLines, renderTables} from './support';

const LONG_TABLE = `|name|\n|-|\n${createLines(200, index => `|${index}|`)}`;

test('keeps the alignment of each column', () => {
  const [{alignments}] = renderTables('a|b|c\n-|:-:|-:');
  expect(alignments).toEqual(['left', 'center', 'right']);
});

test('gives HTML only to a cell with formatting', () => {
  expect(renderTables('<a>|*b*\n-|-')[0].rows).toEqual([
    [
      {text: '<a>', html: null},
      {text: 'b', html: '<em>b</em>'},
    ],
  ]);
});

test('fills a short row with empty cells', () => {
  const [{rows}] = renderTables('a|b\n-|-\n|c|');
  expect(rows[1].map(cell => cell.text)).toEqual(['c', '']);
});

test('shows each row of a split table once', () => {
  const rows = renderTables(LONG_TABLE).flatMap(table => table.rows.slice(1));
  expect(rows.map(([cell]) => cell.text).join('\n')).toBe(
    createLines(200, String),
  );
});

test('repeats the header in each part of a split table', () => {
  expect(renderTables(LONG_TABLE)[1].rows[0][0].text).toBe('name');
});
