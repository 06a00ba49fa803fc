const {version} = require('../../package.json');
const {test, expect} = require('./support/fixtures');

const DARK_TEXT_COLOR = 'rgb(229, 231, 235)';
const LIGHT_TEXT_COLOR = 'rgb(27, 34, 44)';
const HARBOR_HEADING_COLOR = 'rgb(11, 74, 143)';

function getRadio(app, name) {
  return app.page.getByRole('radio', {name, exact: true});
}

function getSwitch(app, name) {
  return app.page.getByRole('switch', {name, exact: true});
}

function getSample(app) {
  return app.page.getByRole('img', {name: 'Sample of the editor'});
}

function openSettings(app) {
  return app.getButton('Settings').click();
}

function getPickerRow(app, title) {
  return app.page.getByRole('button', {name: new RegExp(`^${title}`)});
}

/** Opens Settings, clicks each of `controls`, and closes it. */
async function changeSettings(app, ...controls) {
  await openSettings(app);
  for (const control of controls) {
    await control.click();
  }
  await app.getButton('Done').click();
  await expect(app.getButton('Done')).toBeHidden();
}

/** Runs `expectEffect` now, and again after a relaunch. */
async function expectLastingEffect(app, expectEffect) {
  await expectEffect();
  await app.relaunch();
  await app.editor.waitFor();
  await expectEffect();
}

/** Replaces the editor's text by typing `keys`, and expects `expectedText`. */
async function expectTypingResult(app, keys, expectedText) {
  await app.selectRange(0, (await app.getText()).length);
  await app.page.keyboard.press('Backspace');
  await app.expectText('');
  for (const key of keys) {
    await app.page.keyboard.press(key);
  }
  await app.expectText(expectedText);
}

test.describe('the effect, also after a relaunch, of', () => {
  test.beforeEach(({app}) => app.openText('a.md', '# Title'));

  test('the dark theme', async ({app}) => {
    await changeSettings(app, getRadio(app, 'Dark'));
    await expectLastingEffect(app, () =>
      expect(app.editor).toHaveCSS('color', DARK_TEXT_COLOR),
    );
  });

  test('the light theme on a dark system', async ({app, page}) => {
    await page.emulateMedia({colorScheme: 'dark'});
    await changeSettings(app, getRadio(app, 'Light'));
    await expectLastingEffect(app, () =>
      expect(app.editor).toHaveCSS('color', LIGHT_TEXT_COLOR),
    );
  });

  test('the system theme', async ({app, page}) => {
    await changeSettings(app, getRadio(app, 'Light'), getRadio(app, 'System'));
    await page.emulateMedia({colorScheme: 'dark'});
    await expectLastingEffect(app, () =>
      expect(app.editor).toHaveCSS('color', DARK_TEXT_COLOR),
    );
  });

  test('highlight colors', async ({app}) => {
    await changeSettings(
      app,
      getPickerRow(app, 'Highlight colors'),
      getRadio(app, 'Harbor'),
    );
    const heading = app.editor.getByText('Title', {exact: true});
    await expectLastingEffect(app, () =>
      expect(heading).toHaveCSS('color', HARBOR_HEADING_COLOR),
    );
  });

  test('the font', async ({app}) => {
    await changeSettings(
      app,
      getPickerRow(app, 'Font'),
      getRadio(app, 'Literata'),
    );
    await expectLastingEffect(app, () =>
      expect(app.editor).toHaveCSS('font-family', /Literata/),
    );
  });

  test('the font size', async ({app}) => {
    await changeSettings(app, app.getButton('Increase font size'));
    await expectLastingEffect(app, () =>
      expect(app.editor).toHaveCSS('font-size', '15px'),
    );
  });

  test('the tab bar position', async ({app, page}) => {
    await changeSettings(app, getRadio(app, 'Bottom'));
    const getTabTop = async () => (await page.getByRole('tab').boundingBox()).y;
    await expectLastingEffect(app, () =>
      expect.poll(getTabTop).toBeGreaterThan(page.viewportSize().height / 2),
    );
  });

  test('the tab width', async ({app}) => {
    await changeSettings(app, getRadio(app, '2'));
    await expectLastingEffect(app, () =>
      expectTypingResult(app, ['Tab', 'a'], '  a'),
    );
  });

  test('insert spaces', async ({app}) => {
    await changeSettings(app, getSwitch(app, 'Insert spaces'));
    await expectLastingEffect(app, () =>
      expectTypingResult(app, ['Tab', 'a'], '\ta'),
    );
  });

  test('auto-close', async ({app}) => {
    await changeSettings(app, getSwitch(app, 'Auto-close brackets'));
    await expectLastingEffect(app, () =>
      expectTypingResult(app, ['(', 'a'], '(a'),
    );
  });

  test('line numbers', async ({app, page}) => {
    const gutter = page.getByTestId('gutter');
    await gutter.waitFor();
    await changeSettings(app, getSwitch(app, 'Line numbers'));
    await expectLastingEffect(app, () => expect(gutter).toBeHidden());
  });

  test('word wrap on a Mac', async ({app}) => {
    await app.setControls({isDesktop: true});
    await app.relaunch();
    await app.openText('wide.txt', 'word '.repeat(100));
    await changeSettings(app, getSwitch(app, 'Word wrap'));
    const getTextWidth = async () => (await app.editor.boundingBox()).width;
    await expectLastingEffect(app, () =>
      expect.poll(getTextWidth).toBeGreaterThan(4000),
    );
  });

  test('minimal mode', async ({app, page}) => {
    await changeSettings(app, getSwitch(app, 'Minimal mode'));
    await expect(page.getByRole('tab')).toBeHidden();
    await app.relaunch();
    await app.expectText('# Title');
    await expect(page.getByRole('tab')).toBeHidden();
  });
});

