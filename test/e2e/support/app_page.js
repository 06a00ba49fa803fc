const path = require('node:path');
const {expect} = require('@playwright/test');
const {getDrivePath} = require('./drive');

const CONTROLS_KEY = 'sheaf.controls';
const OPEN_CHANNEL_NAME = 'sheaf.open';

/** One device: the app in one browser profile. */
class AppPage {
  constructor(page, {url, drive}) {
    this.page = page;
    this.url = url;
    this.drive = drive;
    this.editor = page.getByRole('textbox', {name: 'Editor', exact: true});
    this.alert = page.getByRole('alertdialog');
  }

  getButton(name, scope = this.page) {
    return scope.getByRole('button', {name, exact: true});
  }

  getDialog(name) {
    return this.page.getByRole('dialog', {name, exact: true});
  }

  /** Starts the app, and waits for its first screen. */
  async launch() {
    await this.page.goto(this.url);
    await this.page.locator('#root').getByRole('button').first().waitFor();
  }

  /** Sends `active`, `inactive` or `background` to the app. */
  async setLifecycleState(state) {
    const type = {active: 'focus', inactive: 'blur', background: 'pagehide'}[
      state
    ];
    await this.page.evaluate(
      name => window.dispatchEvent(new Event(name)),
      type,
    );
  }

  /** Leaves the app as a user does, lets its writes finish, and starts it again. */
  async relaunch() {
    await this.setLifecycleState('background');
    await this.page.evaluate(waitForDatabaseWrites);
    await this.launch();
  }

  /** Sets switches of dev/controls.js by name. `isDesktop` needs a relaunch. */
  async setControls(changes) {
    await this.page.evaluate(
      ([key, values]) => {
        const controls = {...JSON.parse(localStorage.getItem(key)), ...values};
        localStorage.setItem(key, JSON.stringify(controls));
        window.dispatchEvent(new StorageEvent('storage', {key}));
      },
      [CONTROLS_KEY, changes],
    );
  }

  /** Opens the menu of the button `buttonName`, and follows `titles` through it. */
  async chooseMenuItem(buttonName, ...titles) {
    await this.getButton(buttonName).click();
    for (const name of titles) {
      await this.page.getByRole('menuitem', {name, exact: true}).click();
    }
  }

  async answerAlert(buttonTitle) {
    await this.getButton(buttonTitle, this.alert).click();
  }

  async answerPrompt(text) {
    await this.alert.getByRole('textbox').fill(text);
    await this.alert.getByRole('textbox').press('Enter');
  }

  /** Picks drive files in the picker that is open. */
  async pickFiles(...names) {
    const picker = this.getDialog('Files');
    if (names.length > 1) {
      await this.getButton('Select', picker).click();
    }
    for (const name of names) {
      const {dir, base} = path.posix.parse(getDrivePath(name));
      const section = picker.getByRole('region', {
        name: dir.replaceAll('/', ' › '),
        exact: true,
      });
      await this.getButton(base, section).click();
    }
    if (names.length > 1) {
      await this.getButton('Open', picker).click();
    }
  }

  /** Confirms the export dialog that is open, in a directory such as `iCloud Drive/Sheaf`. */
  async confirmExport(directory = 'On My Device') {
    const dialog = this.getDialog('Save to Files');
    const name = directory.replaceAll('/', ' › ');
    await dialog.getByRole('radio', {name, exact: true}).click();
    await this.getButton('Save', dialog).click();
  }

  /** Opens drive files through the picker, from any state of the workspace. */
  async openFiles(...names) {
    const openButton = this.getButton('Open file…');
    await openButton.or(this.getButton('File')).first().waitFor();
    if (await openButton.isVisible()) {
      await openButton.click();
    } else {
      await this.chooseMenuItem('File', 'Open…');
    }
    await this.pickFiles(...names);
  }

  /** Writes `text` to the drive, opens it, and waits until the editor shows it. */
  async openText(name, text) {
    this.drive.writeFile(name, text);
    await this.openFiles(name);
    await this.expectText(text.replace(/\r\n?/g, '\n'));
  }

  /** Opens a drive file as a tap in the Files app does. */
  async openFromFiles(name) {
    await this.page.evaluate(
      ([channelName, drivePath]) =>
        new BroadcastChannel(channelName).postMessage(drivePath),
      [OPEN_CHANNEL_NAME, getDrivePath(name)],
    );
  }

  getText() {
    return this.editor.evaluate(element => element.getContent().text);
  }

  getSelection() {
    return this.editor.evaluate(element => element.getContent().selection);
  }

  async expectText(expectedText) {
    await expect.poll(() => this.getText()).toBe(expectedText);
  }

  async expectSelection(start, end = start) {
    await expect.poll(() => this.getSelection()).toEqual({start, end});
  }

  /** Focuses the editor and selects, as a drag over the text does. */
  async selectRange(start, end = start) {
    await this.editor.evaluate((element, range) => element.selectRange(range), {
      start,
      end,
    });
  }

  /** Focuses the editor, and types at its selection, one key at a time. */
  async typeText(text) {
    await this.editor.evaluate(element =>
      element.selectRange(element.getContent().selection),
    );
    await this.page.keyboard.type(text);
  }
}

/**
 * Runs in the page. A read queues behind every earlier write, and the rounds
 * let the app start each write that waits for another.
 */
async function waitForDatabaseWrites() {
  const ROUND_COUNT = 10;
  const getResult = request =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const database = await getResult(indexedDB.open('keyval-store'));
  for (let round = 0; round < ROUND_COUNT; round++) {
    await getResult(
      database.transaction('keyval').objectStore('keyval').count(),
    );
  }
}

module.exports = {AppPage};
