import {action, compareStructural, makeObservable, reaction} from 'mobx';
import {formatCount} from '../utils/numbers';
import {TaskQueue} from '../utils/task_queue';
import {SingleRecord} from './storage/records';
import {TabStorage} from './storage/tab_storage';

const DRAFT_INTERVAL_MS = 2000;

/** Keeps the tabs, their order and their drafts in the database, and restores them. */
export class Session {
  queue = new TaskQueue();
  latestLayout = null;
  /** Tabs whose draft failure the user has been told of. */
  failedTabs = new WeakSet();

  constructor({platform, workspace, editor, saver, toast}) {
    this.lifecycle = platform.lifecycle;
    this.workspace = workspace;
    this.editor = editor;
    this.saver = saver;
    this.toast = toast;
    this.tabStorage = new TabStorage(platform.database);
    this.layoutRecord = new SingleRecord(platform.database, 'workspace');
    makeObservable(this, {arrangeTabs: action});
  }

  async restore() {
    const layout = await this.layoutRecord.read(({tabIds, activeTabId}) => ({
      tabIds: tabIds.slice(),
      activeTabId,
    }));
    try {
      const {tabs, unreadableCount} = await this.tabStorage.readTabs();
      this.arrangeTabs(tabs, layout ?? {tabIds: []});
      if (unreadableCount > 0) {
        this.reportUnreadable(formatCount(unreadableCount, 'tab'));
      }
    } catch {
      this.reportUnreadable('your tabs');
    }
  }

  reportUnreadable(description) {
    this.toast.show({
      message: `Couldn't restore ${description}`,
      detail: 'Nothing was deleted.',
    });
  }

  arrangeTabs(tabs, {tabIds, activeTabId}) {
    const getRank = ({id}) =>
      tabIds.includes(id) ? tabIds.indexOf(id) : tabIds.length;
    this.workspace.setTabs(tabs.sort((a, b) => getRank(a) - getRank(b)));
    this.workspace.activateTab(tabs.find(({id}) => id === activeTabId));
  }

  start() {
    const write = () => this.write();
    setInterval(write, DRAFT_INTERVAL_MS);
    this.lifecycle.onChange(state => this.handleLifecycleChange(state));
    this.editor.mismatches.subscribe(write);
    this.saver.saves.subscribe(write);
    reaction(() => this.getLayout(), write, {equals: compareStructural});
  }

  async handleLifecycleChange(state) {
    if (state !== 'active') {
      this.write();
    }
    // The first write does not wait for the view, which can hold a last keystroke.
    const {viewTab} = this.editor;
    if (state === 'background' && viewTab) {
      await this.editor.flush(viewTab);
      this.write();
    }
  }

  getLayout() {
    const {tabs, activeTab} = this.workspace;
    return {
      tabIds: tabs.map(tab => tab.id),
      activeTabId: activeTab?.id ?? null,
    };
  }

  /** Writes whatever has changed. It never rejects: a failure is retried. */
  write() {
    return this.queue.run(async () => {
      const layout = this.getLayout();
      if (!compareStructural(layout, this.latestLayout)) {
        this.latestLayout = layout;
        await this.layoutRecord.write(layout);
      }
      await Promise.all(this.workspace.tabs.map(tab => this.writeTab(tab)));
      await this.tabStorage
        .removeClosedTabs(this.workspace.tabs)
        .catch(() => {});
    });
  }

  async writeTab(tab) {
    try {
      await this.tabStorage.writeTab(tab);
      this.failedTabs.delete(tab);
    } catch {
      if (!tab.isDirty) {
        this.failedTabs.delete(tab);
      } else if (!this.failedTabs.has(tab)) {
        this.failedTabs.add(tab);
        this.saver.showSaveFailure(tab);
      }
    }
  }
}
