import {
  finishCommand,
  launchWithQuery,
  openFind,
  SEARCH_DELAY_MS,
  setQuery,
} from '../support/find';
import {
  advanceTime,
  launchWithFile,
  selectText,
  typeText,
} from '../support/stores';

function getVisibleRanges({find, tab}) {
  return find.getVisibleMatches(tab, 0, tab.document.length).ranges;
}

describe('opening', () => {
  test('takes the selection as the query', async () => {
    const app = await launchWithFile('a.b');
    await selectText(app, 0, 2);
    app.find.open({allTabs: false});
    expect(app.find.query.text).toBe('a.');
  });

  test('escapes the selection in regex mode', async () => {
    const app = await launchWithQuery('a.b', {regex: true});
    await selectText(app, 0, 2);
    app.find.open({allTabs: false});
    expect(app.find.query.text).toBe('a\\.');
  });

  test('ignores a selection of several lines', async () => {
    const app = await launchWithFile('a\nb');
    await selectText(app, 0, 3);
    app.find.open({allTabs: false});
    expect(app.find.query.text).toBe('');
  });

  test('keeps a regex whose match is selected', async () => {
    const {find} = await launchWithQuery('a1', {text: '\\d', regex: true});
    find.open({allTabs: false});
    expect(find.query.text).toBe('\\d');
  });
});

describe('typing a query', () => {
  test('selects the first match from the cursor', async () => {
    const app = await launchWithFile('a a a');
    await selectText(app, 1);
    await openFind(app, {text: 'a'});
    expect(app.view.selection).toEqual({start: 2, end: 3});
  });

  test('returns to the earlier match when a character is deleted', async () => {
    const app = await launchWithQuery('a ab', {text: 'a'});
    await setQuery(app, {text: 'ab'});
    await setQuery(app, {text: 'a'});
    expect(app.tab.selection).toEqual({start: 0, end: 1});
  });

  test('cancels the search for the query before it', async () => {
    const app = await launchWithQuery('a b b', {regex: true});
    app.find.updateQuery({text: 'a'});
    const exec = jest.spyOn(app.find.pattern.expression, 'exec');
    await setQuery(app, {text: 'b'});
    expect(exec).not.toHaveBeenCalled();
  });

  test('leaves no results for an invalid regex', async () => {
    const app = await launchWithQuery('a', {text: 'a', regex: true});
    await setQuery(app, {text: 'a('});
    expect(app.find).toMatchObject({failure: 'invalid', results: null});
  });
});

describe('next and previous', () => {
  test('each of two quick presses moves one match', async () => {
    const {find} = await launchWithQuery('a a a', {text: 'a'});
    await finishCommand([find.selectNextMatch(), find.selectNextMatch()]);
    expect(find.currentIndex).toBe(2);
  });

  test('next wraps to the first match', async () => {
    const app = await launchWithQuery('a a b', {text: 'a'});
    await selectText(app, 4);
    await finishCommand(app.find.selectNextMatch());
    expect(app.find.currentIndex).toBe(0);
  });

  test('previous wraps to the last match', async () => {
    const {find} = await launchWithQuery('a a a', {text: 'a'});
    await finishCommand(find.selectPreviousMatch());
    expect(find.currentIndex).toBe(2);
  });

  test('next leaves an empty match', async () => {
    const {find, tab} = await launchWithQuery('a\nb', {text: '^', regex: true});
    await finishCommand(find.selectNextMatch());
    expect(tab.selection).toEqual({start: 2, end: 2});
  });

  test('next works with the bar closed', async () => {
    const {find, panels, tab} = await launchWithQuery('a a', {text: 'a'});
    panels.close('find');
    await finishCommand(find.selectNextMatch());
    expect([tab.selection.start, find.isOpen]).toEqual([2, false]);
  });

  test('next says so if nothing matches with the bar closed', async () => {
    const {find, panels, toast} = await launchWithQuery('a', {text: 'b'});
    panels.close('find');
    await finishCommand(find.selectNextMatch());
    expect(toast.current.message).toBe('No results for “b”');
  });

  test('next opens the bar if there is no query', async () => {
    const {find} = await launchWithFile('a');
    await finishCommand(find.selectNextMatch());
    expect(find.isOpen).toBe(true);
  });
});

describe('highlights', () => {
  test('cover the matches and name the current one', async () => {
    const {find, tab} = await launchWithQuery('a b a', {text: 'a'});
    expect(find.getVisibleMatches(tab, 0, 5)).toEqual({
      ranges: [0, 1, 4, 5],
      current: {start: 0, end: 1},
    });
  });

  test('move with a keystroke, before any new search', async () => {
    const app = await launchWithQuery('ab ab ab', {text: 'ab'});
    await selectText(app, 4);
    await typeText(app, 'x');
    expect(getVisibleRanges(app)).toEqual([0, 2, 7, 9]);
  });

  test('include a newly typed match after a pause', async () => {
    const app = await launchWithQuery('b', {text: 'a'});
    await typeText(app, 'a');
    await advanceTime(SEARCH_DELAY_MS);
    expect(getVisibleRanges(app)).toEqual([0, 1]);
  });

  test('end when the bar closes', async () => {
    const app = await launchWithQuery('a', {text: 'a'});
    app.panels.close('find');
    expect(getVisibleRanges(app)).toEqual([]);
  });
});

test('an edit does not move the cursor to a match', async () => {
  const app = await launchWithQuery('b a', {text: 'a'});
  await selectText(app, 0);
  await typeText(app, 'c');
  await advanceTime(SEARCH_DELAY_MS);
  expect(app.tab.selection).toEqual({start: 1, end: 1});
});

test('closing the bar hands its keyboard focus to the editor', async () => {
  const {editor, find, panels} = await launchWithQuery('a', {text: 'a'});
  editor.applyFocusRequest();
  find.setFieldFocus(true);
  panels.close('find');
  expect(editor.isFocusRequested).toBe(true);
});

describe('the limit of 10,000 results', () => {
  test.each([
    [10000, false],
    [10001, true],
  ])('with %i matches, hasMore is %s', async (matchCount, hasMore) => {
    const {find} = await launchWithQuery('a\n'.repeat(matchCount), {text: 'a'});
    expect(find.results).toMatchObject({count: 10000, hasMore});
  });

  test('does not stop navigation', async () => {
    const {find, tab} = await launchWithQuery('a\n'.repeat(50000), {text: 'a'});
    await finishCommand(find.selectPreviousMatch());
    expect(tab.selection.start).toBe(99998);
  });

  test('does not stop highlights in the text in view', async () => {
    const app = await launchWithQuery('a\n'.repeat(50000), {text: 'a'});
    app.view.scrollTo(80000);
    await advanceTime(SEARCH_DELAY_MS);
    const {ranges} = app.find.getVisibleMatches(app.tab, 80000, 80001);
    expect(ranges).toEqual([80000, 80001]);
  });
});
