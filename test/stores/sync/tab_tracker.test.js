import {CURSOR_THROTTLE_MS} from '../../../src/stores/Sync';
import {advanceTime, selectText, typeText} from '../../support/stores';
import {launchTwoDevices, waitForExchange} from './devices';

const PATH = 'iCloud Drive/Sheaf/a.txt';
const CLOUD_PATH = 'container/a.txt';

let account;
let first;
let second;

beforeEach(async () => {
  ({account, first, second} = await launchTwoDevices());
  await first.openFile('a.txt');
});

/** Resolves to the number of uploads that `runAction` causes. */
async function countUploads(runAction) {
  await advanceTime(2 * CURSOR_THROTTLE_MS);
  const {uploadCount} = account;
  await runAction();
  await advanceTime(2 * CURSOR_THROTTLE_MS);
  return account.uploadCount - uploadCount;
}

describe('layout', () => {
  test('sends an untitled tab once it is saved to iCloud Drive', async () => {
    first.files.exportDirectory = 'iCloud Drive/Sheaf';
    first.app.platform.dialogs.answers.push('b.txt');
    await first.app.saver.saveTab(first.app.opener.createFile());
    await waitForExchange();
    expect(second.getTabNames()).toEqual(['a.txt', 'b.txt']);
  });

  test('closes a tab elsewhere once it is saved out of iCloud Drive', async () => {
    first.app.platform.dialogs.answers.push('b.txt');
    await first.app.saver.saveTabAs(first.getTab('a.txt'));
    await waitForExchange();
    expect(second.getTabNames()).toEqual([]);
  });

  test('rewrites only the ref of a moved tab', async () => {
    await first.openFile('b.txt');
    await first.openFile('c.txt');
    const ref = account.getRef(CLOUD_PATH);
    await first.moveTab('c.txt', 0);
    expect(account.getRef(CLOUD_PATH)).toEqual(ref);
  });

  test('closes a tab that was opened on a clock that is ahead', async () => {
    jest.setSystemTime(Date.now() - 60000);
    await second.closeTab('a.txt');
    expect(first.getTabNames()).toEqual([]);
  });
});

describe('cursor', () => {
  test('is sent once for a burst of keystrokes', async () => {
    expect(await countUploads(() => typeText(first.app, 'abcdef'))).toBe(1);
  });

  test('is sent at its last position', async () => {
    await typeText(first.app, 'abc');
    await advanceTime(CURSOR_THROTTLE_MS + 1);
    expect(account.getRef(CLOUD_PATH).cursor).toBe(3);
  });

  test('stays throttled when a change arrives', async () => {
    await selectText(first.app, 3);
    await second.setSetting('theme', 'dark');
    expect(account.getRef(CLOUD_PATH).cursor).toBe(0);
  });

  test('is sent at once when the app leaves the screen', async () => {
    await selectText(first.app, 3);
    await first.setLifecycleState('background');
    expect(account.getRef(CLOUD_PATH).cursor).toBe(3);
  });

  test('touches neither store on a keystroke', async () => {
    const get = jest.spyOn(first.cloudStore, 'get');
    first.database.writtenKeys = [];
    await typeText(first.app, 'abc');
    expect(get).not.toHaveBeenCalled();
    expect(first.database.writtenKeys).toEqual([]);
  });
});

describe('sends nothing for', () => {
  test('a relaunch', async () => {
    expect(await countUploads(() => second.relaunch())).toBe(0);
  });

  test('a received tab that loads', async () => {
    await first.openFile('b.txt');
    expect(await countUploads(() => second.activateTab('b.txt'))).toBe(0);
  });

  test('a received order', async () => {
    await first.openFile('b.txt');
    expect(await countUploads(() => first.moveTab('b.txt', 0))).toBe(1);
  });

  test('a received tombstone', async () => {
    expect(await countUploads(() => first.closeTab('a.txt'))).toBe(1);
  });

  test('a cursor that is clamped to the file', async () => {
    first.files.putFile('iCloud Drive/Sheaf/b.txt', 'b');
    await account.uploadRef({cloudPath: 'container/b.txt', cursor: 99});
    expect(await countUploads(() => first.activateTab('b.txt'))).toBe(0);
  });

  test('a cursor that a reload moves', async () => {
    await selectText(first.app, 8);
    first.files.putFile(PATH, 'oh, hello world');
    expect(await countUploads(() => first.files.changes.emit(PATH))).toBe(0);
    expect(first.getTab('a.txt').selection.start).toBe(12);
  });

  test('a file that is refused', async () => {
    first.files.putFile('iCloud Drive/Sheaf/b.png', [0]);
    expect(await countUploads(() => first.openFile('b.png'))).toBe(0);
  });

  test('a received tab that fails to open', async () => {
    await first.openFile('b.txt');
    second.files.stalePaths.add('iCloud Drive/Sheaf/b.txt');
    expect(await countUploads(() => second.openFile('b.txt'))).toBe(0);
  });

  test('a moved local tab', async () => {
    await first.openFile('On My Device/b.txt');
    expect(await countUploads(() => first.moveTab('b.txt', 0))).toBe(0);
  });
});
