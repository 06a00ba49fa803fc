import {MAX_LINE_LENGTH, tokenizeLine} from './languages/tokenize';

/** In code units, with LINE_OVERHEAD for each line: more than a viewport holds. */
const GENERATION_SIZE = 60000;
const LINE_OVERHEAD = 100;

/**
 * Memoizes `tokenizeLine` by state and text, so a line that only moved is not
 * tokenized again. A line survives while it is used in every generation.
 */
export class LineCache {
  /** One object for each distinct state, which makes states valid `Map` keys. */
  states = new Map();
  /** `Map<state, Map<text, line>>`, as is `previousLines`. */
  lines = new Map();
  previousLines = new Map();
  size = 0;

  constructor(tokenizer) {
    this.tokenizer = tokenizer;
  }

  internState(state) {
    const key = JSON.stringify(state);
    if (!this.states.has(key)) {
      this.states.set(key, state);
    }
    return this.states.get(key);
  }

  /** `state` must be interned, as the result's `endState` is. */
  getLine(text, state) {
    if (text.length > MAX_LINE_LENGTH) {
      return tokenizeLine(this.tokenizer, text, state);
    }
    return this.lines.get(state)?.get(text) ?? this.addLine(text, state);
  }

  addLine(text, state) {
    const line =
      this.previousLines.get(state)?.get(text) ?? this.createLine(text, state);
    if (this.size >= GENERATION_SIZE) {
      this.previousLines = this.lines;
      this.lines = new Map();
      this.size = 0;
    }
    if (!this.lines.has(state)) {
      this.lines.set(state, new Map());
    }
    this.lines.get(state).set(text, line);
    this.size += text.length + LINE_OVERHEAD;
    return line;
  }

  createLine(text, state) {
    const line = tokenizeLine(this.tokenizer, text, state);
    if (line.endState !== state) {
      line.endState = this.internState(line.endState);
    }
    return line;
  }
}
