import fc from 'fast-check';
import {
  advanceTime,
  deliverStepwise,
  launchApp,
  launchWithFile,
  openFile,
  relaunchApp,
  selectText,
  typeText,
} from '../support/stores';

const LARGE_TEXT = 'a line of text\n'.repeat(40000);

async function launchWithDraft(content, typedText) {
  const app = await launchWithFile(content);
  await typeText(app, typedText);
  await advanceTime(2000);
  return app;
}

function getNames({workspace}) {
  return workspace.tabs.map(tab => tab.displayName);
}

test('restores a draft written after 2 seconds, dirty', async () => {
  const {view, workspace} = await relaunchApp(await launchWithDraft('b', 'a'));
  expect([view.text, workspace.activeTab.isDirty]).toEqual(['ab', true]);
});

test('writes drafts on going to the background', async () => {
  const app = await launchWithFile('');
  await typeText(app, 'a');
  app.platform.lifecycle.emit('background');
  await advanceTime();
  expect((await relaunchApp(app)).view.text).toBe('a');
});

test('writes a keystroke that is in flight on going to the background', async () => {
  const app = await launchWithFile('');
  app.view.isDelayed = true;
  app.view.type('a');
  app.platform.lifecycle.emit('background');
  await advanceTime();
  await deliverStepwise(app.view);
  expect((await relaunchApp(app)).view.text).toBe('a');
});

test('restores an untitled tab', async () => {
  const app = await launchApp();
  app.opener.createFile();
  await advanceTime();
  await typeText(app, 'a');
  await advanceTime(2000);
  expect((await relaunchApp(app)).view.text).toBe('a');
});

test('restores a draft that emptied its file', async () => {
  const app = await launchWithFile('a');
  await selectText(app, 1);
  app.view.deleteBackward();
  await advanceTime(2000);
  expect((await relaunchApp(app)).view.text).toBe('');
});

test('restores the order and the active tab', async () => {
  const app = await launchWithFile('');
  const second = await openFile(app, 'b.txt', '');
  app.workspace.moveTab(await openFile(app, 'c.txt', ''), 0);
  app.workspace.activateTab(second);
  await advanceTime();
  const next = await relaunchApp(app);
  expect(getNames(next)).toEqual(['c.txt', 'a.txt', 'b.txt']);
  expect(next.workspace.activeTab.displayName).toBe('b.txt');
});

test('restores the selection and the scroll position', async () => {
  const app = await launchWithFile('a\n'.repeat(500));
  await selectText(app, 2, 3);
  app.view.scrollTo(400);
  await advanceTime(2000);
  expect((await relaunchApp(app)).view).toMatchObject({
    selection: {start: 2, end: 3},
    firstVisibleOffset: 400,
  });
});

test("reads only the active tab's file at launch", async () => {
  const app = await launchWithFile('');
  await openFile(app, 'b.txt', '');
  app.platform.files.readPaths = [];
  await relaunchApp(app);
  expect(app.platform.files.readPaths).toEqual(['b.txt']);
});

test('raises a conflict for a file that changed while the app was closed', async () => {
  const app = await launchWithDraft('', 'mine');
  app.platform.files.putFile('a.txt', 'theirs');
  const {view, workspace} = await relaunchApp(app);
  expect(workspace.activeTab.conflict).not.toBeNull();
  expect(view.text).toBe('mine');
});

test('saves a restored draft with its BOM and line endings', async () => {
  const app = await relaunchApp(
    await launchWithDraft('\uFEFFa\r\nb\nc\r\n', 'x'),
  );
  await app.saver.saveTab(app.workspace.activeTab);
  expect(app.platform.files.getText('a.txt')).toBe('\uFEFFxa\r\nb\nc\r\n');
});

test("restores a deleted file's text", async () => {
  const app = await launchWithFile('a');
  app.platform.files.contents.clear();
  app.platform.files.changes.emit('a.txt');
  await advanceTime(2000);
  expect((await relaunchApp(app)).view.text).toBe('a');
});

test.each([
  ['missing', files => files.contents.clear()],
  ['inaccessible', files => files.stalePaths.add('a.txt')],
  ['binary', files => files.putFile('a.txt', [0x00])],
])(
  'keeps a draft through two launches when its file is %s',
  async (_, prepare) => {
    const app = await launchWithDraft('b', 'a');
    prepare(app.platform.files);
    const next = await relaunchApp(app);
    await advanceTime(2000);
    expect((await relaunchApp(next)).view.text).toBe('ab');
  },
);

