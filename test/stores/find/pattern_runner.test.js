import {
  finishCommand,
  launchWithQuery,
  SEARCH_DELAY_MS,
  setQuery,
} from '../../support/find';
import {advanceTime, relaunchApp, typeText} from '../../support/stores';

/** Enters the regex `a+`, and calls `onRun` before each run of it. */
async function searchWithHook(app, onRun) {
  app.find.updateQuery({text: 'a+'});
  const exec = jest
    .spyOn(app.find.pattern.expression, 'exec')
    .mockImplementation(function runExpression(text) {
      onRun();
      return RegExp.prototype.exec.call(this, text);
    });
  await advanceTime(SEARCH_DELAY_MS);
  return exec;
}

async function launchWithSlowRegex() {
  const app = await launchWithQuery('a', {regex: true});
  const exec = await searchWithHook(app, () =>
    jest.setSystemTime(Date.now() + 1000),
  );
  exec.mockClear();
  return {...app, exec};
}

test('writes drafts before a regex runs', async () => {
  const app = await launchWithQuery('', {regex: true});
  await typeText(app, 'draft');
  const {database} = app.platform;
  // The app hangs in the regex, so no later write arrives.
  await searchWithHook(app, () => (database.remainingWriteCount = 0));
  database.remainingWriteCount = Infinity;
  const {view} = await relaunchApp(app);
  expect(view.text).toBe('draft');
});

test('reports a regex that exhausts the engine', async () => {
  const app = await launchWithQuery('a', {regex: true});
  await searchWithHook(app, () => {
    throw new RangeError('Maximum regex stack depth reached');
  });
  expect(app.find.failure).toBe('complex');
});

describe('a slow regex', () => {
  test('is stopped', async () => {
    const {find} = await launchWithSlowRegex();
    expect(find).toMatchObject({failure: 'slow', results: null});
  });

  test('does not run after an edit', async () => {
    const app = await launchWithSlowRegex();
    await typeText(app, 'a');
    await advanceTime(SEARCH_DELAY_MS);
    expect(app.exec).not.toHaveBeenCalled();
  });

  test('does not run for Replace All', async () => {
    const {exec, find} = await launchWithSlowRegex();
    await finishCommand(find.replaceAll());
    expect(exec).not.toHaveBeenCalled();
  });

  test('stays stopped when it is typed again', async () => {
    const app = await launchWithSlowRegex();
    await setQuery(app, {text: 'a'});
    app.find.updateQuery({text: 'a+'});
    expect(app.find.failure).toBe('slow');
  });

  test('runs on request', async () => {
    const app = await launchWithSlowRegex();
    await typeText(app, ' a');
    await finishCommand(app.find.searchAnyway());
    expect(app.find).toMatchObject({failure: null, hasMatches: true});
  });

  test('stops again at the edit after a request', async () => {
    const app = await launchWithSlowRegex();
    await typeText(app, ' a');
    await finishCommand(app.find.searchAnyway());
    await typeText(app, 'a');
    expect(app.find.failure).toBe('slow');
  });
});
