import {findFloorIndex} from '../utils/binary_search';
import {skipLines} from './languages/skip_lines';
import {TOKENIZERS} from './languages/tokenize';
import {LineCache} from './line_cache';

/**
 * Tokenizes any lines of one changing document. The state at a line comes from
 * the nearest checkpoint above it, and an edit drops the checkpoints below it.
 */
export class Highlighter {
  /** Ascending line starts whose state is known, parallel to `checkpointStates`. */
  checkpointOffsets = [0];
  /** `{startState, endState}` by chunk, which outlives edits to other chunks. */
  chunkStates = new WeakMap();

  constructor(language, document) {
    this.language = language;
    this.document = document;
    this.tokenizer = TOKENIZERS[language];
    this.cache = new LineCache(this.tokenizer);
    this.initialState = this.cache.internState(this.tokenizer.initialState);
    this.checkpointStates = [this.initialState];
  }

  /** Moves to `document`, whose text is unchanged before `changeOffset`. */
  setDocument(document, changeOffset) {
    const count = findFloorIndex(this.checkpointOffsets, changeOffset) + 1;
    this.checkpointOffsets.length = count;
    this.checkpointStates.length = count;
    this.document = document;
  }

  /**
   * Returns the state at the start of `lineIndex`, or null if `shouldYield()`
   * holds between two chunks. The next call resumes from there.
   */
  findState(lineIndex, shouldYield = () => false) {
    const {checkpointOffsets, checkpointStates, document} = this;
    const target = document.getLineStart(lineIndex);
    let index = findFloorIndex(checkpointOffsets, target);
    while (checkpointOffsets[index] < target) {
      const start = checkpointOffsets[index];
      const chunkIndex = document.getChunkIndex(start);
      const chunk = document.chunks[chunkIndex];
      const chunkStart = document.chunkOffsets[chunkIndex];
      const end = Math.min(chunkStart + chunk.text.length, target);
      const state =
        end - start === chunk.text.length
          ? this.skipChunk(chunk, checkpointStates[index])
          : this.skipText(document.slice(start, end), checkpointStates[index]);
      index++;
      checkpointOffsets.splice(index, 0, end);
      checkpointStates.splice(index, 0, state);
      if (end < target && shouldYield()) {
        return null;
      }
    }
    return checkpointStates[index];
  }

  /** Returns the result of `tokenizeLine` for each line of the inclusive range. */
  getLines(
    firstLineIndex,
    lastLineIndex,
    startState = this.findState(firstLineIndex),
  ) {
    let state = startState;
    return this.document.getLines(firstLineIndex, lastLineIndex).map(text => {
      const line = this.cache.getLine(text, state);
      state = line.endState;
      return line;
    });
  }

  /** Returns the tokens of `getLines` as flat `start, end, type, …` in document offsets. */
  getTokenRanges(firstLineIndex, lastLineIndex, startState) {
    const ranges = [];
    let offset = this.document.getLineStart(firstLineIndex);
    const lines = this.getLines(firstLineIndex, lastLineIndex, startState);
    lines.forEach(({text, tokens}) => {
      for (let index = 0; index < tokens.length; index += 3) {
        ranges.push(
          offset + tokens[index],
          offset + tokens[index + 1],
          tokens[index + 2],
        );
      }
      offset += text.length + 1;
    });
    return ranges;
  }

  skipChunk(chunk, startState) {
    let states = this.chunkStates.get(chunk);
    if (states?.startState !== startState) {
      states = {startState, endState: this.skipText(chunk.text, startState)};
      this.chunkStates.set(chunk, states);
    }
    return states.endState;
  }

  skipText(text, startState) {
    const state = skipLines(this.tokenizer, text, startState);
    return state === startState ? state : this.cache.internState(state);
  }
}
