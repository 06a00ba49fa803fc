import fc from 'fast-check';
import {countGraphemes} from 'unicode-segmenter/grapheme';
import {
  countRange,
  getFileByteCount,
  updateCounts,
} from '../../src/text/counts';
import {TextDocument} from '../../src/text/document';
import {clampSelection, getChangedRange} from '../../src/text/edits';
import {
  changeEncoding,
  changeLineEnding,
  decodeFile,
  encodeFile,
  ENCODINGS,
} from '../../src/text/encoding';
import {LINE_ENDINGS} from '../../src/text/line_endings';
import {runToEnd} from '../support/find';

/** One character of each kind that the grapheme rules distinguish. */
const CHARACTERS = [
  ...'aaa  \n\r\u00A0©é\u0301😀\u200D\u{1F1F5}\u{1F3FD}\u1112\u1161\u0915\u094D\u0600',
];
const texts = options =>
  fc.string({unit: fc.constantFrom(...CHARACTERS), ...options});

function countDocument(document) {
  return runToEnd(countRange(document, 0, document.length));
}

function countText(text) {
  return countDocument(TextDocument.fromText(text));
}

function getExpectedCounts(text) {
  return {
    wordCount: text.split(/\s+/).filter(Boolean).length,
    characterCount: countGraphemes(text),
    utf8ByteCount: Buffer.byteLength(text),
  };
}

test.each([
  ['e\u0301😀', 2],
  ['👩‍👩‍👧', 1],
  ['🇵🇹🇧🇷', 2],
  ['a\nb', 3],
  ['', 0],
])('%j has %i characters', (text, expected) => {
  expect(countText(text).characterCount).toBe(expected);
});

test.each([
  ["it's a-b", 2],
  [' a\tb\n\nc\u00A0d ', 4],
  [' \n', 0],
])('%j has %i words', (text, expected) => {
  expect(countText(text).wordCount).toBe(expected);
});

test('counts part of a word as a word', () => {
  const document = TextDocument.fromText('one two');
  expect(runToEnd(countRange(document, 1, 5)).wordCount).toBe(2);
});

test('counts a long text in steps as it would in one', () => {
  fc.assert(
    fc.property(texts({minLength: 3}), unit => {
      const text = unit.repeat(3000);
      expect(countText(text)).toEqual(getExpectedCounts(text));
    }),
    {numRuns: 40},
  );
});

test('updated counts equal fresh ones', () => {
  const sources = texts({minLength: 40, maxLength: 80});
  const inserts = texts({maxLength: 3});
  fc.assert(
    fc.property(
      sources,
      fc.nat(80),
      fc.nat(4),
      inserts,
      (text, start, length, inserted) => {
        const source = TextDocument.fromText(text);
        const edit = {
          ...clampSelection(source, {start, end: start + length}),
          text: inserted,
        };
        const document = source.replace(edit);
        const range = getChangedRange(source, edit);
        const steps = updateCounts(
          countDocument(source),
          source,
          document,
          range,
        );
        expect(runToEnd(steps)).toEqual(getExpectedCounts(document.getText()));
      },
    ),
    {numRuns: 3000},
  );
});

test('an update in one long line reads only the text around the edit', () => {
  const source = TextDocument.fromText('x'.repeat(100000));
  const edit = {start: 50000, end: 50000, text: ' '};
  const counts = countDocument(source);
  const document = source.replace(edit);
  const slice = jest.spyOn(document, 'slice');
  runToEnd(
    updateCounts(counts, source, document, getChangedRange(source, edit)),
  );
  expect(slice.mock.calls).toEqual([[49998, 50003]]);
});

test('the file size equals the length of the saved bytes', () => {
  const contents = fc.string({
    unit: fc.constantFrom('a', '€', '\n', '\r\n', '\r'),
  });
  const formatChanges = fc.constantFrom(
    ...Object.keys(ENCODINGS).map(id => format => changeEncoding(format, id)),
    ...Object.keys(LINE_ENDINGS).map(
      id => format => changeLineEnding(format, id),
    ),
  );
  const prefixes = fc.constantFrom('', '\uFEFF');
  fc.assert(
    fc.property(
      prefixes,
      contents,
      formatChanges,
      (prefix, content, change) => {
        const {document, format: original} = decodeFile(
          ENCODINGS.utf8.encode(prefix + content),
        );
        const format = change(original);
        expect(
          getFileByteCount(document, format, countDocument(document)),
        ).toBe(encodeFile({document, format}).length);
      },
    ),
    {numRuns: 500},
  );
});
