import {RESPONSE_TIMEOUT_MS, RETRY_INTERVAL_MS} from '../../src/stores/Sync';
import {advanceTime, typeText} from '../support/stores';
import {Account, launchTwoDevices, waitForExchange} from './sync/devices';

const HOUR_MS = 60 * 60 * 1000;

let account;
let first;
let second;

beforeEach(async () => {
  ({account, first, second} = await launchTwoDevices());
});

describe('settings', () => {
  test('reach the other device', async () => {
    await first.setSetting('theme', 'dark');
    expect(second.app.settings.values.theme).toBe('dark');
  });

  test('merge field by field', async () => {
    await second.changeConditions({isOffline: true});
    await first.setSetting('theme', 'dark');
    await second.setSetting('fontSize', 20);
    await second.changeConditions({isOffline: false});
    const expected = {theme: 'dark', fontSize: 20};
    expect(first.app.settings.values).toMatchObject(expected);
    expect(second.app.settings.values).toMatchObject(expected);
  });

  test('keep the later choice when the earlier one uploads last', async () => {
    await first.changeConditions({cloudDelay: 5000});
    await first.setSetting('theme', 'light');
    await second.setSetting('theme', 'dark');
    await advanceTime(15000);
    expect(first.app.settings.values.theme).toBe('dark');
  });

  test('follow a choice made on a clock that is behind', async () => {
    await first.setSetting('theme', 'dark');
    jest.setSystemTime(Date.now() - HOUR_MS);
    await second.setSetting('theme', 'light');
    expect(first.app.settings.values.theme).toBe('light');
  });

  test('leave syncEnabled on its device', async () => {
    await first.setSetting('syncEnabled', true);
    expect(account.cloud.getValues()).toEqual({});
  });

  test("are not overwritten by a new device's defaults", async () => {
    await first.setSetting('theme', 'dark');
    const third = await account.addDevice({cloudDelay: 1000});
    await third.setSetting('fontSize', 20);
    await advanceTime(5000);
    expect(third.app.settings.values.theme).toBe('dark');
  });

  test('are not echoed', async () => {
    await first.setSetting('theme', 'dark');
    await second.relaunch();
    expect(account.uploadCount).toBe(1);
  });
});

test('sends no text, and nothing of local or untitled tabs', async () => {
  await first.openFile('On My Device/local.txt');
  first.app.opener.createFile();
  await first.openFile('a.txt');
  await typeText(first.app, 'secret');
  await first.relaunch();
  expect(Object.values(account.cloud.getValues()).map(JSON.parse)).toEqual([
    {
      version: 1,
      tabId: first.getTab('a.txt').id,
      cloudPath: 'container/a.txt',
      order: 0,
      cursor: 6,
      isClosed: false,
      deviceId: first.app.sync.replica.deviceId,
      updatedAt: expect.any(Number),
    },
  ]);
});

describe.each([
  ['offline', 'isOffline'],
  ['signed-out', 'isSignedOut'],
  ['full', 'isQuotaExceeded'],
])('with the status %s', (status, conditionName) => {
  beforeEach(async () => {
    await first.changeConditions({[conditionName]: true});
    await first.setSetting('theme', 'light');
    await first.setSetting('theme', 'dark');
    await first.openFile('a.txt');
  });

  test('reports the status', () => {
    expect(first.app.sync.status).toBe(status);
  });

  test('queues one change for each setting and tab', () => {
    expect(first.app.sync.queuedChangeCount).toBe(2);
  });

  test('sends the queue that a crash left behind', async () => {
    await first.launch();
    await first.changeConditions({[conditionName]: false});
    await advanceTime(RETRY_INTERVAL_MS);
    expect(second.app.settings.values.theme).toBe('dark');
    expect(second.getTabNames()).toEqual(['a.txt']);
  });

  test('reports the recovery', async () => {
    await first.changeConditions({[conditionName]: false});
    await advanceTime(RETRY_INTERVAL_MS);
    expect(first.app.sync.status).toBe('available');
    expect(first.app.sync.queuedChangeCount).toBe(0);
  });
});

describe('with sync off', () => {
  beforeEach(async () => {
    await first.setSetting('syncEnabled', false);
    await first.setSetting('theme', 'dark');
    await second.openFile('a.txt');
  });

  test('sends nothing', () => {
    expect(account.getRecord('settings')).toBeNull();
  });

  test('receives nothing', () => {
    expect(first.getTabNames()).toEqual([]);
  });

  test('reports the status and the queue', () => {
    expect(first.app.sync.status).toBe('off');
    expect(first.app.sync.queuedChangeCount).toBe(1);
  });

  test('catches up once it is on', async () => {
    await first.setSetting('syncEnabled', true);
    expect(first.getTabNames()).toEqual(['a.txt']);
    expect(second.app.settings.values.theme).toBe('dark');
  });
});

describe('a store that fails', () => {
  test('is reported when it rejects', async () => {
    jest.spyOn(first.cloudStore, 'set').mockRejectedValueOnce(new Error('io'));
    await first.setSetting('theme', 'dark');
    expect(first.app.sync.status).toBe('unresponsive');
  });

  test('is reported when it does not answer', async () => {
    jest.spyOn(first.cloudStore, 'get').mockReturnValue(new Promise(() => {}));
    await first.setSetting('theme', 'dark');
    await advanceTime(RESPONSE_TIMEOUT_MS);
    expect(first.app.sync.status).toBe('unresponsive');
  });

  test('gets the write again', async () => {
    jest.spyOn(first.cloudStore, 'set').mockRejectedValueOnce(new Error('io'));
    await first.setSetting('theme', 'dark');
    await advanceTime(RETRY_INTERVAL_MS);
    expect(second.app.settings.values.theme).toBe('dark');
  });
});

describe.each([
  ['a malformed', '{"version":1,"fields":7}'],
  [
    'a newer-format',
    '{"version":2,"fields":{"theme":{"value":"light","updatedAt":1}}}',
  ],
])('%s record', (_, value) => {
  beforeEach(() => account.uploadValues({settings: value}));

  test('is ignored', () => {
    expect(first.app.settings.fields).toEqual({});
  });

  test('is never replaced', async () => {
    await first.setSetting('theme', 'dark');
    expect(account.cloud.getValues().settings).toBe(value);
  });

  test('does not stop sync', async () => {
    await first.setSetting('theme', 'dark');
    expect(second.app.settings.values.theme).toBe('dark');
  });
});

test('starts on an unreadable sync record, and keeps it', async () => {
  const device = await new Account().addDevice();
  device.database.values.set('sync', '{');
  await device.launch();
  await device.openFile('a.txt');
  expect(device.app.sync.status).toBe('available');
  expect(device.database.values.get('sync')).toBe('{');
});

test('stores the queue again after a failed database write', async () => {
  await first.changeConditions({isOffline: true});
  first.database.remainingWriteCount = 0;
  await first.openFile('a.txt');
  first.database.remainingWriteCount = Infinity;
  await first.relaunch();
  first.setConditions({isOffline: false});
  await waitForExchange();
  expect(second.getTabNames()).toEqual(['a.txt']);
});
