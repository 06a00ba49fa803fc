const {getCenter, pressPointer} = require('./support/pointer');
const {test, expect} = require('./support/fixtures');

/** One digit of the default gutter font is 7.2 points wide. */
const DIGIT_WIDTH_RANGE = [7, 8];

const getGutter = app => app.page.getByTestId('gutter');
const getNumber = (app, number) =>
  getGutter(app).getByText(String(number), {exact: true});
const getGutterWidth = async app => (await getGutter(app).boundingBox()).width;

function createLines(lineCount, createLine = number => `L${number}`) {
  return Array.from({length: lineCount}, (_, index) =>
    createLine(index + 1),
  ).join('\n');
}

async function goToLine(app, input) {
  await app.page.getByRole('button', {name: /^Line \d+, column/}).click();
  await app.answerPrompt(String(input));
  await expect(app.editor).toBeFocused();
}

/**
 * Runs in the page. Returns `{number, baselineError, isClipped}` for each
 * number on screen, measured against the text line that starts with `L<number>`.
 */
function measureNumbers() {
  // An empty inline block stands on the baseline.
  const measureAscent = ({fontSize, fontFamily}) => {
    const row = document.createElement('div');
    row.style.font = `${fontSize} ${fontFamily}`;
    row.innerHTML = '<span>x</span><span style="display: inline-block"></span>';
    document.getElementById('root').append(row);
    const [top, baseline] = [...row.children].map(
      child => child.getBoundingClientRect().top,
    );
    row.remove();
    return baseline - top;
  };
  const measureStart = (node, length) => {
    const range = document.createRange();
    range.setStart(node, 0);
    range.setEnd(node, length);
    const [rectangle, ...wrappedRows] = range.getClientRects();
    const baseline =
      rectangle.top + measureAscent(getComputedStyle(node.parentElement));
    return {baseline, left: rectangle.left, isWrapped: wrappedRows.length > 0};
  };
  const getTextNodes = root => {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const nodes = [];
    while (walker.nextNode()) {
      nodes.push(walker.currentNode);
    }
    return nodes;
  };
  const gutter = document.querySelector('[data-testid="gutter"]');
  const bounds = gutter.getBoundingClientRect();
  const lines = getTextNodes(document.querySelector('[aria-label="Editor"]'));
  return getTextNodes(gutter)
    .map(node => ({number: node.data, ...measureStart(node, node.length)}))
    .filter(({baseline}) => baseline > bounds.top && baseline < bounds.bottom)
    .map(({number, baseline, left, isWrapped}) => {
      const line = lines.find(node =>
        new RegExp(`^L${number}\\b`).test(node.data),
      );
      return {
        number,
        baselineError: line
          ? Math.abs(baseline - measureStart(line, 1).baseline)
          : Infinity,
        isClipped: isWrapped || left < bounds.left,
      };
    });
}

async function expectAlignedNumbers(app, visibleNumber) {
  await expect(async () => {
    const numbers = await app.page.evaluate(measureNumbers);
    expect(numbers.map(({number}) => number)).toContain(String(visibleNumber));
    expect(
      numbers.filter(
        ({baselineError, isClipped}) => baselineError > 0.7 || isClipped,
      ),
    ).toEqual([]);
  }).toPass({timeout: 10000});
}

for (const lineCount of [99, 999, 9999]) {
  const suffix = lineCount === 99 ? ' (acceptance check 10)' : '';
  test(`widens by one digit after ${lineCount} lines, and narrows on undo${suffix}`, async ({
    app,
    page,
  }) => {
    await app.openText('a.txt', createLines(lineCount));
    const width = await getGutterWidth(app);
    await goToLine(app, `${lineCount}:99`);
    await page.keyboard.type(`\nL${lineCount + 1}`);
    await expectAlignedNumbers(app, lineCount + 1);
    expect(DIGIT_WIDTH_RANGE).toContain((await getGutterWidth(app)) - width);
    await page.keyboard.press('Control+z');
    await expect.poll(() => getGutterWidth(app)).toBe(width);
  });
}

test('widens to four digits when the file grows on disk', async ({
  app,
  drive,
}) => {
  await app.openText('a.txt', createLines(99));
  const width = await getGutterWidth(app);
  drive.writeFile('a.txt', createLines(1000));
  await expect.poll(() => getGutterWidth(app)).toBe(width + 14);
});

test('has five digits in the first frame that shows 40,000 lines', async ({
  app,
  page,
}) => {
  await app.openText('a.txt', 'a');
  const width = await getGutterWidth(app);
  const firstWidth = page.evaluate(
    () =>
      new Promise(function checkFrame(resolve) {
        if (
          document
            .querySelector('[aria-label="Editor"]')
            .textContent.startsWith('L1')
        ) {
          resolve(document.querySelector('[data-testid="gutter"]').offsetWidth);
        } else {
          requestAnimationFrame(() => checkFrame(resolve));
        }
      }),
  );
  await app.openText('b.txt', createLines(40000));
  expect(await firstWidth).toBe(width + 21);
});

