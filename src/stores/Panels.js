import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from 'mobx';

/** These cover the editor, and only one is open at a time. */
const MODAL_PANELS = ['tools', 'settings', 'print'];

/** Which of `find`, `inspector`, `tools`, `settings` and `print` are open. */
export class Panels {
  /** In order of opening. */
  openPanels = observable.set();

  /** True in a narrow window, where the inspector is a sheet. */
  isInspectorModal = false;

  constructor({workspace}) {
    makeObservable(this, {
      isInspectorModal: observableRef,
      setInspectorModal: action,
      hasOpenPanel: computed,
      hasModalPanel: computed,
      open: action,
      close: action,
    });
    reaction(
      () => workspace.activeTab === null,
      isEmpty =>
        isEmpty &&
        ['find', 'inspector', 'tools', 'print'].forEach(name =>
          this.close(name),
        ),
    );
  }

  get hasOpenPanel() {
    return this.openPanels.size > 0;
  }

  get hasModalPanel() {
    return this.getModalNames().some(name => this.isOpen(name));
  }

  getModalNames() {
    return this.isInspectorModal
      ? [...MODAL_PANELS, 'inspector']
      : MODAL_PANELS;
  }

  setInspectorModal(isInspectorModal) {
    this.isInspectorModal = isInspectorModal;
  }

  isOpen(name) {
    return this.openPanels.has(name);
  }

  open(name) {
    this.getModalNames()
      .filter(other => other !== name)
      .forEach(other => this.close(other));
    this.openPanels.add(name);
  }

  close(name) {
    this.openPanels.delete(name);
  }

  toggle(name) {
    if (this.isOpen(name)) {
      this.close(name);
    } else {
      this.open(name);
    }
  }

  closeTopmost() {
    this.close([...this.openPanels].pop());
  }
}
