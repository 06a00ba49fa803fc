import {
  advanceTime,
  launchWithFile,
  openFile,
  selectText,
  typeText,
} from '../support/stores';

const LONG_TEXT = 'text\n\n'.repeat(500);

async function launchWithPreview(text) {
  const app = await launchWithFile(text, 'a.md');
  app.tab.update({previewOpen: true});
  return app;
}

function getTexts({preview}) {
  return preview.outline.blocks.map(block => block.text);
}

/** Makes each window of a parse use up a slice. */
function mockSlowClock() {
  let time = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('opening and closing', () => {
  test('parses a short document at once', async () => {
    expect(getTexts(await launchWithPreview('# a'))).toEqual(['# a']);
  });

  test('parses a long document in slices', async () => {
    const {preview, tab} = await launchWithFile(LONG_TEXT, 'a.md');
    mockSlowClock();
    tab.update({previewOpen: true});
    expect(preview.outline).toBeNull();
    await advanceTime(100);
    expect(preview.outline.blocks).toHaveLength(500);
  });

  test.each([
    ['closed', {previewOpen: false}],
    ['not Markdown', {language: 'plain'}],
    ['over 5 MB', {savedByteCount: 6 * 1024 * 1024}],
  ])('holds nothing once the tab is %s', async (_, fields) => {
    const {preview, tab} = await launchWithPreview('a');
    tab.update(fields);
    expect(preview).toMatchObject({tab: null, outline: null});
  });

  test('stops listening to a tab whose preview closes', async () => {
    const {tab} = await launchWithFile('a', 'a.md');
    const listenerCount = tab.changes.listeners.size;
    tab.update({previewOpen: true});
    tab.update({previewOpen: false});
    expect(tab.changes.listeners.size).toBe(listenerCount);
  });

  test('abandons a parse when the preview closes', async () => {
    const {preview, tab} = await launchWithFile(LONG_TEXT, 'a.md');
    mockSlowClock();
    tab.update({previewOpen: true});
    tab.update({previewOpen: false});
    await advanceTime(100);
    expect(preview.outline).toBeNull();
  });

  test('follows the active tab', async () => {
    const app = await launchWithPreview('a');
    (await openFile(app, 'b.md', 'b')).update({previewOpen: true});
    app.workspace.activateTab(app.tab);
    expect(getTexts(app)).toEqual(['a']);
  });
});

describe('typing', () => {
  test('updates 300 ms after the last keystroke', async () => {
    const app = await launchWithPreview('');
    await typeText(app, 'a');
    await advanceTime(200);
    await typeText(app, 'b');
    await advanceTime(299);
    expect(getTexts(app)).toEqual(['']);
    await advanceTime(1);
    expect(getTexts(app)).toEqual(['ab']);
  });

  test('shows distant edits in one update', async () => {
    const app = await launchWithPreview(LONG_TEXT);
    await typeText(app, 'a');
    await selectText(app, LONG_TEXT.length + 1);
    await typeText(app, 'b');
    await advanceTime(300);
    expect(getTexts(app).join('\n')).toBe(`a${LONG_TEXT}b`);
  });

  test('shows an edit made during a parse', async () => {
    const app = await launchWithFile(LONG_TEXT, 'a.md');
    mockSlowClock();
    app.tab.update({previewOpen: true});
    await typeText(app, 'a');
    await advanceTime(400);
    expect(getTexts(app)[0]).toBe('atext\n');
  });
});

describe('the scroll target', () => {
  test('starts at the first visible line of the editor', async () => {
    const {preview, tab} = await launchWithFile(LONG_TEXT, 'a.md');
    tab.update({firstVisibleOffset: 60, previewOpen: true});
    expect(preview.scrollTarget).toEqual({index: 10, fraction: 0});
  });

  test('follows the editor', async () => {
    const {preview, tab} = await launchWithPreview(LONG_TEXT);
    tab.update({firstVisibleOffset: 63});
    expect(preview.scrollTarget).toEqual({index: 10, fraction: 0.5});
  });

  test('stays as it is after an edit that does not scroll', async () => {
    const app = await launchWithPreview(LONG_TEXT);
    const {scrollTarget} = app.preview;
    await typeText(app, 'a');
    await advanceTime(300);
    expect(app.preview.scrollTarget).toBe(scrollTarget);
  });

  test('waits for the outline of the current text', async () => {
    const app = await launchWithPreview(LONG_TEXT);
    await typeText(app, 'a\n\n');
    app.tab.update({firstVisibleOffset: 3});
    expect(app.preview.scrollTarget.index).toBe(0);
    await advanceTime(300);
    expect(app.preview.scrollTarget.index).toBe(1);
  });
});

describe('links', () => {
  test.each(['http://a.example', 'HTTPS://a.example', 'mailto:a@a.example'])(
    'opens %s',
    async url => {
      const {preview, platform} = await launchWithPreview('');
      await preview.openLink(url);
      expect(platform.calls.openUrl).toEqual([[url]]);
    },
  );

  test.each([
    'b.md',
    '#a',
    '//a.example',
    'file:///a',
    'tel:1',
    'data:,http://',
  ])('does not open %s', async url => {
    const {preview, platform} = await launchWithPreview('');
    await preview.openLink(url);
    expect(platform.calls.openUrl).toEqual([]);
  });

  test('says when the system cannot open a link', async () => {
    const {preview, platform, toast} = await launchWithPreview('');
    platform.openUrl = () => Promise.reject(new Error('no application'));
    await preview.openLink('mailto:a@a.example');
    expect(toast.current.message).toBe("Couldn't open this link");
  });
});
