import {Buffer} from 'node:buffer';
import fc from 'fast-check';
import {
  changeEncoding,
  changeLineEnding,
  decodeFile,
  encodeFile,
} from '../../src/text/encoding';
import {createTextArbitrary} from '../support/arbitraries';

const fileText = createTextArbitrary([
  'a',
  'é',
  '😀',
  '\n',
  '\r',
  '\r\n',
  '\uFEFF',
]);

function decode(content) {
  return decodeFile(new Uint8Array(Buffer.from(content)));
}

function encodeAfterEdit(text, edit) {
  const {document, format} = decode(text);
  return Buffer.from(
    encodeFile({document: document.replace(edit), format}),
  ).toString();
}

test.each([
  ['UTF-8', fileText.map(text => Buffer.from(text))],
  ['UTF-8 with a BOM', fileText.map(text => Buffer.from(`\uFEFF${text}`))],
  ['UTF-16 LE', fileText.map(text => Buffer.from(`\uFEFF${text}`, 'utf16le'))],
  [
    'UTF-16 BE',
    fileText.map(text => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()),
  ],
  [
    'any bytes without a BOM or NUL',
    fc.uint8Array({min: 1}).map(bytes => [0x61, ...bytes]),
  ],
])('encodes a decoded file to the same bytes: %s', (_, bytesArbitrary) => {
  fc.assert(
    fc.property(bytesArbitrary, bytes => {
      expect([...encodeFile(decode(bytes))]).toEqual([...bytes]);
    }),
    {numRuns: 300},
  );
});

test('holds only \\n in the document', () => {
  expect(decode('a\r\nb\rc\n').document.getText()).toBe('a\nb\nc\n');
});

test.each([
  ['a\nb', 'lf'],
  ['a\r\nb', 'crlf'],
  ['a\rb', 'cr'],
  ['a\r\nb\nc\r\n', 'crlf'],
])('takes the most frequent line ending of %j', (text, expected) => {
  expect(decode(text).format.lineEnding).toBe(expected);
});

test('gives a new line in a mixed file the most frequent ending', () => {
  expect(
    encodeAfterEdit('a\r\nb\nc\r\n', {start: 0, end: 0, text: 'x\n'}),
  ).toBe('x\r\na\r\nb\nc\r\n');
});

test('keeps the ending of a line that a wider edit leaves as it was', () => {
  expect(
    encodeAfterEdit('a\r\n\r\nb\nc\r\n', {start: 0, end: 7, text: 'a\nb\nc\n'}),
  ).toBe('a\r\nb\nc\r\n');
});

test('never merges CR and an emptied LF line into one break', () => {
  expect(encodeAfterEdit('a\rb\nc\n', {start: 2, end: 3, text: ''})).toBe(
    'a\r\rc\n',
  );
});

test('writes one ending throughout after a change of line ending', () => {
  const {document, format} = decode('a\r\nb\nc\r\n');
  const bytes = encodeFile({
    document,
    format: changeLineEnding(format, 'crlf'),
  });
  expect(Buffer.from(bytes).toString()).toBe('a\r\nb\r\nc\r\n');
});

test('writes a BOM after a change to UTF-16', () => {
  const {document, format} = decode('a');
  const bytes = encodeFile({
    document,
    format: changeEncoding(format, 'utf16be'),
  });
  expect([...bytes]).toEqual([0xfe, 0xff, 0x00, 0x61]);
});

test.each([
  ['a NUL', [0x61, 0x00], 'binary'],
  ['a NUL character in UTF-16', [0xff, 0xfe, 0x00, 0x00], 'binary'],
  ['half a UTF-16 code unit', [0xff, 0xfe, 0x61], 'invalid-encoding'],
  ['a lone surrogate in UTF-16', [0xff, 0xfe, 0x00, 0xd8], 'invalid-encoding'],
])('refuses %s', (_, bytes, code) => {
  expect(() => decode(bytes)).toThrow(expect.objectContaining({code}));
});

test('accepts a NUL after the first 8 KB', () => {
  expect(decode(`${'a'.repeat(8192)}\0`).document.length).toBe(8193);
});
