import {TextDocument} from '../../../src/text/document';
import {describeTarget, Target} from '../../../src/text/tools/target';

function createTarget(scope, start, end) {
  const document = TextDocument.fromText('ab\ncd\nef\n');
  return new Target({document, selection: {start, end}}, scope);
}

test.each([
  ['every line without a selection', 4, 4, 'ab\ncd\nef'],
  ['each line that the selection touches', 1, 4, 'ab\ncd'],
  ['no line that the selection reaches at column 0', 0, 3, 'ab'],
  ['no empty line after the final newline', 6, 9, 'ef'],
])('a line tool takes %s', (_, start, end, expectedText) => {
  expect(createTarget('lines', start, end).text).toBe(expectedText);
});

test.each([
  ['the whole text without a selection', 4, 4, 'ab\ncd\nef\n'],
  ['exactly the selection', 1, 4, 'b\nc'],
])('a text tool takes %s', (_, start, end, expectedText) => {
  expect(createTarget('text', start, end).text).toBe(expectedText);
});

test.each([
  ['lines', 0, 0, 'Whole document, 3 lines'],
  ['lines', 3, 6, 'Line 2'],
  ['lines', 3, 7, 'Lines 2–3'],
  ['text', 1, 4, 'Selection on lines 1–2'],
  ['cursor', 4, 4, 'At the cursor on line 2'],
])('describes the scope %s at %i..%i', (scope, start, end, expectedText) => {
  expect(describeTarget(createTarget(scope, start, end))).toBe(expectedText);
});
