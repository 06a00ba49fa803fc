const {test, expect} = require('./support/fixtures');

const SMALL_PHONE = {width: 320, height: 568};
const LANDSCAPE_PHONE = {width: 844, height: 390};
const LONG_NAME = 'Quarterly planning notes for the offsite.md';

const getClippedWidth = locator =>
  locator.evaluate(element => element.scrollWidth - element.clientWidth);

test('shows the recent files without scrolling in landscape', async ({
  app,
  page,
}) => {
  await page.setViewportSize(LANDSCAPE_PHONE);
  await expect(
    app.page.getByText('Files you open will appear here.'),
  ).toBeInViewport({ratio: 1});
});

test('gives the language menu a 44-point target', async ({app}) => {
  await app.openText('notes.md', 'text');
  const {height} = await app.getButton('Language: Markdown').boundingBox();
  expect(height).toBe(44);
});

test("keeps a persistent toast clear of a sheet's Close button", async ({
  app,
  page,
}) => {
  await page.setViewportSize(LANDSCAPE_PHONE);
  await app.openText('notes.md', 'text');
  await app.setControls({doFileWritesFail: true});
  await app.typeText('x');
  await app.getButton('Save').click();
  await expect(page.getByRole('status')).toBeVisible();
  await app.getButton('Tools').click();
  await app.getButton('Close').click();
  await expect(app.getDialog('Text Tools')).toBeHidden();
});

test('lowers a toast with the keyboard', async ({app, page}) => {
  await app.openText('notes.md', 'text');
  await app.setControls({doFileWritesFail: true, hasSoftwareKeyboard: true});
  await app.typeText('x');
  await app.getButton('Save').click();
  const getToastTop = async () =>
    (await page.getByRole('status').boundingBox()).y;
  const raisedTop = await getToastTop();
  await app.getButton('Hide keyboard').click();
  await expect.poll(getToastTop).toBeGreaterThan(raisedTop + 200);
});

test('dismisses an earlier toast when Print opens', async ({app, page}) => {
  await app.openText('notes.md', 'a\na');
  await app.getButton('Tools').click();
  await app.getButton('Remove Duplicates').click();
  await expect(page.getByRole('status')).toBeVisible();
  await app.getButton('Print').click();
  await expect(app.getDialog('Print')).toBeVisible();
  expect(await page.getByRole('status').count()).toBe(0);
});

test('moves the cursor with the text into minimal mode', async ({
  app,
  page,
}) => {
  await app.openText('notes.md', 'text');
  await app.selectRange(0);
  await page.keyboard.press('Control+Shift+m');
  await expect(page.getByTestId('gutter')).toBeHidden();
  const getCursorDistance = () =>
    app.editor.evaluate(element => {
      const range = document.createRange();
      range.selectNodeContents(element.querySelector('.cm-line'));
      const cursor = document.querySelector('.cm-cursor');
      return Math.abs(
        range.getBoundingClientRect().x - cursor.getBoundingClientRect().x,
      );
    });
  await expect.poll(getCursorDistance).toBeLessThan(2);
});

test.describe('on a small phone', () => {
  test.use({viewport: SMALL_PHONE});

  test('shows the whole encoding beside a selection', async ({app, page}) => {
    const text = 'a b\n'.repeat(2000);
    app.drive.writeFile('notes.md', Buffer.from(`\uFEFF${text}`, 'utf16le'));
    await app.openFiles('notes.md');
    await app.expectText(text);
    await app.selectRange(0, text.length);
    await expect(page.getByText('2,000 lines selected')).toBeVisible();
    expect(await getClippedWidth(page.getByText('UTF-16 LE'))).toBe(0);
  });

  test('leaves out a count that does not fit', async ({app, page}) => {
    const text = 'a b\n'.repeat(9000);
    await app.openText('notes.md', text);
    await app.selectRange(0, text.length);
    await expect(page.getByText('18,000/18,000 words')).toBeAttached();
    await expect(page.getByText('18,000/18,000 words')).not.toBeInViewport();
  });

  test('fits a tab with a long name and a directory', async ({app, page}) => {
    await app.openText(`On My Device/The first directory/${LONG_NAME}`, 'a');
    await app.openText(`On My Device/The second directory/${LONG_NAME}`, 'b');
    await expect(page.getByRole('tab').last()).toBeInViewport({ratio: 1});
  });

  test("keeps the banner's buttons on screen with large text", async ({
    app,
    drive,
    page,
  }) => {
    await app.openText('notes.md', 'text');
    await app.typeText('x');
    drive.writeFile('notes.md', 'changed');
    await page.addStyleTag({
      content: '[role=alert] * {font-size: 22px !important}',
    });
    await expect(app.getButton('Reload')).toBeInViewport({ratio: 1});
  });

  test('keeps every theme on screen with large text', async ({app, page}) => {
    await app.getButton('Settings').click();
    await page.addStyleTag({
      content: '[role=dialog] * {font-size: 20px !important}',
    });
    await expect(page.getByRole('radio', {name: 'System'})).toBeInViewport({
      ratio: 1,
    });
  });
});
