import {Emitter} from '../../src/utils/emitter';
import {MemoryDatabase} from './memory_database';
import {MemoryFiles} from './memory_files';

/** Gives the answers in `answers`, in order, and cancels once they run out. */
class ScriptedDialogs {
  answers = [];
  requests = [];

  async choose(request) {
    this.requests.push(request);
    return this.answers.shift() ?? 'cancel';
  }

  async prompt(request) {
    this.requests.push(request);
    return this.answers.shift() ?? null;
  }
}

function createEventSource() {
  const {subscribe, emit} = new Emitter();
  return {onChange: subscribe, emit};
}

function createMenuBar() {
  const {subscribe, emit} = new Emitter();
  const menuBar = {
    menus: [],
    enabledIds: [],
    setMenus: menus => (menuBar.menus = menus),
    setEnabledCommands: ids => (menuBar.enabledIds = ids),
    onCommand: subscribe,
    emit,
  };
  return menuBar;
}

/** A cloud store that reaches no other device. */
function createIsolatedCloudStore() {
  const values = new Map();
  return {
    ...createEventSource(),
    get: async () => Object.fromEntries(values),
    set: async (key, value) =>
      value === null ? values.delete(key) : values.set(key, value),
    getStatus: async () => 'available',
  };
}

/**
 * Returns a platform without its two components. `calls` lists the arguments
 * of each call that only has an effect outside the app.
 */
export function createFakePlatform(overrides) {
  const calls = {};
  const recordCalls = (name, result) => {
    calls[name] = [];
    return (...parameters) => {
      calls[name].push(parameters);
      return Promise.resolve(result);
    };
  };
  return {
    calls,
    database: new MemoryDatabase(),
    files: new MemoryFiles(),
    cloudStore: createIsolatedCloudStore(),
    dialogs: new ScriptedDialogs(),
    menuBar: createMenuBar(),
    lifecycle: createEventSource(),
    keyboard: {...createEventSource(), isShiftDown: async () => false},
    clipboard: {setString: recordCalls('setString')},
    printer: {
      getPageLayout: recordCalls('getPageLayout', {
        pageCount: 1,
        pageWidth: 595,
        pageHeight: 842,
        margin: 54,
      }),
      print: recordCalls('print', true),
    },
    shareFile: recordCalls('shareFile', true),
    setColorScheme: recordCalls('setColorScheme'),
    setTopEdgeDeferred: recordCalls('setTopEdgeDeferred'),
    openUrl: recordCalls('openUrl'),
    announce: recordCalls('announce'),
    isDesktop: false,
    ...overrides,
  };
}
