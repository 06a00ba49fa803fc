/*
 * A rule rewrites each line on its own. The result, the preview and the
 * cursor's new column all derive from it, so they cannot disagree.
 *
 * - `matches(line)` tells whether the line changes. A form calls it on every
 *   line for each keystroke, so it must be cheap.
 * - `getEdits(line, {matchIndex, matchCount, maxEditCount})` returns the edits
 *   of a matching line, in ascending order. It may stop at `maxEditCount`.
 * - `rewriteAll(lines)` is optional: a faster way to the whole result.
 */
import {createRow, MAX_ROW_EDIT_COUNT, PREVIEW_ROW_COUNT} from './preview';

function findMatchingIndexes(lines, {matches}) {
  const lineIndexes = [];
  for (let index = 0; index < lines.length; index++) {
    if (matches(lines[index])) {
      lineIndexes.push(index);
    }
  }
  return lineIndexes;
}

function applyEdits(line, edits) {
  let result = '';
  let offset = 0;
  for (let index = 0; index < edits.length; index++) {
    const {start, end, text} = edits[index];
    result += line.slice(offset, start) + text;
    offset = end;
  }
  return result + line.slice(offset);
}

/** An insertion at `column` goes before the cursor, unless it has `isAfterCursor`. */
function mapColumn(column, edits) {
  return edits
    .filter(edit => edit.start <= column && !edit.isAfterCursor)
    .filter(edit => edit.start < column || edit.end === column)
    .reduce(
      (result, {start, end, text}) =>
        result + text.length - (Math.min(end, column) - start),
      column,
    );
}

/** Returns `{lineIndexes, getEdits(matchIndex)}` for the lines that `rule` changes. */
function matchRule(rule, lines, maxEditCount) {
  const lineIndexes = findMatchingIndexes(lines, rule);
  const matchCount = lineIndexes.length;
  const getEdits = matchIndex =>
    rule.getEdits(lines[lineIndexes[matchIndex]], {
      matchIndex,
      matchCount,
      maxEditCount,
    });
  return {lineIndexes, getEdits};
}

function applyRule(rule, lines) {
  const {lineIndexes, getEdits} = matchRule(rule, lines, Infinity);
  const rewriteMatches = () => {
    const newLines = lines.slice();
    lineIndexes.forEach((lineIndex, matchIndex) => {
      newLines[lineIndex] = applyEdits(lines[lineIndex], getEdits(matchIndex));
    });
    return newLines.join('\n');
  };
  return {
    text: rule.rewriteAll ? rule.rewriteAll(lines) : rewriteMatches(),
    count: lineIndexes.length,
    mapColumn: (lineIndex, column) => {
      const matchIndex = lineIndexes.indexOf(lineIndex);
      return mapColumn(column, matchIndex === -1 ? [] : getEdits(matchIndex));
    },
  };
}

function previewRule(rule, lines) {
  const {lineIndexes, getEdits} = matchRule(rule, lines, MAX_ROW_EDIT_COUNT);
  return {
    count: lineIndexes.length,
    totalRowCount: lineIndexes.length,
    rows: lineIndexes
      .slice(0, PREVIEW_ROW_COUNT)
      .map((lineIndex, matchIndex) =>
        createRow(lineIndex, lines[lineIndex], getEdits(matchIndex)),
      ),
  };
}

/** Returns the members of a tool that applies the rule `createRule(values)`. */
export function defineLineRule(createRule) {
  return {
    scope: 'lines',
    transform: ({lines}, values) => applyRule(createRule(values), lines),
    preview: ({lines}, values) => previewRule(createRule(values), lines),
  };
}
