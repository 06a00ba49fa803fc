import fc from 'fast-check';
import {TextDocument} from '../../../src/text/document';
import {compilePattern} from '../../../src/text/find/pattern';
import {replaceAllMatches, replaceMatch} from '../../../src/text/find/replace';

function replaceAll(text, query, replacement) {
  const document = TextDocument.fromText(text);
  const pattern = compilePattern(query);
  const {count, edit} = replaceAllMatches(document, pattern, replacement);
  return {count, text: edit ? document.replace(edit).getText() : text};
}

function replaceOnce(text, source, replacement, selection) {
  const pattern = compilePattern({text: source, regex: true});
  return replaceMatch(
    TextDocument.fromText(text),
    pattern,
    replacement,
    selection,
  );
}

describe('replace all with a regex', () => {
  test.each([
    ['a\n\nb', '^', '#', '#a\n#\n#b'],
    ['C:\\temp', '(.+)', '$1\\n', 'C:\\temp\n'],
    ['a', 'a', '$&\\t$&', 'a\ta'],
    ['a', '(?<x>a)', '[$<x>]', '[a]'],
    ['a', 'a', '\\\\n', '\\n'],
    ['a', 'a', '1\r\n2\r', '1\n2\n'],
    ['😀', '\\B', '-', '-😀-'],
    ['{😀', '{(.)(.)', '$2$1', '{😀'],
  ])('%j, %j to %j, gives %j', (text, source, replacement, expected) => {
    const query = {text: source, regex: true};
    expect(replaceAll(text, query, replacement).text).toBe(expected);
  });

  test('agrees with String.prototype.replace', () => {
    const joinUnits = units =>
      fc.string({unit: fc.constantFrom(...units), minLength: 1, maxLength: 6});
    const texts = joinUnits(['a', 'b', 'A', ' ', '\n', '$1']);
    const sources = fc.constantFrom(
      ...'a (a)(b)? (?<x>a+)|b (?<x>a*) ^ (b*)$ \\s+ (.)(?=b) (a)\\-?'.split(
        ' ',
      ),
    );
    const templates = joinUnits(
      "$ $$ $& $` $' $0 $1 $2 $01 $3 0 $<x> $<y> $< > x".split(' '),
    );
    fc.assert(
      fc.property(texts, sources, templates, (text, source, template) => {
        const expression = new RegExp(source, 'gim');
        expect(replaceAll(text, {text: source, regex: true}, template)).toEqual(
          {
            count: [...text.matchAll(expression)].length,
            text: text.replace(expression, template),
          },
        );
      }),
      {numRuns: 3000},
    );
  });
});

describe('replace all with literal text', () => {
  test.each([{}, {caseSensitive: true}, {wholeWord: true}])(
    'inserts the replacement as typed with options %j',
    options => {
      const {text} = replaceAll('a a', {text: 'a', ...options}, '$&$$\\n');
      expect(text).toBe('$&$$\\n $&$$\\n');
    },
  );

  test('skips parts of words with whole word', () => {
    const result = replaceAll('Cat cats', {text: 'cat', wholeWord: true}, 'x');
    expect(result).toEqual({count: 1, text: 'x cats'});
  });

  test('brings no carriage return into the text', () => {
    expect(replaceAll('a', {text: 'a'}, 'b\r\n').text).toBe('b\n');
  });
});

describe('replace once', () => {
  test('sees the text around the match', () => {
    const edit = replaceOnce('k=1', '(\\w)(?==)', '<$1>', {start: 0, end: 1});
    expect(edit).toEqual({start: 0, end: 1, text: '<k>'});
  });

  test('ignores a selection that is not a whole match', () => {
    expect(replaceOnce('12', '\\d+', '#', {start: 0, end: 1})).toBeNull();
  });
});
