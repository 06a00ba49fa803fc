import {normalizeLineEndings} from '../line_endings';
import {createPlainRows} from './preview';
import {ToolError} from './tool_error';

/** No tool grows a document beyond this many code units. */
const MAX_DOCUMENT_LENGTH = 50_000_000;

const TOO_LARGE_MESSAGE = 'The result would be too large';
const NOT_TEXT_MESSAGE = 'The result would not be plain text';
/** With the flag `u`, a surrogate matches only outside a pair. */
const NON_TEXT_PATTERN = /[\0\uD800-\uDFFF]/u;

function isTooLarge({document}, growth) {
  return growth > 0 && document.length + growth > MAX_DOCUMENT_LENGTH;
}

/** Returns the reason why `tool` cannot run with `values`, or null. */
function findRefusal(tool, target, values) {
  const texts = Object.values(values).filter(
    value => typeof value === 'string',
  );
  if (texts.some(text => NON_TEXT_PATTERN.test(text))) {
    return NOT_TEXT_MESSAGE;
  }
  // Checked ahead, as building such a result could exhaust the memory.
  const growthPerLine = tool.getGrowthPerLine?.(values) ?? 0;
  if (isTooLarge(target, growthPerLine * target.lineCount)) {
    return TOO_LARGE_MESSAGE;
  }
  return tool.validate?.(values) ?? null;
}

/** Returns the result of `tool.transform`, fit for the model, or throws a ToolError. */
export function runTool(tool, target, values) {
  const refusal = findRefusal(tool, target, values);
  if (refusal) {
    throw new ToolError(refusal);
  }
  const result = tool.transform(target, values);
  const {text} = result;
  if (isTooLarge(target, text.length - target.text.length)) {
    throw new ToolError(TOO_LARGE_MESSAGE);
  }
  // A line tool only combines the document's characters with the checked values.
  if (
    tool.scope !== 'lines' &&
    NON_TEXT_PATTERN.test(text) &&
    !NON_TEXT_PATTERN.test(target.text)
  ) {
    throw new ToolError(NOT_TEXT_MESSAGE);
  }
  return text.includes('\r')
    ? {...result, text: normalizeLineEndings(text)}
    : result;
}

/**
 * Returns the preview of a tool with a form. If nothing would change, `reason`
 * says why, and the rows are the target's lines as they are.
 */
export function previewTool(tool, target, values) {
  const refusal = findRefusal(tool, target, values);
  const preview = refusal ? null : tool.preview(target, values);
  if (preview?.count > 0) {
    return {...preview, reason: null};
  }
  return {
    count: 0,
    totalRowCount: target.lineCount,
    rows: createPlainRows(target.lines).slice(0, target.lineCount),
    reason: refusal ?? tool.describeNoChange(values),
  };
}
