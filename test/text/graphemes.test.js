import {TextDocument} from '../../src/text/document';
import {getGraphemeAt} from '../../src/text/graphemes';

test.each([
  ['ab', 1, 'b'],
  ['a\nb', 1, '\n'],
  ['e\u0301x', 0, 'e\u0301'],
  ['e\u0301x', 1, 'e\u0301'],
  ['a👩‍👩‍👧b', 4, '👩‍👩‍👧'],
  ['🇵🇹🇧🇷', 4, '🇧🇷'],
  ['a', 1, ''],
  ['', 0, ''],
])('in %j, offset %i is in the grapheme %j', (text, offset, expected) => {
  expect(getGraphemeAt(TextDocument.fromText(text), offset)).toBe(expected);
});
