const {test, expect} = require('./support/fixtures');

const NOTES_PATH = 'iCloud Drive/Sheaf/notes.txt';
const OFFLINE_LABEL = 'Sync paused – offline';

function getTab(app, name) {
  return app.page.getByRole('tab', {name});
}

function getDarkOption(app) {
  return app.page.getByRole('radio', {name: 'Dark', exact: true});
}

async function chooseDarkTheme(app) {
  await app.getButton('Settings').click();
  await getDarkOption(app).click();
  await app.getButton('Done').click();
}

test('acceptance 11: a theme chosen offline reaches the other device', async ({
  app,
  startDevice,
}) => {
  const other = await startDevice();
  const otherTitle = other.page.getByText('Sheaf', {exact: true});
  await app.setControls({isOffline: true});
  await chooseDarkTheme(app);
  await expect(app.getButton(OFFLINE_LABEL)).toBeVisible();
  await expect(otherTitle).toHaveCSS('color', 'rgb(27, 34, 44)');

  await app.setControls({isOffline: false});
  await expect(otherTitle).toHaveCSS('color', 'rgb(229, 231, 235)');
  await expect(app.getButton(OFFLINE_LABEL)).toBeHidden();
});

test('says why changes wait, after a relaunch too', async ({app}) => {
  await app.setControls({isQuotaExceeded: true});
  await chooseDarkTheme(app);
  await app.relaunch();
  await app.getButton('Sync paused – iCloud is full').click();
  await expect(app.alert).toContainText('1 change is waiting.');
});

test('opens a synced tab on the other device, at its cursor', async ({
  app,
  cloud,
  startDevice,
}) => {
  await app.openText(NOTES_PATH, 'hello world');
  await app.selectRange(6);
  await app.setLifecycleState('background');
  await expect
    .poll(() => Object.values(cloud.getValues()).map(JSON.parse))
    .toMatchObject([{cursor: 6}]);
  const other = await startDevice();
  await other.expectText('hello world');
  await other.expectSelection(6);
});

test('closes a synced tab on the other device', async ({app, startDevice}) => {
  const other = await startDevice();
  await app.openText(NOTES_PATH, 'hello');
  await other.expectText('hello');
  await app.getButton('Close notes.txt').click();
  await expect(other.getButton('New file')).toBeVisible();
});

test('asks once for a file elsewhere in iCloud Drive', async ({
  app,
  startDevice,
}) => {
  const other = await startDevice();
  await app.openText('iCloud Drive/Blog/site.css', 'a {}');
  await other.getButton('Open on this device').click();
  await other.pickFiles('iCloud Drive/Blog/site.css');
  await other.expectText('a {}');
  await other.relaunch();
  await other.expectText('a {}');
  await expect(getTab(other, 'site.css')).toHaveCount(1);
});
