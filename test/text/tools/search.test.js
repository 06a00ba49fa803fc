import {searchTools} from '../../../src/text/tools/search';

test.each([
  ['dedupe', 'removeDuplicates'],
  [' base64  DEC', 'decodeBase64'],
  ['remove', 'removeDuplicates'],
  ['join', 'removeLineBreaks'],
])('the best tool for %j is %s', (query, id) => {
  expect(searchTools(query).bestTool.id).toBe(id);
});

test('drops the sections without a match', () => {
  expect(searchTools('url').sections.map(({title}) => title)).toEqual([
    'Encode',
  ]);
});

test.each(['', 'zebra'])('%j has no best tool', query => {
  expect(searchTools(query).bestTool).toBeNull();
});
