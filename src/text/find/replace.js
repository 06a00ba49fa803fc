import {normalizeLineEndings} from '../line_endings';
import {forEachMatch} from './pattern';

const ESCAPES = {'\\n': '\n', '\\t': '\t', '\\\\': '\\'};
const NUMBERED_REFERENCE = /(\$[$&`']|\$\d\d?)/;
const ANY_REFERENCE = /(\$[$&`']|\$\d\d?|\$<[^>]*>)/;

const SYMBOL_REFERENCES = {
  $$: () => '$',
  '$&': match => match[0],
  '$`': match => match.input.slice(0, match.index),
  "$'": match => match.input.slice(match.index + match[0].length),
};

/** As in `String.prototype.replace`, `$12` is `$1` and `2` unless group 12 exists. */
function parseReference(reference, groupCount) {
  if (reference in SYMBOL_REFERENCES) {
    return SYMBOL_REFERENCES[reference];
  }
  if (reference[1] === '<') {
    const name = reference.slice(2, -1);
    return match => match.groups[name] ?? '';
  }
  const length = Number(reference.slice(1)) > groupCount ? 2 : 3;
  const number = Number(reference.slice(1, length));
  const suffix = reference.slice(length);
  return number >= 1 && number <= groupCount
    ? match => (match[number] ?? '') + suffix
    : () => reference;
}

/** Returns a function from a match to its replacement. `sample` is any match of `pattern`. */
function compileTemplate(pattern, replacement, sample) {
  const text = normalizeLineEndings(replacement);
  if (!pattern.isRegex) {
    return () => text;
  }
  // Text and references alternate in `parts`.
  const parts = text
    .replace(/\\[nt\\]/g, escape => ESCAPES[escape])
    .split(sample.groups ? ANY_REFERENCE : NUMBERED_REFERENCE)
    .map((part, index) =>
      index % 2 === 0 ? part : parseReference(part, sample.length - 1),
    );
  return match => {
    let result = parts[0];
    for (let index = 1; index < parts.length; index += 2) {
      result += parts[index](match) + parts[index + 1];
    }
    return result;
  };
}

/** Returns the edit that replaces the match that `selection` covers exactly, or null. */
export function replaceMatch(document, pattern, replacement, selection) {
  const {start} = selection;
  let edit = null;
  forEachMatch(
    pattern,
    document.getText(),
    start,
    start + 1,
    (match, _, end) => {
      if (end === selection.end) {
        const text = compileTemplate(pattern, replacement, match)(match);
        edit = {start, end, text};
      }
    },
  );
  return edit;
}

function replaceEachMatch(text, pattern, replacement) {
  const pieces = [];
  let expand = null;
  let firstStart = 0;
  let lastEnd = 0;
  forEachMatch(pattern, text, 0, Infinity, (match, start, end) => {
    if (expand === null) {
      expand = compileTemplate(pattern, replacement, match);
      firstStart = lastEnd = start;
    }
    pieces.push(text.slice(lastEnd, start), expand(match));
    lastEnd = end;
  });
  const edit = {start: firstStart, end: lastEnd, text: pieces.join('')};
  return {count: pieces.length / 2, edit};
}

/** A literal match needs no check and no expansion, so one `split` finds them all. */
function replaceLiteralMatches(text, pattern, replacement) {
  const pieces = text.split(pattern.expression);
  const count = pieces.length - 1;
  const start = pieces[0].length;
  const end = text.length - pieces[count].length;
  pieces[0] = pieces[count] = '';
  const separator = normalizeLineEndings(replacement);
  return {count, edit: {start, end, text: pieces.join(separator)}};
}

/** Returns `{count, edit}`. The one edit spans the matches, and is null without any. */
export function replaceAllMatches(document, pattern, replacement) {
  const replace =
    pattern.isRegex || pattern.isWholeWord
      ? replaceEachMatch
      : replaceLiteralMatches;
  const {count, edit} = replace(document.getText(), pattern, replacement);
  return {count, edit: count > 0 ? edit : null};
}
