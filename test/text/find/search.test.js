import fc from 'fast-check';
import {TextDocument} from '../../../src/text/document';
import {compilePattern} from '../../../src/text/find/pattern';
import {DocumentSearch} from '../../../src/text/find/search';
import {
  createLineChunkedDocument,
  runToEnd,
  searchText,
} from '../../support/find';

function findRanges(text, query) {
  return searchText(text, query).getRanges(0, text.length);
}

describe('literal text', () => {
  test('ignores case by default', () => {
    expect(findRanges('É é', {text: 'é'})).toEqual([0, 1, 2, 3]);
  });

  test('respects case on request', () => {
    expect(findRanges('A a', {text: 'a', caseSensitive: true})).toEqual([2, 3]);
  });

  test('gives regex syntax no meaning', () => {
    expect(findRanges('ab a.', {text: 'a.'})).toEqual([3, 5]);
  });

  test('can span lines', () => {
    expect(findRanges('a\nb', {text: 'a\nb'})).toEqual([0, 3]);
  });

  test('never matches half of a surrogate pair', () => {
    expect(findRanges('😀', {text: '\uD83D'})).toEqual([]);
  });
});

describe('whole word', () => {
  test.each([
    ['caf café', 'caf', [0, 3]],
    ['$id $idx', '$id', [0, 3]],
    ['кот коты', 'кот', [0, 3]],
    ['e e\u0301', 'e', [0, 1]],
    ['a_b a2 a', 'a', [7, 8]],
    ['𝐀a a', 'a', [4, 5]],
    ['ba a a', 'a a', [3, 6]],
  ])('in %j, %j matches once', (text, query, expected) => {
    expect(findRanges(text, {text: query, wholeWord: true})).toEqual(expected);
  });

  test('takes the alternative of a regex that ends the word', () => {
    const query = {text: 'cat|cats', regex: true, wholeWord: true};
    expect(findRanges('cats', query)).toEqual([0, 4]);
  });
});

describe('regex', () => {
  test.each([
    ['anchors each line', 'a\nb\n', '^', [0, 0, 2, 2, 4, 4]],
    ['spans lines', 'a\n\nb', 'a\\s+b', [0, 4]],
    ['looks behind a line break', 'a\nb\nb', '(?<=a\\n)b', [2, 3]],
    ['takes a surrogate pair as one character', '😀', '.', [0, 2]],
    ['steps over a pair after an empty match', '😀', '\\B', [0, 0, 2, 2]],
    ['knows Unicode properties', '1é', '\\p{L}', [1, 2]],
    ['accepts an unescaped brace', '{"a', '{\\"', [0, 2]],
    ['splits no pair in lenient syntax', '{😀', '{.', []],
  ])('%s', (_, text, source, expected) => {
    expect(findRanges(text, {text: source, regex: true})).toEqual(expected);
  });

  test('rejects invalid syntax', () => {
    expect(() => compilePattern({text: '(', regex: true})).toThrow(SyntaxError);
  });

  test('finds a match that spans lines far into a long line', () => {
    const text = `${'😀'.repeat(3000)}a\nb`;
    const query = {text: 'a\\nb', regex: true};
    expect(findRanges(text, query)).toEqual([6000, 6003]);
  });

  test('finds by chunk what matchAll finds in the whole text', () => {
    const atom = fc.constantFrom(
      ...'a b . ^ $ \\b \\n \\s [^a] \\W a* b? \\s* [\\t-a]+ (?<=\\n) (?!\\s) |'.split(
        ' ',
      ),
    );
    const sources = fc.string({unit: atom, minLength: 1, maxLength: 4});
    const texts = fc.string({unit: fc.constantFrom('a', 'b', ' ', '\n')});
    fc.assert(
      fc.property(texts, sources, (text, source) => {
        const expected = [...text.matchAll(new RegExp(source, 'gim'))].flatMap(
          match => [match.index, match.index + match[0].length],
        );
        expect(findRanges(text, {text: source, regex: true})).toEqual(expected);
      }),
      {numRuns: 2000},
    );
  });
});

describe('a search', () => {
  test('reports a match that began above the range', () => {
    const search = searchText('a\nb\nc', {text: 'a[^]*', regex: true});
    expect(search.getRanges(4, 5)).toEqual([0, 5]);
  });

  test('finds no next match inside one that spans chunks', () => {
    const pattern = compilePattern({text: '"[^"]*"', regex: true});
    const document = createLineChunkedDocument('"a\nb" "c"');
    const search = new DocumentSearch(pattern, document);
    expect(runToEnd(search.findNext(3))).toEqual({start: 6, end: 9});
  });

  test('numbers matches across chunks', () => {
    const search = searchText('a a\nb\na', {text: 'a'});
    expect(search.getMatchIndex({start: 6, end: 7})).toBe(2);
  });

  test('returns a match by its index', () => {
    const search = searchText('b\na\nb\na\nb', {text: 'a'});
    expect(search.getMatchAt(1)).toEqual({start: 6, end: 7});
  });

  test('runs the pattern only on the chunk that an edit changed', () => {
    const pattern = compilePattern({text: 'b'});
    const document = TextDocument.fromText('a\n'.repeat(50000));
    runToEnd(new DocumentSearch(pattern, document).countMatches(Infinity));
    const exec = jest.spyOn(pattern.expression, 'exec');
    const edited = document.replace({start: 0, end: 0, text: 'c'});
    runToEnd(new DocumentSearch(pattern, edited).countMatches(Infinity));
    expect(exec).toHaveBeenCalledTimes(1);
  });
});
