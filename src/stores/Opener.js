import {getFileErrorMessage, needsPicker} from './file_messages';
import {Tab} from './models/Tab';

/** Opens files in tabs: from the picker, the recents, Files and Finder. */
export class Opener {
  constructor({platform, workspace, editor, loader, recents, toast}) {
    this.files = platform.files;
    this.workspace = workspace;
    this.editor = editor;
    this.loader = loader;
    this.recents = recents;
    this.toast = toast;
  }

  /** Call after the tabs are restored, so that no file opens twice. */
  start() {
    this.files.onOpen(files => this.openFiles(files));
  }

  createFile() {
    const tab = this.workspace.addUntitledTab();
    this.editor.focus();
    return tab;
  }

  async pickFiles() {
    try {
      await this.openFiles(await this.files.pickFiles());
    } catch (error) {
      this.toast.show({message: getFileErrorMessage(error)});
    }
  }

  /** Falls back to the picker if the entry's bookmark has failed. */
  async openRecent(entry) {
    const wasUnavailable = this.recents.isUnavailable(entry);
    try {
      await this.openFile(await this.files.getFileInfo(entry.fileRef));
    } catch (error) {
      this.recents.markUnavailable(entry);
      if (wasUnavailable) {
        await this.pickFiles();
      } else {
        this.showError(error, entry);
      }
    }
  }

  openFiles(files) {
    return Promise.all(files.map(file => this.openFile(file)));
  }

  /** Resolves to the file's tab, or to null if the file is refused. */
  async openFile(file, fields = {}) {
    const {workspace} = this;
    const existingTab = workspace.findTabForFile(file);
    const tab = existingTab ?? workspace.addTab(new Tab({...fields, file}));
    if (existingTab) {
      // The new bookmark replaces one that may have failed.
      tab.update(tab.isLoaded ? {file} : {file, fileError: null});
      workspace.activateTab(tab);
    }
    await this.loader.refreshTab(tab);
    if (!workspace.hasTab(tab)) {
      return null;
    }
    if (!tab.isLoaded) {
      workspace.removeTab(tab);
      this.showError(tab.fileError, file);
      return null;
    }
    this.recents.addFile(tab.file);
    if (tab.isLarge && !existingTab) {
      this.toast.show({
        message: 'Highlighting is off for files over 5 MB',
        detail: tab.displayName,
      });
    }
    return tab;
  }

  showError(error, file) {
    this.toast.show({
      message: getFileErrorMessage(error),
      detail: file.displayName,
      action: needsPicker(error)
        ? {title: 'Reopen', onPress: () => this.pickFiles()}
        : null,
    });
  }
}
