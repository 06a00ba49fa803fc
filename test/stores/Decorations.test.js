import {observable, runInAction} from 'mobx';
import {DECORATION} from '../../src/text/decoration_types';
import {
  advanceTime,
  launchApp,
  launchWithFile,
  openFile,
  selectText,
  typeText,
} from '../support/stores';

const LARGE_BYTE_COUNT = 6 * 1024 * 1024;

/** Returns the text of each range in the view that has the style `name`. */
function getDecoratedTexts({view: {decorations, document}}, name) {
  return decorations.flatMap((start, index) =>
    index % 3 === 0 && decorations[index + 2] === DECORATION[name]
      ? [document.slice(start, decorations[index + 1])]
      : [],
  );
}

/** Resolves to an app whose find store reports the observable `matches`. */
async function launchWithMatches(text, matches) {
  const app = await launchApp();
  app.find.getVisibleMatches = () => matches;
  return {...app, tab: await openFile(app, 'a.json', text)};
}

/** Resolves to an app at the end of a long comment, with one chunk scanned per time slice. */
async function launchWithSlowScan() {
  const app = await launchWithFile(`/*\n${'1\n'.repeat(50000)}`, 'a.json');
  let time = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
  app.view.scrollTo(app.tab.document.length);
  app.view.deliverAll();
  return app;
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('highlights a file when it opens', async () => {
  const app = await launchWithFile('{"a": 1}', 'a.json');
  expect(getDecoratedTexts(app, 'property')).toEqual(['"a"']);
});

test('highlights typed text', async () => {
  const app = await launchWithFile('', 'a.md');
  await typeText(app, '# ab');
  expect(getDecoratedTexts(app, 'heading')).toEqual(['ab']);
});

test('highlights keystrokes that arrive late', async () => {
  const app = await launchWithFile('', 'a.md');
  app.view.isDelayed = true;
  app.view.type('# ab');
  app.view.deliverAll();
  expect(getDecoratedTexts(app, 'heading')).toEqual(['ab']);
});

test('restores the highlighting on undo', async () => {
  const app = await launchWithFile('\n1', 'a.json');
  await typeText(app, '/*');
  await app.typing.undo();
  await advanceTime();
  expect(getDecoratedTexts(app, 'number')).toEqual(['1']);
});

test('follows a change of language', async () => {
  const app = await launchWithFile('# a');
  app.tab.update({language: 'yaml'});
  await advanceTime();
  expect(getDecoratedTexts(app, 'comment')).toEqual(['# a']);
});

test('highlights a tab that was edited in the background', async () => {
  const app = await launchWithFile('1', 'a.json');
  await openFile(app, 'b.txt', '');
  await app.editor.requestEdit(app.tab, () => ({
    edit: {start: 0, end: 0, text: '/*'},
  }));
  await app.opener.openFile(app.tab.file);
  await advanceTime();
  expect(getDecoratedTexts(app, 'comment')).toEqual(['/*1']);
});

test('decorates only the viewport', async () => {
  const app = await launchWithFile(`${'1\n'.repeat(1000)}2`, 'a.json');
  expect(getDecoratedTexts(app, 'number')).not.toContain('2');
});

test('decorates the lines that scroll into view', async () => {
  const app = await launchWithFile(`${'1\n'.repeat(1000)}2`, 'a.json');
  app.view.scrollTo(2000);
  await advanceTime();
  expect(getDecoratedTexts(app, 'number')).toContain('2');
});

test('assumes the initial state while a scan is unfinished', async () => {
  const app = await launchWithSlowScan();
  expect(getDecoratedTexts(app, 'number')).toContain('1');
});

test('finishes a scan in later time slices', async () => {
  const app = await launchWithSlowScan();
  await advanceTime(100);
  expect(getDecoratedTexts(app, 'comment')).toContain('1');
});

test('marks the pair beside the cursor', async () => {
  const app = await launchWithFile('a (b)');
  app.view.setFocused(true);
  await selectText(app, 2);
  expect(getDecoratedTexts(app, 'bracket')).toEqual(['(', ')']);
});

test('marks no pair while text is selected', async () => {
  const app = await launchWithFile('(b)');
  app.view.setFocused(true);
  await selectText(app, 0, 2);
  expect(getDecoratedTexts(app, 'bracket')).toEqual([]);
});

test('marks no pair without focus', async () => {
  const app = await launchWithFile('(b)');
  expect(getDecoratedTexts(app, 'bracket')).toEqual([]);
});

test('sends nothing when a cursor move changes nothing', async () => {
  const app = await launchWithFile('# abc', 'a.md');
  const spy = jest.spyOn(app.view, 'setDecorations');
  await selectText(app, 3);
  expect(spy).not.toHaveBeenCalled();
});

test('puts find matches after tokens, and the current match last', async () => {
  const app = await launchWithMatches('11', {
    ranges: [0, 1, 1, 2],
    current: {start: 1, end: 2},
  });
  expect(app.view.decorations).toEqual(
    [
      [0, 2, DECORATION.number],
      [0, 1, DECORATION.match],
      [1, 2, DECORATION.match],
      [1, 2, DECORATION.currentMatch],
    ].flat(),
  );
});

test('follows a change of the find matches', async () => {
  const matches = observable({ranges: [], current: null});
  const app = await launchWithMatches('ab', matches);
  runInAction(() => matches.ranges.push(1, 2));
  await advanceTime();
  expect(getDecoratedTexts(app, 'match')).toEqual(['b']);
});

test('shows only find matches in a large file', async () => {
  const app = await launchWithMatches('[1]', {ranges: [1, 2], current: null});
  app.tab.update({savedByteCount: LARGE_BYTE_COUNT});
  await advanceTime();
  expect(app.view.decorations).toEqual([1, 2, DECORATION.match]);
});
