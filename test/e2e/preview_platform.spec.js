/* global harness */
const {AppPage} = require('./support/app_page');
const {test: baseTest, expect} = require('./support/fixtures');

const LINE_HEIGHT = 22;
const TOP_INSET = 12;
const CURSOR_AT_START = {start: 0, end: 0};
const WRAPPED_LINE = `${'lorem ipsum '.repeat(15)}\n`;

const test = baseTest.extend({
  app: async ({page, server, drive}, provide) => {
    const app = new AppPage(page, {url: `${server.url}/platform`, drive});
    await app.launch();
    await expectEvent(page, 'Ready', {});
    await provide(app);
  },
});

function getLastEvent(page, name) {
  return page.evaluate(
    eventName => harness.events.findLast(event => event.name === eventName),
    name,
  );
}

async function expectEvent(page, name, expectedFields) {
  await expect
    .poll(() => getLastEvent(page, name))
    .toMatchObject(expectedFields);
}

function runCommand(page, name, parameters) {
  return page.evaluate(
    ([commandName, values]) => harness.textView[commandName](values),
    [name, {documentId: 1, ...parameters}],
  );
}

async function loadText(page, text, options) {
  await runCommand(page, 'setText', {
    text,
    selection: CURSOR_AT_START,
    anchorIndex: 0,
    ...options,
  });
  await expectEvent(page, 'Geometry', {documentId: 1});
}

function insertAtStart(page, baseVersion) {
  return runCommand(page, 'applyEdit', {
    requestId: 7,
    baseVersion,
    edit: {start: 0, end: 0, text: 'x'},
    selection: CURSOR_AT_START,
    anchorIndex: null,
  });
}

async function startComposition(app, text) {
  await app.selectRange(0);
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Input.imeSetComposition', {
    text,
    selectionStart: 1,
    selectionEnd: 1,
  });
  await expectEvent(app.page, 'Change', {isComposing: true});
}

/** Returns the screen position of the row with `offset`, from the events alone. */
async function getScreenTop(page, offset) {
  const {fragments} = await getLastEvent(page, 'Geometry');
  const scroll = await getLastEvent(page, 'Scroll');
  const row = fragments.findLast(fragment => fragment.offset <= offset);
  return Math.round(row?.top - (scroll?.y ?? 0)) + 0;
}

/** Returns the screen position of the row that draws `word`, from the DOM alone. */
function getDrawnTop(app, word) {
  return app.editor.evaluate(
    (element, [text, lineHeight]) => {
      const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      while (walker.nextNode() && !walker.currentNode.data.includes(text)) {}
      const range = document.createRange();
      range.setStart(walker.currentNode, walker.currentNode.data.indexOf(text));
      range.setEnd(walker.currentNode, range.startOffset + 1);
      const {top, height} = range.getBoundingClientRect();
      const viewTop = element.parentElement.getBoundingClientRect().top;
      return (
        Math.round(top - viewTop - Math.floor((lineHeight - height) / 2)) + 0
      );
    },
    [word, LINE_HEIGHT],
  );
}

/** Picks `name` and returns its `FileInfo`. */
async function pickFile(app, name) {
  const result = app.page.evaluate(() => harness.platform.files.pickFiles());
  await app.pickFiles(name);
  return (await result)[0];
}

/** Calls a method of `platform.files`, and returns its result or its error code. */
function callFiles(page, method, ...parameters) {
  return page.evaluate(
    ([name, values]) =>
      harness.platform.files[name](...values).catch(error => error.code),
    [method, parameters],
  );
}

