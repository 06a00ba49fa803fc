const PAGE_MARGIN = 54;
const A4_PAPER = {pageWidth: 595, pageHeight: 842};
const LETTER_PAPER = {pageWidth: 612, pageHeight: 792};
/** The regions whose default paper is US Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(
  ' ',
);

function createPrintJob(job) {
  return {
    ...job,
    // A module's strings end at a NUL, and empty text would have no page.
    text: job.text.replaceAll('\0', '\uFFFD') || ' ',
    margin: PAGE_MARGIN,
  };
}

export function createPrinter(printModule) {
  return {
    async getPageLayout(job) {
      const regionCode = await printModule.getRegionCode();
      const paper = LETTER_REGION_CODES.includes(regionCode)
        ? LETTER_PAPER
        : A4_PAPER;
      const pageCount = await printModule.countPages(
        createPrintJob(job),
        paper.pageWidth,
        paper.pageHeight,
      );
      return {...paper, pageCount: Math.max(pageCount, 1), margin: PAGE_MARGIN};
    },

    print(job, anchor) {
      return printModule.printJob(createPrintJob(job), anchor ?? {});
    },
  };
}
