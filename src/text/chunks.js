const CHUNK_LENGTH = 8192;

function createChunk(text) {
  // In an interpreter, `split` counts several times faster than a loop.
  return {text, newlineCount: text.split('\n').length - 1, lineStarts: null};
}

/** Returns 0 and the offset after each newline of `chunk`, computed on first use. */
export function getLineStarts(chunk) {
  if (chunk.lineStarts === null) {
    const lineStarts = [0];
    let index = chunk.text.indexOf('\n');
    while (index !== -1) {
      lineStarts.push(index + 1);
      index = chunk.text.indexOf('\n', index + 1);
    }
    chunk.lineStarts = lineStarts;
  }
  return chunk.lineStarts;
}

/**
 * Splits `text` after newlines into chunks of about CHUNK_LENGTH code units.
 * A chunk has `text` and `newlineCount`. A line is never split, however long.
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
