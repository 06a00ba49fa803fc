import {action, computed, makeObservable, observableRef, reaction} from 'mobx';
import {
  clampOffset,
  clampSelection,
  composeEdits,
  createCursor,
  getEditToText,
  isEmptyEdit,
  mapSelection,
  narrowUserEdit,
} from '../text/edits';
import {classifyUserEdit} from '../text/history';
import {transferOffset} from '../text/position';
import {createViewport, isSameLayout} from '../text/viewport';
import {Emitter} from '../utils/emitter';

/** Returns the request's change, with the `document` that its edit gives. */
function prepareChange({tab, computeChange}) {
  const change = computeChange(tab);
  return change?.edit
    ? {
        ...change,
        document: change.document ?? tab.document.replace(change.edit),
      }
    : change;
}

/**
 * Keeps the tabs and the one text view in step. The view orders all edits, so
 * the tab in the view changes only on the view's events. One command that
 * expects an answer is in flight at a time, and the rest wait in `queue`.
 */
export class Editor {
  view = null;
  /** The tab whose text the view holds, according to its latest event. */
  viewTab = null;
  /** The lines near the screen: see `createViewport`. */
  viewport = null;
  isFocused = false;
  isFocusRequested = false;
  isComposing = false;

  /** Emits `{tab, before, edit, isComposition}` after each edit by the user. */
  userEdits = new Emitter();
  /** Emits when the model and the view disagree, before the model is corrected. */
  mismatches = new Emitter();

  queue = [];
  inFlight = null;
  documentId = 0;
  documentVersion = 0;
  viewLength = 0;
  lastRequestId = 0;
  isOutOfSync = false;

  constructor({workspace}) {
    this.workspace = workspace;
    makeObservable(this, {
      viewTab: observableRef,
      viewport: observableRef,
      visibleLines: computed({equals: isSameLayout}),
      isFocused: observableRef,
      isFocusRequested: observableRef,
      attachView: action,
      detachView: action,
      processQueue: action,
      focus: action,
      applyFocusRequest: action,
      handleLoad: action,
      handleChange: action,
      handleSelection: action,
      handleGeometry: action,
      handleText: action,
      handleFocus: action,
    });
    reaction(
      () => this.getTargetTab(),
      () => this.processQueue(),
    );
  }

  /** The text view's event props, but for `onEditorReady` and `onEditorCommand`. */
  eventHandlers = {
    onEditorLoad: event => this.handleLoad(event),
    onEditorChange: event => this.handleChange(event),
    onEditorReject: () => this.finishCommand(),
    onEditorFlush: () => this.handleFlush(),
    onEditorText: event => this.handleText(event),
    onEditorSelection: event => this.handleSelection(event),
    onEditorGeometry: event => this.handleGeometry(event),
    onEditorFocus: event => this.handleFocus(event),
  };

  /** The viewport's `lines`, which change only when one of them moves. */
  get visibleLines() {
    return this.viewport?.lines ?? [];
  }

  attachView(view) {
    this.detachView();
    this.view = view;
    this.processQueue();
  }

  detachView() {
    this.view = null;
    this.viewTab = null;
    this.viewport = null;
    this.inFlight = null;
    this.isFocused = false;
    this.isComposing = false;
    this.isOutOfSync = false;
    this.processQueue();
  }

  /**
   * Edits a loaded tab as one undo step, and resolves to the change.
   *
   * `computeChange(tab)` returns null or a change for
   * `Tab.applyChange`. It runs again if a keystroke overtakes it, so it must
   * have no side effects. A change without `edit` does nothing, one with
   * `keepsScrollPosition` does not reveal its selection, and its other fields
   * pass through to the caller.
   */
  requestEdit(tab, computeChange) {
    return this.enqueue({tab, computeChange});
  }

