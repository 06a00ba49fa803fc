import fc from 'fast-check';
import {applyTool} from '../../support/tools';

test.each([
  ['encodeBase64', 'é😀', 'w6nwn5iA'],
  ['decodeBase64', 'w6nwn5iA', 'é😀'],
  ['decodeBase64', 'w6nw\nn5iA\n', 'é😀'],
  ['decodeBase64', 'YQ', 'a'],
  ['decodeBase64', ' \n', ' \n'],
  ['encodeUrl', 'a b&é', 'a%20b%26%C3%A9'],
  ['decodeUrl', 'a+b%20c', 'a+b c'],
  ['encodeHtml', '<a b="é">&', '&lt;a b=&quot;é&quot;&gt;&amp;'],
  ['decodeHtml', '&eacute;&#x1F600;&copy=2', 'é😀&copy=2'],
])('%s converts %j', (id, text, expectedText) => {
  expect(applyTool(id, text).text).toBe(expectedText);
});

test.each([
  ['decodeBase64', '%%%', 'Not valid Base64'],
  ['decodeBase64', '/w==', 'Not valid Base64 for UTF-8 text'],
  ['decodeUrl', '100%', 'Not valid URL encoding'],
  ['decodeUrl', '%ED%A0%80', 'Not valid URL encoding'],
  ['encodeUrl', '\uD800', 'The text has a broken character'],
  ['encodeBase64', '\uD800', 'The text has a broken character'],
])('%s refuses %j', (id, text, message) => {
  expect(() => applyTool(id, text)).toThrow(new Error(message));
});

test.each(['Url', 'Base64', 'Html'])('decode%s inverts its encoder', name => {
  const unit = fc.oneof(
    fc
      .string({unit: 'binary', maxLength: 1})
      .filter(text => !/[\0\r]/.test(text)),
    fc.constantFrom('\n', '%41', '&amp;', '<', "'", '\uFEFF'),
  );
  fc.assert(
    fc.property(fc.string({unit}), text => {
      const encodedText = applyTool(`encode${name}`, text).text;
      expect(applyTool(`decode${name}`, encodedText).text).toBe(text);
    }),
    {numRuns: 500},
  );
});
