import {applyTool, getPreview} from '../../support/tools';

test('trims both ends of each line', () => {
  expect(applyTool('trim', ' a \n\t\nb c\n')).toMatchObject({
    text: 'a\n\nb c\n',
    message: 'Trimmed 2 lines',
  });
});

test('collapses spaces and keeps indentation', () => {
  expect(applyTool('collapseSpaces', '    a   b  ').text).toBe('    a b ');
});

test.each([
  [4, '\ta\tbcde\tf', '    a   bcde    f'],
  [2, 'a\t\tb', 'a   b'],
])('expands tabs to the stops of width %i', (tabWidth, text, expectedText) => {
  expect(applyTool('tabsToSpaces', text, {tabWidth}).text).toBe(expectedText);
});

test.each([
  ['only indentation', '    a    b', '\ta    b'],
  ['whole tab stops', '      a', '\t  a'],
  ['spaces before a tab', '  \ta', '\ta'],
  ['nothing short of a tab stop', '\t   a', '\t   a'],
])('spaces to tabs converts %s', (_, text, expectedText) => {
  expect(applyTool('spacesToTabs', text).text).toBe(expectedText);
});

test('previews a tab and its spaces', () => {
  expect(getPreview('tabsToSpaces', 'ab\tc').rows).toEqual(['1 ab{-\t}{+  }c']);
});
