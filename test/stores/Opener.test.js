import {
  advanceTime,
  launchApp,
  launchWithFile,
  openFile,
  relaunchApp,
} from '../support/stores';

const MEGABYTE = 1024 * 1024;

test('shows an opened file in the view', async () => {
  const {view} = await launchWithFile('hello');
  expect(view.text).toBe('hello');
});

test('takes the language from an upper-case extension', async () => {
  const {tab} = await launchWithFile('', 'NOTES.MD');
  expect(tab.language).toBe('markdown');
});

test.each([
  ['UTF-8 with a BOM', [0xef, 0xbb, 0xbf, 0x61], 'a'],
  ['UTF-16', [0xff, 0xfe, 0x68, 0x00, 0x69, 0x00], 'hi'],
  ['Latin-1', [0x93, 0x61, 0x94], '“a”'],
])('opens %s', async (_, bytes, expected) => {
  const {view} = await launchWithFile(bytes);
  expect(view.text).toBe(expected);
});

test.each([
  [[0x61, 0x00], 'This looks like a binary file'],
  [
    [0xef, 0xbb, 0xbf, 0xff],
    'This file is marked as UTF-8 and is not valid UTF-8',
  ],
])('refuses %j with its cause, and leaves no tab', async (bytes, expected) => {
  const {toast, workspace} = await launchWithFile(bytes);
  expect([toast.current.message, workspace.tabs]).toEqual([expected, []]);
});

test('refuses a file over 50 MB without reading it', async () => {
  const {toast, platform} = await launchWithFile(
    new Uint8Array(50 * MEGABYTE + 1),
  );
  expect(toast.current.message).toBe('This file is over the 50 MB limit');
  expect(platform.files.readPaths).toEqual([]);
});

test('says that highlighting is off over 5 MB', async () => {
  const {toast} = await launchWithFile('a'.repeat(5 * MEGABYTE + 1));
  expect(toast.current.message).toBe('Highlighting is off for files over 5 MB');
});

test('opens a file of exactly 5 MB normally', async () => {
  const {tab} = await launchWithFile('a'.repeat(5 * MEGABYTE));
  expect(tab.isLarge).toBe(false);
});

test('focuses the tab of a file that is already open', async () => {
  const app = await launchWithFile('a');
  await openFile(app, 'b.txt', 'b');
  await openFile(app, 'a.txt', 'a');
  expect(app.workspace.tabs.indexOf(app.workspace.activeTab)).toBe(0);
  expect(app.workspace.tabs).toHaveLength(2);
});

test('opens every picked file', async () => {
  const {opener, platform, workspace} = await launchApp();
  platform.files.pickedPaths = ['a.txt', 'b.txt'];
  platform.files.pickedPaths.forEach(path => platform.files.putFile(path, ''));
  await opener.pickFiles();
  expect(workspace.tabs.map(tab => tab.displayName)).toEqual([
    'a.txt',
    'b.txt',
  ]);
});

test('opens a file that Files hands over', async () => {
  const {platform, view} = await launchApp();
  platform.files.opens.emit([platform.files.putFile('a.txt', 'hello')]);
  await advanceTime();
  expect(view.text).toBe('hello');
});

test('closes a tab that is still loading', async () => {
  const {closer, opener, platform, workspace} = await launchApp();
  const releaseAccess = platform.files.holdAccess();
  opener.openFile(platform.files.putFile('a.txt', 'a'));
  await closer.closeTab(workspace.activeTab);
  releaseAccess();
  await advanceTime();
  expect(workspace.tabs).toEqual([]);
});

describe('recents', () => {
  test('lists the latest 20 files, latest first, after a relaunch', async () => {
    const app = await launchApp();
    for (let number = 1; number <= 21; number++) {
      await openFile(app, `${number}.txt`, '');
    }
    const names = (await relaunchApp(app)).recents.entries.map(
      entry => entry.displayName,
    );
    expect([names.length, names[0], names[19]]).toEqual([
      20,
      '21.txt',
      '2.txt',
    ]);
  });

  test('leaves out a refused file', async () => {
    const {recents} = await launchWithFile([0x00]);
    expect(recents.entries).toEqual([]);
  });

  test('marks an entry whose bookmark fails', async () => {
    const {platform, recents} = await launchWithFile('a');
    platform.files.stalePaths.add('a.txt');
    await recents.checkEntries();
    expect(recents.isUnavailable(recents.entries[0])).toBe(true);
  });

  test('reopens a marked entry through the picker', async () => {
    const {closer, opener, platform, recents, tab, workspace} =
      await launchWithFile('a');
    await closer.closeTab(tab);
    platform.files.stalePaths.add('a.txt');
    platform.files.pickedPaths = ['a.txt'];
    await recents.checkEntries();
    await opener.openRecent(recents.entries[0]);
    expect(workspace.activeTab.document.getText()).toBe('a');
  });
});
