const {test, expect} = require('./support/fixtures');

const LONG_TEXT = Array.from(
  {length: 5000},
  (_, index) => `## Section ${index}\n\n${'Some *words* here. '.repeat(10)}\n`,
).join('\n');

function getPreview({page}) {
  return page.getByRole('region', {name: 'Markdown preview'});
}

function getHeading(app, name) {
  return getPreview(app).getByRole('heading', {name, exact: true});
}

async function openPreview(app, text) {
  await app.openText('notes.md', text);
  await app.getButton('Preview').click();
  return getPreview(app);
}

async function goToLine(app, lineNumber) {
  await app.page.keyboard.press('Control+l');
  await app.answerPrompt(String(lineNumber));
}

test.describe('when wide', () => {
  test.skip(({viewport}) => viewport.width < 700, 'The panes need 700 points');

  test('acceptance 3: a heading renders beside the editor and follows edits', async ({
    app,
  }) => {
    const preview = await openPreview(app, '# Title');
    await expect(getHeading(app, 'Title')).toBeVisible();
    const editorBox = await app.editor.boundingBox();
    expect((await preview.boundingBox()).x).toBeGreaterThanOrEqual(
      editorBox.x + editorBox.width,
    );
    await app.selectRange(7);
    await app.typeText(' page');
    await expect(getHeading(app, 'Title page')).toBeVisible();
  });

  test('follows the editor through a 1 MB file', async ({app}) => {
    await openPreview(app, LONG_TEXT);
    await expect(getHeading(app, 'Section 0')).toBeInViewport();
    await goToLine(app, 4 * 3000 + 1);
    await expect(getHeading(app, 'Section 3000')).toBeInViewport();
  });

  test('keeps its own scroll position through an edit', async ({app}) => {
    const preview = await openPreview(app, LONG_TEXT);
    await getHeading(app, 'Section 0').hover();
    await app.page.mouse.wheel(0, 150);
    await expect(getHeading(app, 'Section 0')).not.toBeInViewport();
    const expectedBox = await getHeading(app, 'Section 2').boundingBox();
    await app.selectRange(LONG_TEXT.indexOf('## Section 3'));
    await app.typeText('Inserted\n\n');
    await expect(preview.getByText('Inserted')).toBeVisible();
    expect(await getHeading(app, 'Section 2').boundingBox()).toEqual(
      expectedBox,
    );
  });
});

test.describe('when narrow', () => {
  test.skip(
    ({viewport}) => viewport.width >= 700,
    'The panes are side by side',
  );

  test('acceptance 3: a heading replaces the editor and follows edits', async ({
    app,
  }) => {
    await openPreview(app, '# Title');
    await expect(getHeading(app, 'Title')).toBeVisible();
    await expect(app.editor).toBeHidden();
    await app.getButton('Preview').click();
    await app.selectRange(7);
    await app.typeText(' page');
    await app.getButton('Preview').click();
    await expect(getHeading(app, 'Title page')).toBeVisible();
  });

  test('toggling back keeps the cursor', async ({app}) => {
    await app.openText('notes.md', '# Title');
    await app.selectRange(4);
    await app.getButton('Preview').click();
    await expect(getHeading(app, 'Title')).toBeVisible();
    await app.getButton('Preview').click();
    await app.expectSelection(4);
  });

  test('a wide table scrolls sideways', async ({app}) => {
    const cells = 'first column|second column|third column|fourth column|last';
    const preview = await openPreview(app, `${cells}\n-|-|-|-|-`);
    const lastCell = preview.getByRole('columnheader', {name: 'last'});
    await preview.getByText('first column').hover();
    await expect(lastCell).not.toBeInViewport();
    await app.page.mouse.wheel(600, 0);
    await expect(lastCell).toBeInViewport();
  });
});

test("opens at the editor's position in a 1 MB file", async ({app}) => {
  await app.openText('notes.md', LONG_TEXT);
  await goToLine(app, 4 * 3000 + 1);
  await app.getButton('Preview').click();
  await expect(getHeading(app, 'Section 3000')).toBeInViewport();
});

test('renders only the start of one huge table', async ({app}) => {
  const preview = await openPreview(app, `a|b\n-|-\n${'c|d\n'.repeat(20000)}`);
  await expect(preview.getByRole('row').first()).toBeVisible();
  expect(await preview.getByRole('row').count()).toBeLessThan(500);
});

test('stays open after a relaunch', async ({app}) => {
  await openPreview(app, '# Title');
  await app.relaunch();
  await expect(getHeading(app, 'Title')).toBeVisible();
});

test('an empty preview leads to the editor', async ({app}) => {
  await openPreview(app, '');
  await app.getButton('Start writing').click();
  await expect(app.editor).toBeFocused();
});

test('names the state of each task', async ({app}) => {
  const preview = await openPreview(app, '- [x] a\n- [ ] b');
  await expect(preview.getByRole('img', {name: 'Done'})).toHaveCount(1);
  await expect(preview.getByRole('img', {name: 'To do'})).toHaveCount(1);
});

test('a tap hands a web link to the system', async ({app, baseURL}) => {
  const url = new URL('/linked', baseURL).href;
  await app.page.context().route(url, route => route.fulfill({body: 'page'}));
  const preview = await openPreview(app, `[link][a]\n\n[a]: ${url}`);
  const newPage = app.page.context().waitForEvent('page');
  await preview.getByRole('link', {name: 'link'}).click();
  await expect(await newPage).toHaveURL(url);
});

test('a tap on a link to another file explains itself', async ({app}) => {
  const preview = await openPreview(app, '[link](other.md)');
  await preview.getByRole('link', {name: 'link'}).click();
  await expect(
    app.page
      .locator('#root')
      .getByText('Only web and email links open from here'),
  ).toBeVisible();
});

test('requests nothing that a document names, and nothing from another origin', async ({
  app,
  baseURL,
  context,
}) => {
  const {origin} = new URL(baseURL);
  const unexpectedUrls = [];
  await context.route(
    url => url.origin !== origin || url.pathname.includes('/asset.'),
    route => {
      unexpectedUrls.push(route.request().url());
      return route.abort();
    },
  );
  await app.launch();
  const preview = await openPreview(
    app,
    [
      '![Remote](https://sheaf.invalid/asset.png)',
      '![Local](asset.png)',
      '[Link](https://sheaf.invalid/asset.html)',
      '<img src="https://sheaf.invalid/asset.gif">',
      '<link rel="stylesheet" href="asset.css">',
    ].join('\n\n'),
  );
  await expect(preview.getByRole('img', {name: 'Remote'})).toBeVisible();
  await expect(preview.getByText('<link rel="stylesheet"')).toBeVisible();
  await app.page.waitForLoadState('networkidle');
  expect(unexpectedUrls).toEqual([]);
});
