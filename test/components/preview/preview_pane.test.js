import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {StoresContext} from '../../../src/components/context';
import {PreviewPane} from '../../../src/components/preview/preview_pane';
import {ThemeProvider} from '../../../src/components/theme_provider';
import {advanceTime, launchWithFile} from '../../support/stores';

async function renderPreview(text, tabFields) {
  const app = await launchWithFile(text, 'a.md');
  // The HTML renderer warns of rapid updates while the clock is near 0.
  await advanceTime(1000);
  app.tab.update({previewOpen: true, ...tabFields});
  render(
    <StoresContext value={app}>
      <ThemeProvider>
        <PreviewPane tab={app.tab} />
      </ThemeProvider>
    </StoresContext>,
  );
  fireEvent(screen.getByLabelText('Markdown preview'), 'layout', {
    nativeEvent: {layout: {width: 400, height: 900}},
  });
  await act(() => advanceTime(100));
  return app;
}

test.each([
  ['a heading', '# word'],
  ['a nested list', '1. a\n   - word'],
  ['a task', '- [x] word'],
  ['a quote', '> word'],
  ['inline code', 'a `word`'],
  ['a fence', '```\nword\n```'],
  ['a plain cell', 'a|b\n-|-\nword|c'],
  ['a formatted cell', 'a|b\n-|-\n*word*|c'],
  ['an image', '![word](a.png)'],
  ['an inline image', 'a ![word](a.png)'],
])('shows the text of %s', async (_, text) => {
  await renderPreview(text);
  expect(screen.getByText('word')).toBeOnTheScreen();
});

test('opens a link in a table cell', async () => {
  const {platform} = await renderPreview('[word](mailto:a@a.example)|b\n-|-');
  fireEvent.press(screen.getByText('word'));
  expect(platform.calls.openUrl).toEqual([['mailto:a@a.example']]);
});

test('offers to close the preview of a file over 5 MB', async () => {
  const {tab} = await renderPreview('a', {savedByteCount: 6 * 1024 * 1024});
  fireEvent.press(screen.getByRole('button', {name: 'Close preview'}));
  expect(tab.previewOpen).toBe(false);
});