test.describe('text view', () => {
  test('reports Return as a line feed without indentation', async ({
    app,
    page,
  }) => {
    await loadText(page, '  a', {selection: {start: 3, end: 3}});
    await app.typeText('\n');
    await expectEvent(page, 'Change', {
      documentVersion: 1,
      edits: [{start: 3, end: 3, text: '\n'}],
      documentLength: 4,
    });
  });

  test('deletes one space of an indent with Backspace', async ({app, page}) => {
    await loadText(page, '    ');
    await app.selectRange(4);
    await page.keyboard.press('Backspace');
    await app.expectText('   ');
  });

  test('reports a pasted carriage return', async ({app, page}) => {
    await loadText(page, '');
    await app.editor.evaluate(element => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', 'a\r\nb');
      element.dispatchEvent(new ClipboardEvent('paste', {clipboardData}));
    });
    await expectEvent(page, 'Change', {edits: [{text: 'a\r\nb'}]});
  });

  test('keeps a NUL in a line that is typed in', async ({app, page}) => {
    await loadText(page, 'a\0b');
    await app.typeText('x');
    await app.expectText('xa\0b');
  });

  for (const [key, commandName] of [
    ['Tab', 'indent'],
    ['Shift+Tab', 'outdent'],
    ['Control+z', 'undo'],
    ['Control+Shift+Z', 'redo'],
  ]) {
    test(`sends ${commandName} for ${key}`, async ({app, page}) => {
      await loadText(page, 'a');
      await app.selectRange(0, 1);
      await page.keyboard.press(key);
      await expectEvent(page, 'Command', {commandName, documentVersion: 0});
    });
  }

  test('confirms an edit of the current version', async ({app, page}) => {
    await loadText(page, 'a');
    await insertAtStart(page, 0);
    await expectEvent(page, 'Change', {requestId: 7, documentVersion: 1});
    await app.expectText('xa');
  });

  test('rejects an edit of a stale version', async ({app, page}) => {
    await loadText(page, '');
    await app.typeText('a');
    await insertAtStart(page, 0);
    await expectEvent(page, 'Reject', {requestId: 7, documentVersion: 1});
  });

  test('rejects an edit during composition', async ({app, page}) => {
    await loadText(page, '');
    await startComposition(app, 'か');
    await insertAtStart(page, 1);
    await expectEvent(page, 'Reject', {requestId: 7, documentVersion: 1});
  });

  test('commits a composition on flush', async ({app, page}) => {
    await loadText(page, '');
    await startComposition(app, 'か');
    await runCommand(page, 'flush');
    await insertAtStart(page, 1);
    await app.expectText('xか');
  });

  test('lets a later decoration override only its own fields', async ({
    app,
    page,
  }) => {
    await loadText(page, 'ab');
    await runCommand(page, 'setDecorations', {
      documentVersion: 0,
      ranges: [0, 2, 0, 1, 2, 1],
    });
    const span = app.editor.getByText('b', {exact: true});
    await expect(span).toHaveCSS('color', 'rgb(0, 0, 255)');
    await expect(span).toHaveCSS('font-family', 'JetBrainsMono-Bold');
  });

  test('keeps keystrokes in order while each one is decorated', async ({
    app,
    page,
  }) => {
    await page.evaluate(() =>
      harness.render({
        onEditorChange: ({documentId, documentVersion, documentLength}) =>
          harness.textView.setDecorations({
            documentId,
            documentVersion,
            ranges: [documentLength - 1, documentLength, 0],
          }),
      }),
    );
    await loadText(page, '');
    await app.typeText('the quick\nbrown fox');
    await app.expectText('the quick\nbrown fox');
  });

  test('scrolls horizontally to a character without word wrap', async ({
    app,
    page,
  }) => {
    await page.evaluate(() => harness.render({wordWrap: false}));
    await loadText(page, `${'a'.repeat(500)}Z`);
    await runCommand(page, 'setDecorations', {
      documentVersion: 0,
      ranges: [500, 501, 0],
    });
    await runCommand(page, 'scrollToCharacterIndex', {
      index: 500,
      alignment: 'nearest',
    });
    await expect(app.editor.getByText('Z', {exact: true})).toBeInViewport();
  });

  test('lists wrapped rows and the trailing empty row', async ({app, page}) => {
    await page.setViewportSize({width: 150, height: 400});
    await loadText(app.page, 'aaaaaaaa bbbbbbbb\n');
    await expectEvent(page, 'Geometry', {
      fragments: [0, 9, 18].map((offset, index) => ({
        offset,
        top: TOP_INSET + index * LINE_HEIGHT,
        height: LINE_HEIGHT,
        baseline: 15,
      })),
      endOffset: 18,
    });
  });

  for (const [description, padding] of [
    ['100,000 wrapped lines', WRAPPED_LINE.repeat(50_000)],
    ['400,000 short lines', 'lorem\n'.repeat(200_000)],
    ['a 500 KB line', 'lorem ipsum '.repeat(21_000)],
  ]) {
    test(`reports the drawn position after a jump in ${description}`, async ({
      app,
      page,
    }) => {
      await loadText(page, `${padding}TARGET ${padding}`);
      await runCommand(page, 'scrollToCharacterIndex', {
        index: padding.length,
        alignment: 'center',
      });
      const {height} = await app.editor.locator('..').boundingBox();
      const expectedTop = (height - LINE_HEIGHT) / 2;
      await expect
        .poll(() => getScreenTop(page, padding.length))
        .toBeCloseTo(expectedTop, -0.5);
      expect(await getDrawnTop(app, 'TARGET')).toBeCloseTo(expectedTop, -0.5);
    });
  }

  test('loads with the row of anchorIndex at the top', async ({app, page}) => {
    const anchorIndex = WRAPPED_LINE.length * 500;
    await loadText(app.page, WRAPPED_LINE.repeat(1000), {anchorIndex});
    await expectEvent(page, 'Geometry', {firstVisibleOffset: anchorIndex});
  });

  for (const [description, changeLayout] of [
    [
      'font size',
      page =>
        page.evaluate(() => harness.render({fontSize: 20, lineHeight: 31})),
    ],
    ['width', page => page.setViewportSize({width: 320, height: 600})],
  ]) {
    test(`keeps the first visible row when the ${description} changes`, async ({
      app,
      page,
    }) => {
      const anchorIndex = WRAPPED_LINE.length * 500;
      await loadText(app.page, WRAPPED_LINE.repeat(1000), {anchorIndex});
      await page.evaluate(() => harness.events.splice(0));
      await changeLayout(page);
      await expectEvent(page, 'Geometry', {firstVisibleOffset: anchorIndex});
    });
  }
});

