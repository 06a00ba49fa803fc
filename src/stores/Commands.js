import {compareStructural, computed, reaction} from 'mobx';
import {COMMANDS, MENUS} from './command_table';

/** The commands that also work under a modal panel. */
const MODAL_COMMAND_IDS = [
  'closePanel',
  'save',
  'settings',
  'increaseFontSize',
  'decreaseFontSize',
];

/** Runs the commands of the table for the toolbar, the menus and the keyboard. */
export class Commands {
  constructor(stores) {
    this.stores = stores;
    this.availabilities = new Map(
      Object.values(COMMANDS).map(({id, isAvailable}) => [
        id,
        computed(() => isAvailable(stores)),
      ]),
    );
  }

  start() {
    const {menuBar} = this.stores.platform;
    menuBar.setMenus(
      MENUS.map(menu => ({
        ...menu,
        sections: menu.sections.map(section =>
          section.map(({id, title, shortcut}) => ({id, title, shortcut})),
        ),
      })),
    );
    reaction(
      () => Object.keys(COMMANDS).filter(id => this.isEnabled(id)),
      ids => menuBar.setEnabledCommands(ids),
      {equals: compareStructural, fireImmediately: true},
    );
    menuBar.onCommand(id => this.run(id));
  }

  /** True if the command applies to the workspace as it is. */
  isAvailable(id) {
    return this.availabilities.get(id).get();
  }

  /** True if the command is available and no modal panel is in its way. */
  isEnabled(id) {
    const {panels} = this.stores;
    const isUnblocked =
      !panels.hasModalPanel ||
      MODAL_COMMAND_IDS.includes(id) ||
      (panels.isOpen('tools') && id.startsWith('tool:'));
    return isUnblocked && this.isAvailable(id);
  }

  /** `anchor` is the window rectangle of the control that was tapped. */
  run(id, anchor = null) {
    const {stores} = this;
    return this.isEnabled(id)
      ? COMMANDS[id].run(stores, stores.workspace.activeTab, anchor)
      : undefined;
  }
}
