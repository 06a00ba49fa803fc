import {Annotation, Compartment, EditorState} from '@codemirror/state';
import {drawSelection, EditorView} from '@codemirror/view';
import {postTask} from '../task_queue';
import {
  createAppearance,
  getAppearanceKey,
  getLayoutKey,
  measureFont,
} from './appearance';
import {
  createDecorations,
  decorationField,
  getSegments,
  replaceDecorations,
  splitRanges,
} from './decorations';
import {getEdits} from './edits';
import {createInput, typeText} from './input';
import {RowLayout} from './row_layout';

const requestIdAnnotation = Annotation.define();
const appearanceCompartment = new Compartment();

function clampOffset(offset, documentLength) {
  return Math.max(0, Math.min(offset, documentLength));
}

function createSelection({start, end}, documentLength) {
  return {
    anchor: clampOffset(start, documentLength),
    head: clampOffset(end, documentLength),
  };
}

/** The native side of the text view: it runs commands and sends events. */
export class TextSurface {
  isReady = false;
  isDestroyed = false;
  isComposing = false;
  isFocused = false;
  documentId = 0;
  documentVersion = 0;
  size = {width: 0, height: 0};
  /** The row to restore after a resize, recorded while the old size held. */
  anchor = {offset: 0, screenTop: 0};
  /** A `revealOffset` call that waits for the view to have a size. */
  pendingReveal = null;
  reportedGeometry = null;
  frameId = null;

  constructor(parent, props) {
    this.props = props;
    this.appearance = createAppearance(props);
    this.view = new EditorView({
      parent,
      state: this.createState('', {start: 0, end: 0}),
    });
    this.layout = this.createLayout();
    this.resizeObserver = new ResizeObserver(() => this.handleResize());
    this.resizeObserver.observe(this.view.scrollDOM);

    const {contentDOM, scrollDOM} = this.view;
    scrollDOM.addEventListener('scroll', () => this.handleScroll());
    contentDOM.addEventListener('compositionstart', () =>
      this.setComposing(true),
    );
    contentDOM.addEventListener('compositionend', () =>
      this.setComposing(false),
    );
    for (const type of ['focus', 'blur']) {
      contentDOM.addEventListener(type, () =>
        postTask(() => this.reportFocus()),
      );
    }
    // The DOM holds only the text near the viewport, so tests need these.
    contentDOM.getContent = () => this.getContent();
    contentDOM.selectRange = range => {
      this.view.dispatch({
        selection: createSelection(range, this.view.state.doc.length),
      });
      this.view.focus();
    };
  }

  destroy() {
    this.isDestroyed = true;
    cancelAnimationFrame(this.frameId);
    this.resizeObserver.disconnect();
    this.view.destroy();
  }

  createState(text, selection) {
    return EditorState.create({
      doc: text,
      selection: createSelection(selection, text.length),
      extensions: [
        EditorState.lineSeparator.of('\n'),
        appearanceCompartment.of(this.appearance),
        drawSelection({drawRangeCursor: false}),
        decorationField,
        createInput(commandName => this.reportCommand(commandName)),
        EditorView.updateListener.of(update => this.handleUpdate(update)),
      ],
    });
  }

  createLayout() {
    const {lineHeight} = this.props;
    return new RowLayout(this.view, {lineHeight, ...measureFont(this.props)});
  }

  setProps(props) {
    const previousProps = this.props;
    this.props = props;
    if (getAppearanceKey(props) === getAppearanceKey(previousProps)) {
      return;
    }
    const isLayoutChanged = getLayoutKey(props) !== getLayoutKey(previousProps);
    this.recordAnchor();
    this.appearance = createAppearance(props);
    this.view.dispatch({
      // CodeMirror redraws the cursor for a selection, but not for new margins.
      selection: isLayoutChanged ? this.view.state.selection : undefined,
      effects: [
        appearanceCompartment.reconfigure(this.appearance),
        replaceDecorations.of(
          createDecorations(getSegments(this.view.state), props),
        ),
      ],
    });
    if (isLayoutChanged) {
      this.layout = this.createLayout();
      this.scrollToAnchor(this.anchor);
      this.invalidateGeometry();
    }
  }

  getSelection() {
    const {from, to} = this.view.state.selection.main;
    return {start: from, end: to};
  }

