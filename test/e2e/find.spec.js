const {test, expect} = require('./support/fixtures');

function getField(app, name) {
  return app.page.getByRole('textbox', {name, exact: true});
}

function getBarText(app, text) {
  return app.page
    .getByRole('group', {name: 'Find', exact: true})
    .getByText(text, {exact: true});
}

function getResults(app) {
  return app.page.getByRole('region', {name: 'Results'});
}

/** Opens the find bar, turns on the toggles named `options`, and types `query`. */
async function findText(app, query, ...options) {
  await app.getButton('Find').click();
  for (const option of options) {
    await app.getButton(option).click();
  }
  await getField(app, 'Find text').fill(query);
}

async function findInTwoTabs(app) {
  await app.openText('a.txt', 'one\ntodo a');
  await app.openText('b.txt', 'todo b');
  await findText(app, 'todo', 'All Tabs');
}

test('acceptance 4: finds a case-sensitive whole word', async ({app}) => {
  await app.openText('a.txt', 'Cat cat cats');
  await findText(app, 'cat', 'Case sensitive', 'Whole word');
  await expect(getBarText(app, '1 of 1')).toBeVisible();
});

test('acceptance 5: replaces a regex, and one undo restores the text', async ({
  app,
}) => {
  await app.openText('a.txt', 'a1 b22');
  await findText(app, '\\d+', 'Regular expression');
  await getField(app, 'Replacement text').fill('#');
  await app.getButton('Replace All').click();
  await app.expectText('a# b#');
  await app.selectRange(0);
  await app.page.keyboard.press('ControlOrMeta+z');
  await app.expectText('a1 b22');
});

test('acceptance 6: groups results by tab, and a tap focuses the tab', async ({
  app,
}) => {
  await findInTwoTabs(app);
  await expect(getResults(app).getByRole('heading')).toHaveText([
    /^a\.txt/,
    /^b\.txt/,
  ]);
  await app.getButton('Line 2: todo a').click();
  await app.expectText('one\ntodo a');
  await app.expectSelection(4, 8);
});

test('on a phone, a result uncovers the text and a button returns to the list', async ({
  app,
}) => {
  await app.page.setViewportSize({width: 390, height: 844});
  await findInTwoTabs(app);
  await app.getButton('Line 2: todo a').click();
  await expect(getResults(app)).toBeHidden();
  await app.getButton('Show results').click();
  await expect(app.getButton('Line 1: todo b')).toBeVisible();
});

test('the list scrolls to the current match', async ({app}) => {
  await app.openText('a.txt', 'todo\n'.repeat(300));
  await app.selectRange(1000);
  await findText(app, 'todo', 'All Tabs');
  await expect(app.getButton('Line 201: todo')).toBeInViewport();
});

test('replaces in all tabs after a confirmation with the total', async ({
  app,
}) => {
  await findInTwoTabs(app);
  await getField(app, 'Replacement text').fill('done');
  await app.getButton('Replace all in all tabs').click();
  await expect(app.alert).toContainText('Replace 2 matches in 2 tabs?');
  await app.answerAlert('Replace All');
  await expect(
    app.page.getByText('Nothing matches in 2 open tabs.'),
  ).toBeVisible();
});

test('Return steps through the matches and wraps around', async ({app}) => {
  await app.openText('a.txt', 'a a');
  await app.getButton('Find').click();
  await app.page.keyboard.type('a\n');
  await expect(getBarText(app, '2 of 2')).toBeVisible();
  await app.page.keyboard.press('Enter');
  await expect(getBarText(app, '1 of 2')).toBeVisible();
});

test('an invalid regex shows its reason and disables the buttons', async ({
  app,
}) => {
  await app.openText('a.txt', '(a');
  await findText(app, '(a', 'Regular expression');
  await expect(
    getBarText(app, 'Invalid regular expression: unterminated group'),
  ).toBeVisible();
  for (const name of [
    'Next match',
    'Previous match',
    'Replace',
    'Replace All',
  ]) {
    await expect(app.getButton(name)).toBeDisabled();
  }
});

test('says when there are more results', async ({app}) => {
  await app.openText('a.txt', 'a\n'.repeat(10001));
  await findText(app, 'a');
  await expect(getBarText(app, /^More results/)).toBeVisible();
});

test('Escape closes the bar and returns to the text', async ({app}) => {
  await app.openText('a.txt', 'a b');
  await findText(app, 'b');
  await app.expectSelection(2, 3);
  await app.page.keyboard.press('Escape');
  await expect(app.editor).toBeFocused();
});

test('a low window keeps the replacement behind a button', async ({app}) => {
  await app.page.setViewportSize({width: 320, height: 568});
  await app.openText('a.txt', 'a a');
  await findText(app, 'a');
  await app.getButton('Show replace').click();
  await getField(app, 'Replacement text').fill('b');
  await app.getButton('Replace').click();
  await app.expectText('b a');
});
