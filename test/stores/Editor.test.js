import fc from 'fast-check';
import {TextDocument} from '../../src/text/document';
import {
  advanceTime,
  launchWithFile,
  openFile,
  selectText,
  typeText,
} from '../support/stores';

const FIRST_KEY_CODE = 0x4e00;

function insertAtStart(text) {
  return () => ({edit: {start: 0, end: 0, text}});
}

/** One step of the user, the app or the bridge between them. */
const STEPS = {
  type: ({view, typedKeys, tabs}) => {
    const key = String.fromCharCode(FIRST_KEY_CODE + typedKeys.flat().length);
    typedKeys[tabs.findIndex(tab => view.text.includes(tab.displayName))].push(
      key,
    );
    view.type(key);
  },
  typeBracket: ({view}) => view.type('('),
  typeNewline: ({view}) => view.type('\n'),
  switchTab: ({workspace}) => workspace.activateAdjacentTab(1),
  editFirstTab: ({editor, tabs}) =>
    editor.requestEdit(tabs[0], insertAtStart('#')),
  editSecondTab: ({editor, tabs}) =>
    editor.requestEdit(tabs[1], insertAtStart('#')),
  deliverCommand: ({view}) => view.deliverCommand(),
  deliverEvent: ({view}) => view.deliverEvent(),
  deliverEvents: ({view}) => view.events.forEach(() => view.deliverEvent()),
};

/** Checks `predicate` after random interleavings of STEPS on two tabs. */
function checkInterleavings(predicate) {
  const stepNames = fc.array(fc.constantFrom(...Object.keys(STEPS)), {
    maxLength: 80,
    size: 'max',
  });
  return fc.assert(
    fc.asyncProperty(stepNames, async names => {
      const app = await launchWithFile('a.txt ');
      await selectText(app, 6);
      const tabs = [app.tab, await openFile(app, 'b.txt', 'b.txt ')];
      await selectText(app, 6);
      const state = {...app, tabs, names, typedKeys: [[], []]};
      app.view.isDelayed = true;
      names.forEach(name => STEPS[name](state));
      app.view.deliverAll();
      predicate(state);
      jest.clearAllTimers();
    }),
    {numRuns: 60},
  );
}

describe('under any interleaving of typing, requested edits, tab switches and delays', () => {
  test('the model and the view converge', () =>
    checkInterleavings(({view, workspace: {activeTab}}) => {
      expect([view.text, view.selection]).toEqual([
        activeTab.document.getText(),
        activeTab.selection,
      ]);
    }));

  test('every keystroke reaches its tab, in order', () =>
    checkInterleavings(({tabs, typedKeys}) => {
      const keys = tabs.map(
        tab => tab.document.getText().match(/\p{Script=Han}/gu) ?? [],
      );
      expect(keys).toEqual(typedKeys);
    }));

  test('every requested edit is applied once', () =>
    checkInterleavings(({tabs, names}) => {
      expect(
        tabs.map(tab => tab.document.getText().split('#').length - 1),
      ).toEqual(
        ['editFirstTab', 'editSecondTab'].map(
          step => names.filter(name => name === step).length,
        ),
      );
    }));
});

test("restores each tab's selection and scroll position", async () => {
  const app = await launchWithFile('a\n'.repeat(500));
  await selectText(app, 2, 3);
  app.view.scrollTo(400);
  await openFile(app, 'b.txt', 'b');
  app.workspace.activateTab(app.tab);
  await advanceTime();
  expect(app.view).toMatchObject({
    selection: {start: 2, end: 3},
    firstVisibleOffset: 400,
  });
});

test('keeps the first visible line for a change that holds the scroll position', async () => {
  const {editor, tab, view} = await launchWithFile('a\n'.repeat(500));
  view.scrollTo(400);
  await advanceTime();
  const edit = {start: 0, end: 1000, text: 'bb\n'.repeat(500)};
  await editor.requestEdit(tab, () => ({edit, keepsScrollPosition: true}));
  expect(view.firstVisibleOffset).toBe(600);
});

test('commits a composition before a requested edit', async () => {
  const {editor, tab, view} = await launchWithFile('');
  view.replaceBeforeCursor(0, 'に', true);
  await editor.requestEdit(tab, insertAtStart('#'));
  expect(view.text).toBe('#に');
});

test('goes on after a change that throws', async () => {
  const {editor, tab, view} = await launchWithFile('');
  const failure = editor.requestEdit(tab, () => ({
    edit: {start: 5, end: 9, text: ''},
  }));
  await expect(failure).rejects.toThrow(RangeError);
  await editor.requestEdit(tab, insertAtStart('#'));
  expect(view.text).toBe('#');
});

test('goes on after a follow-up that throws', async () => {
  const {editor, tab, view} = await launchWithFile('');
  const handleEnd = jest.fn();
  editor.requestFollowUp(
    tab,
    () => ({edit: {start: 5, end: 9, text: ''}}),
    handleEnd,
  );
  await editor.requestEdit(tab, insertAtStart('#'));
  expect([view.text, handleEnd.mock.calls.length]).toEqual(['#', 1]);
});

test('keeps the model when the view loads another length', async () => {
  const app = await launchWithFile('');
  app.view.createDocument = text => TextDocument.fromText(text.slice(1));
  const tab = await openFile(app, 'b.txt', 'abc');
  expect([tab.document.getText(), tab.isEditable]).toEqual(['abc', false]);
});

describe('after an edit that the view did not report', () => {
  async function launchWithMismatch() {
    const app = await launchWithFile('a');
    app.view.document = TextDocument.fromText('a!');
    await typeText(app, 'b');
    return app;
  }

  test("takes the view's text", async () => {
    const {tab} = await launchWithMismatch();
    expect(tab.document.getText()).toBe('ba!');
  });

  test('writes a draft at once', async () => {
    const {platform} = await launchWithMismatch();
    expect(await platform.database.list('draft:')).toHaveLength(1);
  });

  test('can undo the correction', async () => {
    const {typing, view} = await launchWithMismatch();
    await typing.undo();
    expect(view.text).toBe('ba');
  });
});
