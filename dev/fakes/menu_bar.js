import {createEmitter} from '../emitter.mjs';
import {isOverlayOpen} from '../system/overlay';
import {postTask} from '../task_queue';
import {matchesShortcut} from './shortcut';

/** The hardware shortcuts of the menu bar. The bar itself is not drawn. */
export function createMenuBar() {
  const commandEmitter = createEmitter();
  let commands = [];
  let enabledIds = new Set();

  function handleKeyDown(event) {
    const command = commands.find(
      ({id, shortcut}) =>
        enabledIds.has(id) && shortcut && matchesShortcut(event, shortcut),
    );
    if (command && !event.isComposing && !isOverlayOpen()) {
      event.preventDefault();
      event.stopPropagation();
      postTask(() => commandEmitter.emit(command.id));
    }
  }

  window.addEventListener('keydown', handleKeyDown, {capture: true});

  return {
    setMenus(menus) {
      commands = menus.flatMap(menu => menu.sections.flat());
    },
    setEnabledCommands(ids) {
      enabledIds = new Set(ids);
    },
    onCommand: commandEmitter.subscribe,
  };
}
