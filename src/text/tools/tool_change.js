import {createCursor, isEmptyEdit, isEmptySelection, trimEdit} from '../edits';
import {runTool} from './run_tool';

/** Removing every target line also removes the newline after them, or else the one before. */
function getEdit({document, start, end}, {text, removesAllLines}) {
  if (!removesAllLines) {
    return {start, end, text};
  }
  return end < document.length
    ? {start, end: end + 1, text}
    : {start: Math.max(start - 1, 0), end, text};
}

/** The cursor keeps its line index, and its text where the tool can map columns. */
function mapCursor({document, selection}, result, newDocument) {
  const lineIndex = document.getLineIndex(selection.start);
  const column = selection.start - document.getLineStart(lineIndex);
  const offset =
    newDocument.getLineStart(lineIndex) +
    (result.mapColumn?.(lineIndex, column) ?? column);
  return createCursor(Math.min(offset, newDocument.getLineEnd(lineIndex)));
}

function selectResult(target, {start, text}, result) {
  const end = start + text.length;
  if (isEmptySelection(target.selection) || result.removesAllLines) {
    return createCursor(end);
  }
  // An empty last line is selected only together with its newline.
  const includesNewline =
    target.scope === 'lines' &&
    target.end < target.document.length &&
    (target.selection.end > target.end || text === '' || text.endsWith('\n'));
  return {start, end: includesNewline ? end + 1 : end};
}

/**
 * Returns the change that `tool` makes to `target`, with a `message` for the
 * user. It has no `edit` if nothing changes. Throws a ToolError if the tool refuses.
 */
export function getToolChange(tool, target, values) {
  const result = runTool(tool, target, values);
  const fullEdit = getEdit(target, result);
  const edit = trimEdit(target.document, fullEdit);
  if (isEmptyEdit(edit)) {
    return {message: tool.describeNoChange(values)};
  }
  const document = target.document.replace(edit);
  return {
    edit,
    document,
    selection: target.isWholeDocument
      ? mapCursor(target, result, document)
      : selectResult(target, fullEdit, result),
    keepsScrollPosition: tool.scope !== 'cursor',
    message: tool.describeChange(result.count, values),
  };
}
