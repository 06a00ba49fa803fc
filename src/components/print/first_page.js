import {getTabStopDistance} from '../../text/indent';

/** More than a row of any paper holds. */
const MAX_ROW_LENGTH = 160;

function expandTabs(line, tabWidth) {
  return line
    .split('\t')
    .reduce(
      (head, part) =>
        head + ' '.repeat(getTabStopDistance(head, tabWidth)) + part,
    );
}

/** Returns enough of `text` to fill `rowCount` rows, with spaces for its tabs. */
export function getFirstPageText({text, tabWidth}, rowCount) {
  return text
    .slice(0, rowCount * MAX_ROW_LENGTH)
    .split('\n', rowCount)
    .map(line => expandTabs(line, tabWidth))
    .join('\n');
}
