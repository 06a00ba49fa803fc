const {getCenter, pressPointer} = require('./support/pointer');
const {test, expect} = require('./support/fixtures');

const THIRTY_NAMES = Array.from(
  {length: 30},
  (_, index) => `${index + 10}.txt`,
);

const getTab = (app, name) => app.page.getByRole('tab', {name, exact: true});

async function openTabs(app, names) {
  names.forEach(name => app.drive.writeFile(name, name));
  await app.openFiles(...names);
  await app.expectText(names.at(-1));
  await expect(app.page.getByRole('tab').last()).toBeInViewport({ratio: 1});
  await app.page.getByRole('tab').last().click();
}

async function liftTab(app, name) {
  const start = await getCenter(getTab(app, name));
  const pointer = await pressPointer(app.page, start);
  await pointer.waitForLongPress();
  return {pointer, y: start.y};
}

test('keeps a dragged order across a relaunch (acceptance check 2)', async ({
  app,
  page,
}) => {
  await openTabs(app, ['A', 'B', 'C']);
  const {pointer} = await liftTab(app, 'C');
  await pointer.moveTo(await getCenter(getTab(app, 'A')));
  await pointer.release();
  await expect(page.getByRole('tab')).toHaveText(['C', 'A', 'B']);
  await app.relaunch();
  await expect(page.getByRole('tab')).toHaveText(['C', 'A', 'B']);
});

test('slides a neighbour aside during a drag', async ({app}) => {
  await openTabs(app, ['A', 'B']);
  const target = await getCenter(getTab(app, 'A'));
  const {pointer} = await liftTab(app, 'B');
  await pointer.moveTo(target);
  await expect
    .poll(async () => (await getCenter(getTab(app, 'A'))).x)
    .toBeGreaterThan(target.x + 40);
});

test('scrolls while a tab is held at the edge', async ({app, page}) => {
  await openTabs(app, THIRTY_NAMES);
  const {pointer, y} = await liftTab(app, '39.txt');
  await pointer.moveTo({x: 12, y});
  await expect(getTab(app, '10.txt')).toBeInViewport({timeout: 30000});
  await pointer.release();
  await expect(page.getByRole('tab').last()).toHaveText('38.txt');
});

test('keeps the active one of 30 tabs in view', async ({app, page}) => {
  await openTabs(app, THIRTY_NAMES);
  await page.keyboard.press('Control+1');
  await expect(getTab(app, '10.txt')).toBeInViewport({ratio: 1});
});

test('shows the directories of two files of one name', async ({app, page}) => {
  await openTabs(app, ['On My Device/One/a.txt', 'On My Device/Two/a.txt']);
  await expect(page.getByRole('tab')).toHaveText(['a.txtOne', 'a.txtTwo']);
});

test("keeps each tab's selection", async ({app}) => {
  await openTabs(app, ['one.txt', 'two.txt']);
  await app.selectRange(1, 3);
  await getTab(app, 'one.txt').click();
  await app.expectText('one.txt');
  await getTab(app, 'two.txt').click();
  await app.expectSelection(1, 3);
});

test('outlines the tab that is being dragged', async ({app}) => {
  await openTabs(app, ['A', 'B']);
  await liftTab(app, 'B');
  await expect(getTab(app, 'B').locator('../..')).not.toHaveCSS(
    'box-shadow',
    'none',
  );
});

test('starts at the active tab without scrolling past the others', async ({
  app,
  page,
}) => {
  await openTabs(app, THIRTY_NAMES);
  await page.addInitScript(() => {
    window.tabOffsets = new Set();
    const recordOffset = ({target}) =>
      target.querySelector?.('[role=tablist]') &&
      window.tabOffsets.add(target.scrollLeft);
    document.addEventListener('scroll', recordOffset, {capture: true});
  });
  await app.relaunch();
  await expect(getTab(app, '39.txt')).toBeInViewport({ratio: 1});
  expect(await page.evaluate(() => window.tabOffsets.size)).toBe(1);
});
