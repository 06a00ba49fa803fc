import {action, makeObservable, observableRef} from 'mobx';
import {waitAtMost} from '../utils/timeout';

const MAX_CLOSED_TAB_COUNT = 20;
/** A write can wait for iCloud indefinitely, and the tab must stay closable. */
const SAVE_TIMEOUT_MS = 1000;

/** Closes tabs without losing text, and reopens the closed ones. */
export class Closer {
  /** The file and position of each closed tab, latest last. It holds no text. */
  closedTabs = [];
  closingTabs = new Set();

  constructor({platform, workspace, editor, opener, saver, toast}) {
    this.dialogs = platform.dialogs;
    this.workspace = workspace;
    this.editor = editor;
    this.opener = opener;
    this.saver = saver;
    this.toast = toast;
    makeObservable(this, {closedTabs: observableRef, setClosedTabs: action});
  }

  async closeTab(tab) {
    if (this.closingTabs.has(tab)) {
      return;
    }
    this.closingTabs.add(tab);
    try {
      if (await this.confirmClose(tab)) {
        await this.removeTab(tab);
      }
    } finally {
      this.closingTabs.delete(tab);
    }
  }

  reopenClosedTab() {
    const {file, ...fields} = this.closedTabs[this.closedTabs.length - 1];
    this.setClosedTabs(this.closedTabs.slice(0, -1));
    return this.opener.openFile(file, fields);
  }

  async confirmClose(tab) {
    const {pendingWrites} = this.saver;
    if (pendingWrites.has(tab)) {
      await waitAtMost(pendingWrites.get(tab), SAVE_TIMEOUT_MS);
    }
    await this.editor.flush(tab);
    // A pending write replaces the version that a clean tab equals.
    if (!tab.isDirty && !pendingWrites.has(tab)) {
      return true;
    }
    const choice = await this.dialogs.choose({
      title: `Save changes to “${tab.displayName}”?`,
      message: "Your changes will be lost if you don't save them.",
      buttons: [
        {id: 'save', title: 'Save', style: 'default'},
        {id: 'discard', title: "Don't save", style: 'destructive'},
        {id: 'cancel', title: 'Cancel', style: 'cancel'},
      ],
    });
    if (choice === 'save') {
      await this.saver.saveTab(tab);
      return !tab.isDirty;
    }
    return choice === 'discard';
  }

  async removeTab(tab) {
    const {document, file, language, selection, firstVisibleOffset} = tab;
    this.workspace.removeTab(tab);
    await this.editor.flush(tab);
    // A keystroke that was still in flight brings the tab back.
    if (tab.isDirty && tab.document !== document) {
      this.workspace.addTab(tab);
      return;
    }
    this.toast.dismissSubject(tab);
    if (file?.fileRef) {
      const entry = {file, language, selection, firstVisibleOffset};
      this.setClosedTabs(
        [...this.closedTabs, entry].slice(-MAX_CLOSED_TAB_COUNT),
      );
    }
  }

  setClosedTabs(closedTabs) {
    this.closedTabs = closedTabs;
  }
}
