const CHUNK_LENGTH = 8192;

function createChunk(text) {
  const lineStarts = [0];
  let index = text.indexOf('\n');
  while (index !== -1) {
    lineStarts.push(index + 1);
    index = text.indexOf('\n', index + 1);
  }
  return {text, lineStarts};
}

/**
 * Splits `text` after newlines into chunks of about CHUNK_LENGTH code units.
 * A chunk is `{text, lineStarts}`, where `lineStarts` holds 0 and the offset
 * after each newline. A line is never split, however long it is.
 */
export function createChunks(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    // A remainder stays whole up to twice the length, so that typing in a
    // full chunk does not split off a tiny one.
    const isRemainder = text.length - start <= 2 * CHUNK_LENGTH;
    const newlineIndex = isRemainder
      ? -1
      : text.indexOf('\n', start + CHUNK_LENGTH);
    const end = newlineIndex === -1 ? text.length : newlineIndex + 1;
    chunks.push(createChunk(text.slice(start, end)));
    start = end;
  }
  return chunks;
}

export const EMPTY_CHUNK = createChunk('');
