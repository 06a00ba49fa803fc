const fs = require('node:fs');
const {test, expect} = require('./support/fixtures');

/** Resolves to the `{name, text}` of the file that the share sheet offers. */
async function shareFile(app) {
  await app.getButton('Share').click();
  const downloadEvent = app.page.waitForEvent('download');
  await app.getButton('Download', app.getDialog('Share')).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: fs.readFileSync(await download.path(), 'utf8'),
  };
}

test("shares unsaved edits under the tab's name", async ({app}) => {
  await app.openText('notes.txt', 'world');
  await app.typeText('hello ');
  expect(await shareFile(app)).toEqual({
    name: 'notes.txt',
    text: 'hello world',
  });
});

test('sharing does not save', async ({app, drive}) => {
  await app.openText('notes.txt', 'world');
  await app.typeText('hello ');
  await shareFile(app);
  expect(drive.readText('notes.txt')).toBe('world');
});
