import {decodeHTMLStrict} from 'entities';
import {TextDocument} from '../../../src/text/document';
import {getChangedRange} from '../../../src/text/edits';
import {renderBlockHtml} from '../../../src/text/markdown/html';
import {parseOutline} from '../../../src/text/markdown/outline';

/** Returns the `outline` that `steps` produce, and the `windowCount` that they parse. */
function runSteps(steps) {
  let windowCount = 1;
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    windowCount++;
  }
  return {outline: step.value, windowCount};
}

export function parseText(text) {
  return runSteps(parseOutline(TextDocument.fromText(text))).outline;
}

export function parseEdit(outline, edit) {
  const {document} = outline;
  const range = getChangedRange(document, edit);
  return runSteps(parseOutline(document.replace(edit), outline, range));
}

/** Returns the HTML of each block of `text`, without line breaks between tags. */
export function renderText(text) {
  const {blocks, references} = parseText(text);
  return blocks.map(block =>
    renderBlockHtml(block, references).replace(/>\n/g, '>'),
  );
}

/** Returns the `{alignments, rows}` of each table in the blocks of `text`. */
export function renderTables(text) {
  const matches = renderText(text)
    .join('')
    .matchAll(/data-table="(.*?)"/g);
  return Array.from(matches, match => JSON.parse(decodeHTMLStrict(match[1])));
}

export function createLines(lineCount, createLine) {
  return Array.from({length: lineCount}, (_, index) => createLine(index)).join(
    '\n',
  );
}
