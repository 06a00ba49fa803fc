import {applyTool, getPreview} from '../../support/tools';

test.each([
  ['decodeUrl', 'a%0D%0Ab%0Dc'],
  ['decodeHtml', 'a&#13;&#10;b&#13;c'],
  ['decodeBase64', 'YQ0KYg1j'],
])('%s gives \\n for every line ending', (id, text) => {
  expect(applyTool(id, text).text).toBe('a\nb\nc');
});

test.each([
  ['decodeUrl', '%00', {}],
  ['decodeBase64', 'AA==', {}],
  ['prefixSuffix', 'a', {prefix: '\uD83D'}],
  ['addLineBreaks', '😀', {delimiter: '\uDE00'}],
])('%s refuses to bring in NUL or a lone surrogate', (id, text, values) => {
  expect(() => applyTool(id, text, values)).toThrow(
    'The result would not be plain text',
  );
});

test('accepts a NUL that the document already has', () => {
  expect(applyTool('upperCase', 'a\0').text).toBe('A\0');
});

test.each([
  ['prefixSuffix', {prefix: 'x'.repeat(100_000)}],
  ['removeLineBreaks', {delimiter: 'x'.repeat(100_000)}],
])('%s refuses a huge result before building it', (id, values) => {
  expect(getPreview(id, 'a\n'.repeat(100_000), values).reason).toBe(
    'The result would be too large',
  );
});

test('refuses an encoding that outgrows the limit', () => {
  expect(() => applyTool('encodeUrl', '日'.repeat(6_000_000))).toThrow(
    'The result would be too large',
  );
});

test('previews the unchanged lines while nothing would change', () => {
  expect(getPreview('prefixSuffix', 'a\nb\n').rows).toEqual(['1 a', '2 b']);
});