test('keeps numbers beside lines that wrap because line 100 widens the gutter', async ({
  app,
  page,
}) => {
  // One of these lengths exactly fills the narrower gutter's row, at either size.
  const text = createLines(99, number =>
    `L${number} `.padEnd(number < 8 ? 35 + number : 122 + number, 'x'),
  );
  await app.openText('a.txt', text);
  await app.selectRange(text.length);
  await page.keyboard.press('Enter');
  await goToLine(app, 1);
  await expectAlignedNumbers(app, 1);
});

test('keeps the cursor in position on screen when the gutter widens', async ({
  app,
  page,
}) => {
  await app.openText(
    'a.txt',
    createLines(99, number => `L${number} `.padEnd(30 + number * 2, 'x')),
  );
  await goToLine(app, 60);
  const getBandTop = async () =>
    (await page.getByTestId('current-line').boundingBox()).y;
  await expectAlignedNumbers(app, 60);
  const top = await getBandTop();
  await page.keyboard.press('Enter');
  await expect(app.getButton('Line 61, column 1')).toBeVisible();
  await expect
    .poll(async () => Math.abs((await getBandTop()) - top))
    .toBeLessThanOrEqual(22);
});

test('aligns numbers with wrapped lines at the top, middle and end of 100,000', async ({
  app,
  drive,
}) => {
  const filler = ' wrap'.repeat(36);
  drive.writeFile(
    'a.txt',
    createLines(
      100000,
      number => `L${number}${number % 5 === 1 ? filler : ''}`,
    ),
  );
  await app.openFiles('a.txt');
  await expectAlignedNumbers(app, 1);
  for (const number of [50000, 100000]) {
    await goToLine(app, number);
    await expectAlignedNumbers(app, number);
  }
});

test('follows scrolling', async ({app, page}) => {
  await app.openText('a.txt', createLines(500));
  await app.editor.hover({position: {x: 100, y: 100}});
  await page.mouse.wheel(0, 2200);
  await expectAlignedNumbers(app, 110);
});

for (const fontName of [
  'JetBrains Mono',
  'IBM Plex Mono',
  'Inter',
  'Literata',
]) {
  test(`aligns numbers with ${fontName} at the smallest and the largest size`, async ({
    app,
    page,
  }) => {
    await app.openText('a.txt', createLines(100));
    await app.getButton('Settings').click();
    await page.getByRole('button', {name: /^Font\b(?! size)/}).click();
    await page.getByRole('radio', {name: fontName}).click();
    await page.keyboard.press('Escape');
    await goToLine(app, 100);
    for (const [key, count] of [
      ['Control+-', 4],
      ['Control+=', 22],
    ]) {
      for (let index = 0; index < count; index++) {
        await page.keyboard.press(key);
      }
      await expectAlignedNumbers(app, 100);
    }
  });
}

test('numbers an empty document and the line after a final newline', async ({
  app,
  page,
}) => {
  await app.getButton('New file').click();
  await expect(getGutter(app)).toHaveText('1');
  await app.typeText('a');
  await page.keyboard.press('Enter');
  await expect(getGutter(app)).toHaveText('12');
});

test('selects a tapped line without raising the keyboard', async ({
  app,
  page,
}) => {
  await app.openText('a.txt', createLines(5));
  await (
    await pressPointer(page, await getCenter(getNumber(app, 2)))
  ).release();
  await app.expectSelection(3, 6);
  await expect(app.editor).not.toBeFocused();
});

test('selects the lines of a drag', async ({app, page}) => {
  await app.openText('a.txt', createLines(5));
  const pointer = await pressPointer(page, await getCenter(getNumber(app, 2)));
  await pointer.moveTo(await getCenter(getNumber(app, 4)));
  await pointer.release();
  await app.expectSelection(3, 12);
  await expect(page.getByText('3 lines selected')).toBeVisible();
});

test('scrolls while a drag is held at the lower edge', async ({app, page}) => {
  const text = createLines(90);
  await app.openText('a.txt', text);
  const {x, y, height} = await getGutter(app).boundingBox();
  const pointer = await pressPointer(page, await getCenter(getNumber(app, 2)));
  await pointer.moveTo({x: x + 20, y: y + height - 4});
  await app.expectSelection(3, text.length);
});

test('extends the selection with a Shift-click', async ({app, page}) => {
  await app.openText('a.txt', createLines(5));
  for (const number of [2, 4]) {
    const {x, y} = await getCenter(getNumber(app, number));
    await page.mouse.click(x, y);
    await page.keyboard.down('Shift');
  }
  await app.expectSelection(3, 12);
});

test('is hidden from VoiceOver', async ({app}) => {
  await app.openText('a.txt', 'a');
  await expect(getGutter(app)).toHaveAttribute('aria-hidden', 'true');
});
