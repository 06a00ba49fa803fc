const {test, expect} = require('./support/fixtures');

const getFindField = app => app.page.getByRole('textbox', {name: 'Find text'});

test.beforeEach(async ({app}) => {
  await app.openText('notes.md', 'b\na');
  await app.selectRange(0);
  await expect(app.editor).toBeFocused();
});

for (const [dialogName, shortcut] of [
  ['Settings', 'Control+,'],
  ['Print', 'Control+p'],
  ['Text Tools', 'Control+k'],
]) {
  test(`returns the focus to the editor after ${dialogName}`, async ({
    app,
    page,
  }) => {
    await page.keyboard.press(shortcut);
    await expect(app.getDialog(dialogName)).toBeVisible();
    await expect(page.locator('.cm-focused')).toHaveCount(0);
    await page.keyboard.press('Escape');
    await expect(app.editor).toBeFocused();
  });
}

test('returns the focus to the editor after the preview', async ({
  app,
  page,
}) => {
  await app.getButton('Preview').click();
  await expect(
    page.getByRole('region', {name: 'Markdown preview'}),
  ).toBeVisible();
  await app.getButton('Preview').click();
  await expect(app.editor).toBeFocused();
});

test('leaves the focus to Find when it opens over the preview', async ({
  app,
  page,
}) => {
  await app.getButton('Preview').click();
  await expect(
    page.getByRole('region', {name: 'Markdown preview'}),
  ).toBeVisible();
  await app.getButton('Find').click();
  await page.keyboard.type('query');
  await expect(getFindField(app)).toHaveValue('query');
});

test('blurs the find field under Settings', async ({app, page}) => {
  await app.getButton('Find').click();
  await expect(getFindField(app)).toBeFocused();
  await app.getButton('Settings').click();
  await expect(page.locator('input:focus')).toHaveCount(0);
});

test('focuses an opened file on a Mac', async ({app}) => {
  await app.setControls({isDesktop: true});
  await app.relaunch();
  await app.expectText('b\na');
  await app.editor.blur();
  await app.openText('other.txt', 'other');
  await expect(app.editor).toBeFocused();
});

test('Return applies a form that has no text field', async ({app, page}) => {
  await app.getButton('Tools').click();
  await app.getButton('Sort').click();
  await expect(page.getByRole('group', {name: 'Preview'})).toBeVisible();
  await page.keyboard.press('Enter');
  await app.expectText('a\nb');
});
