const {getCenter, pressPointer} = require('./support/pointer');
const {test, expect} = require('./support/fixtures');
const {ToolsSheet} = require('./support/tools_sheet');

async function openForm(app, text) {
  const sheet = new ToolsSheet(app);
  await app.openText('a.md', text);
  await sheet.selectTool('Prefix and Suffix');
  return sheet;
}

async function getBottom(locator) {
  const {y, height} = await locator.boundingBox();
  return y + height;
}

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  test('drags down the gutter, applies a preset and undoes it', async ({
    app,
    page,
  }) => {
    const sheet = new ToolsSheet(app);
    const getNumberCenter = number =>
      getCenter(page.getByTestId('gutter').getByText(number, {exact: true}));
    await app.openText('a.md', 'a\nb\nc\nd\ne');
    const finger = await pressPointer(page, await getNumberCenter('2'));
    await finger.moveTo(await getNumberCenter('4'));
    await finger.release();
    await app.expectSelection(2, 8);

    await app.getButton('Tools').tap();
    await sheet.getButton('Prefix and Suffix').tap();
    await expect(sheet.dialog.getByText('Lines 2–4')).toBeVisible();
    await sheet.getButton('Bullets').tap();
    await sheet.getButton('Add to 3 Lines').tap();
    await app.expectText('a\n- b\n- c\n- d\ne');
    await app.expectSelection(2, 14);

    await app.getButton('Undo', sheet.toast).tap();
    await app.expectText('a\nb\nc\nd\ne');
    await app.expectSelection(2, 8);
  });
});

test('previews the result while typing', async ({app}) => {
  const sheet = await openForm(app, 'a\nb');
  await sheet.getField('Prefix').pressSequentially('$1 ');
  await expect(sheet.preview.getByRole('listitem')).toHaveText([
    '1$1·a',
    '2$1·b',
  ]);
});

test('applies on Return', async ({app}) => {
  const sheet = await openForm(app, 'a\nb\n');
  await sheet.getField('Prefix').fill('[');
  await sheet.getField('Suffix').fill(']');
  await sheet.getField('Suffix').press('Enter');
  await app.expectText('[a]\n[b]\n');
});

test('removes a prefix from the lines that have it', async ({app}) => {
  const sheet = await openForm(app, '> a\nb');
  await sheet.dialog.getByRole('radio', {name: 'Remove'}).click();
  await sheet.getButton('Quote').click();
  await sheet.getButton('Remove from 1 Line').click();
  await app.expectText('a\nb');
});

test('disables the button, with the reason', async ({app}) => {
  const sheet = await openForm(app, 'a');
  await expect(sheet.getButton('Type a prefix or a suffix')).toBeDisabled();
});

test('numbers the lines from a start value', async ({app}) => {
  const sheet = await openForm(app, 'a\nb');
  await sheet.dialog.getByRole('switch', {name: 'Number the lines'}).click();
  await sheet.dialog.getByRole('switch', {name: 'Pad with zeros'}).click();
  await sheet.getField('Start at').fill('9');
  await sheet.getButton('Add to 2 Lines').click();
  await app.expectText('09. a\n10. b');
});

test('offers a used pair after a relaunch', async ({app}) => {
  const sheet = await openForm(app, 'a');
  await sheet.getField('Prefix').fill('<');
  await sheet.getField('Prefix').press('Enter');
  await app.expectText('<a');
  await app.relaunch();
  await app.expectText('<a');
  await sheet.selectTool('Prefix and Suffix');
  await sheet.getField('Prefix').fill('');
  await sheet.getButton('Recent: prefix <, suffix none').click();
  await expect(sheet.getField('Prefix')).toHaveValue('<');
});

test('counts 100,000 lines', async ({app}) => {
  const sheet = await openForm(app, 'a\n'.repeat(100_000));
  await sheet.getButton('Quote').click();
  await sheet.getButton('Add to 100,000 Lines').click();
  await expect(sheet.toast).toContainText('Added to 100,000 lines');
});

for (const [width, height] of [
  [390, 844],
  [320, 568],
  [844, 390],
]) {
  test(`keeps the preview and the button above the keyboard at ${width} × ${height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width, height});
    const sheet = await openForm(app, 'a\nb');
    await app.setControls({hasSoftwareKeyboard: true});
    await sheet.getField('Suffix').fill(';');
    const keyboard = page.getByText('Software keyboard');
    await expect(keyboard).toBeVisible();
    const keyboardTop = (await keyboard.boundingBox()).y;
    for (const locator of [sheet.preview, sheet.getButton('Add to 2 Lines')]) {
      await expect
        .poll(() => getBottom(locator))
        .toBeLessThanOrEqual(keyboardTop);
    }
  });
}
