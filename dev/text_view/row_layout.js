import {EditorView} from '@codemirror/view';

const MAX_SCROLL_ATTEMPT_COUNT = 8;

/** Returns the first integer in [low, high) that passes the monotonic `test`, or `high`. */
function findFirst(low, high, test) {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (test(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/**
 * Measures and scrolls visual rows, in scroll-content coordinates. CodeMirror
 * renders only the text near the viewport, so other rows are estimates, as
 * they are under TextKit's non-contiguous layout.
 */
export class RowLayout {
  constructor(view, metrics) {
    this.view = view;
    this.scroller = view.scrollDOM;
    /** `{lineHeight, glyphTop, baseline}` */
    this.metrics = metrics;
  }

  /** Makes CodeMirror render and measure now: reading the layout forces it. */
  flushLayout() {
    this.view.requestMeasure();
    this.view.lineBlockAtHeight(0);
  }

  getRowTop(offset) {
    const {view} = this;
    const {lineHeight, glyphTop} = this.metrics;
    const line = view.lineBlockAt(offset);
    const lineTop = line.top + view.documentPadding.top;
    const rowCount = Math.round(line.height / lineHeight);
    if (rowCount <= 1 || offset === line.from) {
      return lineTop;
    }
    const isRendered = view.visibleRanges.some(
      ({from, to}) => from <= offset && offset <= to,
    );
    const rectangle =
      isRendered && view.coordsAtPos(offset, offset === line.to ? -1 : 1);
    if (!rectangle) {
      const rowIndex = Math.floor(
        ((offset - line.from) / line.length) * rowCount,
      );
      return lineTop + Math.min(rowIndex, rowCount - 1) * lineHeight;
    }
    return (
      rectangle.top - glyphTop - view.documentTop + view.documentPadding.top
    );
  }

  /** Returns the first offset in [low, high) that is in a row below `rowTop`, or `high`. */
  findOffsetBelow(rowTop, low, high) {
    const threshold = rowTop + this.metrics.lineHeight / 2;
    return findFirst(low, high, offset => this.getRowTop(offset) > threshold);
  }

  /** Returns the start of the row after the one at `offset`, or past the document's end. */
  findNextRowOffset(offset, rowTop) {
    const line = this.view.lineBlockAt(offset);
    const lineBottom = line.bottom + this.view.documentPadding.top;
    if (lineBottom - rowTop < 1.5 * this.metrics.lineHeight) {
      return line.to + 1;
    }
    // No row is this long, and the bound keeps a search in a huge line short.
    const high = Math.min(line.to, offset + this.scroller.clientWidth);
    const nextOffset = this.findOffsetBelow(rowTop, offset + 1, high);
    return nextOffset >= line.to ? line.to + 1 : nextOffset;
  }

  /** Returns the start of the row that covers `y`. */
  findRowOffset(y) {
    const {view} = this;
    const line = view.lineBlockAtHeight(y - view.documentPadding.top);
    const nextOffset = findFirst(
      line.from + 1,
      line.to,
      offset => this.getRowTop(offset) > y,
    );
    const rowTop = this.getRowTop(Math.max(line.from, nextOffset - 1));
    return this.findOffsetBelow(
      rowTop - this.metrics.lineHeight,
      line.from,
      nextOffset,
    );
  }

  /** Returns the payload of `onEditorGeometry`. */
  measureGeometry() {
    const {lineHeight, baseline} = this.metrics;
    const documentLength = this.view.state.doc.length;
    const {scrollTop, clientHeight} = this.scroller;
    const fragments = [];
    let offset = this.findRowOffset(Math.max(0, scrollTop - clientHeight / 2));
    while (offset <= documentLength) {
      const top = this.getRowTop(offset);
      if (fragments.length > 0 && top >= scrollTop + 1.5 * clientHeight) {
        break;
      }
      fragments.push({offset, top, height: lineHeight, baseline});
      offset = this.findNextRowOffset(offset, top);
    }
    const firstVisibleRow =
      fragments.find(({top}) => top + lineHeight > scrollTop + 0.5) ??
      fragments.at(-1);
    return {
      fragments,
      endOffset: Math.min(offset, documentLength),
      firstVisibleOffset: firstVisibleRow.offset,
    };
  }

  getScreenTop(offset) {
    return this.getRowTop(offset) - this.scroller.scrollTop;
  }

  isRowVisible(offset) {
    const screenTop = this.getScreenTop(offset);
    return (
      screenTop >= 0 &&
      screenTop + this.metrics.lineHeight <= this.scroller.clientHeight
    );
  }

  /** Returns the first visible row as `{offset, screenTop}`. */
  getTopAnchor() {
    const offset = this.findRowOffset(this.scroller.scrollTop + 0.5);
    return {offset, screenTop: this.getScreenTop(offset)};
  }

  /** Returns the row that a change of layout must keep at its screen position. */
  getCursorAnchor() {
    const offset = this.view.state.selection.main.head;
    return this.isRowVisible(offset)
      ? {offset, screenTop: this.getScreenTop(offset)}
      : this.getTopAnchor();
  }

  /** Repeats, because each scroll replaces estimated heights with measured ones. */
  scrollToAnchor({offset, screenTop}) {
    this.flushLayout();
    for (let attempt = 0; attempt < MAX_SCROLL_ATTEMPT_COUNT; attempt++) {
      const previousScrollTop = this.scroller.scrollTop;
      this.scroller.scrollTop = this.getRowTop(offset) - screenTop;
      if (this.scroller.scrollTop === previousScrollTop) {
        return;
      }
      this.flushLayout();
    }
  }

  revealOffset(offset, alignment) {
    const {lineHeight, glyphTop} = this.metrics;
    this.flushLayout();
    if (!this.isRowVisible(offset)) {
      const lastRowTop = this.scroller.clientHeight - lineHeight;
      const nearestTop = this.getScreenTop(offset) < 0 ? 0 : lastRowTop;
      const screenTop = alignment === 'center' ? lastRowTop / 2 : nearestTop;
      this.scrollToAnchor({offset, screenTop});
    }
    if (!this.view.lineWrapping) {
      // The row is in place, so this only scrolls horizontally.
      this.view.dispatch({
        effects: EditorView.scrollIntoView(offset, {yMargin: glyphTop}),
      });
    }
  }
}
