import {
  advanceTime,
  launchWithFile,
  openFile,
  selectText,
  typeText,
} from '../support/stores';

async function closeDirtyTab(answer, prepare = () => {}) {
  const app = await launchWithFile('');
  await typeText(app, 'a');
  prepare(app);
  app.platform.dialogs.answers = [answer];
  await app.closer.closeTab(app.tab);
  return {
    tabCount: app.workspace.tabs.length,
    fileText: app.platform.files.getText('a.txt'),
  };
}

test('closes a clean tab without asking', async () => {
  const {closer, platform, tab, workspace} = await launchWithFile('a');
  await closer.closeTab(tab);
  expect([workspace.tabs, platform.dialogs.requests]).toEqual([[], []]);
});

test.each([
  ['save', {tabCount: 0, fileText: 'a'}],
  ['discard', {tabCount: 0, fileText: ''}],
  ['cancel', {tabCount: 1, fileText: ''}],
])('follows the answer %s for a dirty tab', async (answer, expected) => {
  expect(await closeDirtyTab(answer)).toEqual(expected);
});

test('keeps the tab when its save fails', async () => {
  const {tabCount} = await closeDirtyTab('save', app => {
    app.platform.files.failsWrites = true;
  });
  expect(tabCount).toBe(1);
});

test('closes on Save when the file already holds the same text', async () => {
  const {tabCount} = await closeDirtyTab('save', app => {
    app.platform.files.putFile('a.txt', 'a');
  });
  expect(tabCount).toBe(0);
});

describe('during a save', () => {
  async function launchWithPendingSave() {
    const app = await launchWithFile('');
    await typeText(app, 'a');
    const releaseAccess = app.platform.files.holdAccess();
    app.saver.saveTab(app.tab);
    await advanceTime();
    return {...app, releaseAccess};
  }

  test('closes without asking once the save ends', async () => {
    const {closer, platform, releaseAccess, tab, workspace} =
      await launchWithPendingSave();
    closer.closeTab(tab);
    await advanceTime();
    releaseAccess();
    await advanceTime();
    expect([workspace.tabs.length, platform.dialogs.requests]).toEqual([0, []]);
  });

  test('asks if the save does not end', async () => {
    const {closer, platform, tab} = await launchWithPendingSave();
    closer.closeTab(tab);
    await advanceTime(2000);
    expect(platform.dialogs.requests).toHaveLength(1);
  });

  test('keeps text that was undone to the version being replaced', async () => {
    const {closer, releaseAccess, tab, typing, workspace} =
      await launchWithPendingSave();
    await typing.undo();
    closer.closeTab(tab);
    await advanceTime(2000);
    releaseAccess();
    await advanceTime();
    expect([workspace.tabs.length, tab.isDirty]).toEqual([1, true]);
  });
});

test('keeps a tab that takes a keystroke while it closes', async () => {
  const app = await launchWithFile('b', 'b.txt');
  const tab = await openFile(app, 'a.txt', '');
  app.view.isDelayed = true;
  app.closer.closeTab(tab);
  app.view.deliverAll();
  await advanceTime();
  app.view.type('a');
  app.view.deliverAll();
  await advanceTime();
  expect(app.workspace.activeTab.document.getText()).toBe('a');
});

test('activates the tab to the right of the closed one', async () => {
  const app = await launchWithFile('');
  const second = await openFile(app, 'b.txt', '');
  await openFile(app, 'c.txt', '');
  app.workspace.activateTab(app.tab);
  await app.closer.closeTab(app.tab);
  expect(app.workspace.activeTab).toBe(second);
});

test('reopens a closed tab at its selection', async () => {
  const app = await launchWithFile('abc');
  await selectText(app, 1, 2);
  await app.closer.closeTab(app.tab);
  await app.closer.reopenClosedTab();
  await advanceTime();
  expect([app.view.text, app.view.selection]).toEqual([
    'abc',
    {start: 1, end: 2},
  ]);
});
