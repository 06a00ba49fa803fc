/** A4, in points. */
export const PAGE = {pageWidth: 595, pageHeight: 842, margin: 54};
export const LINE_HEIGHT_RATIO = 1.3;

/** Wraps `line` after a space where it can, and within a word otherwise. */
function wrapLine(line, columnCount, rows) {
  let start = 0;
  while (line.length - start > columnCount) {
    const row = line.slice(start, start + columnCount);
    const length = row.lastIndexOf(' ') + 1 || columnCount;
    rows.push(row.slice(0, length));
    start += length;
  }
  rows.push(line.slice(start));
}

/** Returns the text of each page, for glyphs `characterWidth` points wide. */
export function paginateText(job, characterWidth) {
  const width = PAGE.pageWidth - 2 * PAGE.margin;
  const height = PAGE.pageHeight - 2 * PAGE.margin;
  const columnCount = Math.floor(width / characterWidth);
  const rowCount = Math.floor(height / (job.fontSize * LINE_HEIGHT_RATIO));

  const rows = [];
  const text = job.text.replaceAll('\t', ' '.repeat(job.tabWidth));
  for (const line of text.replace(/\n$/, '').split('\n')) {
    wrapLine(line, columnCount, rows);
  }
  return Array.from({length: Math.ceil(rows.length / rowCount)}, (_, index) =>
    rows.slice(index * rowCount, (index + 1) * rowCount).join('\n'),
  );
}
