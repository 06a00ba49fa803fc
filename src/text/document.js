import {findFloorIndex} from '../utils/binary_search';
import {createChunks, EMPTY_CHUNK, getLineStarts} from './chunks';
import {spliceEndingCodes} from './line_endings';

/**
 * Immutable text with `\n` line endings, held as chunks of whole lines.
 * An edit rebuilds only the chunks that it touches and shares the others, so a
 * version is cheap to keep, and a chunk is a valid key for a `WeakMap` cache.
 *
 * Offsets are UTF-16 code units. Line indexes start at 0.
 */
export class TextDocument {
  static fromText(text, endingCodes = null) {
    return TextDocument.fromChunks(createChunks(text), endingCodes);
  }

  static fromChunks(chunks, endingCodes = null) {
    const document = new TextDocument(chunks, endingCodes);
    document.indexChunks(1);
    return document;
  }

  constructor(chunks, endingCodes, offsets = [0], lineIndexes = [0]) {
    this.chunks = chunks.length > 0 ? chunks : [EMPTY_CHUNK];
    /** Set for a file with mixed line endings: see `line_endings.js`. */
    this.endingCodes = endingCodes;
    /** The offset at which each chunk starts. */
    this.chunkOffsets = offsets;
    /** The index of each chunk's first line. */
    this.chunkLineIndexes = lineIndexes;
    this.length = 0;
    this.lineCount = 1;
  }

  /** Completes the chunk indexes, which are valid below `firstChunkIndex`. */
  indexChunks(firstChunkIndex) {
    const {chunks, chunkOffsets, chunkLineIndexes} = this;
    const chunkCount = chunks.length;
    let offset = chunkOffsets[firstChunkIndex - 1];
    let lineIndex = chunkLineIndexes[firstChunkIndex - 1];
    for (let index = firstChunkIndex - 1; index < chunkCount; index++) {
      const chunk = chunks[index];
      chunkOffsets[index] = offset;
      chunkLineIndexes[index] = lineIndex;
      offset += chunk.text.length;
      lineIndex += chunk.newlineCount;
    }
    chunkOffsets.length = chunkCount;
    chunkLineIndexes.length = chunkCount;
    this.length = offset;
    this.lineCount = lineIndex + 1;
  }

  getChunkIndex(offset) {
    return findFloorIndex(this.chunkOffsets, offset);
  }

  /** Joins the whole text: never call it for a keystroke. */
  getText() {
    return this.slice(0, this.length);
  }

  slice(start, end) {
    const {chunks, chunkOffsets} = this;
    const parts = [];
    let index = this.getChunkIndex(start);
    for (; index < chunks.length && chunkOffsets[index] < end; index++) {
      const offset = chunkOffsets[index];
      parts.push(
        chunks[index].text.slice(Math.max(start - offset, 0), end - offset),
      );
    }
    return parts.join('');
  }

  /** Returns the code unit at `offset`, or '' outside the document. */
  getCharacter(offset) {
    const index = this.getChunkIndex(offset);
    return this.chunks[index].text.charAt(offset - this.chunkOffsets[index]);
  }

  getLineIndex(offset) {
    const index = this.getChunkIndex(offset);
    const localOffset = offset - this.chunkOffsets[index];
    return (
      this.chunkLineIndexes[index] +
      findFloorIndex(getLineStarts(this.chunks[index]), localOffset)
    );
  }

  /** Returns the document's length for a `lineIndex` past the last line. */
  getLineStart(lineIndex) {
    if (lineIndex >= this.lineCount) {
      return this.length;
    }
    const index = findFloorIndex(this.chunkLineIndexes, lineIndex);
    const localIndex = lineIndex - this.chunkLineIndexes[index];
    return (
      this.chunkOffsets[index] + getLineStarts(this.chunks[index])[localIndex]
    );
  }

  /** Returns the offset of the line's newline, or the document's length. */
  getLineEnd(lineIndex) {
    return lineIndex >= this.lineCount - 1
      ? this.length
      : this.getLineStart(lineIndex + 1) - 1;
  }

  getLine(lineIndex) {
    return this.slice(this.getLineStart(lineIndex), this.getLineEnd(lineIndex));
  }

  /** Returns the lines from `firstLineIndex` to `lastLineIndex`, inclusive. */
  getLines(firstLineIndex, lastLineIndex) {
    const start = this.getLineStart(firstLineIndex);
    return this.slice(start, this.getLineEnd(lastLineIndex)).split('\n');
  }

  /** Returns the document that results from the edit `{start, end, text}`. */
  replace(edit) {
    const {start, end, text} = edit;
    if (!(start >= 0 && start <= end && end <= this.length)) {
      throw new RangeError(
        `range ${start}..${end} exceeds document length ${this.length}`,
      );
    }
    const {chunks, chunkOffsets} = this;
    const first = this.getChunkIndex(start);
    const last = this.getChunkIndex(end);
    const head = chunks[first].text.slice(0, start - chunkOffsets[first]);
    const tail = chunks[last].text.slice(end - chunkOffsets[last]);
    const result = new TextDocument(
      chunks
        .slice(0, first)
        .concat(createChunks(head + text + tail), chunks.slice(last + 1)),
      this.endingCodes === null ? null : spliceEndingCodes(this, edit),
      chunkOffsets.slice(),
      this.chunkLineIndexes.slice(),
    );
    result.indexChunks(first + 1);
    return result;
  }

  /** Compares text only, skipping the chunks that both documents share. */
  hasSameText(other) {
    if (this === other || this.length !== other.length) {
      return this === other;
    }
    const shift = other.chunks.length - this.chunks.length;
    return this.chunks.every((chunk, index) => {
      const start = this.chunkOffsets[index];
      const isShared = otherIndex =>
        other.chunks[otherIndex] === chunk &&
        other.chunkOffsets[otherIndex] === start;
      return (
        isShared(index) ||
        isShared(index + shift) ||
        other.slice(start, start + chunk.text.length) === chunk.text
      );
    });
  }
}

export const EMPTY_DOCUMENT = TextDocument.fromText('');
