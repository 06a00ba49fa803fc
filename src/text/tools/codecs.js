import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import {decodeHTMLStrict, escapeUTF8} from 'entities';
import {ToolError} from './tool_error';

const BROKEN_CHARACTER_MESSAGE = 'The text has a broken character';

function convertOrRefuse(convert, input, message) {
  try {
    return convert(input);
  } catch {
    throw new ToolError(message);
  }
}

export function encodeUrl(text) {
  return convertOrRefuse(encodeURIComponent, text, BROKEN_CHARACTER_MESSAGE);
}

export function decodeUrl(text) {
  return convertOrRefuse(decodeURIComponent, text, 'Not valid URL encoding');
}

export function encodeBase64(text) {
  return toBase64(
    convertOrRefuse(utf8fromString, text, BROKEN_CHARACTER_MESSAGE),
  );
}

/** Accepts wrapped lines and missing padding. */
export function decodeBase64(text) {
  const digits = text.replace(/\s+/g, '');
  if (digits === '') {
    return text;
  }
  const bytes = convertOrRefuse(fromBase64, digits, 'Not valid Base64');
  return convertOrRefuse(
    utf8toString,
    bytes,
    'Not valid Base64 for UTF-8 text',
  );
}

export function encodeHtml(text) {
  return escapeUTF8(text);
}

export function decodeHtml(text) {
  return decodeHTMLStrict(text);
}
