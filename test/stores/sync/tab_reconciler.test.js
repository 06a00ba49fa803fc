import {CURSOR_THROTTLE_MS, RETRY_INTERVAL_MS} from '../../../src/stores/Sync';
import {TOMBSTONE_LIFETIME_MS} from '../../../src/stores/sync/merge';
import {advanceTime, selectText, typeText} from '../../support/stores';
import {launchTwoDevices, waitForExchange} from './devices';

const PATH = 'iCloud Drive/Sheaf/a.txt';
const DRIVE_PATH = 'iCloud Drive/Blog/site.css';

let account;
let first;
let second;

beforeEach(async () => {
  ({account, first, second} = await launchTwoDevices());
});

async function sendCursor(device, offset) {
  await selectText(device.app, offset);
  await advanceTime(CURSOR_THROTTLE_MS);
  await waitForExchange();
}

describe('a received tab', () => {
  test('opens directly from the container', async () => {
    await first.openFile('a.txt');
    expect(second.app.view.text).toBe('hello world');
  });

  test('leaves the active tab active', async () => {
    const tab = second.app.opener.createFile();
    await first.openFile('a.txt');
    expect(second.app.workspace.activeTab).toBe(tab);
  });

  test('is one tab with the same file opened here', async () => {
    await second.changeConditions({isOffline: true});
    await first.openFile('a.txt');
    await second.openFile('a.txt');
    await second.changeConditions({isOffline: false});
    expect(second.getTabNames()).toEqual(['a.txt']);
  });

  test('is ignored if its path leaves the container', async () => {
    const resolveCloudPath = jest.spyOn(first.files, 'resolveCloudPath');
    await account.uploadRef({cloudPath: 'container/../Blog/site.css'});
    expect(resolveCloudPath).not.toHaveBeenCalled();
  });

  test('gives way to an open tab that follows a rename to its path', async () => {
    const tab = await first.openFile('iCloud Drive/Blog/old.css');
    await account.uploadRef({cloudPath: 'drive/Blog/site.css'});
    tab.update({file: first.files.putFile(DRIVE_PATH, 'hello world')});
    await waitForExchange();
    expect(first.app.workspace.tabs).toEqual([tab]);
  });
});

describe('a tab from elsewhere in iCloud Drive', () => {
  test('needs a grant', async () => {
    await first.openFile(DRIVE_PATH);
    expect(second.getTab('site.css').fileError.code).toBe('needs-grant');
  });

  test('names its directory', async () => {
    await first.openFile(DRIVE_PATH);
    const {directory} = second.getTab('site.css').file;
    expect(directory).toBe('iCloud Drive › Blog');
  });

  test('takes the picked file', async () => {
    await first.openFile(DRIVE_PATH);
    await second.openFile(DRIVE_PATH);
    expect(second.getTabNames()).toEqual(['site.css']);
    expect(second.app.view.text).toBe('hello world');
  });

  test('needs no second grant', async () => {
    await second.openFile(DRIVE_PATH);
    await second.closeTab('site.css');
    await first.openFile(DRIVE_PATH);
    expect(second.getTab('site.css').isLoaded).toBe(true);
  });

  test('needs a new grant if its bookmark fails', async () => {
    await second.openFile(DRIVE_PATH);
    await second.closeTab('site.css');
    second.files.stalePaths.add(DRIVE_PATH);
    await first.openFile(DRIVE_PATH);
    expect(second.getTab('site.css').fileError.code).toBe('needs-grant');
  });

  test('does not come back after its file is deleted', async () => {
    await first.openFile(DRIVE_PATH);
    first.app.recents.clearEntries();
    account.contents.delete(DRIVE_PATH);
    await first.relaunch();
    await first.relaunch();
    expect(first.getTabNames()).toEqual([]);
  });
});

describe('order', () => {
  beforeEach(async () => {
    await first.openFile('a.txt');
    await second.openFile('On My Device/local.txt');
    await first.openFile('b.txt');
  });

  test('follows the other device, around local tabs', async () => {
    await first.moveTab('b.txt', 0);
    expect(second.getTabNames()).toEqual(['b.txt', 'local.txt', 'a.txt']);
  });

  test('is the same for tabs opened at once on two devices', async () => {
    await second.closeTab('local.txt');
    await second.changeConditions({isOffline: true});
    await first.openFile('d.txt');
    await second.openFile('c.txt');
    await second.changeConditions({isOffline: false});
    expect(first.getTabNames()).toEqual(['a.txt', 'b.txt', 'c.txt', 'd.txt']);
    expect(second.getTabNames()).toEqual(first.getTabNames());
  });
});

