import {reaction} from 'mobx';
import {createCursor} from '../../text/edits';
import {Emitter} from '../../utils/emitter';
import {Tab} from '../models/Tab';
import {CONTAINER_PREFIX, DRIVE_PREFIX} from './cloud_records';
import {compareRefs} from './order';

/** The text before a received cursor that stays on screen, in code units. */
const CONTEXT_LENGTH = 200;

function getScrollOffset(cursor) {
  return Math.max(cursor - CONTEXT_LENGTH, 0);
}

/** Returns the `FileInfo` of a `drive/` file that the user has yet to pick here. */
function createUngrantedFile(cloudPath) {
  const names = cloudPath.slice(DRIVE_PREFIX.length).split('/');
  const displayName = names.pop();
  const directory = ['iCloud Drive', ...names].join(' › ');
  return {fileRef: null, path: null, displayName, directory, cloudPath};
}

/** A loaded tab holds the text, so it stays without its file. */
function isMissing(tab) {
  return !tab.isLoaded && tab.fileError?.code === 'not-found';
}

/** Makes the workspace match the replica, without losing text or moving the focus. */
export class TabReconciler {
  /** Emits when a tab may have become removable. */
  invalidations = new Emitter();
  /** The active tab, if the editor has had the focus since it became active. */
  focusedTab = null;

  constructor(stores, replica, tracker) {
    this.files = stores.platform.files;
    this.workspace = stores.workspace;
    this.editor = stores.editor;
    this.closer = stores.closer;
    this.recents = stores.recents;
    this.replica = replica;
    this.tracker = tracker;
  }

  start() {
    const {workspace, editor} = this;
    reaction(
      () => [workspace.activeTab, editor.isFocused],
      ([activeTab, isFocused]) => this.updateFocusedTab(activeTab, isFocused),
      {fireImmediately: true},
    );
    reaction(
      () => workspace.tabs.filter(isMissing).length,
      missingCount => missingCount > 0 && this.invalidations.emit(),
    );
  }

  updateFocusedTab(activeTab, isFocused) {
    const previousTab = this.focusedTab;
    this.focusedTab = isFocused || activeTab === previousTab ? activeTab : null;
    if (previousTab !== this.focusedTab && this.isClosed(previousTab)) {
      this.invalidations.emit();
    }
  }

  /** The offset means nothing in a tab with unsaved text, so that keeps its own. */
  applyCursor({cloudPath, cursor}, {includesActiveTab}) {
    const tab = this.findTab(cloudPath);
    const isInUse = tab === this.workspace.activeTab && !includesActiveTab;
    if (!tab || tab.isDirty || isInUse) {
      return;
    }
    tab.update({firstVisibleOffset: getScrollOffset(cursor)});
    if (tab.isLoaded) {
      this.editor.select(tab, createCursor(cursor), 'center');
    } else {
      tab.update({selection: createCursor(cursor)});
    }
  }

  /** Finds the deleted files of tabs that were never shown. It never rejects. */
  checkFiles() {
    const checkFile = tab =>
      this.files.getFileInfo(tab.file.fileRef).catch(fileError => {
        if (fileError.code === 'not-found' && !tab.isLoaded) {
          tab.update({fileError});
        }
      });
    const tabs = this.tracker.getTabs();
    return Promise.all(
      tabs.filter(tab => !tab.isLoaded && tab.file.fileRef).map(checkFile),
    );
  }

  /** Opens, sorts and closes tabs. It never rejects. */
  async reconcileTabs() {
    const files = await Promise.all(
      this.getUnopenedPaths().map(path => this.resolveFile(path)),
    );
    this.arrangeTabs(files.filter(Boolean));
    this.dropTabs();
    for (const tab of this.tracker.getTabs()) {
      await this.applyTombstone(tab);
    }
  }

  /** Returns the paths that are open elsewhere and have no tab here. */
  getUnopenedPaths() {
    return this.replica
      .getRefs()
      .filter(ref => !ref.isClosed && !this.findTab(ref.cloudPath))
      .map(ref => ref.cloudPath);
  }

  findTab(cloudPath) {
    return this.workspace.findTabForFile({path: null, cloudPath});
  }

  /** Resolves to a `FileInfo`, or to null while the file is not on this device. */
  async resolveFile(cloudPath) {
    if (cloudPath.startsWith(CONTAINER_PREFIX)) {
      return this.files.resolveCloudPath(cloudPath).catch(() => null);
    }
    const entry = this.recents.entries.find(
      recent => recent.cloudPath === cloudPath,
    );
    try {
      const file = entry && (await this.files.getFileInfo(entry.fileRef));
      if (file?.cloudPath === cloudPath) {
        return file;
      }
    } catch (error) {
      if (error.code === 'not-found') {
        return null;
      }
    }
    return this.replica.missingPaths.has(cloudPath)
      ? null
      : createUngrantedFile(cloudPath);
  }

  /** Adds tabs for `files`, and sorts the synced tabs among their own indexes. */
  arrangeTabs(files) {
    const {workspace, replica} = this;
    const getRef = tab => replica.getRef(tab.file.cloudPath);
    // The user can open or close a file while it is being resolved.
    const addedTabs = files
      .filter(file => replica.isOpen(file.cloudPath))
      .filter(file => !workspace.findTabForFile(file))
      .map(file => this.createTab(file));
    const syncedTabs = [...this.tracker.getTabs(), ...addedTabs].filter(tab =>
      replica.isOpen(tab.file.cloudPath),
    );
    const sortedTabs = [...syncedTabs].sort((first, second) =>
      compareRefs(getRef(first), getRef(second)),
    );
    const tabs = [...workspace.tabs, ...addedTabs].map(
      tab => sortedTabs[syncedTabs.indexOf(tab)] ?? tab,
    );
    if (tabs.some((tab, index) => tab !== workspace.tabs[index])) {
      this.tracker.setTabsUntracked(tabs);
    }
  }

  createTab(file) {
    const {cursor} = this.replica.getRef(file.cloudPath);
    return new Tab({
      file,
      selection: createCursor(cursor),
      firstVisibleOffset: getScrollOffset(cursor),
    });
  }

  /** Removes tabs without text: a missing file's, or a second one after a rename. */
  dropTabs() {
    for (const tab of this.tracker
      .getTabs()
      .filter(({isLoaded}) => !isLoaded)) {
      const {cloudPath} = tab.file;
      const paths = this.tracker.getPaths();
      if (paths.indexOf(cloudPath) !== paths.lastIndexOf(cloudPath)) {
        this.workspace.removeTab(tab);
      } else if (isMissing(tab)) {
        this.replica.markMissing(cloudPath);
        this.workspace.removeTab(tab);
      }
    }
  }

  async applyTombstone(tab) {
    if (this.canClose(tab)) {
      await this.editor.flush(tab);
    }
    if (this.canClose(tab)) {
      await this.closer.removeTab(tab);
    }
  }

  /** Closing the focused tab would send the next keystroke to another file. */
  canClose(tab) {
    return this.isClosed(tab) && !tab.isDirty && tab !== this.focusedTab;
  }

  isClosed(tab) {
    return this.replica.isClosed(this.tracker.pathsByTab.get(tab));
  }
}
