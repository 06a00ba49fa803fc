const {test, expect} = require('./support/fixtures');

const getTab = (app, name) => app.page.getByRole('tab', {name, exact: true});

test('creates, saves, closes and reopens a file (acceptance check 1)', async ({
  app,
  page,
}) => {
  await app.getButton('New file').click();
  await expect(app.editor).toBeFocused();
  await page.keyboard.type('hello');
  await expect(page.getByTestId('dirty-dot')).toBeVisible();
  await app.getButton('Save').click();
  await app.answerPrompt('notes.txt');
  await app.confirmExport();
  await expect(getTab(app, 'notes.txt')).toBeVisible();
  await expect(page.getByTestId('dirty-dot')).toBeHidden();
  await app.getButton('Close notes.txt').click();
  await page.getByRole('button', {name: /^notes\.txt, On My Device/}).click();
  await app.expectText('hello');
});

test('keeps unsaved text across a relaunch', async ({app}) => {
  await app.openText('a.txt', 'b');
  await app.typeText('a');
  await expect(getTab(app, 'a.txt, unsaved changes')).toBeVisible();
  await app.relaunch();
  await app.expectText('ab');
});

test("closes a dirty tab with Don't save", async ({app, drive}) => {
  await app.openText('a.txt', 'b');
  await app.typeText('a');
  await app.getButton('Close a.txt').click();
  await app.answerAlert("Don't save");
  await expect(app.getButton('New file')).toBeVisible();
  expect(drive.readText('a.txt')).toBe('b');
});

test('saves elsewhere from the toast of a failed save', async ({
  app,
  drive,
  page,
}) => {
  await app.openText('a.txt', 'b');
  await app.typeText('a');
  await app.setControls({doFileWritesFail: true});
  await app.getButton('Save').click();
  await expect(
    page.getByText("Couldn't save – choose a location").first(),
  ).toBeVisible();
  await app.setControls({doFileWritesFail: false});
  await app.getButton('Save As').click();
  await app.answerPrompt('copy.txt');
  await app.confirmExport();
  await expect.poll(() => drive.readText('copy.txt')).toBe('ab');
});

test('reloads a dirty tab from the banner', async ({app, drive}) => {
  await app.openText('a.txt', 'old');
  await app.typeText('my ');
  await expect(getTab(app, 'a.txt, unsaved changes')).toBeVisible();
  drive.writeFile('a.txt', 'new');
  await app.getButton('Reload').click();
  await app.expectText('new');
});

test('refuses a binary file', async ({app, drive, page}) => {
  drive.writeFile('a.png', new Uint8Array([0x89, 0x00]));
  await app.openFiles('a.png');
  await expect(
    page.getByText('This looks like a binary file', {exact: true}),
  ).toBeVisible();
});

test('shows an encoding other than UTF-8', async ({app, drive, page}) => {
  drive.writeFile('a.txt', new Uint8Array([0x93, 0x61, 0x94]));
  await app.openFiles('a.txt');
  await expect(page.getByText('Latin-1')).toBeVisible();
});

test('closes a tab whose file is slow to read', async ({app, drive, page}) => {
  drive.writeFile('a.txt', 'a');
  await app.setControls({areReadsDelayed: true});
  await app.openFiles('a.txt');
  await expect(page.getByText('Opening a.txt…')).toBeVisible();
  await app.getButton('Close a.txt').click();
  await expect(app.getButton('New file')).toBeVisible();
});

test('reopens a recent file whose bookmark fails', async ({app, page}) => {
  await app.openText('a.txt', 'a');
  await app.setControls({areBookmarksStale: true});
  await app.getButton('Close a.txt').click();
  await page.getByText('Reopen this file').click();
  await app.pickFiles('a.txt');
  await app.expectText('a');
});

test('removes a recent file', async ({app, page}) => {
  await app.openText('a.txt', 'a');
  await app.getButton('Close a.txt').click();
  await app.getButton('Edit').click();
  await app.getButton('Remove a.txt from Recent').click();
  await expect(
    page.getByText('Files you open will appear here.'),
  ).toBeVisible();
});

test('opens a recent file from the File menu', async ({app}) => {
  await app.openText('a.txt', 'a');
  await app.getButton('New tab').click();
  await app.getButton('Close a.txt').click();
  await app.chooseMenuItem('File', 'Open Recent', 'a.txt');
  await app.expectText('a');
});

for (const [description, text] of [
  ['5 MB of lines', '{"name": "Rossio", "zone": 1},\n'.repeat(169000)],
  ['500 KB on one line', '{"name":"Rossio","zone":1},'.repeat(19000)],
]) {
  test(`saves what is typed in the middle of ${description}`, async ({
    app,
    drive,
  }) => {
    const middle = text.indexOf('Rossio', text.length / 2);
    drive.writeFile('large.json', text);
    await app.openFiles('large.json');
    await expect(app.getButton('Line 1, column 1')).toBeVisible();
    await expect(app.editor).toBeEditable();
    await app.selectRange(middle);
    await app.typeText('Largo do ');
    await app.getButton('Save').click();
    const expected = `${text.slice(0, middle)}Largo do ${text.slice(middle)}`;
    await expect
      .poll(() => drive.readText('large.json') === expected)
      .toBe(true);
  });
}
