import {action, makeObservable, observableRef} from 'mobx';
import {clamp} from '../utils/numbers';
import {EMPTY_CONTENT, Tab} from './models/Tab';

/** True if two `FileInfo` values name one file. */
function isSameFile(first, second) {
  return (
    (first.path !== null && first.path === second.path) ||
    (first.cloudPath !== null && first.cloudPath === second.cloudPath)
  );
}

/** The open tabs, their order, and which one is active. */
export class Workspace {
  tabs = [];
  activeTab = null;

  constructor() {
    makeObservable(this, {
      tabs: observableRef,
      activeTab: observableRef,
      setTabs: action,
      activateTab: action,
      addTab: action,
      addUntitledTab: action,
      removeTab: action,
    });
  }

  hasTab(tab) {
    return this.tabs.includes(tab);
  }

  findTabForFile(file) {
    return this.tabs.find(tab => tab.file && isSameFile(tab.file, file));
  }

  /** Keeps the active tab if it is among `tabs`. */
  setTabs(tabs) {
    this.tabs = tabs;
    if (!this.hasTab(this.activeTab)) {
      this.activeTab = tabs[0] ?? null;
    }
  }

  /** Ignores a closed tab, as does `moveTab`. */
  activateTab(tab) {
    if (this.hasTab(tab)) {
      this.activeTab = tab;
    }
  }

  /** Activates the tab `distance` positions away, wrapping around. */
  activateAdjacentTab(distance) {
    const {tabs} = this;
    const index = tabs.indexOf(this.activeTab) + distance;
    this.activateTab(tabs[(index + tabs.length) % tabs.length]);
  }

  addTab(tab) {
    this.tabs = [...this.tabs, tab];
    this.activeTab = tab;
    return tab;
  }

  addUntitledTab() {
    const names = new Set(this.tabs.map(tab => tab.displayName));
    let untitledName = 'Untitled';
    for (let number = 2; names.has(untitledName); number++) {
      untitledName = `Untitled ${number}`;
    }
    return this.addTab(
      new Tab({untitledName, ...EMPTY_CONTENT, savedContent: EMPTY_CONTENT}),
    );
  }

  removeTab(tab) {
    const index = this.tabs.indexOf(tab);
    this.tabs = this.tabs.filter(other => other !== tab);
    if (this.activeTab === tab) {
      this.activeTab = this.tabs[index] ?? this.tabs[index - 1] ?? null;
    }
  }

  moveTab(tab, index) {
    if (!this.hasTab(tab)) {
      return;
    }
    const tabs = this.tabs.filter(other => other !== tab);
    tabs.splice(clamp(index, 0, tabs.length), 0, tab);
    this.setTabs(tabs);
  }
}
