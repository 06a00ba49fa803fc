import {finishCommand, launchWithQuery} from '../support/find';
import {selectText} from '../support/stores';

describe('replace', () => {
  test('replaces the current match and selects the next', async () => {
    const {find, view} = await launchWithQuery('a a', {
      text: 'a',
      replacement: 'aa',
    });
    await finishCommand(find.replace());
    expect(view).toMatchObject({text: 'aa a', selection: {start: 3, end: 4}});
  });

  test('expands groups with the text around the match', async () => {
    const query = {text: '(\\w)(?==)', regex: true, replacement: '<$1>'};
    const {find, view} = await launchWithQuery('k=1', query);
    await finishCommand(find.replace());
    expect(view.text).toBe('<k>=1');
  });

  test('only selects a match if none is selected', async () => {
    const app = await launchWithQuery('b a', {text: 'a', replacement: 'x'});
    await selectText(app, 0, 1);
    await finishCommand(app.find.replace());
    expect(app.view).toMatchObject({
      text: 'b a',
      selection: {start: 2, end: 3},
    });
  });

  test('moves on from an empty match', async () => {
    const query = {text: '$', regex: true, replacement: ';'};
    const {find, view} = await launchWithQuery('a\nb', query);
    await finishCommand([find.replace(), find.replace()]);
    expect(view.text).toBe('a;\nb;');
  });
});

describe('replace all', () => {
  test('is one undo step', async () => {
    const {find, typing, view} = await launchWithQuery('a a', {
      text: 'a',
      replacement: 'b',
    });
    await finishCommand(find.replaceAll());
    const replacedText = view.text;
    await finishCommand(typing.undo());
    expect([replacedText, view.text]).toEqual(['b b', 'a a']);
  });

  test('goes past the limit of results, and reports the true count', async () => {
    const {find, toast, view} = await launchWithQuery('a\n'.repeat(12000), {
      text: 'a',
      replacement: 'b',
    });
    await finishCommand(find.replaceAll());
    expect([toast.current.message, view.text]).toEqual([
      'Replaced 12,000 matches',
      'b\n'.repeat(12000),
    ]);
  });

  test('keeps the cursor on its line', async () => {
    const app = await launchWithQuery('a\nb\na', {
      text: 'a',
      replacement: 'xxx',
    });
    await selectText(app, 3);
    await finishCommand(app.find.replaceAll());
    expect(app.view.selection).toEqual({start: 5, end: 5});
  });

  test('keeps a keystroke that is in flight', async () => {
    const app = await launchWithQuery('a', {text: 'a', replacement: 'b'});
    await selectText(app, 1);
    app.view.isDelayed = true;
    app.view.type('!');
    const command = app.find.replaceAll();
    await finishCommand();
    app.view.isDelayed = false;
    app.view.deliverAll();
    await finishCommand(command);
    expect(app.view.text).toBe('b!');
  });

  test('adds no undo step if the text stays the same', async () => {
    const {find, tab} = await launchWithQuery('a', {
      text: 'a',
      replacement: 'a',
    });
    await finishCommand(find.replaceAll());
    expect(tab.canUndo).toBe(false);
  });
});
