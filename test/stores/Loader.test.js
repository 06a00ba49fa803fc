import {
  advanceTime,
  launchWithFile,
  openFile,
  relaunchApp,
  typeText,
} from '../support/stores';

async function changeOnDisk({platform: {files}}, content) {
  files.putFile('a.txt', content);
  files.changes.emit('a.txt');
  await advanceTime();
}

async function deleteOnDisk({platform: {files}}) {
  files.contents.delete('a.txt');
  files.changes.emit('a.txt');
  await advanceTime();
}

async function launchWithConflict() {
  const app = await launchWithFile('');
  await typeText(app, 'mine');
  await changeOnDisk(app, 'theirs');
  return app;
}

test('reloads a clean tab', async () => {
  const app = await launchWithFile('old');
  await changeOnDisk(app, 'new');
  expect([app.view.text, app.tab.isDirty]).toEqual(['new', false]);
});

test('reloads a clean tab on return from the background', async () => {
  const {platform, view} = await launchWithFile('old');
  platform.files.putFile('a.txt', 'new');
  platform.lifecycle.emit('active');
  await advanceTime();
  expect(view.text).toBe('new');
});

test('takes over line endings that changed alone', async () => {
  const app = await launchWithFile('a\nb');
  await changeOnDisk(app, 'a\r\nb');
  expect([app.tab.format.lineEnding, app.tab.isDirty]).toEqual(['crlf', false]);
});

test('takes over mixed line endings', async () => {
  const app = await launchWithFile('a\nb\nc\n');
  await changeOnDisk(app, 'a\r\nb\nd\r\n');
  await app.saver.saveTab(app.tab);
  expect(app.platform.files.getText('a.txt')).toBe('a\r\nb\nd\r\n');
});

test("shares a reloaded file's unchanged text with the undo history", async () => {
  const text = 'a line of a log\n'.repeat(5000);
  const app = await launchWithFile(text);
  const [firstChunk] = app.tab.document.chunks;
  await changeOnDisk(app, `${text}another line\n`);
  expect(app.tab.document.chunks.includes(firstChunk)).toBe(true);
});

test('raises a conflict for a dirty tab, and keeps its text', async () => {
  const {tab, view} = await launchWithConflict();
  expect(tab.conflict).not.toBeNull();
  expect(view.text).toBe('mine');
});

test('raises a conflict when a keystroke is in flight during a reload', async () => {
  const app = await launchWithFile('');
  app.view.isDelayed = true;
  app.view.type('a');
  await changeOnDisk(app, 'theirs');
  app.view.deliverAll();
  await advanceTime();
  expect(app.tab.conflict).not.toBeNull();
  expect(app.view.text).toBe('a');
});

test('lets a save replace the other version after Keep mine', async () => {
  const {loader, platform, saver, tab} = await launchWithConflict();
  loader.keepLocalText(tab);
  await saver.saveTab(tab);
  expect(platform.files.getText('a.txt')).toBe('mine');
});

test('ignores a second Keep mine', async () => {
  const {loader, tab} = await launchWithConflict();
  loader.keepLocalText(tab);
  loader.keepLocalText(tab);
  expect(tab.savedContent.document.getText()).toBe('theirs');
});

test('shows the other version after Reload', async () => {
  const {loader, tab, view} = await launchWithConflict();
  await loader.reloadTab(tab);
  expect([view.text, tab.isDirty, tab.conflict]).toEqual([
    'theirs',
    false,
    null,
  ]);
});

test('brings the local text back when Reload is undone', async () => {
  const {loader, tab, typing, view} = await launchWithConflict();
  await loader.reloadTab(tab);
  await typing.undo();
  expect(view.text).toBe('mine');
});

test('ignores the event of its own save after more typing', async () => {
  const app = await launchWithFile('');
  await typeText(app, 'a');
  await app.saver.saveTab(app.tab);
  await typeText(app, 'b');
  app.platform.files.changes.emit('a.txt');
  await advanceTime();
  expect([app.view.text, app.tab.conflict]).toEqual(['ab', null]);
});

test("keeps a deleted file's text, dirty", async () => {
  const app = await launchWithFile('a');
  await deleteOnDisk(app);
  expect([app.view.text, app.tab.isDirty]).toEqual(['a', true]);
});

test('is clean again when a deleted file returns', async () => {
  const app = await launchWithFile('a');
  await deleteOnDisk(app);
  await changeOnDisk(app, 'a');
  expect(app.tab.isDirty).toBe(false);
});

test('keeps the text when the file turns binary', async () => {
  const app = await launchWithFile('a');
  await changeOnDisk(app, [0x00]);
  expect([app.view.text, app.tab.fileError.code]).toEqual(['a', 'binary']);
});

test('stops watching the file of a closed tab', async () => {
  const {closer, platform, tab} = await launchWithFile('a');
  await closer.closeTab(tab);
  expect(platform.files.changes.listeners.size).toBe(0);
});

test('watches a file again once the picker restores access', async () => {
  const previousApp = await launchWithFile('');
  await typeText(previousApp, 'mine');
  await advanceTime(2000);
  previousApp.platform.files.stalePaths.add('a.txt');
  const app = await relaunchApp(previousApp);
  app.platform.files.pickedPaths = ['a.txt'];
  await app.opener.pickFiles();
  await changeOnDisk(app, 'theirs');
  expect(app.workspace.activeTab.conflict).not.toBeNull();
});

test('does not open a second tab for an unread file that moved while the app was closed', async () => {
  const app = await launchWithFile('a');
  await openFile(app, 'b.txt', 'b');
  const {files} = app.platform;
  const movedFile = files.putFile('moved.txt', 'a');
  const getFileInfo = files.getFileInfo.bind(files);
  files.getFileInfo = fileRef =>
    getFileInfo(fileRef === 'a.txt' ? 'moved.txt' : fileRef);
  const {opener, workspace} = await relaunchApp(app);
  await opener.openFile(movedFile);
  expect(workspace.tabs).toHaveLength(2);
});
