import fc from 'fast-check';
import {
  advanceTime,
  deliverStepwise,
  launchApp,
  openFile,
  relaunchApp,
} from '../support/stores';

const PATHS = ['a.txt', 'b.txt'];
const FIRST_KEY_CODE = 0x4e00;

/** Each file starts with its path, which tells whose text the view holds. */
function getViewPath(view) {
  return PATHS.find(path => view.text.startsWith(path));
}

function typeUniqueKey({view, keysByPath}) {
  const path = getViewPath(view);
  if (path) {
    const keyCount = Object.values(keysByPath).flat().length;
    const key = String.fromCharCode(FIRST_KEY_CODE + keyCount);
    keysByPath[path].push(key);
    view.select(view.text.length);
    view.type(key);
  }
}

/** One step of the user, another app, the storage or the bridge. None discards text. */
const STEPS = {
  type: typeUniqueKey,
  typeAgain: typeUniqueKey,
  save: ({commands}) => commands.run('save'),
  closeWithSave: ({commands}) => commands.run('closeTab'),
  reopen: ({commands}) => commands.run('reopenClosedTab'),
  switchTab: ({commands}) => commands.run('nextTab'),
  keepMine: ({loader, workspace}) =>
    workspace.tabs.forEach(tab => loader.keepLocalText(tab)),
  appendOnDisk: ({platform: {files}}) =>
    PATHS.forEach(path => files.putFile(path, `${files.getText(path)}!`)),
  notifyWatchers: ({platform: {files}}) =>
    PATHS.forEach(path => files.changes.emit(path)),
  toggleFileFailure: ({platform: {files}}) => {
    files.failsWrites = !files.failsWrites;
  },
  toggleDatabaseFailure: ({platform: {database}}) => {
    database.remainingWriteCount =
      database.remainingWriteCount === Infinity ? 1 : Infinity;
  },
  holdFiles: ({platform, releases}) =>
    releases.push(platform.files.holdAccess()),
  releaseFiles: ({releases}) => releases.forEach(release => release()),
  deliverCommand: ({view}) => view.deliverCommand(),
  deliverEvent: ({view}) => view.deliverEvent(),
  deliverAll: ({view}) => view.deliverAll(),
  passDraftInterval: () => jest.advanceTimersByTime(2000),
};

async function launchWithDelayedView() {
  const app = await launchApp();
  for (const path of PATHS) {
    await openFile(app, path, `${path} `);
  }
  app.view.isDelayed = true;
  app.platform.dialogs.choose = async () => 'save';
  const keysByPath = Object.fromEntries(PATHS.map(path => [path, []]));
  return {...app, keysByPath, releases: []};
}

async function recoverAndRelaunch(state) {
  const {platform, view} = state;
  platform.database.remainingWriteCount = Infinity;
  STEPS.releaseFiles(state);
  await advanceTime();
  await deliverStepwise(view);
  await advanceTime(2000);
  return relaunchApp(state);
}

async function readKeysByPath({opener, platform}) {
  const keysByPath = {};
  for (const path of PATHS) {
    const tab = await opener.openFile(platform.files.describeFile(path));
    keysByPath[path] = tab.document.getText().match(/\p{Script=Han}/gu) ?? [];
  }
  return keysByPath;
}

test('every keystroke survives saves, closes, changes on disk and failed writes', () => {
  const stepNames = fc.array(fc.constantFrom(...Object.keys(STEPS)), {
    maxLength: 80,
    size: 'max',
  });
  return fc.assert(
    fc.asyncProperty(stepNames, async names => {
      const state = await launchWithDelayedView();
      for (const name of names) {
        STEPS[name](state);
        await advanceTime();
      }
      const app = await recoverAndRelaunch(state);
      expect(await readKeysByPath(app)).toEqual(state.keysByPath);
      jest.clearAllTimers();
    }),
    {numRuns: 60},
  );
});