test('keeps the sync switch off after a relaunch', async ({app}) => {
  await changeSettings(app, getSwitch(app, 'Sync tabs and settings'));
  await app.relaunch();
  await openSettings(app);
  await expect(getSwitch(app, 'Sync tabs and settings')).not.toBeChecked();
});

test.describe('the screen', () => {
  test.beforeEach(({app}) => openSettings(app));

  test('offers word wrap only on a Mac', async ({app}) => {
    await getSwitch(app, 'Line numbers').waitFor();
    await expect(getSwitch(app, 'Word wrap')).toBeHidden();
  });

  test('stops the font size at 10', async ({app}) => {
    const button = app.getButton('Decrease font size');
    await button.click({clickCount: 4});
    await expect(button).toBeDisabled();
  });

  test('shows a chosen font in the sample', async ({app}) => {
    await getPickerRow(app, 'Font').click();
    await getRadio(app, 'Inter').click();
    await expect(getSample(app).getByText('Lisbon in March')).toHaveCSS(
      'font-family',
      /Inter-Bold/,
    );
  });

  test('hides line numbers in the sample', async ({app}) => {
    await getSwitch(app, 'Line numbers').click();
    await expect(getSample(app)).toHaveText(/^# Lisbon/);
  });

  test('names the choice on return from a picker', async ({app}) => {
    await getPickerRow(app, 'Highlight colors').click();
    await getRadio(app, 'Orchard').click();
    await app.getButton('Back').click();
    await expect(getPickerRow(app, 'Highlight colors')).toContainText(
      'Orchard',
    );
  });

  test('keeps the sample in view at the end of the list', async ({
    app,
    page,
  }) => {
    await page.getByText(`Sheaf ${version}`).scrollIntoViewIfNeeded();
    await expect(getSample(app)).toBeInViewport({ratio: 1});
  });

  test('scrolls the sample away in a short window', async ({app, page}) => {
    await page.setViewportSize({width: 844, height: 390});
    await page.getByText(`Sheaf ${version}`).scrollIntoViewIfNeeded();
    await expect(getSample(app)).not.toBeInViewport();
  });
});
