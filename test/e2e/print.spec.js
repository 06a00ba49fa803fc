const {test, expect} = require('./support/fixtures');

const HEADER_SWITCH = {name: 'File name at the top'};
const FOOTER_SWITCH = {name: 'Page numbers at the bottom'};

async function openPrintScreen(app) {
  await app.getButton('Print').click();
  return app.getDialog('Print');
}

async function getTop(locator) {
  return (await locator.boundingBox()).y;
}

test('acceptance 12: the page shows the file name above and "Page 1 of N" below', async ({
  app,
}) => {
  await app.openText('notes.txt', `first${'\nline'.repeat(120)}`);
  const screen = await openPrintScreen(app);
  await expect(screen.getByRole('switch', HEADER_SWITCH)).toBeChecked();
  await expect(screen.getByRole('switch', FOOTER_SWITCH)).toBeChecked();
  const textTop = await getTop(screen.getByText('first'));
  expect(await getTop(screen.getByText('notes.txt'))).toBeLessThan(textTop);
  expect(await getTop(screen.getByText('Page 1 of 3'))).toBeGreaterThan(
    textTop,
  );
});

test('the switches remove the header and the footer', async ({app}) => {
  await app.openText('notes.txt', 'hello');
  const screen = await openPrintScreen(app);
  await screen.getByRole('switch', HEADER_SWITCH).click();
  await screen.getByRole('switch', FOOTER_SWITCH).click();
  await expect(screen.getByRole('img', {name: /^First page/})).toHaveText(
    'hello',
  );
});

test('the switches are remembered', async ({app}) => {
  await app.openText('notes.txt', 'hello');
  await (await openPrintScreen(app)).getByRole('switch', HEADER_SWITCH).click();
  await app.relaunch();
  const screen = await openPrintScreen(app);
  await expect(screen.getByRole('switch', HEADER_SWITCH)).not.toBeChecked();
});

test('the page is black on white in the dark theme', async ({app}) => {
  await app.page.emulateMedia({colorScheme: 'dark'});
  await app.openText('notes.txt', 'hello');
  const screen = await openPrintScreen(app);
  const page = screen.getByRole('img', {name: /^First page/});
  await expect(page).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(page.getByText('hello')).toHaveCSS('color', 'rgb(0, 0, 0)');
});

test('hands unsaved text to the system dialog', async ({app}) => {
  await app.openText('notes.txt', 'world');
  await app.typeText('hello ');
  await app.getButton('Print…', await openPrintScreen(app)).click();
  await expect(app.getDialog('Print Options').getByRole('article')).toHaveText(
    /notes\.txt.*hello world.*Page 1 of 1/,
  );
});

test('Cancel returns to the editor', async ({app}) => {
  await app.openText('notes.txt', 'hello');
  const screen = await openPrintScreen(app);
  await app.getButton('Cancel', screen).click();
  await expect(screen).toBeHidden();
});
