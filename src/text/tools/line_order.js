import {createPlainRows, PREVIEW_ROW_COUNT} from './preview';

function createComparator({order}) {
  const {compare} = new Intl.Collator(undefined, {sensitivity: 'accent'});
  return order === 'descending'
    ? (first, second) => compare(second, first)
    : compare;
}

/** Returns the first `count` lines of the stable sort, in linear time. */
function selectFirstLines(lines, count, compare) {
  const firstLines = [];
  lines.forEach(line => {
    if (firstLines.length < count || compare(line, firstLines[count - 1]) < 0) {
      const index = firstLines.findIndex(other => compare(line, other) < 0);
      firstLines.splice(index === -1 ? firstLines.length : index, 0, line);
      firstLines.length = Math.min(firstLines.length, count);
    }
  });
  return firstLines;
}

export function sortLines({lines}, values) {
  const sortedLines = lines.slice().sort(createComparator(values));
  return {text: sortedLines.join('\n'), count: lines.length};
}

export function previewSort({lines}, values) {
  const compare = createComparator(values);
  const isSorted = lines.every(
    (line, index) => index === 0 || compare(lines[index - 1], line) <= 0,
  );
  const firstLines = isSorted
    ? lines
    : selectFirstLines(lines, PREVIEW_ROW_COUNT, compare);
  return {
    count: isSorted ? 0 : lines.length,
    totalRowCount: lines.length,
    rows: createPlainRows(firstLines),
  };
}

export function reverseLines({lines}) {
  return {text: lines.slice().reverse().join('\n'), count: lines.length};
}
