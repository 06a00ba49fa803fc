import {TextDocument} from '../../src/text/document';
import {createCursor} from '../../src/text/edits';
import {TOOLS} from '../../src/text/tools/catalog';
import {resolveValues} from '../../src/text/tools/fields';
import {previewTool} from '../../src/text/tools/run_tool';
import {Target} from '../../src/text/tools/target';
import {getToolChange} from '../../src/text/tools/tool_change';

const SETTINGS = {tabWidth: 4, dateFormat: 'yyyy-MM-dd HH:mm'};
const SEGMENT_MARKS = {kept: '', added: '+', removed: '-'};

function getArguments(id, text, values, selection = createCursor(0)) {
  const tool = TOOLS[id];
  const document = TextDocument.fromText(text);
  return [
    tool,
    new Target({document, selection}, tool.scope),
    {...resolveValues(tool.fields ?? {}, {}, SETTINGS), time: 0, ...values},
  ];
}

/** Returns `{text, selection, message}` after the tool `id`. `values` override its defaults. */
export function applyTool(id, text, values, selection = createCursor(0)) {
  const change = getToolChange(...getArguments(id, text, values, selection));
  return {
    text: change.document?.getText() ?? text,
    selection: change.selection ?? selection,
    message: change.message,
  };
}

/** Returns the preview, with each row as text such as `1 {+added}kept{-removed}`. */
export function getPreview(id, text, values, selection) {
  const preview = previewTool(...getArguments(id, text, values, selection));
  const formatSegment = segment =>
    segment.kind === 'kept'
      ? segment.text
      : `{${SEGMENT_MARKS[segment.kind]}${segment.text}}`;
  const rows = preview.rows.map(
    row => `${row.lineIndex + 1} ${row.segments.map(formatSegment).join('')}`,
  );
  return {...preview, rows};
}
