import {createPrinter} from '../../src/api/printer';

test.each([
  ['US', 612],
  ['PT', 595],
  [undefined, 595],
])('counts pages in region %s at %i points wide', async (regionCode, width) => {
  const printer = createPrinter({
    getRegionCode: async () => regionCode,
    countPages: async () => 3,
  });
  expect(await printer.getPageLayout({text: 'a'})).toMatchObject({
    pageCount: 3,
    pageWidth: width,
  });
});

test.each([
  ['a\0b', 'a\uFFFDb'],
  ['', ' '],
])('prints %j as %j', (text, expected) => {
  const printJob = jest.fn();
  createPrinter({printJob}).print({text}, null);
  expect(printJob.mock.calls[0][0].text).toBe(expected);
});
