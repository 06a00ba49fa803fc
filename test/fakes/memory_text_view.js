import {TextDocument} from '../../src/text/document';
import {clamp} from '../../src/utils/numbers';

export const ROW_HEIGHT = 20;
const VISIBLE_ROW_COUNT = 40;
const ROW_BASELINE = 15;
const MAX_ROW_LENGTH = 80;

/**
 * The text view in memory: the commands of `docs/platform.md`, and methods
 * that act as the user. Commands and events wait in queues, which drain in a
 * microtask, or only on `deliver…` while `isDelayed` is set.
 */
export class MemoryTextView {
  document = TextDocument.fromText('');
  selection = {start: 0, end: 0};
  documentId = 0;
  documentVersion = 0;
  firstVisibleOffset = 0;
  /** The flat ranges of the latest `setDecorations` that was not stale. */
  decorations = [];
  isComposing = false;
  isFocused = false;
  isDelayed = false;
  commands = [];
  events = [];
  handlers = {};

  get text() {
    return this.document.getText();
  }

  // Delivery

  scheduleDelivery() {
    Promise.resolve().then(() => this.isDelayed || this.deliverAll());
  }

  queueCommand(run, documentId = null) {
    this.commands.push(
      () => (documentId === null || documentId === this.documentId) && run(),
    );
    this.scheduleDelivery();
  }

  queueEvent(name, payload) {
    const {documentId, documentVersion} = this;
    const event = {documentId, documentVersion, ...payload};
    this.events.push(() => this.handlers[name]?.(event));
    this.scheduleDelivery();
  }

  deliverCommand() {
    this.commands.shift()?.();
  }

  deliverEvent() {
    this.events.shift()?.();
  }

  deliverAll() {
    while (this.commands.length + this.events.length > 0) {
      this.deliverCommand();
      this.deliverEvent();
    }
  }

  // Commands

  setText({documentId, text, selection, anchorIndex}) {
    this.queueCommand(() => {
      this.endComposition();
      this.document = this.createDocument(text);
      Object.assign(this, {documentId, documentVersion: 0, selection});
      this.decorations = [];
      this.queueEvent('onEditorLoad', {documentLength: this.document.length});
      this.scrollTo(anchorIndex);
    });
  }

  createDocument(text) {
    return TextDocument.fromText(text);
  }

  applyEdit({
    documentId,
    requestId,
    baseVersion,
    edit,
    selection,
    anchorIndex,
  }) {
    this.queueCommand(() => {
      if (baseVersion !== this.documentVersion || this.isComposing) {
        this.queueEvent('onEditorReject', {requestId});
        return;
      }
      this.replaceText(edit, selection, {requestId});
      this.scrollTo(anchorIndex ?? this.getRevealOffset(selection.end));
    }, documentId);
  }

  flush() {
    this.queueCommand(() => {
      this.endComposition();
      this.queueEvent('onEditorFlush');
    });
  }

  requestText() {
    this.queueCommand(() =>
      this.queueEvent('onEditorText', {
        text: this.text,
        selection: this.selection,
      }),
    );
  }

  insertText({text}) {
    this.queueCommand(() => this.paste(text));
  }

  setSelection({documentId, start, end}) {
    this.queueCommand(() => this.select(start, end), documentId);
  }

  scrollToCharacterIndex({documentId, index}) {
    this.queueCommand(
      () => this.scrollTo(this.getRevealOffset(index)),
      documentId,
    );
  }

  setDecorations({documentId, documentVersion, ranges}) {
    this.queueCommand(() => {
      if (documentVersion === this.documentVersion) {
        this.decorations = ranges;
      }
    }, documentId);
  }

  focus() {
    this.queueCommand(() => this.setFocused(true));
  }

  blur() {
    this.queueCommand(() => this.setFocused(false));
  }

  // The user

  /** Types each character as its own keystroke. */
  type(text) {
    [...text].forEach(character => this.paste(character));
  }

  paste(text) {
    this.editText({...this.selection, text});
  }

