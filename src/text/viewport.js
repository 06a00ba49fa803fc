/**
 * Groups the text view's visual rows into lines. Each of `lines` is
 * `{lineIndex, top, bottom, baseline}` in content coordinates. `baseline` is
 * null for a line whose first row lies above the reported rows.
 */
export function createViewport(document, {fragments, endOffset}) {
  const startOffset = fragments[0]?.offset ?? 0;
  // `text` is shifted by one, so an index into it names the preceding character.
  const text =
    startOffset === 0
      ? `\n${document.slice(0, endOffset)}`
      : document.slice(startOffset - 1, endOffset);
  const lines = [];
  let lineIndex = document.getLineIndex(startOffset);
  let line = null;
  for (const {offset, top, height, baseline} of fragments) {
    const startsLine = text[offset - startOffset] === '\n';
    if (startsLine || line === null) {
      line = {
        lineIndex: lineIndex++,
        top,
        bottom: top + height,
        baseline: startsLine ? top + baseline : null,
      };
      lines.push(line);
    } else {
      line.bottom = top + height;
    }
  }
  return {document, startOffset, endOffset, lines};
}

/** Returns the index of the line at content coordinate `y`, or of the nearest one. */
export function findLineIndexAt({lines}, y) {
  const line = lines.find(({bottom}) => y < bottom) ?? lines[lines.length - 1];
  return line.lineIndex;
}

/** Compares the `lines` of two viewports. */
export function isSameLayout(first, second) {
  return (
    first.length === second.length &&
    first.every(({lineIndex, top, bottom, baseline}, index) => {
      const other = second[index];
      return (
        lineIndex === other.lineIndex &&
        top === other.top &&
        bottom === other.bottom &&
        baseline === other.baseline
      );
    })
  );
}
