import {createStores, startStores} from '../../src/stores/create_stores';
import {MemoryTextView} from '../fakes/memory_text_view';
import {createFakePlatform} from '../fakes/platform';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Runs pending promises, and the timers of the next `milliseconds`. */
export function advanceTime(milliseconds = 0) {
  return jest.advanceTimersByTimeAsync(milliseconds);
}

/** Resolves to the real stores on fakes, with the in-memory text view as `view`. */
export async function launchApp(platformOverrides) {
  const stores = createStores(createFakePlatform(platformOverrides));
  const view = new MemoryTextView();
  view.handlers = stores.editor.eventHandlers;
  await startStores(stores);
  stores.editor.attachView(view);
  await advanceTime();
  return {...stores, view};
}

/** Ends `app` without warning, as a crash does, and launches on the same storage. */
export function relaunchApp({platform: {database, files, cloudStore}}) {
  jest.clearAllTimers();
  files.changes.listeners.clear();
  return launchApp({database, files, cloudStore});
}

/** Writes `content` (a string or bytes) to `path`, and resolves to its tab. */
export async function openFile(app, path, content) {
  const file = app.platform.files.putFile(path, content);
  const tab = await app.opener.openFile(file);
  await advanceTime();
  return tab;
}

/** Resolves to an app with one open file, whose tab is `tab`. */
export async function launchWithFile(content, path = 'a.txt') {
  const app = await launchApp();
  return {...app, tab: await openFile(app, path, content)};
}

/** Types `text`, and lets the app answer after each keystroke. */
export async function typeText({view}, text) {
  for (const character of text) {
    view.type(character);
    await advanceTime();
  }
}

export async function selectText({view}, start, end) {
  view.select(start, end);
  await advanceTime();
}

/** Empties the queues of a delayed `view`, and lets promises run after each message. */
export async function deliverStepwise(view) {
  while (view.commands.length + view.events.length > 0) {
    view.deliverCommand();
    view.deliverEvent();
    await advanceTime();
  }
}
