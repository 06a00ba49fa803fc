import {compareStructural, computed, reaction} from 'mobx';
import {COMMANDS, MENUS} from './command_table';

/** Runs the commands of the table for the toolbar, the menus and the keyboard. */
export class Commands {
  constructor(stores) {
    this.stores = stores;
    this.enabledStates = new Map(
      Object.values(COMMANDS).map(({id, isEnabled}) => [
        id,
        computed(() => isEnabled(stores)),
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

  isEnabled(id) {
    return this.enabledStates.get(id).get();
  }

  /** `anchor` is the window rectangle of the control that was tapped. */
  run(id, anchor = null) {
    const {stores} = this;
    return this.isEnabled(id)
      ? COMMANDS[id].run(stores, stores.workspace.activeTab, anchor)
      : undefined;
  }
}
