import {
  advanceTime,
  deliverStepwise,
  launchApp,
  launchWithFile,
  openFile,
  selectText,
  typeText,
} from '../support/stores';

const LATIN1_CAFE = [0x63, 0x61, 0x66, 0xe9];

async function appendText(app, text) {
  await selectText(app, app.view.text.length);
  await typeText(app, text);
}

async function launchWithUntitledText(text) {
  const app = await launchApp();
  const tab = app.opener.createFile();
  await advanceTime();
  await typeText(app, text);
  return {...app, tab};
}

test('writes the text and clears the dirty state', async () => {
  const app = await launchWithFile('a');
  await appendText(app, 'b');
  await app.saver.saveTab(app.tab);
  expect([app.platform.files.getText('a.txt'), app.tab.isDirty]).toEqual([
    'ab',
    false,
  ]);
});

test.each([
  ['no final newline', [0x61]],
  ['an empty file', []],
  ['UTF-16', [0xff, 0xfe, 0x68, 0x00, 0x69, 0x00]],
  ['Latin-1', [0x93, 0x61, 0x94]],
])('saves the same bytes for %s', async (_, bytes) => {
  const {platform, saver, tab} = await launchWithFile(bytes);
  expect(await saver.saveTab(tab)).toBe(true);
  expect(platform.files.getBytes('a.txt')).toEqual(bytes);
});

test('keeps the BOM', async () => {
  const app = await launchWithFile([0xef, 0xbb, 0xbf, 0x61]);
  await appendText(app, 'b');
  await app.saver.saveTab(app.tab);
  expect(app.platform.files.getBytes('a.txt')).toEqual([
    0xef, 0xbb, 0xbf, 0x61, 0x62,
  ]);
});

test('keeps the endings of untouched lines', async () => {
  const app = await launchWithFile('a\r\nb\nc\r\n');
  await selectText(app, 4, 5);
  await typeText(app, 'd');
  await app.saver.saveTab(app.tab);
  expect(app.platform.files.getText('a.txt')).toBe('a\r\nb\nd\r\n');
});

test('includes a keystroke that is still in flight', async () => {
  const {platform, saver, tab, view} = await launchWithFile('');
  view.isDelayed = true;
  view.type('a');
  saver.saveTab(tab);
  await advanceTime();
  await deliverStepwise(view);
  expect(platform.files.getText('a.txt')).toBe('a');
});

test('normalizes the line endings of a paste that is still in flight', async () => {
  const {platform, saver, tab, view} = await launchWithFile('\r\n');
  view.isDelayed = true;
  view.paste('a\r\nb');
  saver.saveTab(tab);
  await advanceTime();
  await deliverStepwise(view);
  expect(platform.files.getText('a.txt')).toBe('a\r\nb\r\n');
});

test('stays dirty after typing during a save', async () => {
  const app = await launchWithFile('');
  await typeText(app, 'a');
  const releaseAccess = app.platform.files.holdAccess();
  app.saver.saveTab(app.tab);
  await advanceTime();
  await typeText(app, 'b');
  releaseAccess();
  await advanceTime();
  expect([app.platform.files.getText('a.txt'), app.tab.isDirty]).toEqual([
    'a',
    true,
  ]);
});

test('keeps the file and the dirty state, and offers Save As, when the write fails', async () => {
  const app = await launchWithFile('a');
  await appendText(app, 'b');
  app.platform.files.failsWrites = true;
  await app.saver.saveTab(app.tab);
  expect([app.platform.files.getText('a.txt'), app.tab.isDirty]).toEqual([
    'a',
    true,
  ]);
  expect(app.toast.current).toMatchObject({
    message: "Couldn't save – choose a location",
    action: {title: 'Save As'},
  });
});

test("names the failed save's tab once another is active", async () => {
  const app = await launchWithFile('a');
  app.platform.files.failsWrites = true;
  await app.saver.saveTab(app.tab);
  await openFile(app, 'b.txt', '');
  expect(app.toast.current.detail).toBe('a.txt');
});

