import {
  action,
  compareShallow,
  computed,
  computedStruct,
  makeObservable,
  observableRef,
  observableStruct,
} from 'mobx';
import {EMPTY_DOCUMENT} from '../../text/document';
import {
  clampSelection,
  createCursor,
  getChangedRange,
  isEmptyEdit,
  isEmptySelection,
  mapOffset,
  mapSelection,
} from '../../text/edits';
import {DEFAULT_FORMAT} from '../../text/encoding';
import {History} from '../../text/history';
import {getLanguageForFileName} from '../../text/languages/catalog';
import {getSelectedLineRange} from '../../text/line_range';
import {Emitter} from '../../utils/emitter';
import {TaskQueue} from '../../utils/task_queue';
import {createUuid} from '../../utils/uuid';

const MAX_HIGHLIGHTED_BYTE_COUNT = 5 * 1024 * 1024;

/** The content of a tab that has no file. */
export const EMPTY_CONTENT = {document: EMPTY_DOCUMENT, format: DEFAULT_FORMAT};

/**
 * One open document. Text changes go through `Editor.requestEdit`, which keeps
 * the model and the text view in step.
 */
export class Tab {
  id = createUuid();
  /** A `FileInfo`, or null for an untitled tab. */
  file = null;
  untitledName = 'Untitled';
  language = 'plain';
  /** A `TextDocument`, or null until the file is read. */
  document = null;
  format = DEFAULT_FORMAT;
  selection = createCursor(0);
  firstVisibleOffset = 0;
  previewOpen = false;

  /** The `{document, format}` on disk, or null until the file is read. */
  savedContent = null;
  savedHash = null;
  savedByteCount = 0;
  /** The version on disk, while it differs from both the saved and the current text. */
  conflict = null;
  /** Why the file cannot be read. Without a `document` it replaces the editor. */
  fileError = null;
  /** True if the text view did not take the whole `document`. */
  hasViewError = false;

  canUndo = false;
  canRedo = false;
  history = new History();
  /** Orders this tab's reads and writes. */
  fileQueue = new TaskQueue();
  /** Emits `{previousDocument, document, range}` for each text change. */
  changes = new Emitter();

  constructor(fields) {
    if (fields.file) {
      this.language = getLanguageForFileName(fields.file.displayName);
    }
    Object.assign(this, fields);
    makeObservable(this, {
      file: observableStruct,
      untitledName: observableRef,
      language: observableRef,
      document: observableRef,
      format: observableStruct,
      selection: observableStruct,
      firstVisibleOffset: observableRef,
      previewOpen: observableRef,
      savedContent: observableRef,
      savedByteCount: observableRef,
      conflict: observableRef,
      fileError: observableRef,
      hasViewError: observableRef,
      canUndo: observableRef,
      canRedo: observableRef,
      displayName: computed,
      isLoaded: computed,
      isEditable: computed,
      isLarge: computed,
      lineCount: computed,
      selectedLines: computedStruct,
      hasUnsavedEdits: computed,
      isDirty: computed,
      update: action,
      applyChange: action,
      markSaved: action,
    });
  }

  get displayName() {
    return this.file?.displayName ?? this.untitledName;
  }

  get isLoaded() {
    return this.document !== null;
  }

  get isEditable() {
    return this.isLoaded && !this.hasViewError;
  }

  /** A large file is not highlighted. */
  get isLarge() {
    return this.savedByteCount > MAX_HIGHLIGHTED_BYTE_COUNT;
  }

  get lineCount() {
    return this.document?.lineCount ?? 1;
  }

  /** `{firstLineIndex, lastLineIndex, isCursor}` of a loaded tab. Typing within a line keeps it. */
  get selectedLines() {
    return {
      ...getSelectedLineRange(this.document, this.selection),
      isCursor: isEmptySelection(this.selection),
    };
  }

  get hasUnsavedEdits() {
    return this.isLoaded && !this.hasContent(this.savedContent);
  }

  /** True while closing the tab would lose text. */
  get isDirty() {
    return this.hasUnsavedEdits || (this.isLoaded && this.fileError !== null);
  }

  hasContent(content) {
    return (
      content !== null &&
      compareShallow(this.format, content.format) &&
      this.document.hasSameText(content.document)
    );
  }

  update(fields) {
    Object.assign(this, fields);
  }

  /** Records that the file holds `version`: `{content, hash, byteCount}`. */
  markSaved({content, hash, byteCount}) {
    this.savedContent = content;
    this.savedHash = hash;
    this.savedByteCount = byteCount;
    this.conflict = null;
    this.fileError = null;
  }

  /**
   * Applies `{edit, selection, kind, document}`, of which only `edit` is
   * required. `kind` is a history kind, `undo` or `redo`. `document` is the
   * result of `edit`, where the caller already has it.
   */
  applyChange({edit, selection, kind = 'command', document}) {
    const before = {document: this.document, selection: this.selection};
    const newDocument = document ?? before.document.replace(edit);
    const after = {
      document: newDocument,
      selection: clampSelection(
        newDocument,
        selection ?? mapSelection(before.selection, edit),
      ),
    };
    if (kind === 'undo' || kind === 'redo') {
      this.history.commit(kind);
    } else if (!isEmptyEdit(edit)) {
      this.history.record({before, after, edit, kind, time: Date.now()});
    }
    this.document = after.document;
    this.selection = after.selection;
    this.firstVisibleOffset = mapOffset(this.firstVisibleOffset, edit);
    this.canUndo = this.history.undoSteps.length > 0;
    this.canRedo = this.history.redoSteps.length > 0;
    this.changes.emit({
      previousDocument: before.document,
      document: after.document,
      range: getChangedRange(before.document, edit),
    });
  }
}
