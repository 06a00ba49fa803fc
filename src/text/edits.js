/*
 * An edit is `{start, end, text}`, and a selection is `{start, end}`.
 * A changed range is `{start, suffixLength}`: the lengths of a prefix and a
 * suffix that two versions of a document have in common.
 */
import {clamp} from '../utils/numbers';

const COMPARISON_BLOCK_LENGTH = 1024;

export function createCursor(offset) {
  return {start: offset, end: offset};
}

export function isEmptySelection({start, end}) {
  return start === end;
}

export function isSameSelection(first, second) {
  return first.start === second.start && first.end === second.end;
}

export function isEmptyEdit({start, end, text}) {
  return start === end && text === '';
}

export function isLowSurrogate(character) {
  return character >= '\uDC00' && character <= '\uDFFF';
}

/** Returns the nearest offset that is in `document` and outside any surrogate pair. */
export function clampOffset(document, offset) {
  const result = clamp(offset, 0, document.length);
  return result > 0 && isLowSurrogate(document.getCharacter(result))
    ? result - 1
    : result;
}

export function clampSelection(document, {start, end}) {
  return {start: clampOffset(document, start), end: clampOffset(document, end)};
}

/** An offset inside the replaced text keeps its distance from `edit.start`. */
export function mapOffset(offset, {start, end, text}) {
  if (offset <= start) {
    return offset;
  }
  return offset >= end
    ? offset + text.length - (end - start)
    : Math.min(offset, start + text.length);
}

export function mapSelection({start, end}, edit) {
  return {start: mapOffset(start, edit), end: mapOffset(end, edit)};
}

export function getChangedRange(document, {start, end}) {
  return {start, suffixLength: document.length - end};
}

export function mergeChangedRanges(first, second) {
  return {
    start: Math.min(first.start, second.start),
    suffixLength: Math.min(first.suffixLength, second.suffixLength),
  };
}

/** Returns the edit that turns `source` into `target`, which differ in `range`. */
export function getEditBetween(source, target, {start, suffixLength}) {
  return {
    start,
    end: source.length - suffixLength,
    text: target.slice(start, target.length - suffixLength),
  };
}

/** Returns the largest length up to `limit` for which `isEqual(from, to)` holds throughout. */
function measureCommonLength(limit, isEqual) {
  let length = 0;
  for (const step of [COMPARISON_BLOCK_LENGTH, 1]) {
    while (length + step <= limit && isEqual(length, length + step)) {
      length += step;
    }
  }
  return length;
}

/** Returns the shortest edit with the effect of `edit` that splits no surrogate pair. */
export function trimEdit(document, {start, end, text}) {
  const removed = document.slice(start, end);
  const limit = Math.min(removed.length, text.length);
  let prefixLength = measureCommonLength(
    limit,
    (from, to) => removed.slice(from, to) === text.slice(from, to),
  );
  if (prefixLength > 0 && isLowSurrogate(text.charAt(prefixLength))) {
    prefixLength--;
  }
  let suffixLength = measureCommonLength(
    limit - prefixLength,
    (from, to) =>
      removed.slice(removed.length - to, removed.length - from) ===
      text.slice(text.length - to, text.length - from),
  );
  if (isLowSurrogate(text.charAt(text.length - suffixLength))) {
    suffixLength--;
  }
  return {
    start: start + prefixLength,
    end: end - suffixLength,
    text: text.slice(prefixLength, text.length - suffixLength),
  };
}

/** Returns the shortest edit that gives `document` the content `text`. */
export function getEditToText(document, text) {
  return trimEdit(document, {start: 0, end: document.length, text});
}

/** Returns one edit with the effect of `edits` applied in sequence. */
export function composeEdits(document, edits) {
  if (edits.length === 1) {
    return edits[0];
  }
  let result = document;
  let range = {start: Infinity, suffixLength: Infinity};
  for (const edit of edits) {
    range = mergeChangedRanges(range, getChangedRange(result, edit));
    result = result.replace(edit);
  }
  return getEditBetween(document, result, range);
}

/**
 * Returns a user's `edit` without the unchanged text before and after what was
 * typed or deleted. UIKit can report the whole range whose attributes it touched.
 * `before` is the state that the edit found, and `selection` the one that it left.
 */
export function narrowUserEdit(before, edit, selection) {
  const {document} = before;
  const start = Math.min(before.selection.start, selection.start);
  const head = edit.text.slice(0, Math.max(start - edit.start, 0));
  const tail = edit.text.slice(
    Math.max(selection.end - edit.start, head.length),
  );
  const narrowed = {
    start: edit.start + head.length,
    end: edit.end - tail.length,
    text: edit.text.slice(head.length, edit.text.length - tail.length),
  };
  const isEquivalent =
    narrowed.start <= narrowed.end &&
    document.slice(edit.start, narrowed.start) === head &&
    document.slice(narrowed.end, edit.end) === tail;
  return isEquivalent ? narrowed : edit;
}
