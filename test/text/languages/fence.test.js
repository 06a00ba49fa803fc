import {getFenceLanguage} from '../../../src/text/languages/fence';

test.each([
  ['json', 'json'],
  ['YML', 'yaml'],
  [' css title="a.css"', 'css'],
  ['html{1,3}', 'html'],
  ['jsonc', 'json'],
  ['python', 'plain'],
  ['constructor', 'plain'],
  ['', 'plain'],
])('maps the info string %j to %s', (info, expected) => {
  expect(getFenceLanguage(info)).toBe(expected);
});
