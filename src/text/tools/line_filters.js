/** A line of whitespace counts as empty, as it looks empty. */
export function isBlankLine(line) {
  return line.trim() === '';
}

function createResult(lines, keptLines) {
  return {
    text: keptLines.join('\n'),
    count: lines.length - keptLines.length,
    removesAllLines: keptLines.length === 0,
  };
}

export function removeDuplicateLines({lines}) {
  return createResult(lines, Array.from(new Set(lines)));
}

export function removeEmptyLines({lines}) {
  return createResult(
    lines,
    lines.filter(line => !isBlankLine(line)),
  );
}
