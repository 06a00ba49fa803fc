import {getFirstPageText} from '../../../src/components/print/first_page';

test('keeps no more lines than the page has rows', () => {
  expect(getFirstPageText({text: 'a\nb\nc', tabWidth: 4}, 2)).toBe('a\nb');
});

test('keeps only the start of a huge line', () => {
  const job = {text: 'a'.repeat(100000), tabWidth: 4};
  expect(getFirstPageText(job, 2)).toHaveLength(320);
});

test('expands tabs to their stops', () => {
  expect(getFirstPageText({text: '\tab\tc', tabWidth: 4}, 1)).toBe('    ab  c');
});
