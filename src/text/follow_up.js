/*
 * The text view applies each keystroke itself, so a typing aid arrives later,
 * as a follow-up edit. A follow-up holds the state that the view would have if
 * every aid had been instant: `{document, selection, range, viewSelection}`.
 * Keystrokes that overtake it are replayed on that state.
 */
import {
  getChangedRange,
  getEditBetween,
  isEmptySelection,
  isSameSelection,
  mapOffset,
  mapSelection,
  mergeChangedRanges,
  trimEdit,
} from './edits';

function getCorrection(followUp, viewDocument) {
  const edit = getEditBetween(viewDocument, followUp.document, followUp.range);
  return trimEdit(viewDocument, edit);
}

/** Moves an edit at the view's cursor to the follow-up's cursor, or returns null. */
function moveEditToCursor(followUp, before, edit) {
  const {start, end} = before.selection;
  if (
    !isSameSelection(before.selection, followUp.viewSelection) ||
    edit.start > start ||
    edit.end < end
  ) {
    return null;
  }
  const leadingText = before.document.slice(edit.start, start);
  const trailingText = before.document.slice(end, edit.end);
  const {document, selection} = followUp;
  const moved = {
    start: selection.start - leadingText.length,
    end: selection.end + trailingText.length,
    text: edit.text,
  };
  const removesSameText =
    (isEmptySelection(selection) || leadingText + trailingText === '') &&
    document.slice(moved.start, selection.start) === leadingText &&
    document.slice(selection.end, moved.end) === trailingText;
  return removesSameText ? moved : null;
}

/** Returns the state and edit on which to replay `edit`. */
function rebaseEdit(followUp, before, edit) {
  const moved = moveEditToCursor(followUp, before, edit);
  if (moved) {
    return {base: followUp, baseEdit: moved};
  }
  const correction = getCorrection(followUp, before.document);
  if (edit.end >= correction.start && edit.start <= correction.end) {
    // The user has changed the text that the aid was for, so the aid lapses.
    return {base: before, baseEdit: edit};
  }
  return {
    base: {...followUp, selection: mapSelection(before.selection, correction)},
    baseEdit: {
      start: mapOffset(edit.start, correction),
      end: mapOffset(edit.end, correction),
      text: edit.text,
    },
  };
}

/**
 * Returns the follow-up after the user's `edit` took the view from the state
 * `before` to `selection`, or null if none is needed. `getAid(state, edit)`
 * returns the `{edit, selection}` to have in place of `edit`, or null.
 */
export function advanceFollowUp(followUp, {before, edit, selection, getAid}) {
  const {base, baseEdit} = followUp
    ? rebaseEdit(followUp, before, edit)
    : {base: before, baseEdit: edit};
  const aid = getAid(base, baseEdit);
  if (!aid && base === before) {
    return null;
  }
  const shift = baseEdit.start - edit.start;
  const result = aid ?? {
    edit: baseEdit,
    selection: {start: selection.start + shift, end: selection.end + shift},
  };
  const editedRange = mergeChangedRanges(
    getChangedRange(before.document, edit),
    getChangedRange(base.document, result.edit),
  );
  return {
    document: base.document.replace(result.edit),
    selection: result.selection,
    range: mergeChangedRanges(editedRange, base.range ?? editedRange),
    viewSelection: selection,
  };
}

/** Returns the change that takes the view's `{document, selection}` to `followUp`. */
export function getFollowUpChange(followUp, {document, selection}) {
  const edit = getCorrection(followUp, document);
  return {
    edit,
    selection: isSameSelection(selection, followUp.viewSelection)
      ? followUp.selection
      : mapSelection(selection, edit),
    kind: 'follow-up',
  };
}
