import {searchTools} from '../../../src/text/tools/search';

const findToolIds = query =>
  searchTools(query).flatMap(section => section.tools.map(tool => tool.id));

test('matches the start of each word, in any case', () => {
  expect(findToolIds(' DEC  base64')).toEqual(['decodeBase64']);
});

test('prefers titles to keywords', () => {
  expect(findToolIds('tab')).toEqual(['tabsToSpaces', 'spacesToTabs']);
});

test('falls back to keywords', () => {
  expect(findToolIds('dedupe')).toEqual(['removeDuplicates']);
});

test('drops the sections without a match', () => {
  expect(searchTools('url').map(({title}) => title)).toEqual(['Encode']);
});
