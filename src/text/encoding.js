import {
  windows1252fromString,
  windows1252toString,
} from '@exodus/bytes/single-byte.js';
import {utf16fromStringLoose, utf16toString} from '@exodus/bytes/utf16.js';
import {utf8fromStringLoose, utf8toString} from '@exodus/bytes/utf8.js';
import {TextDocument} from './document';
import {parseLineEndings, restoreLineEndings} from './line_endings';

const BINARY_SAMPLE_BYTE_COUNT = 8192;
const BOM_CHARACTER = '\uFEFF';

export const ENCODINGS = {
  utf8: {
    title: 'UTF-8',
    bom: [0xef, 0xbb, 0xbf],
    decode: utf8toString,
    encode: utf8fromStringLoose,
  },
  utf16le: {
    title: 'UTF-16 LE',
    bom: [0xff, 0xfe],
    decode: bytes => utf16toString(bytes, 'uint8-le'),
    encode: text => utf16fromStringLoose(text, 'uint8-le'),
  },
  utf16be: {
    title: 'UTF-16 BE',
    bom: [0xfe, 0xff],
    decode: bytes => utf16toString(bytes, 'uint8-be'),
    encode: text => utf16fromStringLoose(text, 'uint8-be'),
  },
  latin1: {
    title: 'Latin-1',
    bom: null,
    decode: windows1252toString,
    encode: windows1252fromString,
  },
};

/** How a document is written. `isMixed` applies its `endingCodes`. */
export const DEFAULT_FORMAT = {
  encoding: 'utf8',
  hasBom: false,
  lineEnding: 'lf',
  isMixed: false,
};

/** `code` is `binary`, `invalid-encoding` or `unmappable`. */
class EncodingError extends Error {
  constructor(code, encoding) {
    super(`${code} content for encoding ${encoding}`);
    this.code = code;
    this.encoding = encoding;
  }
}

/** A BOM names the encoding; otherwise valid UTF-8 is UTF-8, and the rest is Latin-1. */
function decodeBytes(bytes) {
  const bomEncoding = Object.keys(ENCODINGS).find(name =>
    ENCODINGS[name].bom?.every((byte, index) => bytes[index] === byte),
  );
  const encoding = bomEncoding ?? 'utf8';
  const hasBom = bomEncoding !== undefined;
  try {
    const text = ENCODINGS[encoding].decode(bytes);
    return {encoding, hasBom, text: hasBom ? text.slice(1) : text};
  } catch {
    if (hasBom) {
      throw new EncodingError('invalid-encoding', encoding);
    }
    return {encoding: 'latin1', hasBom, text: ENCODINGS.latin1.decode(bytes)};
  }
}

function isBinary(bytes, text, encoding) {
  return encoding.startsWith('utf16')
    ? text.slice(0, BINARY_SAMPLE_BYTE_COUNT / 2).includes('\0')
    : bytes.subarray(0, BINARY_SAMPLE_BYTE_COUNT).includes(0);
}

/** Returns `{document, format}`, or throws an EncodingError. */
export function decodeFile(bytes) {
  const {encoding, hasBom, text: fileText} = decodeBytes(bytes);
  if (isBinary(bytes, fileText, encoding)) {
    throw new EncodingError('binary', encoding);
  }
  const {text, lineEnding, endingCodes} = parseLineEndings(fileText);
  return {
    document: TextDocument.fromText(text, endingCodes),
    format: {encoding, hasBom, lineEnding, isMixed: endingCodes !== null},
  };
}

/** The inverse of `decodeFile`. Throws if the encoding lacks a character. */
export function encodeFile({document, format}) {
  const text = restoreLineEndings({
    text: document.getText(),
    lineEnding: format.lineEnding,
    endingCodes: format.isMixed ? document.endingCodes : null,
  });
  try {
    const prefix = format.hasBom ? BOM_CHARACTER : '';
    return ENCODINGS[format.encoding].encode(prefix + text);
  } catch {
    throw new EncodingError('unmappable', format.encoding);
  }
}

/** UTF-16 always gets a BOM, as only a BOM identifies it on opening. */
export function changeEncoding(format, encoding) {
  return encoding === format.encoding
    ? format
    : {...format, encoding, hasBom: encoding.startsWith('utf16')};
}

export function changeLineEnding(format, lineEnding) {
  return {...format, lineEnding, isMixed: false};
}
