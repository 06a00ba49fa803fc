import fc from 'fast-check';
import {TextDocument} from '../../src/text/document';
import {Highlighter} from '../../src/text/highlighter';
import {TOKENIZERS, tokenizeText} from '../../src/text/languages/tokenize';
import {TOKEN} from '../../src/text/languages/tokens';
import {sourceArbitrary} from '../support/highlighting';

const LONG_CSS = Array.from({length: 5000}, (_, n) => `a {top: ${n}px}`).join(
  '\n',
);

function createHighlighter(language, text) {
  return new Highlighter(language, TextDocument.fromText(text));
}

function applyEdit(highlighter, edit) {
  highlighter.setDocument(highlighter.document.replace(edit), edit.start);
}

function countTokenizedLines(language, run) {
  const spy = jest.spyOn(TOKENIZERS[language], 'readLine');
  run();
  const count = spy.mock.calls.length;
  spy.mockRestore();
  return count;
}

test.each(Object.keys(TOKENIZERS))(
  'gives the same %s lines after edits as a fresh tokenization',
  language => {
    const stepArbitrary = fc.tuple(
      fc.nat(),
      fc.nat(40),
      sourceArbitrary,
      fc.nat(),
    );
    const property = fc.property(
      fc.array(sourceArbitrary, {minLength: 5}),
      fc.array(stepArbitrary),
      (sources, steps) => {
        // The filler makes the document span several chunks.
        const text = sources.join(`\n${' '.repeat(5000)}\n`);
        const highlighter = createHighlighter(language, text);
        for (const [position, length, insertion, linePosition] of steps) {
          const start = position % (highlighter.document.length + 1);
          const end = Math.min(start + length, highlighter.document.length);
          applyEdit(highlighter, {start, end, text: insertion});
          const {document} = highlighter;
          const first = linePosition % document.lineCount;
          expect(highlighter.getLines(first, document.lineCount - 1)).toEqual(
            tokenizeText(language, document.getText()).slice(first),
          );
        }
      },
    );
    fc.assert(property, {numRuns: 40});
  },
);

test('reports tokens in document offsets', () => {
  expect(createHighlighter('json', '\n 12').getTokenRanges(1, 1)).toEqual([
    2,
    4,
    TOKEN.number,
  ]);
});

test('tokenizes only the requested lines at the start of a document', () => {
  const highlighter = createHighlighter('css', LONG_CSS);
  expect(countTokenizedLines('css', () => highlighter.getLines(0, 39))).toBe(
    40,
  );
});

test('tokenizes one line after an edit that changes no state', () => {
  const highlighter = createHighlighter('css', LONG_CSS);
  highlighter.getLines(2500, 2540);
  const offset = highlighter.document.getLineStart(2520);
  applyEdit(highlighter, {start: offset, end: offset, text: 'b'});
  expect(
    countTokenizedLines('css', () => highlighter.getLines(2500, 2540)),
  ).toBe(1);
});

test('rescans only the edited chunk on a return to the end', () => {
  const highlighter = createHighlighter('css', LONG_CSS);
  const {chunkLineIndexes} = highlighter.document;
  const lineIndex = chunkLineIndexes.at(-1);
  highlighter.findState(lineIndex);
  applyEdit(highlighter, {start: 0, end: 0, text: 'b'});
  expect(
    countTokenizedLines('css', () => highlighter.findState(lineIndex)),
  ).toBe(chunkLineIndexes[1]);
});

test('skips lines that cannot change the state', () => {
  const highlighter = createHighlighter('json', '{"a": 1},\n'.repeat(5000));
  expect(countTokenizedLines('json', () => highlighter.findState(5000))).toBe(
    0,
  );
});

test('stops a scan when asked to yield', () => {
  expect(
    createHighlighter('css', LONG_CSS).findState(4999, () => true),
  ).toBeNull();
});

test('resumes a scan where it yielded', () => {
  const highlighter = createHighlighter('css', `/*${LONG_CSS}`);
  const states = highlighter.document.chunks.map(() =>
    highlighter.findState(4999, () => true),
  );
  expect(states.at(-1)).toMatchObject({isInComment: true});
});
