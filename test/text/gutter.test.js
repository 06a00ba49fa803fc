import {getGutterDigitCount} from '../../src/text/gutter';

test.each([
  [1, 2],
  [99, 2],
  [100, 3],
  [999, 3],
  [1000, 4],
  [9999, 4],
  [10000, 5],
])('reserves room for %i lines in %i digits', (lineCount, expected) => {
  expect(getGutterDigitCount(lineCount)).toBe(expected);
});
