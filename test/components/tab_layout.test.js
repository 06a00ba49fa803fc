import {
  getDropIndex,
  getNeighborShift,
} from '../../src/components/tabs/tab_layout';

const WIDTHS = [100, 60, 80];

test.each([
  [0, 29, 0],
  [0, 31, 1],
  [0, 101, 2],
  [0, 999, 2],
  [2, -31, 1],
  [2, -999, 0],
])('drops tab %i, moved by %i, at index %i', (index, translation, expected) => {
  expect(getDropIndex(WIDTHS, index, translation)).toBe(expected);
});

test('slides only the passed tabs aside, by the dragged width', () => {
  expect([1, 2].map(index => getNeighborShift(WIDTHS, index, 0, 1))).toEqual([
    -100, 0,
  ]);
});
