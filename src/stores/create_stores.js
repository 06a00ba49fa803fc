import {Closer} from './Closer';
import {Commands} from './Commands';
import {Counts} from './Counts';
import {Decorations} from './Decorations';
import {Editor} from './Editor';
import {Find} from './Find';
import {Keyboard} from './Keyboard';
import {Loader} from './Loader';
import {MinimalMode} from './MinimalMode';
import {Navigation} from './Navigation';
import {Opener} from './Opener';
import {Panels} from './Panels';
import {Preview} from './Preview';
import {Printer} from './Printer';
import {Recents} from './Recents';
import {Saver} from './Saver';
import {Session} from './Session';
import {Settings} from './Settings';
import {Sharer} from './Sharer';
import {Sync} from './Sync';
import {Toast} from './Toast';
import {Tools} from './Tools';
import {Typing} from './Typing';
import {Workspace} from './Workspace';

/** In dependency order: each constructor receives the stores above it. */
const STORE_CLASSES = {
  toast: Toast,
  keyboard: Keyboard,
  settings: Settings,
  recents: Recents,
  workspace: Workspace,
  panels: Panels,
  editor: Editor,
  typing: Typing,
  navigation: Navigation,
  loader: Loader,
  opener: Opener,
  saver: Saver,
  closer: Closer,
  session: Session,
  minimalMode: MinimalMode,
  counts: Counts,
  find: Find,
  decorations: Decorations,
  tools: Tools,
  preview: Preview,
  printer: Printer,
  sharer: Sharer,
  sync: Sync,
  commands: Commands,
};

export function createStores(platform) {
  const stores = {platform};
  for (const [name, Store] of Object.entries(STORE_CLASSES)) {
    stores[name] = new Store(stores);
  }
  return stores;
}

/** Restores what the database holds, then starts listening. It never rejects. */
export async function startStores(stores) {
  const {settings, recents, session, tools, sync, loader, opener, commands} =
    stores;
  await Promise.all(
    [settings, recents, session, tools, sync].map(store => store.restore()),
  );
  [session, loader, opener, commands, sync].forEach(store => store.start());
}
