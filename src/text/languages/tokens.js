export const TOKEN_NAMES = [
  'heading',
  'strong',
  'emphasis',
  'muted',
  'code',
  'link',
  'keyword',
  'string',
  'number',
  'property',
  'comment',
  'punctuation',
];

/** Token types by name. A type is its index in TOKEN_NAMES. */
export const TOKEN = Object.fromEntries(
  TOKEN_NAMES.map((name, index) => [name, index]),
);