test('writes nothing while nothing changes', async () => {
  const {platform} = await launchWithDraft('', 'a');
  platform.database.writtenKeys = [];
  await advanceTime(10000);
  expect(platform.database.writtenKeys).toEqual([]);
});

test('rewrites one page of a large draft for a keystroke', async () => {
  const app = await launchWithDraft(LARGE_TEXT, 'a');
  app.platform.database.writtenKeys = [];
  await typeText(app, 'b');
  await advanceTime(2000);
  expect(
    app.platform.database.writtenKeys.filter(key => key.startsWith('draft:')),
  ).toHaveLength(1);
});

test('removes the draft after a save', async () => {
  const {platform, saver, tab} = await launchWithDraft('', 'a');
  await saver.saveTab(tab);
  await advanceTime();
  expect(await platform.database.list('draft:')).toEqual([]);
});

test('does not restore a closed tab', async () => {
  const app = await launchWithDraft('', 'a');
  app.platform.dialogs.answers = ['discard'];
  await app.closer.closeTab(app.tab);
  await advanceTime();
  expect(getNames(await relaunchApp(app))).toEqual([]);
});

test('shows the save toast when a draft write fails', async () => {
  const app = await launchWithFile('');
  app.platform.database.remainingWriteCount = 0;
  await typeText(app, 'a');
  await advanceTime(2000);
  expect(app.toast.current.message).toBe("Couldn't save – choose a location");
});

test('shows the save toast again for new text after a save', async () => {
  const app = await launchWithFile('');
  app.platform.database.remainingWriteCount = 0;
  await typeText(app, 'a');
  await advanceTime(2000);
  await app.saver.saveTab(app.tab);
  await advanceTime(2000);
  await typeText(app, 'b');
  await advanceTime(2000);
  expect(app.toast.current?.message).toBe("Couldn't save – choose a location");
});

test("restores a draft after a rejected write of its tab's record took effect", async () => {
  const app = await launchWithDraft('', 'a');
  const {database} = app.platform;
  const setValue = database.set.bind(database);
  database.set = async (key, value) => {
    await setValue(key, value);
    if (key.startsWith('tab:')) {
      throw new Error(`write to ${key} failed`);
    }
  };
  await typeText(app, 'b');
  await advanceTime(2000);
  expect((await relaunchApp(app)).view.text).toBe('ab');
});

test('retries a failed draft write', async () => {
  const app = await launchWithFile('');
  app.platform.database.remainingWriteCount = 0;
  await typeText(app, 'a');
  await advanceTime(2000);
  app.platform.database.remainingWriteCount = Infinity;
  await advanceTime(2000);
  expect((await relaunchApp(app)).view.text).toBe('a');
});

test('restores a whole draft, old or new, wherever a write is interrupted', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(6), async writeCount => {
      const app = await launchWithDraft(LARGE_TEXT, 'a');
      await typeText(app, 'b');
      await selectText(app, app.view.text.length);
      await typeText(app, 'c');
      app.platform.database.remainingWriteCount = writeCount;
      await advanceTime(2000);
      app.platform.database.remainingWriteCount = Infinity;
      const {text} = (await relaunchApp(app)).view;
      expect([`a${LARGE_TEXT}`, `ab${LARGE_TEXT}c`].includes(text)).toBe(true);
    }),
    {numRuns: 12},
  );
});

describe.each([
  ['broken JSON', '{'],
  ['a newer format', '{"version":2}'],
  ['missing fields', '{"version":1}'],
])('a record with %s', (_, json) => {
  test.each(['tab:other', 'workspace', 'recents'])(
    'under %s is kept, and blocks no draft',
    async key => {
      const app = await launchWithDraft('', 'a');
      app.platform.database.values.set(key, json);
      const next = await relaunchApp(app);
      await openFile(next, 'b.txt', '');
      await advanceTime(2000);
      expect(next.workspace.tabs[0].document.getText()).toBe('a');
      expect(app.platform.database.values.get(key)).toBe(json);
    },
  );
});
