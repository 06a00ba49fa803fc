import {formatRecentDate} from '../../src/utils/dates';

const MONDAY = new Date(2027, 0, 11, 15, 0).getTime();

test('shows the time for today', () => {
  expect(formatRecentDate(new Date(2027, 0, 11, 9, 12), MONDAY)).toMatch(
    /9.12/,
  );
});

test.each([
  [new Date(2027, 0, 10), 'Yesterday'],
  [new Date(2027, 0, 8), 'Friday'],
  [new Date(2027, 0, 3), '3 Jan'],
  [new Date(2026, 11, 24), '24 Dec 2026'],
])('shows %s as %s', (date, expected) => {
  expect(formatRecentDate(date, MONDAY)).toBe(expected);
});
