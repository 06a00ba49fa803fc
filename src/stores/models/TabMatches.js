import {Snapshot} from './Snapshot';

/**
 * One tab's part of the find results. Until the next search it follows edits
 * without running the pattern: a match before them stays, one after them
 * moves, and one that they overlap disappears.
 */
export class TabMatches {
  /** `firstIndex` is the number of results in earlier tabs. */
  constructor({tab, search, firstIndex, count}) {
    this.tab = tab;
    this.search = search;
    this.firstIndex = firstIndex;
    this.count = count;
    this.snapshot = new Snapshot(tab);
  }

  /** Returns where the edits since the search start and end in its document, and how far they move later text. */
  getChange() {
    const {length} = this.search.document;
    const shift = this.tab.document.length - length;
    const range = this.snapshot.changedRange;
    return range
      ? {start: range.start, end: length - range.suffixLength, shift}
      : {start: Infinity, end: Infinity, shift};
  }

  /** Returns the matches that touch `start` to `end` of the current text, as flat ranges. */
  getRanges(start, end) {
    const change = this.getChange();
    if (change.start === Infinity) {
      return this.search.getRanges(start, end);
    }
    const before = this.search.getRanges(start, Math.min(end, change.start));
    const after = this.search.getRanges(
      Math.max(start - change.shift, change.end),
      end - change.shift,
    );
    const ranges = [];
    for (let index = 0; index < before.length; index += 2) {
      if (before[index + 1] <= change.start) {
        ranges.push(before[index], before[index + 1]);
      }
    }
    for (let index = 0; index < after.length; index += 2) {
      if (after[index] >= change.end) {
        ranges.push(
          after[index] + change.shift,
          after[index + 1] + change.shift,
        );
      }
    }
    return ranges;
  }

  /** Returns the current position of the tab's match `index`. */
  getSelection(index) {
    const {start, end} = this.search.getMatchAt(index);
    const change = this.getChange();
    const shift = start >= change.end ? change.shift : 0;
    return {start: start + shift, end: end + shift};
  }

  /** Like `DocumentSearch.getMatchIndex`, for the tab's selection and among all tabs. */
  getSelectedIndex() {
    const {start, end} = this.tab.selection;
    const change = this.getChange();
    const isBefore = end <= change.start;
    const shift = isBefore ? 0 : change.shift;
    const index =
      isBefore || start - shift >= change.end
        ? this.search.getMatchIndex({start: start - shift, end: end - shift})
        : -1;
    return index === -1 ? -1 : this.firstIndex + index;
  }
}
