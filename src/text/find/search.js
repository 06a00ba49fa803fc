import {findFloorIndex} from '../../utils/binary_search';
import {isSameSelection} from '../edits';
import {forEachMatch} from './pattern';

export const MAX_MATCH_COUNT = 10000;

const NO_MATCHES = {starts: [], ends: []};

/**
 * Returns the ascending `{starts, ends}` of the matches from `from` to `to`,
 * relative to `origin`. It stops one match past MAX_MATCH_COUNT.
 */
function collectMatches(pattern, text, from, to, origin) {
  const starts = [];
  const ends = [];
  forEachMatch(pattern, text, from, to, (match, start, end) => {
    starts.push(start - origin);
    return ends.push(end - origin) <= MAX_MATCH_COUNT;
  });
  return {starts, ends};
}

/** Returns `{start, end}` in the document, or null if there is no match at `index`. */
function getMatchIn({starts, ends}, index, origin) {
  return index in starts
    ? {start: origin + starts[index], end: origin + ends[index]}
    : null;
}

/** Returns how many of the ascending `values` are less than `limit`. */
function countBelow(values, limit) {
  return values[0] < limit ? findFloorIndex(values, limit - 1) + 1 : 0;
}

/**
 * The matches of one pattern in one version of a document, by the chunk in
 * which they start. Only the generators run the pattern, and they yield after
 * each chunk. The other methods read what has been searched so far.
 */
export class DocumentSearch {
  /** Indexed by chunk, with a hole for each one that has not been searched. */
  matchesByChunk = [];
  /** For each chunk that starts inside a match, that match. */
  spanningMatches = [];
  /** The number of matches before each counted chunk. */
  matchOffsets = [];
  /** The whole text, which only a pattern that can span lines needs. */
  text = null;

  constructor(pattern, document) {
    this.pattern = pattern;
    this.document = document;
  }

  searchChunk(chunkIndex) {
    this.matchesByChunk[chunkIndex] ??= this.pattern.probe
      ? this.searchInText(chunkIndex)
      : this.searchInChunk(chunkIndex);
    return this.matchesByChunk[chunkIndex];
  }

  /** An empty match at the end of a chunk belongs to the next one, if there is one. */
  getStartLimit(chunkIndex) {
    const {chunks} = this.document;
    const {length} = chunks[chunkIndex].text;
    return chunkIndex === chunks.length - 1 ? length + 1 : length;
  }

  searchInChunk(chunkIndex) {
    const {pattern} = this;
    const chunk = this.document.chunks[chunkIndex];
    const limit = this.getStartLimit(chunkIndex);
    let entry = pattern.chunkMatches.get(chunk);
    if (entry?.limit !== limit) {
      entry = {
        limit,
        matches: collectMatches(pattern, chunk.text, 0, limit, 0),
      };
      pattern.chunkMatches.set(chunk, entry);
    }
    return entry.matches;
  }

  searchInText(chunkIndex) {
    const {pattern, document, spanningMatches} = this;
    const origin = document.chunkOffsets[chunkIndex];
    const from = spanningMatches[chunkIndex]?.end ?? origin;
    const to = origin + this.getStartLimit(chunkIndex);
    this.text ??= document.getText();
    const matches = collectMatches(pattern, this.text, from, to, origin);
    const last = getMatchIn(matches, matches.starts.length - 1, origin);
    for (
      let next = chunkIndex + 1;
      document.chunkOffsets[next] < last?.end;
      next++
    ) {
      spanningMatches[next] = last;
    }
    return matches;
  }

  getChunkMatches(chunkIndex) {
    return this.matchesByChunk[chunkIndex] ?? NO_MATCHES;
  }

  getMatch(chunkIndex, index) {
    const origin = this.document.chunkOffsets[chunkIndex];
    return getMatchIn(this.getChunkMatches(chunkIndex), index, origin);
  }

  /** Returns how many of the chunk's matches start before the document's `offset`. */
  countMatchesBefore(chunkIndex, offset) {
    const origin = this.document.chunkOffsets[chunkIndex];
    return countBelow(this.getChunkMatches(chunkIndex).starts, offset - origin);
  }

  /** Returns the number of matches, or any number above `limit` if there are more. */
  *countMatches(limit) {
    const chunkCount = this.document.chunks.length;
    let count = 0;
    for (let index = 0; index < chunkCount && count <= limit; index++) {
      this.matchOffsets[index] = count;
      count += this.searchChunk(index).starts.length;
      yield;
    }
    return count;
  }

  *searchRange(start, end) {
    const {document} = this;
    const last = document.getChunkIndex(end);
    for (let index = document.getChunkIndex(start); index <= last; index++) {
      this.searchChunk(index);
      yield;
    }
  }

  /** Where a match can span chunks, those of one chunk depend on the chunks above it. */
  *searchDependencies() {
    if (this.pattern.probe) {
      yield* this.countMatches(MAX_MATCH_COUNT);
    }
  }

  /** Returns the first match that starts at or after `offset`, or null. */
  *findNext(offset) {
    yield* this.searchDependencies();
    const {document} = this;
    let index = document.getChunkIndex(offset);
    for (; index < document.chunks.length; index++) {
      this.searchChunk(index);
      const match = this.getMatch(
        index,
        this.countMatchesBefore(index, offset),
      );
      if (match) {
        return match;
      }
      yield;
    }
    return null;
  }

  /** Returns the last match that starts before `offset`, or null. */
  *findPrevious(offset) {
    yield* this.searchDependencies();
    for (let index = this.document.getChunkIndex(offset); index >= 0; index--) {
      this.searchChunk(index);
      const count = this.countMatchesBefore(index, offset);
      if (count > 0) {
        return this.getMatch(index, count - 1);
      }
      yield;
    }
    return null;
  }

  /**
   * Returns the 0-based index of the match that `selection` covers exactly:
   * -1 if it covers none, and Infinity for a match that was not counted.
   */
  getMatchIndex(selection) {
    const chunkIndex = this.document.getChunkIndex(selection.start);
    const index = this.countMatchesBefore(chunkIndex, selection.start);
    const match = this.getMatch(chunkIndex, index);
    return match && isSameSelection(match, selection)
      ? (this.matchOffsets[chunkIndex] ?? Infinity) + index
      : -1;
  }

  /** Returns the counted match that has the 0-based `matchIndex`. */
  getMatchAt(matchIndex) {
    const chunkIndex = findFloorIndex(this.matchOffsets, matchIndex);
    return this.getMatch(
      chunkIndex,
      matchIndex - this.matchOffsets[chunkIndex],
    );
  }

  /** Returns the matches that touch `start` to `end`, as flat `[start, end, …]`. */
  getRanges(start, end) {
    const {document} = this;
    const first = document.getChunkIndex(start);
    const last = document.getChunkIndex(end);
    const spanning = this.spanningMatches[first];
    const ranges = spanning?.end > start ? [spanning.start, spanning.end] : [];
    for (let chunkIndex = first; chunkIndex <= last; chunkIndex++) {
      const {starts, ends} = this.getChunkMatches(chunkIndex);
      const origin = document.chunkOffsets[chunkIndex];
      const endIndex = countBelow(starts, end - origin + 1);
      for (let i = countBelow(ends, start - origin); i < endIndex; i++) {
        ranges.push(origin + starts[i], origin + ends[i]);
      }
    }
    return ranges;
  }
}
