import {subscribeToModule} from './native_events';

/** The shortcuts of the system's items that stay in the menu bar. */
const SYSTEM_SHORTCUTS = [
  ...[...'zxcvahmq'].map(key => ({key, modifiers: ['command']})),
  ...[...'hm'].map(key => ({key, modifiers: ['command', 'option']})),
  {key: 'z', modifiers: ['command', 'shift']},
  {key: 'v', modifiers: ['command', 'option', 'shift']},
  {key: 'f', modifiers: ['command', 'control']},
];

function formatShortcut({key, modifiers}) {
  return [...[...modifiers].sort(), key.toLowerCase()].join('+');
}

/**
 * Converts `menus` for the native module. UIKit drops a whole menu, or throws,
 * over one duplicate shortcut, so an item loses a shortcut that is taken.
 */
export function createNativeMenus(menus) {
  const takenShortcuts = new Set(SYSTEM_SHORTCUTS.map(formatShortcut));

  function convertItem({id, title, shortcut}) {
    if (!shortcut || takenShortcuts.has(formatShortcut(shortcut))) {
      return {id, title};
    }
    takenShortcuts.add(formatShortcut(shortcut));
    const {key, modifiers} = shortcut;
    return {id, title, key: key.toLowerCase(), modifiers};
  }

  return menus.map(({id, title, sections}) => ({
    id,
    title,
    sections: sections.map(items => items.map(convertItem)),
  }));
}

export function createMenuBar(menuBarModule) {
  return {
    setMenus: menus => menuBarModule.setMenus(createNativeMenus(menus)),
    setEnabledCommands: ids => menuBarModule.setEnabledCommands(ids),
    onCommand: listener =>
      subscribeToModule(menuBarModule, 'menuBarCommand', ({commandId}) =>
        listener(commandId),
      ),
  };
}
