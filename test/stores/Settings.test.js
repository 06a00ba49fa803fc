import {MemoryDatabase} from '../fakes/memory_database';
import {advanceTime, launchApp, relaunchApp} from '../support/stores';

async function launchWithRecord(record) {
  const database = new MemoryDatabase();
  await database.set('settings', record);
  return launchApp({database});
}

test('keeps a chosen value', async () => {
  const app = await launchApp();
  app.settings.setValue('tabWidth', 2);
  await advanceTime();
  expect((await relaunchApp(app)).settings.values.tabWidth).toBe(2);
});

test('retries a failed write', async () => {
  const app = await launchApp();
  app.platform.database.remainingWriteCount = 0;
  app.settings.setValue('tabWidth', 2);
  await advanceTime();
  app.platform.database.remainingWriteCount = Infinity;
  await advanceTime(2000);
  expect((await relaunchApp(app)).settings.values.tabWidth).toBe(2);
});

test('does not retry a failed write over a later one', async () => {
  const app = await launchApp();
  app.platform.database.remainingWriteCount = 0;
  app.settings.setValue('tabWidth', 2);
  app.platform.database.remainingWriteCount = Infinity;
  app.settings.setValue('tabWidth', 8);
  await advanceTime(2000);
  expect((await relaunchApp(app)).settings.values.tabWidth).toBe(8);
});

test('falls back to the default for an invalid value alone', async () => {
  const {settings} = await launchWithRecord({
    version: 1,
    fields: {
      fontSize: {value: 99, updatedAt: 1},
      theme: {value: 'dark', updatedAt: 1},
      tabWidth: null,
    },
  });
  expect(settings.values).toMatchObject({
    fontSize: 14,
    theme: 'dark',
    tabWidth: 4,
  });
});

test('keeps an unknown field in the record', async () => {
  const unknown = {value: 1, updatedAt: 1};
  const {platform, settings} = await launchWithRecord({
    version: 1,
    fields: {unknown},
  });
  settings.setValue('theme', 'dark');
  expect((await platform.database.get('settings')).fields.unknown).toEqual(
    unknown,
  );
});

test('keeps choices beside an unreadable record', async () => {
  const app = await launchWithRecord({version: 2});
  app.settings.setValue('theme', 'dark');
  await advanceTime();
  expect((await relaunchApp(app)).settings.values.theme).toBe('dark');
});
