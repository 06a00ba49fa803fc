import fc from 'fast-check';
import {TextDocument} from '../../src/text/document';
import {
  clampOffset,
  composeEdits,
  getEditToText,
  narrowUserEdit,
} from '../../src/text/edits';
import {
  applyToString,
  createTextArbitrary,
  resolveEdit,
} from '../support/arbitraries';

const textArbitrary = createTextArbitrary(
  ['a', 'b', '😀', '😁', '🨀', 'x'.repeat(700)],
  8,
);

test('getEditToText gives the target text', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (source, target) => {
      const edit = getEditToText(TextDocument.fromText(source), target);
      expect(applyToString(source, edit)).toBe(target);
    }),
  );
});

test('getEditToText never splits a surrogate pair', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (source, target) => {
      const {start, end, text} = getEditToText(
        TextDocument.fromText(source),
        target,
      );
      expect(
        text.isWellFormed() && source.slice(start, end).isWellFormed(),
      ).toBe(true);
    }),
    {numRuns: 500},
  );
});

test('getEditToText leaves out the common prefix and suffix', () => {
  expect(getEditToText(TextDocument.fromText('a1z'), 'a22z')).toEqual({
    start: 1,
    end: 2,
    text: '22',
  });
});

test('composeEdits has the effect of its edits in sequence', () => {
  const plainText = createTextArbitrary(['a', 'b', '\n'], 6);
  const edit = fc.record({first: fc.nat(), second: fc.nat(), text: plainText});
  fc.assert(
    fc.property(
      plainText,
      fc.array(edit, {minLength: 1}),
      (source, parameters) => {
        let expected = source;
        const edits = parameters.map(parameter => {
          const resolved = resolveEdit(expected.length, parameter);
          expected = applyToString(expected, resolved);
          return resolved;
        });
        const composed = composeEdits(TextDocument.fromText(source), edits);
        expect(applyToString(source, composed)).toBe(expected);
      },
    ),
  );
});

test('clampOffset moves out of a surrogate pair', () => {
  expect(clampOffset(TextDocument.fromText('a😀'), 2)).toBe(1);
});

test.each([
  ['a keystroke', 'a(b', 2, {start: 1, end: 1, text: '('}],
  ['Backspace', 'b', 0, {start: 0, end: 1, text: ''}],
])('narrowUserEdit finds %s in a wider edit', (_, text, cursor, expected) => {
  const before = {
    document: TextDocument.fromText('ab'),
    selection: {start: 1, end: 1},
  };
  const selection = {start: cursor, end: cursor};
  expect(narrowUserEdit(before, {start: 0, end: 2, text}, selection)).toEqual(
    expected,
  );
});

test('narrowUserEdit keeps the effect of any edit', () => {
  const text = createTextArbitrary(['a', 'b'], 5);
  const edit = fc.record({first: fc.nat(), second: fc.nat(), text});
  fc.assert(
    fc.property(text, edit, edit, edit, (source, parameters, first, second) => {
      const wideEdit = resolveEdit(source.length, parameters);
      const expected = applyToString(source, wideEdit);
      const before = {
        document: TextDocument.fromText(source),
        selection: resolveEdit(source.length, first),
      };
      const narrowed = narrowUserEdit(
        before,
        wideEdit,
        resolveEdit(expected.length, second),
      );
      expect(applyToString(source, narrowed)).toBe(expected);
    }),
    {numRuns: 1000},
  );
});
