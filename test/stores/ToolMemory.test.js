import {TOOLS} from '../../src/text/tools/catalog';
import {advanceTime, launchApp, relaunchApp} from '../support/stores';

async function launchWithRecord(fields) {
  const app = await launchApp();
  await app.platform.database.set('tools', {version: 1, ...fields});
  return (await relaunchApp(app)).tools.memory;
}

test('remembers form values across launches', async () => {
  const app = await launchApp();
  app.tools.memory.setValues(TOOLS.sort, {order: 'descending'});
  await advanceTime();
  const {memory} = (await relaunchApp(app)).tools;
  expect(memory.getValues(TOOLS.sort)).toEqual({order: 'descending'});
});

test('remembers recent pairs across launches, latest first', async () => {
  const app = await launchApp();
  app.tools.memory.addRecentPair({prefix: 'a', suffix: ''});
  app.tools.memory.addRecentPair({prefix: 'b', suffix: ''});
  await advanceTime();
  const {memory} = (await relaunchApp(app)).tools;
  expect(memory.recentPairs.map(pair => pair.prefix)).toEqual(['b', 'a']);
});

test('keeps the date format in the settings', async () => {
  const {tools, settings} = await launchApp();
  tools.memory.setValues(TOOLS.insertDate, {dateFormat: 'HH'});
  expect(settings.values.dateFormat).toBe('HH');
});

test('starts the tab width from the setting', async () => {
  const {tools, settings} = await launchApp();
  settings.setValue('tabWidth', 8);
  expect(tools.memory.getValues(TOOLS.tabsToSpaces)).toEqual({tabWidth: 8});
});

test('ignores a new value that is invalid', async () => {
  const {memory} = (await launchApp()).tools;
  memory.setValues(TOOLS.extractColumn, {column: '1000000000'});
  expect(memory.getValues(TOOLS.extractColumn).column).toBe('1');
});

test('replaces only the stored values that are invalid', async () => {
  const formValues = {extractColumn: {delimiter: '\r', column: '3'}};
  const memory = await launchWithRecord({formValues, recentPairs: []});
  expect(memory.getValues(TOOLS.extractColumn)).toEqual({
    delimiter: ',',
    column: '3',
  });
});

test('starts empty on a malformed record', async () => {
  const memory = await launchWithRecord({formValues: 7, recentPairs: 'a'});
  expect(memory.recentPairs).toEqual([]);
});
