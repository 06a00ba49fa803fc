import {finishCommand, openFind, SEARCH_DELAY_MS} from '../../support/find';
import {
  advanceTime,
  launchApp,
  openFile,
  relaunchApp,
  typeText,
} from '../../support/stores';

const QUERY = {text: 'a', replacement: 'x', allTabs: true};

/** Opens `1.txt`, `2.txt` and so on. The last one is active. */
async function launchWithFiles(...contents) {
  const app = await launchApp();
  for (const [index, content] of contents.entries()) {
    await openFile(app, `${index + 1}.txt`, content);
  }
  return app;
}

/** Only the active tab has been read. */
async function relaunchWithFiles(...contents) {
  const app = await launchWithFiles(...contents);
  await app.session.write();
  return relaunchApp(app);
}

function getCounts({find}) {
  return Object.fromEntries(
    find.results.tabMatches.map(({tab, count}) => [tab.displayName, count]),
  );
}

function getTexts({workspace}) {
  return workspace.tabs.map(tab => tab.document.getText());
}

describe('results', () => {
  test('cover unsaved text', async () => {
    const app = await launchWithFiles('a', '');
    await typeText(app, 'aa');
    await openFind(app, QUERY);
    expect(getCounts(app)).toEqual({'1.txt': 1, '2.txt': 2});
  });

  test('cover a tab that was not read since launch', async () => {
    const app = await relaunchWithFiles('a', 'b');
    await openFind(app, QUERY);
    expect(getCounts(app)).toEqual({'1.txt': 1, '2.txt': 0});
  });

  test('do not wait for a slow file', async () => {
    const app = await relaunchWithFiles('a', 'a');
    app.platform.files.holdAccess();
    await openFind(app, QUERY);
    expect([getCounts(app), app.find.isSearching]).toEqual([
      {'2.txt': 1},
      true,
    ]);
  });

  test('name a tab that cannot be read', async () => {
    const app = await relaunchWithFiles('a', 'a');
    app.platform.files.contents.delete('1.txt');
    await openFind(app, QUERY);
    expect(app.find.unreadableTabs.map(tab => tab.displayName)).toEqual([
      '1.txt',
    ]);
  });

  test('share one limit', async () => {
    const app = await launchWithFiles('a'.repeat(9999), 'aaa', 'a');
    await openFind(app, QUERY);
    expect(getCounts(app)).toEqual({'1.txt': 9999, '2.txt': 1, '3.txt': 0});
  });

  test('drop a closed tab', async () => {
    const app = await launchWithFiles('a', 'a');
    await openFind(app, QUERY);
    await app.closer.closeTab(app.workspace.tabs[0]);
    await advanceTime(SEARCH_DELAY_MS);
    expect(getCounts(app)).toEqual({'2.txt': 1});
  });
});

test('choosing a result focuses its tab and selects the match', async () => {
  const app = await launchWithFiles('a a', 'b');
  await openFind(app, QUERY);
  await finishCommand(app.find.selectResult(app.find.results.tabMatches[0], 1));
  expect(app.view).toMatchObject({text: 'a a', selection: {start: 2, end: 3}});
});

test.each([
  ['selectNextMatch', '1.txt'],
  ['selectPreviousMatch', '2.txt'],
])('%s continues in %s', async (command, expected) => {
  const app = await launchWithFiles('a', 'a', 'b', 'a');
  await openFind(app, QUERY);
  await finishCommand(app.find[command]());
  expect(app.workspace.activeTab.displayName).toBe(expected);
});

test('next moves on from a tab that cannot be read', async () => {
  const app = await relaunchWithFiles('a', 'a');
  app.platform.files.contents.delete('1.txt');
  await openFind(app, QUERY);
  app.workspace.activateTab(app.workspace.tabs[0]);
  await finishCommand(app.find.selectNextMatch());
  expect(app.workspace.activeTab.displayName).toBe('2.txt');
});

describe('replace all in all tabs', () => {
  async function replaceAll(app, answer) {
    await openFind(app, QUERY);
    app.platform.dialogs.answers.push(answer);
    await finishCommand(app.find.replaceAll());
  }

  test('asks with the true total', async () => {
    const app = await launchWithFiles('a'.repeat(10001), 'b', 'a');
    await replaceAll(app, 'cancel');
    expect(app.platform.dialogs.requests[0].title).toBe(
      'Replace 10,002 matches in 2 tabs?',
    );
  });

  test('asks once for a double tap', async () => {
    const app = await launchWithFiles('a');
    await openFind(app, QUERY);
    await finishCommand([app.find.replaceAll(), app.find.replaceAll()]);
    expect(app.platform.dialogs.requests).toHaveLength(1);
  });

  test('names the tabs that it has to skip', async () => {
    const app = await relaunchWithFiles('a', 'a');
    app.platform.files.contents.delete('1.txt');
    await replaceAll(app, 'cancel');
    expect(app.platform.dialogs.requests[0].message).toContain(
      "“1.txt” couldn't be read",
    );
  });

  test('changes nothing when cancelled', async () => {
    const app = await launchWithFiles('a', 'a');
    await replaceAll(app, 'cancel');
    expect(getTexts(app)).toEqual(['a', 'a']);
  });

  test('changes every tab', async () => {
    const app = await relaunchWithFiles('a a', 'a');
    await replaceAll(app, 'replace');
    expect(getTexts(app)).toEqual(['x x', 'x']);
  });

  test('does not count a tab that closed during the confirmation', async () => {
    const app = await launchWithFiles('a', 'a');
    app.platform.dialogs.choose = async () => {
      await app.closer.closeTab(app.workspace.tabs[0]);
      return 'replace';
    };
    await replaceAll(app, 'replace');
    expect(app.toast.current.message).toBe('Replaced 1 match in 1 tab');
  });

  test('is undone in one step for each tab', async () => {
    const app = await launchWithFiles('a', 'a a');
    await replaceAll(app, 'replace');
    await finishCommand(app.typing.undo());
    expect(getTexts(app)).toEqual(['x', 'a a']);
  });
});
