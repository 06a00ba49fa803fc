import {getLanguageForFileName} from '../../../src/text/languages/catalog';

test.each([
  ['a.md', 'markdown'],
  ['NOTES.MD', 'markdown'],
  ['a.markdown', 'markdown'],
  ['a.b.json', 'json'],
  ['a.yml', 'yaml'],
  ['a.yaml', 'yaml'],
  ['a.htm', 'html'],
  ['a.html', 'html'],
  ['a.css', 'css'],
  ['a.js', 'plain'],
  ['json', 'plain'],
])('gives %s the language %s', (fileName, expected) => {
  expect(getLanguageForFileName(fileName)).toBe(expected);
});