  deleteBackward() {
    const {start, end} = this.selection;
    const previous = [...this.document.slice(Math.max(start - 2, 0), start)];
    const length = start === end ? (previous.pop()?.length ?? 0) : 0;
    if (start - length < end) {
      this.editText({start: start - length, end, text: ''});
    }
  }

  /** Replaces the `length` code units before the cursor, as an input method does. */
  replaceBeforeCursor(length, text, isComposing = false) {
    const {end} = this.selection;
    this.isComposing = isComposing;
    this.editText({start: end - length, end, text});
  }

  editText(edit) {
    const offset = edit.start + edit.text.length;
    this.replaceText(edit, {start: offset, end: offset}, {edits: [edit]});
    this.scrollTo(this.getRevealOffset(offset));
  }

  select(start, end = start) {
    const {length} = this.document;
    this.selection = {
      start: clamp(start, 0, length),
      end: clamp(end, 0, length),
    };
    this.reportSelection();
  }

  endComposition() {
    if (this.isComposing) {
      this.isComposing = false;
      this.reportSelection();
    }
  }

  setFocused(isFocused) {
    this.isFocused = isFocused;
    this.queueEvent('onEditorFocus', {isFocused});
  }

  /** Puts the row of `offset` at the top. */
  scrollTo(offset) {
    this.firstVisibleOffset = Math.min(offset, this.document.length);
    this.queueEvent('onEditorGeometry', this.measureGeometry());
  }

  // Internals

  reportSelection() {
    const {selection, isComposing} = this;
    this.queueEvent('onEditorSelection', {selection, isComposing});
  }

  replaceText(edit, selection, payload) {
    this.document = this.document.replace(edit);
    this.selection = selection;
    this.documentVersion++;
    this.queueEvent('onEditorChange', {
      ...payload,
      documentLength: this.document.length,
      selection,
      isComposing: this.isComposing,
    });
  }

  /** Returns the `firstVisibleOffset` that shows `offset`. */
  getRevealOffset(offset) {
    const {document, firstVisibleOffset} = this;
    const lineIndex = document.getLineIndex(offset);
    const distance = offset - firstVisibleOffset;
    const isVisible =
      distance >= 0 &&
      distance < VISIBLE_ROW_COUNT * MAX_ROW_LENGTH &&
      lineIndex - document.getLineIndex(firstVisibleOffset) < VISIBLE_ROW_COUNT;
    if (isVisible) {
      return firstVisibleOffset;
    }
    return (
      offset - ((offset - document.getLineStart(lineIndex)) % MAX_ROW_LENGTH)
    );
  }

  /** Lines wrap at MAX_ROW_LENGTH. Rows above the reported ones count as one per line. */
  measureGeometry() {
    const {document, firstVisibleOffset} = this;
    const overscan = VISIBLE_ROW_COUNT / 2;
    const lineIndex = document.getLineIndex(firstVisibleOffset);
    const start = Math.max(
      document.getLineStart(Math.max(lineIndex - overscan, 0)),
      firstVisibleOffset - overscan * MAX_ROW_LENGTH,
    );
    const rowCount = VISIBLE_ROW_COUNT * 2;
    const text = document.slice(start, start + rowCount * (MAX_ROW_LENGTH + 1));
    const firstTop = document.getLineIndex(start) * ROW_HEIGHT;
    const fragments = [];
    let index = 0;
    while (fragments.length < rowCount && index <= text.length) {
      fragments.push({
        offset: start + index,
        top: firstTop + fragments.length * ROW_HEIGHT,
        height: ROW_HEIGHT,
        baseline: ROW_BASELINE,
      });
      const newlineIndex = text.indexOf('\n', index);
      const lineEnd = newlineIndex === -1 ? text.length : newlineIndex;
      index =
        lineEnd - index > MAX_ROW_LENGTH ? index + MAX_ROW_LENGTH : lineEnd + 1;
    }
    const endOffset = Math.min(start + index, document.length);
    return {fragments, endOffset, firstVisibleOffset};
  }
}
