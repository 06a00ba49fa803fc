import {createCursor, isSameSelection} from '../text/edits';
import {selectLineRange} from '../text/line_range';
import {getPositionOffset, parsePosition} from '../text/position';
import {formatNumber} from '../utils/numbers';

/** Moves the selection by line: from the gutter, and with Go to Line. */
export class Navigation {
  /** The gutter's latest selection: `{tabId, anchorLineIndex, headLineIndex}`. */
  lineSelection = null;

  constructor({platform, editor, toast}) {
    this.dialogs = platform.dialogs;
    this.editor = editor;
    this.toast = toast;
  }

  /** Selects one line, or with `isExtension` the lines from the current anchor to it. */
  startLineSelection(tab, lineIndex, isExtension) {
    const anchorLineIndex = isExtension
      ? this.getAnchorLineIndex(tab)
      : lineIndex;
    this.lineSelection = {tabId: tab.id, anchorLineIndex, headLineIndex: null};
    return this.extendLineSelection(tab, lineIndex);
  }

  extendLineSelection(tab, headLineIndex) {
    const {lineSelection} = this;
    if (lineSelection.headLineIndex === headLineIndex) {
      return undefined;
    }
    lineSelection.headLineIndex = headLineIndex;
    const {anchorLineIndex} = lineSelection;
    return this.editor.select(
      tab,
      selectLineRange(tab.document, anchorLineIndex, headLineIndex),
    );
  }

  /** The gutter's anchor holds only while its selection does. */
  getAnchorLineIndex({id, document, selection}) {
    const previous = this.lineSelection;
    const range =
      previous?.tabId === id &&
      selectLineRange(
        document,
        previous.anchorLineIndex,
        previous.headLineIndex,
      );
    return range && isSameSelection(range, selection)
      ? previous.anchorLineIndex
      : document.getLineIndex(selection.start);
  }

  async promptForPosition(tab) {
    const input = await this.dialogs.prompt({
      title: 'Go to Line',
      message: `A line from 1 to ${formatNumber(tab.lineCount)}, or line:column`,
      defaultValue: '',
      confirmTitle: 'Go',
      keyboardType: 'numbers-and-punctuation',
    });
    if (!input) {
      return;
    }
    const position = parsePosition(input);
    if (!position) {
      this.toast.show({message: 'Enter a line number, such as 120 or 120:8'});
      return;
    }
    const cursor = createCursor(getPositionOffset(tab.document, position));
    await this.editor.select(tab, cursor, 'center');
    this.editor.focus();
  }
}
