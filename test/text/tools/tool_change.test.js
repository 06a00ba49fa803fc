import {applyTool} from '../../support/tools';

test.each([
  ['with their newline', 0, 4, {start: 0, end: 6}],
  ['without their newline', 0, 3, {start: 0, end: 5}],
])('selected lines stay selected %s', (_, start, end, expectedSelection) => {
  expect(
    applyTool('prefixSuffix', 'a\nb\nc', {prefix: '>'}, {start, end}).selection,
  ).toEqual(expectedSelection);
});

test('a line that becomes empty stays selected', () => {
  expect(
    applyTool('trim', 'a\n \nb', {}, {start: 0, end: 3}).selection,
  ).toEqual({start: 0, end: 3});
});

test('a text tool selects its result', () => {
  expect(
    applyTool('encodeUrl', 'a b', {}, {start: 1, end: 2}).selection,
  ).toEqual({start: 1, end: 4});
});

test('without a selection, the cursor keeps its line and column', () => {
  expect(
    applyTool('reverse', 'abc\nde', {}, {start: 5, end: 5}).selection,
  ).toEqual({start: 4, end: 4});
});

test('a cursor on a removed last line moves to the end', () => {
  expect(
    applyTool('removeDuplicates', 'a\na', {}, {start: 3, end: 3}).selection,
  ).toEqual({start: 1, end: 1});
});