test.describe('files', () => {
  test('describes a picked file in the container', async ({app, drive}) => {
    drive.writeFile('iCloud Drive/Sheaf/é.md', '');
    expect(await pickFile(app, 'iCloud Drive/Sheaf/é.md')).toMatchObject({
      displayName: 'é.md',
      directory: 'iCloud Drive › Sheaf',
      cloudPath: 'container/é.md',
    });
  });

  test('reads the bytes of a file', async ({app, page, drive}) => {
    drive.writeFile('a.txt', Buffer.from([0, 255]));
    const {fileRef} = await pickFile(app, 'a.txt');
    const {bytes} = await callFiles(page, 'readFile', fileRef, {});
    expect([...bytes]).toEqual([0, 255]);
  });

  test('replaces a file on export after confirmation', async ({
    app,
    page,
    drive,
  }) => {
    drive.writeFile('a.txt', 'old');
    const result = callFiles(
      page,
      'exportFile',
      'a.txt',
      new Uint8Array([120]),
    );
    await app.confirmExport();
    await app.answerAlert('Replace');
    await result;
    expect(drive.readText('a.txt')).toBe('x');
  });

  test('reports a change on disk', async ({app, page, drive}) => {
    drive.writeFile('a.txt', 'old');
    const {fileRef} = await pickFile(app, 'a.txt');
    await page.evaluate(ref => {
      harness.platform.files.watchFile(ref, () => harness.recordEvent('Watch'));
    }, fileRef);
    drive.writeFile('a.txt', 'new');
    await expectEvent(page, 'Watch', {});
  });

  test('fails a stale bookmark', async ({app, page, drive}) => {
    drive.writeFile('a.txt', '');
    const {fileRef} = await pickFile(app, 'a.txt');
    await app.setControls({areBookmarksStale: true});
    expect(await callFiles(page, 'getFileInfo', fileRef)).toBe('no-access');
  });

  for (const cloudPath of ['drive/a.txt', 'container/../a.txt']) {
    test(`refuses to resolve ${cloudPath}`, async ({app, drive}) => {
      drive.writeFile('iCloud Drive/a.txt', '');
      expect(await callFiles(app.page, 'resolveCloudPath', cloudPath)).toBe(
        'no-access',
      );
    });
  }

  test('refuses a request that is not from the page', async ({request}) => {
    expect((await request.post('/api/listEntries')).status()).toBe(403);
  });
});

test.describe('system interface', () => {
  test('selects an item of a submenu', async ({app, page}) => {
    await app.chooseMenuItem('Options', 'Language', 'JSON');
    await expectEvent(page, 'Select', {id: 'json'});
  });

  test('resolves a prompt to its text', async ({app, page}) => {
    const result = page.evaluate(() =>
      harness.platform.dialogs.prompt({title: 'Name'}),
    );
    await app.answerPrompt('a.txt');
    expect(await result).toBe('a.txt');
  });

  test('returns the cursor to the text after a prompt', async ({app, page}) => {
    await loadText(page, 'ab');
    await app.selectRange(1);
    const result = page.evaluate(() =>
      harness.platform.dialogs.prompt({title: 'Name'}),
    );
    await app.answerPrompt('a.txt');
    await result;
    await page.keyboard.type('x');
    await app.expectText('axb');
  });

  test('gives a second device its own controls', async ({app, startDevice}) => {
    await app.setControls({isOffline: true});
    const {page, url} = await startDevice();
    await page.goto(`${url}/controls`);
    await expect(page.getByRole('switch', {name: 'Offline'})).not.toBeChecked();
  });

  test('answers to Alt for a shortcut that the browser keeps', async ({
    app,
    page,
  }) => {
    await page.evaluate(() => {
      const {menuBar} = harness.platform;
      const shortcut = {key: 'w', modifiers: ['command']};
      menuBar.setMenus([{id: 'file', sections: [[{id: 'close', shortcut}]]}]);
      menuBar.setEnabledCommands(['close']);
      menuBar.onCommand(id => harness.recordEvent('MenuCommand', {id}));
    });
    await app.editor.press('Alt+w');
    await expectEvent(page, 'MenuCommand', {id: 'close'});
  });

  test('uploads an offline write when /controls reconnects', async ({
    app,
    page,
    context,
    cloud,
  }) => {
    await app.setControls({isOffline: true});
    await page.evaluate(() => harness.platform.cloudStore.set('a', '1'));
    const controlsPage = await context.newPage();
    await controlsPage.goto('/controls');
    expect(cloud.getValues()).toEqual({});
    await controlsPage.getByRole('switch', {name: 'Offline'}).uncheck();
    await expect.poll(cloud.getValues).toEqual({a: '1'});
  });
});
