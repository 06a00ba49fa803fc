import fc from 'fast-check';
import {WINDOW_LINE_COUNT} from '../../../src/text/markdown/blocks';
import {
  getBlockPosition,
  isBlankOutline,
} from '../../../src/text/markdown/outline';
import {createParser} from '../../../src/text/markdown/parser';
import {collapseTables} from '../../../src/text/markdown/tables';
import {createLines, parseEdit, parseText, renderText} from './support';

// prettier-ignore
const LINES = [
  '', '', '', 'text', '# h', '===', '---', 'a: 1', '- a', '* b', '-', '1. a', '7) b', '  - c',
  '   1. d', '  text', '    code', '> q', '> - q', '>', '```', '~~~', '  ```', '- ```', '> ```',
  'a | b', '-|-', '- a | b', '[a]: /1', '[a]: /2', '[b]:', '> [b]: /3', '"title', 'end"', '[a] [b]',
];
const line = fc.constantFrom(...LINES);
const lineRun = fc.oneof(
  {weight: 20, arbitrary: line},
  {
    weight: 1,
    arbitrary: fc
      .tuple(line, fc.integer({min: 30, max: 110}))
      .map(([text, count]) => createLines(count, () => text)),
  },
  {weight: 1, arbitrary: fc.constant('long '.repeat(300))},
);
const createTextArbitrary = (element, maxLength) =>
  fc.array(element, {maxLength, size: 'max'}).map(lines => lines.join('\n'));
const editArbitrary = fc.record({
  position: fc.nat(),
  length: fc.oneof(fc.nat(5), fc.nat(400)),
  text: createTextArbitrary(line, 3),
});

function getTexts(text) {
  return parseText(text).blocks.map(block => block.text);
}

function omitKeys({blocks, lineIndexes, references}) {
  const unkeyedBlocks = blocks.map(block => ({...block, key: null}));
  return {blocks: unkeyedBlocks, lineIndexes, references};
}

function applyRandomEdit(outline, {position, length, text}) {
  const start = position % (outline.document.length + 1);
  const end = Math.min(start + length, outline.document.length);
  return parseEdit(outline, {start, end, text}).outline;
}

describe('blocks', () => {
  test('makes a block of each top-level element', () => {
    expect(getTexts('# a\nb\n\n> c')).toEqual(['# a', 'b\n', '> c']);
  });

  test('makes a block of each item of a top-level list', () => {
    expect(getTexts('- a\n  - b\n- c')).toEqual(['- a\n  - b', '- c']);
  });

  test('attaches link definitions to the block above', () => {
    expect(getTexts('a\n\n[b]: /b')).toEqual(['a\n\n[b]: /b']);
  });

  test.each([
    ['table', 'a|b\n-|-', 'c|d'],
    ['fence', '```', 'code'],
    ['quote', '> a', '> b'],
    ['nested list', '- a', '  - b'],
    ['paragraph', 'a', 'b'],
  ])('splits a huge %s into windows', (_, head, row) => {
    const {blocks} = parseText(`${head}\n${createLines(500, () => row)}`);
    const lineCounts = blocks.map(block => block.lineCount);
    expect(Math.max(...lineCounts)).toBe(WINDOW_LINE_COUNT);
  });

  test('shortens a line of more than 10,000 characters', () => {
    expect(getTexts('a'.repeat(10001))).toEqual([`${'a'.repeat(10000)}…`]);
  });

  test('shows the text that one parse of the whole document does', () => {
    const parser = createParser();
    parser.core.ruler.push('collapse_tables', collapseTables);
    parser.renderer.rules.table = (tokens, index) =>
      parser.utils.escapeHtml(JSON.stringify(tokens[index].meta));
    const getContent = html =>
      html
        .replace(/<table data-table="([^"]*)"/g, '$1<table')
        .replace(/<pre data-info="[^"]*" data-code="([^"]*)"/g, '$1<pre')
        .replace(/<(?!a )[^>]*>|\s/g, '');
    fc.assert(
      fc.property(createTextArbitrary(line, WINDOW_LINE_COUNT - 2), body => {
        const text = `# title\n${body}\n`;
        expect(getContent(renderText(text).join(''))).toBe(
          getContent(parser.render(text)),
        );
      }),
      {numRuns: 500},
    );
  });
});

describe('front matter', () => {
  test('is left out', () => {
    expect(getTexts('---\ntitle: a\n---\nb')).toEqual(['b']);
  });

  test.each([
    ['without a closing line', '---\ntitle: a'],
    ['around prose', '---\nSome words\n\n---'],
  ])('is not a rule %s', (_, text) => {
    expect(getTexts(text)[0]).toBe('---');
  });
});

describe('after an edit', () => {
  const paragraphs = createLines(1000, index => `p${index}\n`);
  const offset = paragraphs.indexOf('p500');
  const insertion = {start: offset, end: offset, text: 'new\nlines '};

  test('the outline equals that of a fresh parse', () => {
    fc.assert(
      fc.property(
        createTextArbitrary(lineRun, 150),
        fc.array(editArbitrary, {minLength: 1, maxLength: 6}),
        (text, edits) => {
          const outline = edits.reduce(applyRandomEdit, parseText(text));
          const expected = parseText(outline.document.getText());
          expect(omitKeys(outline)).toEqual(omitKeys(expected));
        },
      ),
      {numRuns: 300},
    );
  });

  test('keys are unique', () => {
    fc.assert(
      fc.property(
        createTextArbitrary(line, 80),
        editArbitrary,
        (text, edit) => {
          const {blocks} = applyRandomEdit(parseText(text), edit);
          expect(new Set(blocks.map(({key}) => key)).size).toBe(blocks.length);
        },
      ),
    );
  });

  test('only the windows near it are parsed', () => {
    expect(parseEdit(parseText(paragraphs), insertion).windowCount).toBe(2);
  });

  test('only the edited block is a new object', () => {
    const before = parseText(paragraphs);
    const {blocks} = parseEdit(before, insertion).outline;
    const newBlocks = blocks.filter(block => !before.blocks.includes(block));
    expect(newBlocks.map(block => block.text)).toEqual(['new\nlines p500\n']);
  });

  test('the edited block keeps its key', () => {
    const before = parseText(paragraphs);
    const {blocks} = parseEdit(before, insertion).outline;
    expect(blocks[500].key).toBe(before.blocks[500].key);
  });

  test('unchanged references are the same object', () => {
    const before = parseText('a\n\n[b]: /b');
    const {outline} = parseEdit(before, {start: 0, end: 0, text: 'c'});
    expect(outline.references).toBe(before.references);
  });
});

test.each([
  ['', true],
  [' \n\n', true],
  ['---\na: 1\n---', true],
  ['\n\na', false],
])('isBlankOutline of %j is %s', (text, expected) => {
  expect(isBlankOutline(parseText(text))).toBe(expected);
});

test.each([
  ['# a\nbbbb', 0, {index: 0, fraction: 0}],
  ['# a\nbbbb', 6, {index: 1, fraction: 0.5}],
  ['---\na: 1\n---\nb', 4, {index: 0, fraction: 0}],
  ['---\na: 1\n---', 0, {index: 0, fraction: 0}],
])('getBlockPosition in %j at %i', (text, offset, expected) => {
  expect(getBlockPosition(parseText(text), offset)).toEqual(expected);
});
