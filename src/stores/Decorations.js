import {autorun, createAtom} from 'mobx';
import {findMatchingPair, MAX_PAIR_DISTANCE} from '../text/brackets';
import {DECORATION} from '../text/decoration_types';
import {isEmptySelection} from '../text/edits';
import {Highlighter} from '../text/highlighter';

const SCAN_SLICE_MS = 4;

function isSameRanges(first, second) {
  return (
    first.length === second.length &&
    first.every((value, index) => value === second[index])
  );
}

/** Sends the text view the tokens, bracket pair and find matches of its viewport. */
export class Decorations {
  highlighters = new WeakMap();
  /** The `{document, ranges}` that the view last received. */
  sent = null;
  /** Set while the state above the viewport is still being scanned. */
  scanTimer = null;
  scanAtom = createAtom('Decorations.scan');

  constructor({editor, find}) {
    this.editor = editor;
    this.find = find;
    autorun(() => this.update());
  }

  update() {
    const {viewTab: tab, viewport} = this.editor;
    this.scanAtom.reportObserved();
    this.cancelScan();
    if (!tab || viewport?.document !== tab.document) {
      this.sent = null;
      return;
    }
    const ranges = tab.isLarge ? [] : this.getSyntaxRanges(tab, viewport);
    this.addMatchRanges(ranges, tab, viewport);
    // Moving the cursor rarely changes anything, and the view restyles every range.
    if (
      this.sent?.document !== tab.document ||
      !isSameRanges(this.sent.ranges, ranges)
    ) {
      this.sent = {document: tab.document, ranges};
      this.editor.setDecorations(ranges);
    }
  }

  getSyntaxRanges(tab, viewport) {
    const {document, startOffset, endOffset} = viewport;
    const highlighter = this.getHighlighter(tab);
    const first = document.getLineIndex(startOffset);
    const last = document.getLineIndex(endOffset);
    const deadline = Date.now() + SCAN_SLICE_MS;
    const state = highlighter.findState(first, () => Date.now() >= deadline);
    if (state === null) {
      this.scheduleScan();
      // Most lines start in the initial state, so it stands in until the scan ends.
      return highlighter.getTokenRanges(first, last, highlighter.initialState);
    }
    const ranges = highlighter.getTokenRanges(first, last, state);
    this.addPairRanges(ranges, tab, viewport);
    return ranges;
  }

  addPairRanges(ranges, tab, {startOffset, endOffset}) {
    const cursor = tab.selection.start;
    // A distant cursor has no pair on screen, and its state could need a long scan.
    const isNearViewport =
      cursor >= startOffset - MAX_PAIR_DISTANCE &&
      cursor <= endOffset + MAX_PAIR_DISTANCE;
    const hasCursor = this.editor.isFocused && isEmptySelection(tab.selection);
    if (hasCursor && isNearViewport) {
      findMatchingPair(this.getHighlighter(tab), cursor)?.forEach(offset =>
        ranges.push(offset, offset + 1, DECORATION.bracket),
      );
    }
  }

  addMatchRanges(ranges, tab, {startOffset, endOffset}) {
    const matches = this.find.getVisibleMatches(tab, startOffset, endOffset);
    for (let index = 0; index < matches.ranges.length; index += 2) {
      const start = matches.ranges[index];
      ranges.push(start, matches.ranges[index + 1], DECORATION.match);
    }
    if (matches.current) {
      const {start, end} = matches.current;
      ranges.push(start, end, DECORATION.currentMatch);
    }
  }

  getHighlighter(tab) {
    const {language, document} = tab;
    const highlighter = this.highlighters.get(tab);
    if (!highlighter) {
      tab.changes.subscribe(change => this.handleChange(tab, change));
    }
    if (
      highlighter?.language !== language ||
      highlighter.document !== document
    ) {
      this.highlighters.set(tab, new Highlighter(language, document));
    }
    return this.highlighters.get(tab);
  }

  handleChange(tab, {previousDocument, document, range}) {
    const highlighter = this.highlighters.get(tab);
    const isCurrent = highlighter.document === previousDocument;
    highlighter.setDocument(document, isCurrent ? range.start : 0);
  }

  scheduleScan() {
    this.scanTimer = setTimeout(() => this.scanAtom.reportChanged());
  }

  cancelScan() {
    if (this.scanTimer !== null) {
      clearTimeout(this.scanTimer);
      this.scanTimer = null;
    }
  }
}
