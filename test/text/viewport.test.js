import {TextDocument} from '../../src/text/document';
import {createViewport, findLineIndexAt} from '../../src/text/viewport';

/** Returns the viewport of rows that start at `offsets`, each 10 points high. */
function createRows(text, offsets) {
  const fragments = offsets.map((offset, index) => ({
    offset,
    top: index * 10,
    height: 10,
    baseline: 8,
  }));
  return createViewport(TextDocument.fromText(text), {
    fragments,
    endOffset: text.length,
  });
}

test('groups the rows of a wrapped line', () => {
  expect(createRows('aaaa\nb', [0, 2, 5]).lines).toEqual([
    {lineIndex: 0, top: 0, bottom: 20, baseline: 8},
    {lineIndex: 1, top: 20, bottom: 30, baseline: 28},
  ]);
});

test('has no baseline for a line that starts above the rows', () => {
  expect(createRows('aaaa\nb', [2, 5]).lines[0].baseline).toBeNull();
});

test('includes the empty line after a final newline', () => {
  expect(createRows('a\n', [0, 2]).lines[1].lineIndex).toBe(1);
});

test('has one line for an empty document', () => {
  expect(createRows('', [0]).lines).toEqual([
    {lineIndex: 0, top: 0, bottom: 10, baseline: 8},
  ]);
});

test.each([
  [-5, 0],
  [15, 0],
  [25, 1],
  [500, 1],
])('finds at y = %i the line %i', (y, expected) => {
  expect(findLineIndexAt(createRows('aaaa\nb', [0, 2, 5]), y)).toBe(expected);
});