  getContent() {
    return {
      text: this.view.state.doc.toString(),
      selection: this.getSelection(),
    };
  }

  hasFocus() {
    return document.activeElement === this.view.contentDOM;
  }

  // Events

  createPayload(fields) {
    const {documentId, documentVersion} = this;
    return {documentId, documentVersion, ...fields};
  }

  deliverEvent(name, payload) {
    if (!this.isDestroyed) {
      this.props[name]?.(payload);
    }
  }

  sendEvent(name, fields) {
    const payload = this.createPayload(fields);
    postTask(() => this.deliverEvent(name, payload));
  }

  reportCommand(commandName) {
    const payload = this.createPayload({commandName});
    // The check waits for earlier events, because an edit enables undo.
    postTask(() => {
      const {canUndo, canRedo} = this.props;
      if ({undo: canUndo, redo: canRedo}[commandName] !== false) {
        this.deliverEvent('onEditorCommand', payload);
      }
    });
  }

  reportSelection() {
    this.sendEvent('onEditorSelection', {
      selection: this.getSelection(),
      isComposing: this.isComposing,
    });
  }

  reportFocus() {
    if (this.hasFocus() !== this.isFocused) {
      this.isFocused = this.hasFocus();
      this.sendEvent('onEditorFocus', {isFocused: this.isFocused});
    }
  }

  handleUpdate(update) {
    if (
      update.geometryChanged ||
      update.viewportChanged ||
      update.selectionSet
    ) {
      this.scheduleGeometry();
    }
    const requestId = update.transactions[0]?.annotation(requestIdAnnotation);
    if (update.docChanged || requestId !== undefined) {
      this.documentVersion += 1;
      this.sendEvent('onEditorChange', {
        ...(requestId === undefined ? {edits: getEdits(update)} : {requestId}),
        documentLength: update.state.doc.length,
        selection: this.getSelection(),
        isComposing: this.isComposing,
      });
      this.invalidateGeometry();
    } else if (!update.state.selection.eq(update.startState.selection)) {
      this.reportSelection();
    }
  }

  setComposing(isComposing) {
    if (isComposing !== this.isComposing) {
      this.isComposing = isComposing;
      this.reportSelection();
    }
  }

  /** The DOM ends a composition only when its element loses focus. */
  commitComposition() {
    if (this.isComposing) {
      this.view.contentDOM.blur();
      this.view.focus();
      this.setComposing(false);
    }
  }

  // Layout

  /** False while the view is hidden, and between a resize and its handler. */
  isLayoutCurrent() {
    const {clientWidth, clientHeight} = this.view.scrollDOM;
    return (
      clientHeight > 0 &&
      clientWidth === this.size.width &&
      clientHeight === this.size.height
    );
  }

  recordAnchor() {
    if (this.isLayoutCurrent()) {
      this.layout.flushLayout();
      this.anchor = this.layout.getCursorAnchor();
    }
  }

  scrollToAnchor(anchor) {
    this.anchor = anchor;
    if (this.isLayoutCurrent()) {
      const offset = clampOffset(anchor.offset, this.view.state.doc.length);
      this.layout.scrollToAnchor({...anchor, offset});
    }
  }

  revealOffset(offset, alignment) {
    if (this.isLayoutCurrent()) {
      const {length} = this.view.state.doc;
      this.layout.revealOffset(clampOffset(offset, length), alignment);
      this.anchor = this.layout.getCursorAnchor();
    } else {
      this.pendingReveal = {offset, alignment};
    }
  }

  /** Scrolls as little as shows a part of the selection. */
  revealSelection() {
    const {start, end} = this.getSelection();
    const topOffset =
      start < end && this.isLayoutCurrent()
        ? this.layout.getTopAnchor().offset
        : start;
    this.revealOffset(Math.max(start, Math.min(topOffset, end)), 'nearest');
  }

  handleResize() {
    const previousSize = this.size;
    const {clientWidth: width, clientHeight: height} = this.view.scrollDOM;
    this.size = {width, height};
    if (!this.isLayoutCurrent()) {
      return;
    }
    if (!this.isReady) {
      this.isReady = true;
      postTask(() => this.deliverEvent('onEditorReady'));
      return;
    }
    if (width !== previousSize.width || previousSize.height === 0) {
      this.scrollToAnchor(this.anchor);
    }
    if (this.pendingReveal) {
      this.revealOffset(
        this.pendingReveal.offset,
        this.pendingReveal.alignment,
      );
      this.pendingReveal = null;
    } else if (height < previousSize.height && this.hasFocus()) {
      this.revealOffset(this.view.state.selection.main.head, 'nearest');
    }
    this.invalidateGeometry();
  }

