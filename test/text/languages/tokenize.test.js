import fc from 'fast-check';
import {
  MAX_LINE_LENGTH,
  splitIntoSpans,
  TOKENIZERS,
  tokenizeText,
} from '../../../src/text/languages/tokenize';
import {sourceArbitrary} from '../../support/highlighting';

const RUN_OPTIONS = {numRuns: 500};

describe.each(Object.keys(TOKENIZERS))('%s', language => {
  test('yields tokens that are ordered, non-empty and inside their line', () => {
    const property = fc.property(sourceArbitrary, source => {
      for (const {text, tokens} of tokenizeText(language, source)) {
        const offsets = tokens.filter((_, index) => index % 3 !== 2);
        const bounds = [0, ...offsets, text.length];
        expect(bounds).toEqual([...bounds].sort((a, b) => a - b));
        expect(
          offsets.filter(
            (end, index) => index % 2 && end === offsets[index - 1],
          ),
        ).toEqual([]);
      }
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('splits text into spans without losing a character', () => {
    const property = fc.property(sourceArbitrary, source => {
      const spans = splitIntoSpans(language, source);
      expect(spans.map(span => span.text).join('')).toBe(source);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

test('tokenizes a line of the maximum length', () => {
  const [line] = tokenizeText('json', '1'.repeat(MAX_LINE_LENGTH));
  expect(line.tokens).toHaveLength(3);
});

test('leaves a longer line plain', () => {
  const [line] = tokenizeText('json', '1'.repeat(MAX_LINE_LENGTH + 1));
  expect(line.tokens).toEqual([]);
});

test('carries the state across a line that is too long', () => {
  const lines = tokenizeText('css', `/*\n${'a'.repeat(MAX_LINE_LENGTH + 1)}`);
  expect(lines[1].endState).toBe(lines[0].endState);
});
