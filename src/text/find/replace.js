import {getEditToText, isEmptyEdit} from '../edits';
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

/** Returns the user's `replacement` in the syntax of `String.prototype.replace`. */
function createTemplate({isRegex}, replacement) {
  const text = normalizeLineEndings(replacement);
  return isRegex
    ? text.replace(/\\[nt\\]/g, escape => ESCAPES[escape])
    : text.split('$').join('$$');
}

/** Returns a function from a match to its replacement. `sample` is any match of the pattern. */
function compileTemplate(template, sample) {
  // Text and references alternate in `parts`.
  const parts = template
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
  const text = document.getText();
  const template = createTemplate(pattern, replacement);
  let edit = null;
  forEachMatch(pattern, text, start, start + 1, (match, _, end) => {
    if (end === selection.end) {
      edit = {start, end, text: compileTemplate(template, match)(match)};
    }
  });
  return edit;
}

function replaceCheckedMatches(text, pattern, template) {
  const pieces = [];
  let expand = null;
  let offset = 0;
  forEachMatch(pattern, text, 0, Infinity, (match, start, end) => {
    expand ??= compileTemplate(template, match);
    pieces.push(text.slice(offset, start), expand(match));
    offset = end;
  });
  return {
    count: pieces.length / 2,
    result: pieces.join('') + text.slice(offset),
  };
}

/** The engine's own loops are several times faster, but cannot skip a match. */
function replaceInText(text, pattern, replacement) {
  const {expression, isRegex, isWholeWord, canSplitPair} = pattern;
  const template = createTemplate(pattern, replacement);
  if (isWholeWord || canSplitPair) {
    return replaceCheckedMatches(text, pattern, template);
  }
  if (!isRegex) {
    const pieces = text.split(pattern.exactText ?? expression);
    const result = pieces.join(normalizeLineEndings(replacement));
    return {count: pieces.length - 1, result};
  }
  const matches = text.match(expression) ?? [];
  // An engine can place an empty match inside a surrogate pair.
  return matches.includes('')
    ? replaceCheckedMatches(text, pattern, template)
    : {count: matches.length, result: text.replace(expression, template)};
}

/** Returns `{count, edit}`, with one `edit` for all matches, or null if the text stays the same. */
export function replaceAllMatches(document, pattern, replacement) {
  const {count, result} = replaceInText(
    document.getText(),
    pattern,
    replacement,
  );
  const edit = getEditToText(document, result);
  return {count, edit: isEmptyEdit(edit) ? null : edit};
}