test.each([
  ['a failed write', files => (files.failsWrites = true)],
  ['a conflict', files => files.putFile('a.txt', 'theirs')],
])('shows no toast for %s after its tab was discarded', async (_, prepare) => {
  const app = await launchWithFile('');
  await typeText(app, 'a');
  prepare(app.platform.files);
  const releaseAccess = app.platform.files.holdAccess();
  app.saver.saveTab(app.tab);
  app.platform.dialogs.answers = ['discard'];
  app.closer.closeTab(app.tab);
  await advanceTime(2000);
  releaseAccess();
  await advanceTime();
  expect(app.toast.current?.message).toBeUndefined();
});

test('writes nothing to a Latin-1 file until the user accepts UTF-8', async () => {
  const app = await launchWithFile(LATIN1_CAFE);
  await appendText(app, 'Ж');
  await app.saver.saveTab(app.tab);
  expect(app.platform.files.getBytes('a.txt')).toEqual(LATIN1_CAFE);
});

test('converts a Latin-1 file once the user accepts UTF-8', async () => {
  const app = await launchWithFile(LATIN1_CAFE);
  await appendText(app, 'Ж');
  app.platform.dialogs.answers = ['convert'];
  await app.saver.saveTab(app.tab);
  expect(app.platform.files.getText('a.txt')).toBe('caféЖ');
});

test('does not overwrite a change that came with no event', async () => {
  const app = await launchWithFile('a');
  await appendText(app, 'b');
  app.platform.files.putFile('a.txt', 'other');
  await app.saver.saveTab(app.tab);
  expect(app.platform.files.getText('a.txt')).toBe('other');
  expect(app.tab.conflict).not.toBeNull();
});

describe('Save As', () => {
  test('gives an untitled tab its name and language', async () => {
    const {platform, saver, tab} = await launchWithUntitledText('a');
    platform.dialogs.answers = ['notes.md'];
    await saver.saveTab(tab);
    expect(tab).toMatchObject({
      displayName: 'notes.md',
      language: 'markdown',
      isDirty: false,
    });
  });

  test('stays dirty, with no error, when the picker is cancelled', async () => {
    const {platform, saver, tab, toast} = await launchWithUntitledText('a');
    platform.dialogs.answers = ['notes.md'];
    platform.files.exportDirectory = null;
    await saver.saveTab(tab);
    expect([tab.isDirty, toast.current]).toEqual([true, null]);
  });

  test('treats the name as a name, not a path', async () => {
    const {platform, saver, tab} = await launchWithUntitledText('a');
    platform.dialogs.answers = ['../b.txt'];
    await saver.saveTab(tab);
    expect(tab.file.path).toBe('On My Device/..-b.txt');
  });

  test('keeps the unsaved text of the tab whose file it replaces', async () => {
    const app = await launchWithFile('', 'On My Device/a.txt');
    await typeText(app, 'mine');
    const other = await openFile(app, 'b.txt', 'b');
    app.platform.dialogs.answers = ['a.txt'];
    await app.saver.saveTabAs(other);
    expect([app.tab.file, app.tab.isDirty, app.tab.document.getText()]).toEqual(
      [null, true, 'mine'],
    );
  });

  test('detaches the tab whose file it replaces during a read', async () => {
    const app = await launchWithFile('', 'On My Device/a.txt');
    await typeText(app, 'mine');
    const other = await openFile(app, 'b.txt', 'b');
    const releaseAccess = app.platform.files.holdAccess();
    app.loader.refreshTab(app.tab);
    app.platform.dialogs.answers = ['a.txt'];
    app.saver.saveTabAs(other);
    await advanceTime();
    releaseAccess();
    await advanceTime();
    expect(app.tab.file).toBeNull();
  });

  test('ends a conflict, and leaves the other version on disk', async () => {
    const app = await launchWithFile('');
    await typeText(app, 'mine');
    app.platform.files.putFile('a.txt', 'theirs');
    await app.loader.refreshTab(app.tab);
    app.platform.dialogs.answers = ['b.txt'];
    await app.saver.saveTabAs(app.tab);
    expect([app.tab.conflict, app.platform.files.getText('a.txt')]).toEqual([
      null,
      'theirs',
    ]);
  });
});