  handleScroll() {
    const {scrollLeft: x, scrollTop: y} = this.view.scrollDOM;
    this.props.onScroll?.({nativeEvent: {contentOffset: {x, y}}});
    this.scheduleGeometry();
  }

  invalidateGeometry() {
    this.reportedGeometry = null;
    this.scheduleGeometry();
  }

  scheduleGeometry() {
    this.frameId ??= requestAnimationFrame(() => {
      this.reportGeometry();
      this.frameId = null;
    });
  }

  reportGeometry() {
    if (!this.isLayoutCurrent()) {
      return;
    }
    this.recordAnchor();
    const geometry = this.layout.measureGeometry();
    const serializedGeometry = JSON.stringify(geometry);
    if (serializedGeometry !== this.reportedGeometry) {
      this.reportedGeometry = serializedGeometry;
      this.sendEvent('onEditorGeometry', geometry);
    }
  }

  // Commands

  runCommand(name, parameters = {}) {
    const {documentId = this.documentId} = parameters;
    if (
      !this.isDestroyed &&
      (name === 'setText' || documentId === this.documentId)
    ) {
      this[name](parameters);
    }
  }

  setText({documentId, text, selection, anchorIndex}) {
    this.commitComposition();
    this.documentId = documentId;
    this.documentVersion = 0;
    this.pendingReveal = null;
    this.view.setState(this.createState(text, selection));
    this.view.scrollDOM.scrollLeft = 0;
    this.sendEvent('onEditorLoad', {
      documentLength: this.view.state.doc.length,
    });
    const offset = clampOffset(anchorIndex ?? 0, text.length);
    this.scrollToAnchor({
      offset,
      screenTop: offset === 0 ? this.props.contentInsets.top : 0,
    });
    this.invalidateGeometry();
  }

  applyEdit({requestId, baseVersion, edit, selection, anchorIndex = null}) {
    const {doc} = this.view.state;
    const isInRange =
      edit.start >= 0 && edit.start <= edit.end && edit.end <= doc.length;
    if (
      baseVersion !== this.documentVersion ||
      this.isComposing ||
      !isInRange
    ) {
      this.sendEvent('onEditorReject', {requestId});
      return;
    }
    const isAnchored = anchorIndex !== null;
    const {screenTop} =
      isAnchored && this.isLayoutCurrent()
        ? this.layout.getTopAnchor()
        : this.anchor;
    const documentLength =
      doc.length - (edit.end - edit.start) + edit.text.length;
    this.view.dispatch({
      changes: {from: edit.start, to: edit.end, insert: edit.text},
      selection: createSelection(selection, documentLength),
      annotations: requestIdAnnotation.of(requestId),
    });
    if (isAnchored) {
      this.scrollToAnchor({
        offset: clampOffset(anchorIndex, documentLength),
        screenTop,
      });
    } else {
      this.revealSelection();
    }
  }

  flush() {
    this.commitComposition();
    this.sendEvent('onEditorFlush');
  }

  requestText() {
    this.sendEvent('onEditorText', this.getContent());
  }

  insertText({text}) {
    this.commitComposition();
    typeText(this.view, text);
  }

  setSelection(range) {
    const {doc, selection: previousSelection} = this.view.state;
    this.view.dispatch({selection: createSelection(range, doc.length)});
    // `handleUpdate` reports only a selection that changed.
    if (this.view.state.selection.eq(previousSelection)) {
      this.reportSelection();
    }
  }

  scrollToCharacterIndex({index, alignment}) {
    this.revealOffset(index, alignment);
  }

  setDecorations({documentVersion, ranges}) {
    if (documentVersion === this.documentVersion) {
      const segments = splitRanges(ranges, this.view.state.doc.length);
      this.view.dispatch({
        effects: replaceDecorations.of(createDecorations(segments, this.props)),
      });
    }
  }

  focus() {
    this.view.focus();
  }

  blur() {
    this.view.contentDOM.blur();
  }
}
