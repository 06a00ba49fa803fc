import {getTokenTexts} from '../../support/highlighting';

test.each([
  ['marks a key as a property', '{"a": "b"}', 'property', ['"a"']],
  ['marks a value as a string', '{"a": "b"}', 'string', ['"b"']],
  [
    'keeps an escaped quote inside a string',
    '"a\\"b", 1',
    'string',
    ['"a\\"b"'],
  ],
  ['ends an open string at the line end', '"a\n1', 'number', ['1']],
  ['marks numbers', '[-1.5e3, 0]', 'number', ['-1.5e3', '0']],
  ['marks only whole constants', '[true, nullable]', 'keyword', ['true']],
  [
    'carries a comment across lines',
    '/* a\nb */ 1',
    'comment',
    ['/* a', 'b */'],
  ],
  ['starts no comment inside a string', '"/*//"', 'comment', []],
])('%s', (_name, source, typeName, expected) => {
  expect(getTokenTexts('json', source, typeName)).toEqual(expected);
});
