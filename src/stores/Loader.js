import {reaction, runInAction} from 'mobx';
import {TextDocument} from '../text/document';
import {clampSelection, getEditToText} from '../text/edits';
import {decodeFile} from '../text/encoding';
import {MAX_FILE_MEGABYTE_COUNT} from './file_messages';

const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTE_COUNT * 1024 * 1024;

/**
 * Returns the change that gives `document` the content of `target`. Its result
 * shares the unchanged chunks, or every reload would leave a whole copy of the
 * file in the undo history.
 */
function getReloadChange(document, target) {
  const edit = getEditToText(document, target.getText());
  const {chunks} = document.replace(edit);
  return {
    edit,
    document: TextDocument.fromChunks(chunks, target.endingCodes),
    keepsScrollPosition: true,
  };
}

/** Returns null for a tab without text, or without a bookmark that works. */
function getWatchedPath({isLoaded, file, fileError}) {
  return isLoaded && file && fileError?.code !== 'no-access' ? file.path : null;
}

/**
 * Reads tabs' files, and reconciles each tab with changes on disk.
 * A version of a file is `{content: {document, format}, hash, byteCount}`.
 */
export class Loader {
  /** Maps each watched tab to `{path, stopWatching}`. */
  watchers = new Map();

  constructor({platform, workspace, editor}) {
    this.files = platform.files;
    this.workspace = workspace;
    this.editor = editor;
    reaction(
      () => workspace.activeTab,
      tab => tab && this.refreshTab(tab),
    );
    reaction(
      () => workspace.tabs.map(getWatchedPath),
      () => this.updateWatchers(),
    );
    // File presenters miss uncoordinated writes and the time in the background.
    platform.lifecycle.onChange(state => {
      if (state === 'active') {
        workspace.tabs
          .filter(tab => tab.isLoaded || tab === workspace.activeTab)
          .forEach(tab => this.refreshTab(tab));
      }
    });
  }

  /** Follows the files of restored tabs that have moved, so that none opens twice. */
  start() {
    for (const tab of this.workspace.tabs) {
      tab.fileQueue.run(async () => {
        // A failure is reported when the tab is read.
        const file =
          tab.file?.fileRef &&
          (await this.files.getFileInfo(tab.file.fileRef).catch(() => null));
        if (file && tab.file) {
          tab.update({file});
        }
      });
    }
  }

  /** Resolves to whether the tab has its text. It never rejects. */
  async ensureLoaded(tab) {
    if (!tab.isLoaded) {
      await tab.fileQueue.run(() => tab.isLoaded || this.reconcileTab(tab));
    }
    return tab.isLoaded;
  }

  /** Loads the tab, or compares it with its file. A failure sets `fileError`. */
  refreshTab(tab) {
    return tab.fileQueue.run(() => this.reconcileTab(tab));
  }

  /** Resolves a conflict so that the next save replaces the version on disk. */
  keepLocalText(tab) {
    if (tab.conflict) {
      tab.markSaved(tab.conflict);
    }
  }

  /** Resolves a conflict with the version on disk. Undo restores the local text. */
  reloadTab(tab) {
    return tab.fileQueue.run(
      () => tab.conflict && this.adoptVersion(tab, tab.conflict, () => true),
    );
  }

  /** Must run in the tab's `fileQueue`. */
  async reconcileTab(tab) {
    if (!tab.file) {
      return;
    }
    try {
      const version = await this.readChangedVersion(tab);
      if (!version) {
        tab.update({fileError: null, conflict: null});
      } else if (!tab.isLoaded) {
        this.initializeTab(tab, version);
      } else if (
        version.hash === tab.savedHash ||
        (tab.hasUnsavedEdits && tab.hasContent(version.content))
      ) {
        tab.markSaved(version);
      } else {
        await this.adoptVersion(tab, version, () => !tab.hasUnsavedEdits);
      }
    } catch (error) {
      // A transient failure says nothing about the file of a loaded tab.
      if (!tab.isLoaded || error.code !== 'io') {
        tab.update({fileError: error, conflict: null});
      }
    }
  }

  /** Resolves to null if the file still holds the tab's `savedContent`. */
  async readChangedVersion(tab) {
    if (tab.file.fileRef === null) {
      const error = new Error(`no bookmark for ${tab.file.cloudPath}`);
      throw Object.assign(error, {code: 'needs-grant'});
    }
    const {file, hash, bytes} = await this.files.readFile(tab.file.fileRef, {
      maxByteCount: MAX_FILE_BYTE_COUNT,
      knownHash: tab.savedContent ? tab.savedHash : null,
    });
    tab.update({file});
    return bytes && {content: decodeFile(bytes), hash, byteCount: bytes.length};
  }

  initializeTab(tab, version) {
    const {document, format} = version.content;
    runInAction(() => {
      const selection = clampSelection(document, tab.selection);
      tab.update({document, format, selection});
      tab.markSaved(version);
    });
  }

  /**
   * Replaces the tab's text with `version`, or raises a conflict unless
   * `canReplace()`, which is asked again after any keystroke in flight.
   */
  async adoptVersion(tab, version, canReplace) {
    const {document, format} = version.content;
    const change = await this.editor.requestEdit(tab, state =>
      canReplace() ? getReloadChange(state.document, document) : null,
    );
    runInAction(() => {
      if (change) {
        const content = {document: change.document, format};
        tab.update({format});
        tab.markSaved({...version, content});
      } else {
        tab.update({conflict: version, fileError: null});
      }
    });
  }

  updateWatchers() {
    const tabs = this.workspace.tabs.filter(getWatchedPath);
    this.watchers.forEach(({path, stopWatching}, tab) => {
      if (!tabs.includes(tab) || tab.file.path !== path) {
        stopWatching();
        this.watchers.delete(tab);
      }
    });
    for (const tab of tabs.filter(other => !this.watchers.has(other))) {
      const {fileRef, path} = tab.file;
      const stopWatching = this.files.watchFile(fileRef, () =>
        this.refreshTab(tab),
      );
      this.watchers.set(tab, {path, stopWatching});
    }
  }
}
