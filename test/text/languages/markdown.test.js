import {getTokenTexts} from '../../support/highlighting';

test.each([
  ['marks a heading without its marker', '## a b\n#c', 'heading', ['a b']],
  ['marks strong text', '**a** __b__ ***c***', 'strong', ['a', 'b', 'c']],
  ['marks emphasis', '*a* _b_ 2 * 3 * 4', 'emphasis', ['a', 'b']],
  ['marks emphasis inside strong text', '**a *b***', 'emphasis', ['b']],
  ['finds no emphasis inside a word', 'a_b_c', 'emphasis', []],
  ['finds no emphasis after a backslash', '\\*a\\*', 'emphasis', []],
  [
    'marks a code span with its markup',
    '`*a*` ``b`c``',
    'code',
    ['`*a*`', '``b`c``'],
  ],
  [
    'marks link text and bare URLs',
    '[a](b) https://c.example.',
    'link',
    ['a', 'https://c.example'],
  ],
  [
    'marks list markers and tasks',
    '- [x] a\n1. b\n-c',
    'keyword',
    ['- [x]', '1.'],
  ],
  ['tells a rule from a list', '* * *', 'punctuation', ['* * *']],
  ['marks table borders', '| a |\n| - |', 'punctuation', ['|', '|', '| - |']],
  ['mutes quoted and struck text', '> a\n~~b~~', 'muted', ['a', 'b']],
  ['marks inline HTML', 'a <kbd>b</kbd>', 'keyword', ['kbd', 'kbd']],
  [
    'carries a comment across lines',
    '<!-- a\n# b -->',
    'comment',
    ['<!-- a', '# b -->'],
  ],
  [
    'reads a fence in another language as code',
    '```sh\n# a\n```\n# b',
    'code',
    ['# a'],
  ],
  [
    'highlights a fence in its language',
    '```json\n{"a": 1}\n```',
    'property',
    ['"a"'],
  ],
  [
    'carries the state of the fenced language',
    '~~~css\n/*\na',
    'comment',
    ['/*', 'a'],
  ],
  [
    'closes a fence only with as long a marker',
    '````\n```\n~~~~\n````\n# a',
    'code',
    ['```', '~~~~'],
  ],
  [
    'highlights front matter as YAML',
    '---\na: 1\n---\nb: 2',
    'property',
    ['a'],
  ],
  ['finds front matter only on the first line', '\n---\na: 1', 'property', []],
])('%s', (_name, source, typeName, expected) => {
  expect(getTokenTexts('markdown', source, typeName)).toEqual(expected);
});