  /**
   * Like `requestEdit`, but runs before all other requests and waits for a
   * composition to end. `onEnd` runs before any later event, also on a failure.
   */
  requestFollowUp(tab, computeChange, onEnd) {
    const request = {
      tab,
      computeChange,
      resolve: onEnd,
      reject: onEnd,
      isFollowUp: true,
    };
    this.queue.unshift(request);
    this.processQueue();
  }

  /** Selects in a loaded tab. `alignment` (`nearest` or `center`) also reveals it. */
  select(tab, selection, alignment = null) {
    return this.enqueue({tab, selection, alignment});
  }

  /** Resolves once `tab` holds every keystroke typed so far, and the edits that follow them. */
  async flush(tab) {
    const isEdit = request => request.tab === tab && request.computeChange;
    do {
      await this.enqueue({tab});
    } while (this.queue.some(isEdit));
  }

  insertText(text) {
    this.view?.insertText({text});
  }

  /** Scrolls as little as shows `offset` of the tab in the view. */
  reveal(offset, alignment = 'nearest') {
    const {documentId} = this;
    this.view?.scrollToCharacterIndex({documentId, index: offset, alignment});
  }

  /** `ranges` must be computed for the current document of `viewTab`. */
  setDecorations(ranges) {
    const {documentId, documentVersion} = this;
    this.view?.setDecorations({documentId, documentVersion, ranges});
  }

  /** Takes effect once the view shows the active tab. */
  focus() {
    this.isFocusRequested = true;
  }

  applyFocusRequest() {
    this.isFocusRequested = false;
    this.view?.focus();
  }

  blur() {
    this.view?.blur();
  }

  getTargetTab() {
    const tab = this.workspace.activeTab;
    return tab?.isEditable ? tab : null;
  }

  enqueue(request) {
    return new Promise((resolve, reject) => {
      this.queue.push({...request, resolve, reject});
      this.processQueue();
    });
  }

  processQueue() {
    while (!this.inFlight) {
      if (this.isOutOfSync) {
        this.inFlight = {};
        this.view.requestText();
      } else if (this.view && this.getTargetTab() !== this.viewTab) {
        this.loadTab(this.getTargetTab());
      } else {
        const request = this.queue.find(
          ({isFollowUp}) => !(isFollowUp && this.isComposing),
        );
        if (!request) {
          return;
        }
        this.startRequest(request);
      }
    }
  }

  loadTab(tab) {
    this.inFlight = {tab};
    // A view without a tab is read-only and loses its focus.
    this.isFocusRequested ||= this.isFocused && tab === null;
    this.view.setText({
      documentId: ++this.lastRequestId,
      text: tab ? tab.document.getText() : '',
      selection: tab ? tab.selection : createCursor(0),
      anchorIndex: tab ? clampOffset(tab.document, tab.firstVisibleOffset) : 0,
    });
  }

  startRequest(request) {
    if (!request.computeChange) {
      this.startSelection(request);
    } else if (request.tab === this.viewTab && this.isComposing) {
      this.inFlight = {};
      this.view.flush();
    } else {
      this.startEdit(request);
    }
  }

  startSelection(request) {
    const {tab, alignment} = request;
    const selection =
      request.selection && clampSelection(tab.document, request.selection);
    if (tab !== this.viewTab) {
      tab.update(selection && {selection});
      this.completeRequest(request);
      return;
    }
    this.inFlight = {request};
    if (selection) {
      this.view.setSelection({documentId: this.documentId, ...selection});
    }
    if (alignment) {
      this.reveal(selection.start, alignment);
    }
    this.view.flush();
  }

  startEdit(request) {
    const {tab} = request;
    let change;
    try {
      change = prepareChange(request);
    } catch (error) {
      this.removeRequest(request);
      request.reject(error);
      return;
    }
    if (!change?.edit) {
      this.completeRequest(request, change);
    } else if (tab !== this.viewTab) {
      tab.applyChange(change);
      this.completeRequest(request, change);
    } else if (isEmptyEdit(change.edit)) {
      // The view has nothing to do, so no geometry follows for the new document.
      tab.applyChange({...change, selection: tab.selection});
      this.viewport &&= {...this.viewport, document: tab.document};
      this.completeRequest(request, change);
    } else {
      this.sendEdit(request, change);
    }
  }

