import fc from 'fast-check';
import {TextDocument} from '../../src/text/document';
import {
  applyToString,
  createTextArbitrary,
  resolveEdit,
} from '../support/arbitraries';

const LONG_LINE = 'x'.repeat(5000);
const textArbitrary = createTextArbitrary([
  'a',
  '\n',
  LONG_LINE,
  `${LONG_LINE}\n`,
]);
const editsArbitrary = fc.array(
  fc.record({first: fc.nat(), second: fc.nat(), text: textArbitrary}),
  {maxLength: 5},
);

/** Checks `predicate(document, text)` on randomly edited documents of several chunks. */
function checkEditedDocuments(predicate) {
  fc.assert(
    fc.property(textArbitrary, editsArbitrary, (initialText, edits) => {
      let text = initialText;
      let document = TextDocument.fromText(text);
      for (const parameters of edits) {
        const edit = resolveEdit(text.length, parameters);
        text = applyToString(text, edit);
        document = document.replace(edit);
      }
      predicate(document, text);
    }),
  );
}

test('edits as a string does', () => {
  checkEditedDocuments((document, text) =>
    expect(document.getText()).toBe(text),
  );
});

test('has the lines of its text', () => {
  checkEditedDocuments((document, text) => {
    const lines = Array.from({length: document.lineCount}, (_, index) =>
      document.getLine(index),
    );
    expect(lines).toEqual(text.split('\n'));
  });
});

test('finds each line from its start and its end', () => {
  checkEditedDocuments(document => {
    for (let index = 0; index < document.lineCount; index++) {
      expect(document.getLineIndex(document.getLineStart(index))).toBe(index);
      expect(document.getLineIndex(document.getLineEnd(index))).toBe(index);
    }
  });
});

test('equals a fresh document of the same text, however it is chunked', () => {
  checkEditedDocuments((document, text) =>
    expect(document.hasSameText(TextDocument.fromText(text))).toBe(true),
  );
});

test('differs from a document of the same length with one other character', () => {
  const document = TextDocument.fromText('line\n'.repeat(10000));
  const edited = document.replace({start: 30000, end: 30001, text: 'L'});
  expect(edited.hasSameText(document)).toBe(false);
});

test('rebuilds one chunk for a keystroke', () => {
  const document = TextDocument.fromText('line\n'.repeat(100000));
  const edited = document.replace({start: 250000, end: 250000, text: 'a'});
  const newChunks = edited.chunks.filter(
    chunk => !document.chunks.includes(chunk),
  );
  expect(newChunks).toHaveLength(1);
});

test('has one line when empty', () => {
  expect(TextDocument.fromText('').lineCount).toBe(1);
});

test('refuses an edit past its end', () => {
  expect(() =>
    TextDocument.fromText('a').replace({start: 0, end: 2, text: ''}),
  ).toThrow('range 0..2 exceeds document length 1');
});
