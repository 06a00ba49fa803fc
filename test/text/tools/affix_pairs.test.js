import {
  getPresetPairs,
  selectRecentPairs,
} from '../../../src/text/tools/affix_pairs';

const createPair = prefix => ({prefix, suffix: ''});

test('suits the comment preset to the language', () => {
  expect(getPresetPairs('css')).toContainEqual({
    title: 'Comment',
    prefix: '/* ',
    suffix: ' */',
  });
});

test('keeps five distinct recent pairs', () => {
  expect(selectRecentPairs([...'abacdef'].map(createPair))).toEqual(
    [...'abcde'].map(createPair),
  );
});

test.each([
  null,
  {prefix: 'a'},
  createPair(''),
  createPair('a\r'),
  createPair(1),
])('drops the invalid pair %j', pair => {
  expect(selectRecentPairs([pair])).toEqual([]);
});