  sendEdit(request, change) {
    const {tab} = request;
    const {edit, document} = change;
    this.inFlight = {request, change};
    this.view.applyEdit({
      documentId: this.documentId,
      requestId: ++this.lastRequestId,
      baseVersion: this.documentVersion,
      edit,
      selection: clampSelection(
        document,
        change.selection ?? mapSelection(tab.selection, edit),
      ),
      anchorIndex: change.keepsScrollPosition
        ? transferOffset(tab.document, document, tab.firstVisibleOffset)
        : null,
    });
  }

  removeRequest(request) {
    this.queue.splice(this.queue.indexOf(request), 1);
  }

  completeRequest(request, result) {
    this.removeRequest(request);
    request.resolve(result);
  }

  finishCommand() {
    this.inFlight = null;
    this.processQueue();
  }

  handleLoad({documentId, documentVersion, documentLength}) {
    const {tab} = this.inFlight;
    this.viewTab = tab;
    this.viewport = null;
    this.documentId = documentId;
    this.documentVersion = documentVersion;
    this.isComposing = false;
    this.isOutOfSync = false;
    if (tab && documentLength !== tab.document.length) {
      tab.update({hasViewError: true});
    }
    this.finishCommand();
  }

  handleChange(event) {
    const wasComposing = this.isComposing;
    this.documentVersion = event.documentVersion;
    this.viewLength = event.documentLength;
    this.isComposing = event.isComposing;
    const tab = this.viewTab;
    if (!event.edits) {
      const {request, change} = this.inFlight;
      this.inFlight = null;
      tab.applyChange({...change, selection: event.selection});
      this.checkLength(tab);
      this.completeRequest(request, change);
    } else if (tab?.isEditable && !this.isOutOfSync) {
      this.applyUserEdits(tab, event, wasComposing || event.isComposing);
    }
    this.processQueue();
  }

  applyUserEdits(tab, {edits, selection}, isComposition) {
    const before = {document: tab.document, selection: tab.selection};
    let edit;
    let document;
    try {
      edit = narrowUserEdit(
        before,
        composeEdits(before.document, edits),
        selection,
      );
      document = before.document.replace(edit);
    } catch {
      // An edit outside the model's range proves a mismatch.
      this.reportMismatch();
      return;
    }
    const kind = classifyUserEdit(edit, isComposition);
    tab.applyChange({edit, selection, kind, document});
    this.checkLength(tab);
    if (!this.isOutOfSync) {
      this.userEdits.emit({tab, before, edit, isComposition});
    }
  }

  checkLength(tab) {
    if (tab.document.length !== this.viewLength) {
      this.reportMismatch();
    }
  }

  reportMismatch() {
    this.isOutOfSync = true;
    this.mismatches.emit();
  }

  handleText({text, selection}) {
    const tab = this.viewTab;
    this.isOutOfSync = false;
    if (text.length === this.viewLength) {
      tab.applyChange({edit: getEditToText(tab.document, text), selection});
      this.finishCommand();
    } else {
      this.loadTab(tab);
    }
  }

  handleFlush() {
    const {request} = this.inFlight;
    this.isComposing = false;
    if (request) {
      this.completeRequest(request);
    }
    this.finishCommand();
  }

  handleSelection({selection, isComposing}) {
    this.isComposing = isComposing;
    if (this.viewTab?.isEditable && !this.isOutOfSync) {
      this.viewTab.update({selection});
    }
    this.processQueue();
  }

  handleGeometry(event) {
    const tab = this.viewTab;
    if (tab?.isEditable && !this.isOutOfSync) {
      this.viewport = createViewport(tab.document, event);
      tab.update({firstVisibleOffset: event.firstVisibleOffset});
    }
  }

  handleFocus({isFocused}) {
    this.isFocused = isFocused;
  }
}
