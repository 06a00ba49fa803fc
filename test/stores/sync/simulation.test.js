import fc from 'fast-check';
import {RETRY_INTERVAL_MS} from '../../../src/stores/Sync';
import {advanceTime, selectText, typeText} from '../../support/stores';
import {Account} from './devices';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 15);
const DEVICE_COUNT = 3;
const START_TIME = Date.UTC(2030, 0, 1);
const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;
const SETTLING_DURATION_MS = 4 * RETRY_INTERVAL_MS;
/** Each keystroke types another ideograph, so that it can be found again. */
const FIRST_CODE_POINT = 0x4e00;

const PATHS = [
  'iCloud Drive/Sheaf/a.txt',
  'iCloud Drive/Sheaf/b.txt',
  'iCloud Drive/Sheaf/c.txt',
  'iCloud Drive/Blog/d.txt',
  'On My Device/e.txt',
];
const SETTINGS = [
  ['theme', 'dark'],
  ['theme', 'light'],
  ['tabWidth', 2],
  ['tabWidth', 8],
  ['syncEnabled', false],
  ['syncEnabled', true],
];
const HEALTHY_CONDITIONS = {
  isOffline: false,
  isSignedOut: false,
  isQuotaExceeded: false,
};
const CONDITIONS = [
  {isOffline: true},
  {isSignedOut: true},
  {isQuotaExceeded: true},
  {cloudDelay: 700},
  {cloudDelay: 8000},
  HEALTHY_CONDITIONS,
  HEALTHY_CONDITIONS,
  HEALTHY_CONDITIONS,
];

function getItem(items, choice) {
  return items[choice % items.length];
}

/** One user on one device, who remembers each character typed and not saved. */
class User {
  /** Maps a file name to its unsaved characters. */
  drafts = new Map();
  keystrokeCount = 0;

  constructor(device, clockSkew) {
    this.device = device;
    this.clockSkew = clockSkew;
  }

  get activeTab() {
    return this.device.app.workspace.activeTab;
  }

  async openFile(choice) {
    await this.device.openFile(getItem(PATHS, choice));
  }

  async activateTab(choice) {
    const name = getItem(this.device.getTabNames(), choice);
    await (name && this.device.activateTab(name));
  }

  async moveTab(choice) {
    const name = this.activeTab?.displayName;
    await (name && this.device.moveTab(name, choice % PATHS.length));
  }

  async closeTab() {
    const name = this.activeTab?.displayName;
    this.device.app.platform.dialogs.answers = ['discard'];
    this.drafts.delete(name);
    await (name && this.device.closeTab(name));
  }

  async moveCursor(choice) {
    await selectText(this.device.app, choice % 10);
  }

  async setFocus(choice) {
    this.device.app.view.setFocused(choice % 2 === 0);
  }

  async typeCharacter() {
    if (this.activeTab?.isLoaded) {
      const name = this.activeTab.displayName;
      const character = String.fromCodePoint(
        FIRST_CODE_POINT + this.keystrokeCount++,
      );
      this.drafts.set(name, [...(this.drafts.get(name) ?? []), character]);
      await typeText(this.device.app, character);
    }
  }

  async saveTab() {
    const tab = this.activeTab;
    if (tab?.isLoaded && (await this.device.app.saver.saveTab(tab))) {
      this.drafts.delete(tab.displayName);
    }
  }

  async changeSetting(choice) {
    await this.device.setSetting(...getItem(SETTINGS, choice));
  }

  async changeConditions(choice) {
    await this.device.changeConditions(getItem(CONDITIONS, choice));
  }

  async relaunchApp() {
    await this.device.relaunch();
  }

  /** A character counts as kept once the file has it, as the tab is then clean. */
  getLostCharacters() {
    return [...this.drafts].flatMap(([name, characters]) => {
      const path = PATHS.find(candidate => candidate.endsWith(name));
      const text =
        this.device.getTab(name)?.document?.getText() ??
        this.device.files.getText(path);
      return characters.filter(character => !text.includes(character));
    });
  }

  /** Returns what must agree between devices. */
  getSyncedState() {
    const {settings, sync, workspace} = this.device.app;
    const isDraftOfClosedTab = tab =>
      tab.isDirty && sync.replica.isClosed(tab.file.cloudPath);
    const refs = workspace.tabs
      .filter(tab => tab.file.cloudPath && !isDraftOfClosedTab(tab))
      .map(tab => sync.replica.getRef(tab.file.cloudPath));
    const {status, queuedChangeCount} = sync;
    return {settings: {...settings.values}, refs, status, queuedChangeCount};
  }
}

const stepArbitrary = fc.record({
  userIndex: fc.nat(DEVICE_COUNT - 1),
  actionName: fc.constantFrom(
    ...['openFile', 'openFile', 'activateTab', 'moveTab', 'closeTab'],
    ...['moveCursor', 'setFocus', 'typeCharacter', 'typeCharacter', 'saveTab'],
    ...['changeSetting', 'changeConditions', 'relaunchApp'],
  ),
  choice: fc.nat(119),
  delay: fc.constantFrom(0, 0, 500, 6000),
});

const scenarioArbitrary = fc.record({
  clockSkews: fc.array(
    fc.integer({min: -MAX_CLOCK_SKEW_MS, max: MAX_CLOCK_SKEW_MS}),
    {minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT},
  ),
  steps: fc.array(stepArbitrary, {maxLength: 120, size: 'max'}),
});

/** The devices share one process, so the clock is the acting user's for a step. */
async function runStep(user, {actionName, choice, delay}) {
  jest.setSystemTime(Date.now() + user.clockSkew);
  await user[actionName](choice);
  await advanceTime(delay);
  jest.setSystemTime(Date.now() - user.clockSkew);
}

/** Ends every outage, and leaves the focused tab, which defers its own closing. */
async function restoreService({device}) {
  await device.changeConditions(HEALTHY_CONDITIONS);
  await device.setSetting('syncEnabled', true);
  const tab = device.app.workspace.addUntitledTab();
  await advanceTime();
  device.app.view.setFocused(false);
  await advanceTime();
  await device.app.closer.closeTab(tab);
}

async function runScenario({clockSkews, steps}) {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  const account = new Account();
  const users = [];
  for (const clockSkew of clockSkews) {
    users.push(new User(await account.addDevice(), clockSkew));
  }
  const getLostCharacters = () =>
    users.flatMap(user => user.getLostCharacters());

  for (const step of steps) {
    await runStep(users[step.userIndex], step);
    expect(getLostCharacters()).toEqual([]);
  }
  for (const user of users) {
    await restoreService(user);
  }
  await advanceTime(SETTLING_DURATION_MS);
  const {uploadCount} = account;
  await advanceTime(RETRY_INTERVAL_MS);

  const states = users.map(user => user.getSyncedState());
  const expected = {...states[0], status: 'available', queuedChangeCount: 0};
  expect(states).toEqual(users.map(() => expected));
  expect(account.uploadCount).toBe(uploadCount);
  expect(getLostCharacters()).toEqual([]);
}

test('three devices converge and lose no draft', async () => {
  await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
    numRuns: RUN_COUNT,
  });
}, 600000);
