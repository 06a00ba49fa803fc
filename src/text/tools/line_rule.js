/*
 * A rule rewrites each line on its own. The result, the preview and the
 * cursor's new column all derive from it, so they cannot disagree.
 *
 * - `matches(line)` tells whether the line changes. A form calls it on every
 *   line for each keystroke, so it must be cheap. It is null if all change.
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

/** Returns the lines that `rule` changes, by their index among the matches. */
function findMatches(rule, lines, maxEditCount) {
  const lineIndexes = rule.matches && findMatchingIndexes(lines, rule);
  const matchCount = (lineIndexes ?? lines).length;
  return {
    matchCount,
    getLineIndex: matchIndex => lineIndexes?.[matchIndex] ?? matchIndex,
    getMatchIndex: lineIndex => lineIndexes?.indexOf(lineIndex) ?? lineIndex,
    getEdits: (line, matchIndex) =>
      rule.getEdits(line, {matchIndex, matchCount, maxEditCount}),
  };
}

function rewriteMatches(lines, {matchCount, getLineIndex, getEdits}) {
  const newLines = lines.slice();
  for (let matchIndex = 0; matchIndex < matchCount; matchIndex++) {
    const lineIndex = getLineIndex(matchIndex);
    const line = lines[lineIndex];
    newLines[lineIndex] = applyEdits(line, getEdits(line, matchIndex));
  }
  return newLines.join('\n');
}

function applyRule(rule, lines) {
  const matches = findMatches(rule, lines, Infinity);
  return {
    text: rule.rewriteAll?.(lines) ?? rewriteMatches(lines, matches),
    count: matches.matchCount,
    mapColumn: (lineIndex, column) => {
      const matchIndex = matches.getMatchIndex(lineIndex);
      return matchIndex === -1 || lineIndex >= lines.length
        ? column
        : mapColumn(column, matches.getEdits(lines[lineIndex], matchIndex));
    },
  };
}

function previewRule(rule, lines) {
  const {matchCount, getLineIndex, getEdits} = findMatches(
    rule,
    lines,
    MAX_ROW_EDIT_COUNT,
  );
  const rowCount = Math.min(matchCount, PREVIEW_ROW_COUNT);
  const rows = Array.from({length: rowCount}, (_, matchIndex) => {
    const lineIndex = getLineIndex(matchIndex);
    const line = lines[lineIndex];
    return createRow(lineIndex, line, getEdits(line, matchIndex));
  });
  return {count: matchCount, totalRowCount: matchCount, rows};
}

/** Returns the members of a tool that applies the rule `createRule(values)`. */
export function defineLineRule(createRule) {
  return {
    scope: 'lines',
    transform: ({lines}, values) => applyRule(createRule(values), lines),
    preview: ({lines}, values) => previewRule(createRule(values), lines),
  };
}