describe('a received cursor', () => {
  beforeEach(() => first.openFile('a.txt'));

  test('is set in a new tab', async () => {
    await sendCursor(first, 6);
    const third = await account.addDevice();
    expect(third.app.view.selection).toEqual({start: 6, end: 6});
  });

  test('moves in a background tab', async () => {
    second.app.opener.createFile();
    await sendCursor(first, 6);
    expect(second.getTab('a.txt').selection).toEqual({start: 6, end: 6});
  });

  test('does not move in the active tab', async () => {
    await sendCursor(first, 6);
    expect(second.app.view.selection).toEqual({start: 0, end: 0});
  });

  test('moves in the active tab at launch', async () => {
    second.terminate();
    await sendCursor(first, 6);
    await second.launch();
    expect(second.app.view.selection).toEqual({start: 6, end: 6});
  });

  test('does not move in a tab with unsaved text', async () => {
    await typeText(second.app, 'x');
    second.app.opener.createFile();
    await waitForExchange();
    await sendCursor(first, 6);
    expect(second.getTab('a.txt').selection).toEqual({start: 1, end: 1});
  });
});

describe('a tombstone', () => {
  beforeEach(() => first.openFile('a.txt'));

  test('closes a clean tab', async () => {
    await first.closeTab('a.txt');
    expect(second.getTabNames()).toEqual([]);
  });

  test('does not stop the file from opening again', async () => {
    await first.closeTab('a.txt');
    await second.openFile('a.txt');
    expect(first.getTabNames()).toEqual(['a.txt']);
  });

  test('loses to later work on an offline device', async () => {
    await second.changeConditions({isOffline: true});
    await first.closeTab('a.txt');
    await sendCursor(second, 6);
    await second.changeConditions({isOffline: false});
    expect(first.getTabNames()).toEqual(['a.txt']);
  });

  test('keeps a keystroke that the view has not reported', async () => {
    second.app.view.isDelayed = true;
    second.app.view.type('x');
    await first.closeTab('a.txt');
    second.app.view.deliverAll();
    await waitForExchange();
    expect(second.getTab('a.txt').document.getText()).toBe('xhello world');
  });

  test('keeps a keystroke typed while the tab is removed', async () => {
    const {view} = second.app;
    view.isDelayed = true;
    await first.closeTab('a.txt');
    view.deliverAll();
    await waitForExchange();
    view.type('x');
    view.deliverAll();
    await waitForExchange();
    expect(second.getTab('a.txt').document.getText()).toBe('xhello world');
  });

  test('leaves the store once it expires', async () => {
    await first.closeTab('a.txt');
    jest.setSystemTime(Date.now() + TOMBSTONE_LIFETIME_MS + 1);
    await first.relaunch();
    expect(account.cloud.getValues()).toEqual({});
  });

  describe('for the focused tab', () => {
    beforeEach(async () => {
      second.app.view.setFocused(true);
      await first.closeTab('a.txt');
    });

    test('waits while the tab is active', async () => {
      second.app.view.setFocused(false);
      await first.setSetting('theme', 'dark');
      expect(second.getTabNames()).toEqual(['a.txt']);
    });

    test('applies once the user leaves the tab', async () => {
      second.app.opener.createFile();
      await waitForExchange();
      expect(second.getTabNames()).toEqual(['Untitled']);
    });
  });

  describe('for a tab with unsaved text', () => {
    beforeEach(async () => {
      await typeText(second.app, 'x');
      await waitForExchange();
      await first.closeTab('a.txt');
    });

    test('keeps the text, after a relaunch too', async () => {
      await second.relaunch();
      expect(second.app.view.text).toBe('xhello world');
    });

    test('stays in force on the other device', async () => {
      await second.relaunch();
      expect(first.getTabNames()).toEqual([]);
    });

    test('is undone by saving the text', async () => {
      await second.app.saver.saveTab(second.getTab('a.txt'));
      await waitForExchange();
      expect(first.getTabNames()).toEqual(['a.txt']);
      expect(second.getTabNames()).toEqual(['a.txt']);
    });
  });
});

describe('a missing file', () => {
  beforeEach(async () => {
    await first.openFile('b.txt');
    await first.openFile('a.txt');
  });

  test('is dropped quietly', async () => {
    account.contents.delete(PATH);
    await second.setLifecycleState('active');
    expect(second.getTabNames()).toEqual(['b.txt']);
    expect(second.app.toast.current).toBeNull();
  });

  test('stays where its text is loaded', async () => {
    account.contents.delete(PATH);
    await first.setLifecycleState('active');
    expect(first.getTab('a.txt').document.getText()).toBe('hello world');
  });

  test('is not closed on the other devices', async () => {
    account.contents.delete(PATH);
    await second.setLifecycleState('active');
    expect(account.getRef('container/a.txt').isClosed).toBe(false);
  });

  test('opens once it reaches the device', async () => {
    const third = await account.addDevice({contents: new Map()});
    third.files.putFile(PATH, 'hello world');
    await advanceTime(RETRY_INTERVAL_MS);
    expect(third.getTabNames()).toEqual(['a.txt']);
  });
});

test('keeps the tab of a file that is still downloading', async () => {
  second.files.holdAccess();
  await first.openFile('a.txt');
  await advanceTime(RETRY_INTERVAL_MS);
  expect(second.getTab('a.txt').isLoaded).toBe(false);
});
