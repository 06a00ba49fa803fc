const {getCenter, pressPointer} = require('./support/pointer');
const {test, expect} = require('./support/fixtures');
const {ToolsSheet} = require('./support/tools_sheet');

async function openText(app, text) {
  await app.openText('a.txt', text);
  return new ToolsSheet(app);
}

test('acceptance check 7: dedupes and sorts', async ({app}) => {
  const sheet = await openText(app, 'b\na\nb');
  await sheet.selectTool('Remove Duplicates');
  await app.expectText('b\na');
  await sheet.selectTool('Sort');
  await sheet.getButton('Sort 2 Lines').click();
  await app.expectText('a\nb');
});

test('acceptance check 8: refuses invalid Base64', async ({app}) => {
  const sheet = await openText(app, '%%%');
  await app.selectRange(0, 3);
  await sheet.selectTool('Base64 Decode');
  await expect(sheet.toast).toHaveText('Not valid Base64');
  await app.expectText('%%%');
});

test('runs a tool from the keyboard, and returns to the editor', async ({
  app,
  page,
}) => {
  const sheet = await openText(app, 'b');
  await app.typeText('a');
  await expect(page.getByText('Ln 1, Col 2')).toBeVisible();
  await page.keyboard.press('ControlOrMeta+k');
  await expect(sheet.getField('Search tools')).toBeFocused();
  await page.keyboard.type('upper\n');
  await app.expectText('AB');
  await expect(app.editor).toBeFocused();
});

test('leads from a search without results back to all tools', async ({app}) => {
  const sheet = await openText(app, 'a');
  await sheet.open();
  await sheet.getField('Search tools').fill('zebra');
  await sheet.getButton('Show All Tools').click();
  await expect(sheet.getButton('Sort')).toBeVisible();
});

test('extracts a column at a chosen delimiter', async ({app}) => {
  const sheet = await openText(app, 'a;b\nc;d');
  await sheet.selectTool('Extract Column');
  await sheet.getButton('Semicolon').click();
  await sheet.getButton('Column: increase').click();
  await sheet.getButton('Extract Column 2').click();
  await app.expectText('b\nd');
});

test('copies a result and leaves the text alone', async ({app, page}) => {
  const sheet = await openText(app, 'a\nb');
  await sheet.selectTool('Remove Line Breaks');
  await sheet.getButton('Copy Result').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('a,b');
  await app.expectText('a\nb');
});

test('inserts the date in the typed format', async ({app}) => {
  const sheet = await openText(app, 'a');
  await sheet.selectTool('Insert Date and Time');
  await sheet.getField('Format').fill("'Year' yyyy ");
  await sheet.getButton('Insert').click();
  await expect.poll(() => app.getText()).toMatch(/^Year \d{4} a$/);
});

test('closes on Escape', async ({app, page}) => {
  const sheet = await openText(app, 'a');
  await sheet.selectTool('Sort');
  await page.keyboard.press('Escape');
  await expect(sheet.dialog).toBeHidden();
});

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  async function dragVertically(page, locator, distance) {
    // Waits until the sheet has stopped moving.
    await locator.tap({trial: true});
    const {x, y} = await getCenter(locator);
    const finger = await pressPointer(page, {x, y});
    await finger.moveTo({x, y: y + distance});
    await finger.release();
  }

  test('closes when its header is dragged down', async ({app, page}) => {
    const sheet = await openText(app, 'a');
    await sheet.open();
    await dragVertically(page, sheet.dialog.getByText('Text Tools'), 300);
    await expect(sheet.dialog).toBeHidden();
  });

  test('scrolls when its list is dragged up', async ({app, page}) => {
    const sheet = await openText(app, 'a');
    await sheet.open();
    await dragVertically(page, sheet.getButton('lower case'), -400);
    await expect(sheet.getButton('URL Decode')).toBeInViewport();
  });
});
