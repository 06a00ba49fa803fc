import {autorun} from 'mobx';
import {
  advanceTime,
  launchWithFile,
  openFile,
  selectText,
  typeText,
} from '../support/stores';

async function selectTool({tools}, id) {
  tools.selectTool(id);
  await advanceTime();
}

async function applyForm(app, id, values) {
  await selectTool(app, id);
  app.tools.setValues(values);
  app.tools.applyForm();
  await advanceTime();
}

async function pressUndo({action}) {
  action.onPress();
  await advanceTime();
}

describe('selecting a tool', () => {
  test('runs a tool that has no form, and closes the sheet', async () => {
    const app = await launchWithFile('x\ny\nx');
    app.tools.open();
    await selectTool(app, 'removeDuplicates');
    expect([app.view.text, app.tools.sheet]).toEqual(['x\ny', null]);
  });

  test('opens a form from the menu bar', async () => {
    const app = await launchWithFile('b\na');
    app.platform.menuBar.emit('tool:sort');
    expect(app.tools.sheet.form.tool.id).toBe('sort');
  });

  test('opens on the list after a form was closed', async () => {
    const app = await launchWithFile('b\na');
    await selectTool(app, 'sort');
    app.tools.close();
    app.tools.open();
    expect(app.tools.sheet.form).toBeNull();
  });

  test('says that nothing changed, without Undo', async () => {
    const app = await launchWithFile('a');
    await selectTool(app, 'trim');
    expect(app.toast.current).toEqual({
      message: 'Nothing to trim',
      subject: app.tab,
    });
  });

  test('leaves bad input alone, with a toast', async () => {
    const app = await launchWithFile('%%%');
    await selectTool(app, 'decodeBase64');
    expect([app.view.text, app.toast.current.message]).toEqual([
      '%%%',
      'Not valid Base64',
    ]);
  });
});

describe('applying a form', () => {
  test('is one undo step', async () => {
    const app = await launchWithFile('a\nb\n');
    await applyForm(app, 'prefixSuffix', {prefix: '[', suffix: ']'});
    expect(app.view.text).toBe('[a]\n[b]\n');
    app.typing.undo();
    await advanceTime();
    expect(app.view.text).toBe('a\nb\n');
  });

  test('holds the scroll position', async () => {
    const app = await launchWithFile('a\n'.repeat(500));
    app.view.scrollTo(600);
    await advanceTime();
    await applyForm(app, 'prefixSuffix', {prefix: '>'});
    expect(app.view.document.getLineIndex(app.view.firstVisibleOffset)).toBe(
      300,
    );
  });

  test('includes a keystroke that overtakes it', async () => {
    const app = await launchWithFile('a');
    await selectTool(app, 'prefixSuffix');
    app.tools.setValues({suffix: ';'});
    app.view.type('x');
    app.tools.applyForm();
    await advanceTime();
    expect(app.view.text).toBe('xa;');
  });

  test('runs once when Return repeats', async () => {
    const app = await launchWithFile('a');
    await applyForm(app, 'prefixSuffix', {prefix: '>'});
    app.tools.applyForm();
    await advanceTime();
    expect(app.view.text).toBe('>a');
  });

  test('keeps the sheet open while nothing would change', async () => {
    const app = await launchWithFile('a');
    await applyForm(app, 'prefixSuffix', {});
    expect(app.panels.isOpen('tools')).toBe(true);
  });

  test('inserts the time of applying, not of opening', async () => {
    const app = await launchWithFile('');
    await selectTool(app, 'insertDate');
    jest.setSystemTime(new Date(2030, 1, 3, 4, 5));
    app.tools.applyForm();
    await advanceTime();
    expect(app.view.text).toBe('2030-02-03 04:05');
  });

  test.each([
    ['a typed pair', '<', [{prefix: '<', suffix: ''}]],
    ['no preset', '- ', []],
  ])('remembers %s', async (_, prefix, expectedPairs) => {
    const app = await launchWithFile('a');
    await applyForm(app, 'prefixSuffix', {prefix});
    expect(app.tools.memory.recentPairs).toEqual(expectedPairs);
  });
});

test('Copy Result leaves the document alone', async () => {
  const app = await launchWithFile('b\na\nc');
  await selectText(app, 0, 4);
  await selectTool(app, 'sort');
  app.tools.copyResult();
  await advanceTime();
  expect(app.platform.calls.setString).toEqual([['a\nb']]);
  expect(app.view.text).toBe('b\na\nc');
});

describe("the toast's Undo", () => {
  test('undoes the edit in its own tab', async () => {
    const app = await launchWithFile('a');
    await selectTool(app, 'upperCase');
    const toast = app.toast.current;
    await openFile(app, 'b.txt', 'b');
    await typeText(app, 'x');
    await pressUndo(toast);
    expect([app.tab.document.getText(), app.view.text]).toEqual(['a', 'xb']);
  });

  test('does not undo a keystroke that overtakes it', async () => {
    const app = await launchWithFile('a');
    await selectTool(app, 'upperCase');
    app.view.type('x');
    await pressUndo(app.toast.current);
    expect(app.view.text).toBe('xA');
  });

  test("goes away on the tab's next change", async () => {
    const app = await launchWithFile('a');
    await selectTool(app, 'upperCase');
    await typeText(app, 'x');
    expect(app.toast.current).toBeNull();
  });

  test('does not take a later toast with it', async () => {
    const app = await launchWithFile('a');
    await selectTool(app, 'upperCase');
    app.toast.show({message: 'Later', subject: app.tab});
    await typeText(app, 'x');
    expect(app.toast.current.message).toBe('Later');
  });
});

test('typing does not invalidate the closed sheet', async () => {
  const app = await launchWithFile('a');
  const readSheet = jest.fn(() => app.tools.sheet);
  const dispose = autorun(readSheet);
  await typeText(app, 'xyz');
  dispose();
  expect(readSheet).toHaveBeenCalledTimes(1);
});
