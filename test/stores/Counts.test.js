import {changeLineEnding} from '../../src/text/encoding';
import {
  advanceTime,
  launchWithFile,
  openFile,
  selectText,
  typeText,
} from '../support/stores';

const COUNT_DELAY_MS = 10;

async function launchCounted(content) {
  const app = await launchWithFile(content);
  await advanceTime(COUNT_DELAY_MS);
  return app;
}

test('counts the active tab', async () => {
  const {counts} = await launchCounted('a b\nc');
  expect(counts.total).toMatchObject({
    wordCount: 3,
    lineCount: 2,
    characterCount: 5,
  });
});

test('follows typing', async () => {
  const app = await launchCounted('one two three four');
  await typeText(app, 'a b ');
  await advanceTime(COUNT_DELAY_MS);
  expect(app.counts.total.wordCount).toBe(6);
});

test('counts the selection', async () => {
  const app = await launchCounted('a b\nc');
  await selectText(app, 0, 4);
  await advanceTime(COUNT_DELAY_MS);
  expect(app.counts.selected).toMatchObject({
    wordCount: 2,
    lineCount: 1,
    characterCount: 4,
  });
});

test('has no selection counts for a cursor', async () => {
  const app = await launchCounted('a b');
  await selectText(app, 0, 1);
  await selectText(app, 1);
  await advanceTime(COUNT_DELAY_MS);
  expect(app.counts.selected).toBeNull();
});

test('shows the counts of a tab at once on return', async () => {
  const app = await launchCounted('a b');
  await openFile(app, 'b.txt', 'c');
  app.workspace.activateTab(app.tab);
  expect(app.counts.total.wordCount).toBe(2);
});

test('covers an edit of a tab in the background', async () => {
  const app = await launchCounted('one two three');
  await openFile(app, 'b.txt', 'c');
  await app.editor.requestEdit(app.tab, () => ({
    edit: {start: 0, end: 0, text: 'a '},
  }));
  app.workspace.activateTab(app.tab);
  await advanceTime(COUNT_DELAY_MS);
  expect(app.counts.total.wordCount).toBe(4);
});

test('takes keystrokes during the first count of a large file, and counts them', async () => {
  const app = await launchCounted('');
  // Each step seems to fill a batch.
  let time = 0;
  const now = jest.spyOn(Date, 'now').mockImplementation(() => (time += 10));
  await openFile(app, 'large.txt', 'word '.repeat(50000));
  await typeText(app, 'a ');
  const countsWhileTyping = app.counts.total;
  now.mockRestore();
  await advanceTime(COUNT_DELAY_MS);
  expect([countsWhileTyping, app.counts.total.wordCount]).toEqual([
    null,
    50001,
  ]);
});

test('the size follows the line ending', async () => {
  const {counts, tab} = await launchCounted('é\n');
  tab.update({format: changeLineEnding(tab.format, 'crlf')});
  expect(counts.byteCount).toBe(4);
});
