import {action, compareShallow, makeObservable, reaction} from 'mobx';
import {clampOffset} from '../../text/edits';
import {Emitter} from '../../utils/emitter';
import {isValidCloudPath} from './cloud_records';
import {fillOrders, getUnmovedPaths} from './order';

/** Records in the replica what the user does to tabs in iCloud Drive, and nothing else. */
export class TabTracker {
  /** Emits after the user opens, closes or moves a synced tab. */
  layoutChanges = new Emitter();
  /** Emits the `cloudPath` of a tab whose cursor the user moved. */
  cursorChanges = new Emitter();
  /** Maps each synced tab to its `cloudPath`, in tab order, as last recorded. */
  pathsByTab = new Map();
  /** Restored and received tabs. Any other syncs only once its file has opened. */
  adoptedTabs = new WeakSet();

  constructor({workspace, editor, saver, closer}, replica) {
    this.workspace = workspace;
    this.editor = editor;
    this.saver = saver;
    this.closer = closer;
    this.replica = replica;
    makeObservable(this, {setTabsUntracked: action});
  }

  start() {
    this.adoptTabs(this.workspace.tabs);
    reaction(
      () => [...this.getSyncedTabs()].flat(),
      () => this.recordLayout(),
      {equals: compareShallow},
    );
    reaction(
      () => this.getCursorState(),
      (state, previous) => this.handleCursorState(state, previous),
    );
    this.editor.userEdits.subscribe(({tab}) => this.recordCursor(tab));
    this.saver.saves.subscribe(tab => this.recordCursor(tab));
  }

  getTabs() {
    return [...this.pathsByTab.keys()];
  }

  getPaths() {
    return [...this.pathsByTab.values()];
  }

  /** Sets the workspace's tabs as a received change, which is not sent back. */
  setTabsUntracked(tabs) {
    const addedTabs = tabs.filter(tab => !this.workspace.hasTab(tab));
    this.workspace.setTabs(tabs);
    this.adoptTabs(addedTabs);
  }

  adoptTabs(tabs) {
    tabs.forEach(tab => this.adoptedTabs.add(tab));
    this.pathsByTab = this.getSyncedTabs();
  }

  getSyncedTabs() {
    return new Map(
      this.workspace.tabs
        .filter(tab => isValidCloudPath(tab.file?.cloudPath))
        .filter(tab => this.adoptedTabs.has(tab) || tab.isLoaded)
        .map(tab => [tab, tab.file.cloudPath]),
    );
  }

  recordLayout() {
    const previousPathsByTab = this.pathsByTab;
    this.pathsByTab = this.getSyncedTabs();
    this.recordClosedTabs(previousPathsByTab);
    const previousPaths = [...previousPathsByTab.values()];
    this.recordOrder(getUnmovedPaths(previousPaths, this.getPaths()));
    this.layoutChanges.emit();
  }

  /** A tab that left for another reason, such as a failed read, stays open elsewhere. */
  recordClosedTabs(previousPathsByTab) {
    const paths = this.getPaths();
    previousPathsByTab.forEach((cloudPath, tab) => {
      const isClosedByUser = this.closer.closingTabs.has(tab);
      const hasOtherFile = this.workspace.hasTab(tab);
      if (
        (isClosedByUser || hasOtherFile) &&
        !paths.includes(cloudPath) &&
        this.replica.isOpen(cloudPath)
      ) {
        this.replica.changeRef(cloudPath, {isClosed: true});
      }
    });
  }

  /** Records each tab outside `unmovedPaths` as open, at its position. */
  recordOrder(unmovedPaths) {
    const {replica} = this;
    const entries = [...this.pathsByTab].filter(
      ([, path]) => replica.isOpen(path) || !unmovedPaths.has(path),
    );
    const knownOrders = entries.map(([, path]) =>
      unmovedPaths.has(path) ? replica.getRef(path).order : null,
    );
    fillOrders(knownOrders).forEach((order, index) => {
      const [tab, path] = entries[index];
      if (order !== knownOrders[index]) {
        const cursor = replica.isOpen(path)
          ? replica.getRef(path).cursor
          : tab.selection.start;
        replica.changeRef(path, {
          tabId: tab.id,
          order,
          cursor,
          isClosed: false,
        });
      }
    });
  }

  getCursorState() {
    const tab = this.workspace.activeTab;
    if (!tab?.file?.cloudPath || !tab.isLoaded) {
      return null;
    }
    const {document, selection, hasUnsavedEdits} = tab;
    return {tab, document, cursor: selection.start, hasUnsavedEdits};
  }

  handleCursorState(state, previous) {
    if (!state || state.tab !== previous?.tab) {
      return;
    }
    // New text in a clean tab can be a reload. `userEdits` reports typing there.
    const isUserChange =
      state.document === previous.document
        ? state.cursor !== previous.cursor
        : previous.hasUnsavedEdits;
    if (isUserChange) {
      this.recordCursor(state.tab);
    }
  }

  /** Runs on every keystroke, so it only changes memory. */
  recordCursor(tab) {
    const cloudPath = this.pathsByTab.get(tab);
    if (!cloudPath) {
      return;
    }
    if (!this.replica.isOpen(cloudPath)) {
      // Using a tab that outlived its tombstone opens it again.
      const otherPaths = this.getPaths().filter(path => path !== cloudPath);
      this.recordOrder(new Set(otherPaths));
      this.layoutChanges.emit();
      return;
    }
    const cursor = tab.selection.start;
    const recordedCursor = this.replica.getRef(cloudPath).cursor;
    if (cursor !== clampOffset(tab.document, recordedCursor)) {
      this.replica.changeRef(cloudPath, {cursor});
      this.cursorChanges.emit(cloudPath);
    }
  }
}
