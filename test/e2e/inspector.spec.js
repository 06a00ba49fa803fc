const {test, expect} = require('./support/fixtures');

async function inspectText(app, text, offset = 0) {
  await app.openText('a.txt', text);
  await app.selectRange(offset);
  await app.getButton('Inspector').click();
}

test('acceptance 9: shows the code point and UTF-8 bytes at the cursor', async ({
  app,
}) => {
  await inspectText(app, 'café', 3);
  await expect(app.getButton('Code point: U+00E9')).toBeVisible();
  await expect(app.getButton('UTF-8: C3 A9')).toBeVisible();
});

test('lists each code point of an emoji sequence', async ({app}) => {
  await inspectText(app, '👩‍💻');
  await expect(app.page.getByText(/^U\+/)).toHaveText([
    'U+1F469',
    'U+200D',
    'U+1F4BB',
  ]);
});

test('has a state for the end of the document', async ({app}) => {
  await inspectText(app, 'a', 1);
  await expect(app.page.getByText('End of document')).toBeVisible();
});

test('a tap copies a value', async ({app}) => {
  await app.page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write']);
  await inspectText(app, 'é');
  await app.getButton('UTF-8: C3 A9').click();
  await expect
    .poll(() => app.page.evaluate(() => navigator.clipboard.readText()))
    .toBe('C3 A9');
});

test('the size follows a change of encoding', async ({app}) => {
  await inspectText(app, 'é');
  await app.chooseMenuItem('Encoding: UTF-8', 'Latin-1');
  await expect(app.getButton('Size: 1 byte')).toBeVisible();
});

test('a changed line ending is saved', async ({app, drive}) => {
  await inspectText(app, 'a\nb');
  await app.chooseMenuItem('Line ending: LF', 'CRLF');
  await app.page.keyboard.press('ControlOrMeta+s');
  await expect.poll(() => drive.readText('a.txt')).toBe('a\r\nb');
});

test('the status line counts words as they are typed', async ({app}) => {
  await app.openText('a.txt', 'two');
  await app.typeText('one ');
  await expect(app.page.getByText(/^2 words/)).toBeVisible();
});

test('the status line counts the selection', async ({app}) => {
  await app.openText('a.txt', 'one two three');
  await app.selectRange(0, 7);
  await expect(app.page.getByText(/^2 of 3 words/)).toBeVisible();
});
