/** The text between the quotes of a string with backslash escapes, by quote. */
export const ESCAPED_STRING_BODIES = {
  '"': /(?:[^"\\]+|\\.?)*/y,
  "'": /(?:[^'\\]+|\\.?)*/y,
};

/** The state markers of a state that any line can change. */
export const EVERY_LINE = [''];

/**
 * Reads one line from left to right and collects its tokens. A `type` of null
 * consumes text without a token. Patterns are sticky unless stated otherwise.
 */
export class Scanner {
  constructor(text, parent = null) {
    this.text = text;
    this.position = 0;
    /** The column of the line at which `text` starts. */
    this.column = parent ? parent.column + parent.position : 0;
    /** Flat, ordered and disjoint: `start, end, type, …`. */
    this.tokens = parent ? parent.tokens : [];
    /** `{column, isOpening}` for each quote that delimits a string. */
    this.quotes = parent ? parent.quotes : [];
  }

  isAtEnd() {
    return this.position >= this.text.length;
  }

  peekCharacter() {
    return this.text.charAt(this.position);
  }

  /** Returns the match of `pattern` at the position, without consuming it. */
  peekMatch(pattern) {
    pattern.lastIndex = this.position;
    return pattern.exec(this.text);
  }

  /** Returns the index of the next match of the global `pattern`, or the text's length. */
  findIndex(pattern) {
    return this.peekMatch(pattern)?.index ?? this.text.length;
  }

  readLength(length, type = null) {
    const {tokens} = this;
    const start = this.column + this.position;
    this.position += length;
    if (type === null || length === 0) {
      return;
    }
    const count = tokens.length;
    if (
      count > 0 &&
      tokens[count - 1] === type &&
      tokens[count - 2] === start
    ) {
      tokens[count - 2] += length;
    } else {
      tokens.push(start, start + length, type);
    }
  }

  readRest(type = null) {
    this.readLength(this.text.length - this.position, type);
  }

  /** Consumes a match of `pattern`, and returns whether there was one. */
  readPattern(pattern, type = null) {
    pattern.lastIndex = this.position;
    const isMatch = pattern.test(this.text);
    if (isMatch) {
      this.readLength(pattern.lastIndex - this.position, type);
    }
    return isMatch;
  }

  /** Consumes the first match of `rules`, `[{pattern, type}]`, or one character. */
  readRule(rules) {
    if (!rules.some(({pattern, type}) => this.readPattern(pattern, type))) {
      this.readLength(1);
    }
  }

  /** Consumes through `terminator`, or to the end. Returns whether it was found. */
  readThrough(terminator, type) {
    const index = this.text.indexOf(terminator, this.position);
    const end = index === -1 ? this.text.length : index + terminator.length;
    this.readLength(end - this.position, type);
    return index !== -1;
  }

  /** Consumes a string from its opening quote. Returns the quote if it stays open, or null. */
  readString(type, bodies = ESCAPED_STRING_BODIES) {
    const quote = this.peekCharacter();
    this.readQuote(type, true);
    return this.readStringRest(quote, type, bodies);
  }

  /** Like `readString`, for a string that `quote` has already opened. */
  readStringRest(quote, type, bodies) {
    this.readPattern(bodies[quote], type);
    if (this.isAtEnd()) {
      return quote;
    }
    this.readQuote(type, false);
    return null;
  }

  readQuote(type, isOpening) {
    this.quotes.push({column: this.column + this.position, isOpening});
    this.readLength(1, type);
  }

  /** Consumes `length` characters, and returns a scanner that adds their tokens. */
  takeSpan(length = this.text.length - this.position) {
    const text = this.text.slice(this.position, this.position + length);
    const scanner = new Scanner(text, this);
    this.position += length;
    return scanner;
  }
}
