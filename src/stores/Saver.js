import {runInAction} from 'mobx';
import {changeEncoding, encodeFile, ENCODINGS} from '../text/encoding';
import {getLanguageForFileName, LANGUAGES} from '../text/languages/catalog';
import {Emitter} from '../utils/emitter';
import {sanitizeFileName} from '../utils/file_names';

/** Returns the tab's name, with its language's extension if it is untitled. */
export function getFileName({file, untitledName, language}) {
  const extension = LANGUAGES[language].extensions[0] ?? 'txt';
  return file?.displayName ?? `${untitledName}.${extension}`;
}

/** Save and Save As. Both resolve to whether the file was written. */
export class Saver {
  /** Emits the tab after each successful save. */
  saves = new Emitter();
  /** Maps a tab to the promise of its latest write, until that ends. */
  pendingWrites = new Map();

  constructor({platform, workspace, editor, loader, recents, toast}) {
    this.files = platform.files;
    this.dialogs = platform.dialogs;
    this.workspace = workspace;
    this.editor = editor;
    this.loader = loader;
    this.recents = recents;
    this.toast = toast;
  }

  saveTab(tab) {
    if (!tab.file) {
      return this.saveTabAs(tab);
    }
    return this.writeTab(tab, bytes =>
      this.files.writeFile(tab.file.fileRef, bytes, {
        expectedHash: tab.savedHash,
      }),
    );
  }

  async saveTabAs(tab) {
    const defaultName = getFileName(tab);
    const name = await this.dialogs.prompt({
      title: 'Save As',
      message: 'Name the file, then choose where to keep it.',
      defaultValue: defaultName,
      confirmTitle: 'Save',
    });
    if (name === null) {
      return false;
    }
    const fileName = sanitizeFileName(name.trim() || defaultName);
    const isSaved = await this.writeTab(tab, bytes =>
      this.files.exportFile(fileName, bytes),
    );
    if (isSaved) {
      tab.update({language: getLanguageForFileName(tab.displayName)});
      this.recents.addFile(tab.file);
      await this.releaseOtherTab(tab);
    }
    return isSaved;
  }

  showSaveFailure(tab) {
    const {workspace} = this;
    if (!workspace.hasTab(tab)) {
      return;
    }
    this.toast.show({
      message: "Couldn't save – choose a location",
      // The toast outlasts a tab switch.
      get detail() {
        return tab === workspace.activeTab ? null : tab.displayName;
      },
      action: {title: 'Save As', onPress: () => this.saveTabAs(tab)},
      isPersistent: true,
      subject: tab,
    });
  }

  /** `write(bytes)` resolves to `{file, hash}`, or to null when cancelled. */
  async writeTab(tab, write) {
    const promise = tab.fileQueue.run(() => this.encodeAndWrite(tab, write));
    this.pendingWrites.set(tab, promise);
    const isSaved = await promise;
    if (this.pendingWrites.get(tab) === promise) {
      this.pendingWrites.delete(tab);
    }
    return isSaved;
  }

  /** Must run in the tab's `fileQueue`. It never rejects. */
  async encodeAndWrite(tab, write) {
    try {
      const encoded = await this.encodeTab(tab);
      const result = encoded && (await write(encoded.bytes));
      if (result) {
        this.finishSave(tab, encoded, result);
      }
      return Boolean(result);
    } catch (error) {
      await this.handleWriteError(tab, error);
      return false;
    }
  }

  /** Resolves to `{content, bytes}`, or to null if the user keeps an encoding that fails. */
  async encodeTab(tab) {
    await this.editor.flush(tab);
    tab.history.closeGroup();
    const content = {document: tab.document, format: tab.format};
    try {
      return {content, bytes: encodeFile(content)};
    } catch (error) {
      if (error.code !== 'unmappable') {
        throw error;
      }
      return (await this.offerUtf8(tab)) ? this.encodeTab(tab) : null;
    }
  }

  async offerUtf8(tab) {
    const {title} = ENCODINGS[tab.format.encoding];
    const choice = await this.dialogs.choose({
      title: 'Save as UTF-8?',
      message: `“${tab.displayName}” has characters that ${title} can't store.`,
      buttons: [
        {id: 'cancel', title: 'Cancel', style: 'cancel'},
        {id: 'convert', title: 'Use UTF-8', style: 'default'},
      ],
    });
    if (choice === 'convert') {
      tab.update({format: changeEncoding(tab.format, 'utf8')});
    }
    return choice === 'convert';
  }

  finishSave(tab, {content, bytes}, {file, hash}) {
    runInAction(() => {
      tab.update({file});
      tab.markSaved({content, hash, byteCount: bytes.length});
    });
    this.toast.dismissSubject(tab);
    this.saves.emit(tab);
  }

  async handleWriteError(tab, error) {
    if (error.code !== 'conflict') {
      this.showSaveFailure(tab);
      return;
    }
    await this.loader.reconcileTab(tab);
    if (tab.conflict && this.workspace.hasTab(tab)) {
      this.workspace.activateTab(tab);
      this.toast.show({
        message: 'Not saved – choose which version to keep',
        subject: tab,
      });
    } else if (tab.isDirty) {
      this.showSaveFailure(tab);
    }
  }

  /** Save As can replace the file of another tab, which then gives it up. */
  releaseOtherTab(tab) {
    const other = this.workspace.tabs.find(
      candidate => candidate !== tab && candidate.file?.path === tab.file.path,
    );
    // A read in progress would give the tab its file back.
    return other?.fileQueue.run(() => this.releaseFile(other));
  }

  /** Unsaved text survives in an untitled tab. */
  releaseFile(tab) {
    if (tab.isDirty) {
      tab.update({
        untitledName: `${tab.displayName} (unsaved)`,
        file: null,
        savedContent: null,
        savedHash: null,
        conflict: null,
        fileError: null,
      });
    } else {
      this.workspace.removeTab(tab);
      this.toast.dismissSubject(tab);
    }
  }
}
