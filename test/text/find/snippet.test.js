import {TextDocument} from '../../../src/text/document';
import {createSnippet} from '../../../src/text/find/snippet';

const ROW_LENGTH = 9;

function getSnippet(text, start, end) {
  return createSnippet(TextDocument.fromText(text), {start, end}, ROW_LENGTH);
}

test('shows the line of the match without its indentation', () => {
  expect(getSnippet('x\n  a b c\ny', 6, 7)).toEqual({
    line: 2,
    before: 'a ',
    matchText: 'b',
    after: ' c',
  });
});

test('centres a match in a long line', () => {
  expect(getSnippet('0123456789X0123456789', 10, 11).before).toBe('…789');
});

test('fills the row before a match that ends its line', () => {
  expect(getSnippet('0123456789X', 10, 11).before).toBe('…3456789');
});

test('shows a line break in the match as a symbol', () => {
  expect(getSnippet('a\nb', 0, 3).matchText).toBe('a↵b');
});

test('cuts no surrogate pair', () => {
  expect(getSnippet('😀😀😀😀😀X0123456789', 10, 11).before).toBe('…😀😀');
});
