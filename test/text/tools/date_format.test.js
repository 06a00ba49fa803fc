import {formatDate} from '../../../src/text/tools/date_format';
import {applyTool} from '../../support/tools';

const time = new Date(2027, 0, 4, 15, 7, 9).getTime();

test.each([
  ['yyyy-MM-dd HH:mm', '2027-01-04 15:07'],
  ['YYYY-MM-DD', '2027-01-04'],
  ['EEEE d MMMM yy', 'Monday 4 January 27'],
  ['h:mm:ss a', '3:07:09 PM'],
  ["'day' d 'o''clock' ''yy", "day 4 o'clock '27"],
  ['[dd] T $&', '[04] T $&'],
  ["dd 'unclosed", '04 unclosed'],
])('formats %s', (pattern, expectedText) => {
  expect(formatDate(time, pattern)).toBe(expectedText);
});

test('inserts the date at the cursor, which follows it', () => {
  expect(
    applyTool('insertDate', 'ab', {time}, {start: 1, end: 1}),
  ).toMatchObject({
    text: 'a2027-01-04 15:07b',
    selection: {start: 17, end: 17},
  });
});

test('replaces a selection, as typing does', () => {
  expect(
    applyTool('insertDate', 'abc', {time, dateFormat: 'yy'}, {start: 1, end: 2})
      .text,
  ).toBe('a27c');
});
