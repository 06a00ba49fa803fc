/** Whitespace, any opening punctuation, and a lower-case letter. */
const WORD_START_PATTERN = /(^|\s)([^\s\p{L}\p{N}]*)(\p{Ll})/gu;

/** Capitalises each word's first letter, and leaves the rest. Whitespace separates words. */
export function convertToTitleCase(text) {
  return text.replace(
    WORD_START_PATTERN,
    (_, space, punctuation, letter) =>
      space + punctuation + letter.toUpperCase(),
  );
}
