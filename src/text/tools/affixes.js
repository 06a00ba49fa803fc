import {getIndentation} from '../indent';
import {isBlankLine} from './line_filters';

const MIN_PADDED_DIGIT_COUNT = 2;

function formatLineNumber({startNumber, padsNumbers}, matchIndex, matchCount) {
  const start = Number(startNumber);
  const digitCount = padsNumbers
    ? Math.max(String(start + matchCount - 1).length, MIN_PADDED_DIGIT_COUNT)
    : 0;
  return `${String(start + matchIndex).padStart(digitCount, '0')}. `;
}

function createAdditionRule(values) {
  const {prefix, suffix, skipsEmptyLines, keepsIndentation, numbersLines} =
    values;
  const isUniform = !skipsEmptyLines && !keepsIndentation && !numbersLines;
  return {
    matches: skipsEmptyLines ? line => !isBlankLine(line) : null,
    getEdits: (line, {matchIndex, matchCount}) => {
      const start = keepsIndentation ? getIndentation(line).length : 0;
      const number = numbersLines
        ? formatLineNumber(values, matchIndex, matchCount)
        : '';
      const end = line.length;
      return [
        {start, end: start, text: number + prefix},
        {start: end, end, text: suffix, isAfterCursor: true},
      ];
    },
    rewriteAll: isUniform
      ? lines => prefix + lines.join(`${suffix}\n${prefix}`) + suffix
      : null,
  };
}

/**
 * Returns a function that gives the `{start, end}` of a line's number and
 * prefix, or null if it has neither.
 *
 * Behind kept indentation, the leading whitespace of a prefix is
 * indistinguishable from the indentation. It is taken from the indentation's
 * end, which is where addition puts it.
 */
function createPrefixFinder({prefix, keepsIndentation, numbersLines}) {
  const overlapLength = getIndentation(prefix).length;
  const numberPattern = /\d+\. /y;
  return line => {
    const indentationEnd = keepsIndentation ? getIndentation(line).length : 0;
    numberPattern.lastIndex = indentationEnd;
    if (numbersLines && numberPattern.test(line)) {
      const numberEnd = numberPattern.lastIndex;
      const length = line.startsWith(prefix, numberEnd) ? prefix.length : 0;
      return {start: indentationEnd, end: numberEnd + length};
    }
    const start =
      indentationEnd > overlapLength ? indentationEnd - overlapLength : 0;
    return prefix !== '' && line.startsWith(prefix, start)
      ? {start, end: start + prefix.length}
      : null;
  };
}

function createRemovalRule(values) {
  const {suffix, skipsEmptyLines} = values;
  const findPrefix = createPrefixFinder(values);
  return {
    matches: line =>
      ((suffix !== '' && line.endsWith(suffix)) || findPrefix(line) !== null) &&
      !(skipsEmptyLines && isBlankLine(line)),
    getEdits: line => {
      // The suffix goes first, so that no character counts as both affixes.
      const end = line.length - (line.endsWith(suffix) ? suffix.length : 0);
      const suffixEdit = {start: end, end: line.length, text: ''};
      const range = findPrefix(line.slice(0, end));
      return range
        ? [{start: range.start, end: range.end, text: ''}, suffixEdit]
        : [suffixEdit];
    },
  };
}

/** Addition and then removal, with the same values, restores any text. */
export function createAffixRule(values) {
  return values.mode === 'add'
    ? createAdditionRule(values)
    : createRemovalRule(values);
}

/** Returns the reason why `values` are incomplete, or null. */
export function validateAffixes(values) {
  const {mode, prefix, suffix, numbersLines, startNumber} = values;
  if (!numbersLines) {
    return prefix === '' && suffix === '' ? 'Type a prefix or a suffix' : null;
  }
  return mode === 'add' && startNumber === '' ? 'Type the first number' : null;
}

/** Names what `values` look for: `prefix or suffix`, for example. */
export function describeAffixes({prefix, suffix, numbersLines}) {
  const names = [
    numbersLines && 'number',
    prefix !== '' && 'prefix',
    suffix !== '' && 'suffix',
  ].filter(Boolean);
  const lastName = names.pop();
  return names.length > 0 ? `${names.join(', ')} or ${lastName}` : lastName;
}
