import fc from 'fast-check';
import {createCursor} from '../../../src/text/edits';
import {applyTool, getPreview} from '../../support/tools';

const add = (text, values, selection) =>
  applyTool('prefixSuffix', text, values, selection);
const remove = (text, values, selection) =>
  add(text, {...values, mode: 'remove'}, selection);

describe('addition', () => {
  test('leaves the empty line after a final newline alone', () => {
    expect(add('a\nb\n', {prefix: '[', suffix: ']'}).text).toBe('[a]\n[b]\n');
  });

  test.each(['$&', '$1', '\\n', '  '])('takes %j literally', prefix => {
    expect(add('a\nb', {prefix}).text).toBe(`${prefix}a\n${prefix}b`);
  });

  test('counts an empty document as one line', () => {
    expect(add('', {prefix: '- '})).toMatchObject({
      text: '- ',
      message: 'Added to 1 line',
    });
  });

  test('includes empty lines by default', () => {
    expect(add('a\n\nb', {prefix: '>'}).text).toBe('>a\n>\n>b');
  });

  test('skips empty lines and lines of whitespace', () => {
    expect(add('a\n\n \nb', {prefix: '>', skipsEmptyLines: true}).text).toBe(
      '>a\n\n \n>b',
    );
  });

  test('keeps indentation in front', () => {
    expect(add(' \ta', {prefix: '- ', keepsIndentation: true}).text).toBe(
      ' \t- a',
    );
  });

  test('puts the number before the prefix', () => {
    expect(add('a\nb', {prefix: '>', numbersLines: true}).text).toBe(
      '1. >a\n2. >b',
    );
  });

  test('gives no number to a skipped line', () => {
    expect(
      add('a\n\nb', {numbersLines: true, skipsEmptyLines: true}).text,
    ).toBe('1. a\n\n2. b');
  });

  test.each([
    ['0', '00. a\n01. b'],
    ['99', '099. a\n100. b'],
  ])('pads the numbers from %s', (startNumber, expectedText) => {
    const values = {numbersLines: true, padsNumbers: true, startNumber};
    expect(add('a\nb', values).text).toBe(expectedText);
  });
});

describe('removal', () => {
  test('strips each affix once from the lines that have it', () => {
    expect(
      remove('[[a]]\n[b\nc]\nd', {prefix: '[', suffix: ']'}),
    ).toMatchObject({
      text: '[a]\nb\nc\nd',
      message: 'Removed from 3 lines',
    });
  });

  test('does not count one character as both affixes', () => {
    expect(remove('aba', {prefix: 'ab', suffix: 'ba'}).text).toBe('a');
  });

  test('strips any number', () => {
    expect(remove('7. a\n012. b\n3.5', {numbersLines: true}).text).toBe(
      'a\nb\n3.5',
    );
  });

  test('finds a prefix behind indentation only when asked', () => {
    expect(remove('- a\n  - b', {prefix: '- '}).text).toBe('a\n  - b');
  });

  test('takes a whitespace prefix from the end of kept indentation', () => {
    expect(remove('  \ta', {prefix: '\t', keepsIndentation: true}).text).toBe(
      '  a',
    );
  });
});

describe('addition and then removal', () => {
  const createText = (...units) =>
    fc.string({
      unit: fc.constantFrom(' ', '\t', 'a', '1', '. ', '$&', '😀', ...units),
    });
  const values = fc
    .record({
      prefix: createText(),
      suffix: createText(),
      skipsEmptyLines: fc.boolean(),
      keepsIndentation: fc.boolean(),
      numbersLines: fc.boolean(),
      padsNumbers: fc.boolean(),
      startNumber: fc.nat(200).map(String),
    })
    .filter(
      ({prefix, suffix, numbersLines}) =>
        numbersLines || prefix + suffix !== '',
    );
  const text = createText('\n', '\n\n');

  test('restore any document', () => {
    fc.assert(
      fc.property(text, values, (original, options) => {
        expect(remove(add(original, options).text, options).text).toBe(
          original,
        );
      }),
      {numRuns: 3000},
    );
  });

  test('restore any selected lines', () => {
    fc.assert(
      fc.property(text, text, text, values, (head, body, tail, options) => {
        const original = head + body + tail;
        const selection = {start: head.length, end: head.length + body.length};
        const added = add(original, options, selection);
        expect(remove(added.text, options, added.selection).text).toBe(
          original,
        );
      }),
      {numRuns: 3000},
    );
  });
});

describe('the cursor', () => {
  test.each([
    ['at the start of a line', 3, 6],
    ['inside a line', 4, 7],
    ['at the end of a line', 5, 8],
    ['on the empty last line', 6, 10],
  ])('stays on its text %s', (_, offset, expectedOffset) => {
    const result = add(
      'ab\ncd\n',
      {prefix: '[', suffix: ']'},
      createCursor(offset),
    );
    expect(result.selection).toEqual(createCursor(expectedOffset));
  });

  test('goes between the affixes on an empty line', () => {
    expect(add('', {prefix: '[', suffix: ']'}).selection).toEqual(
      createCursor(1),
    );
  });

  test('leaves a removed prefix for the start of the text', () => {
    expect(remove('--a', {prefix: '--'}, createCursor(1)).selection).toEqual(
      createCursor(0),
    );
  });
});

describe('the preview', () => {
  test('marks added text', () => {
    expect(
      getPreview('prefixSuffix', 'a', {prefix: '[', suffix: ']'}).rows,
    ).toEqual(['1 {+[}a{+]}']);
  });

  test('shows only the lines that would change', () => {
    expect(
      getPreview('prefixSuffix', 'a\n>b', {mode: 'remove', prefix: '>'}).rows,
    ).toEqual(['2 {->}b']);
  });

  test('counts the lines beyond its rows', () => {
    const {count, rows} = getPreview('prefixSuffix', 'a\n'.repeat(9), {
      prefix: '>',
    });
    expect([count, rows.length]).toEqual([9, 4]);
  });

  test('shortens a long line and keeps its suffix', () => {
    expect(
      getPreview('prefixSuffix', 'a'.repeat(500_000), {suffix: ';'}).rows,
    ).toEqual([`1 ${'a'.repeat(80)}…{+;}`]);
  });

  test.each([
    [{}, 'Type a prefix or a suffix'],
    [{numbersLines: true, startNumber: ''}, 'Type the first number'],
    [{prefix: '>', skipsEmptyLines: true}, 'Every line is empty'],
    [{mode: 'remove', prefix: '>'}, 'No line has this prefix'],
    [
      {mode: 'remove', prefix: '>', suffix: '<'},
      'No line has this prefix or suffix',
    ],
  ])('gives the reason why %j changes nothing', (values, reason) => {
    expect(getPreview('prefixSuffix', ' ', values).reason).toBe(reason);
  });
});
