import {
  advanceTime,
  launchWithFile,
  openFile,
  selectText,
  typeText,
} from '../support/stores';

test('undoes a run of typing as one step', async () => {
  const app = await launchWithFile('');
  await typeText(app, 'one two');
  await app.typing.undo();
  expect(app.view.text).toBe('');
});

test.each([
  ['a pause', () => advanceTime(2500)],
  ['a save', app => app.saver.saveTab(app.tab)],
  ['moving the cursor', app => selectText(app, 0)],
])('starts a new step after %s', async (_, interrupt) => {
  const app = await launchWithFile('');
  await typeText(app, 'a');
  await interrupt(app);
  await typeText(app, 'b');
  await app.typing.undo();
  expect(app.view.text).toBe('a');
});

test('starts a new step at a new line', async () => {
  const app = await launchWithFile('');
  await typeText(app, 'a\nb');
  await app.typing.undo();
  expect(app.view.text).toBe('a');
});

test('keeps deleting apart from typing', async () => {
  const app = await launchWithFile('');
  await typeText(app, 'abc');
  app.view.deleteBackward();
  app.view.deleteBackward();
  await advanceTime();
  await app.typing.undo();
  expect(app.view.text).toBe('abc');
});

test('makes a paste its own step', async () => {
  const app = await launchWithFile('');
  await typeText(app, 'a');
  app.view.paste('pasted');
  await advanceTime();
  await app.typing.undo();
  expect(app.view.text).toBe('a');
});

test('undoes a typing aid with its keystroke', async () => {
  const app = await launchWithFile('');
  await typeText(app, '(');
  await app.typing.undo();
  expect(app.view.text).toBe('');
});

test('restores the selection', async () => {
  const app = await launchWithFile('abc');
  await selectText(app, 1, 3);
  await typeText(app, 'x');
  await app.typing.undo();
  expect(app.view.selection).toEqual({start: 1, end: 3});
});

test('redoes an undone step', async () => {
  const app = await launchWithFile('');
  await typeText(app, 'a');
  await app.typing.undo();
  await app.typing.redo();
  expect(app.view.text).toBe('a');
});

test('drops the redo steps on a new edit', async () => {
  const app = await launchWithFile('');
  await typeText(app, 'a');
  await app.typing.undo();
  await typeText(app, 'b');
  expect(app.tab.canRedo).toBe(false);
});

test('clears the dirty state at the saved text', async () => {
  const app = await launchWithFile('');
  await typeText(app, 'a');
  await app.saver.saveTab(app.tab);
  await typeText(app, 'b');
  await app.typing.undo();
  expect(app.tab.isDirty).toBe(false);
});

test('restores the ending of a deleted line in a mixed file', async () => {
  const app = await launchWithFile('a\r\nb\nc\r\n');
  await selectText(app, 2, 4);
  app.view.deleteBackward();
  await advanceTime();
  await app.typing.undo();
  await app.saver.saveTab(app.tab);
  expect(app.platform.files.getText('a.txt')).toBe('a\r\nb\nc\r\n');
});

test('keeps one history per tab', async () => {
  const app = await launchWithFile('');
  await typeText(app, 'a');
  await openFile(app, 'b.txt', 'b');
  await app.typing.undo();
  expect([app.tab.document.getText(), app.view.text]).toEqual(['a', 'b']);
  app.workspace.activateTab(app.tab);
  await app.typing.undo();
  expect(app.view.text).toBe('');
});
