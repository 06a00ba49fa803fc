import {advanceTime, launchWithFile, selectText} from '../support/stores';

const TEXT = 'aa\nbb\ncc\ndd';

test.each([
  ['2', 3],
  ['2:2', 4],
  [' 3 : 2 ', 7],
  ['2:99', 5],
  ['99', 9],
  ['0', 0],
  ['-4', 0],
])('Go to Line %j puts the cursor at offset %i', async (input, expected) => {
  const {navigation, platform, tab, view} = await launchWithFile(TEXT);
  view.select(1);
  platform.dialogs.answers = [input];
  await navigation.promptForPosition(tab);
  expect(view.selection).toEqual({start: expected, end: expected});
});

test('Go to Line explains input that is no position', async () => {
  const {navigation, platform, tab, toast} = await launchWithFile(TEXT);
  platform.dialogs.answers = ['end'];
  await navigation.promptForPosition(tab);
  expect(toast.current.message).toBe(
    'Enter a line number, such as 120 or 120:8',
  );
});

test('selects a line with its newline', async () => {
  const {navigation, tab, view} = await launchWithFile(TEXT);
  await navigation.startLineSelection(tab, 1, false);
  expect(view.selection).toEqual({start: 3, end: 6});
});

test('extends a line selection upwards', async () => {
  const {navigation, tab, view} = await launchWithFile(TEXT);
  navigation.startLineSelection(tab, 2, false);
  await navigation.extendLineSelection(tab, 0);
  expect(view.selection).toEqual({start: 0, end: 9});
});

test("extends from the cursor's line with Shift", async () => {
  const app = await launchWithFile(TEXT);
  await selectText(app, 4);
  await app.navigation.startLineSelection(app.tab, 3, true);
  expect(app.view.selection).toEqual({start: 3, end: 11});
});

test('keeps the anchor of an upward drag for Shift', async () => {
  const {navigation, tab, view} = await launchWithFile(TEXT);
  navigation.startLineSelection(tab, 2, false);
  navigation.extendLineSelection(tab, 1);
  await advanceTime();
  await navigation.startLineSelection(tab, 0, true);
  expect(view.selection).toEqual({start: 0, end: 9});
});
