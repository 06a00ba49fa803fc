/*
 * A block is one row of the preview: a top-level element, or one item of a
 * top-level list, with the blank lines and link definitions that follow it.
 * An element that exceeds one window of lines is split into several blocks.
 *
 * Its fields are `{type, text, lineCount, context, isSplit, references}`.
 * `type` is an HTML tag name, and `isSplit` is true if its window cut it short.
 */
import {createItemContext, createSplitContext, ROOT_CONTEXT} from './context';
import {limitLineLength, numberListItems, parseBlockTokens} from './parser';

/** The most lines that one parse reads. */
export const WINDOW_LINE_COUNT = 48;
/** A window also ends with the line that reaches this length. */
const WINDOW_LENGTH = 4096;
/** The `type` of a block at whose first line no element starts. */
const UNTYPED = 'none';

function getWindowLines(document, lineIndex) {
  const endOffset = document.getLineStart(lineIndex) + WINDOW_LENGTH;
  const lastLineIndex = Math.min(
    lineIndex + WINDOW_LINE_COUNT - 1,
    document.getLineIndex(Math.min(endOffset, document.length)),
  );
  return document.getLines(lineIndex, lastLineIndex).map(limitLineLength);
}

/** Returns the text that parses to `block`'s tokens. */
export function getBlockSource({context, text}) {
  return `${[...context.prefixLines, text].join('\n')}\n`;
}

/** True for the blank lines and link definitions at the top of a document. */
export function isHiddenBlock({type, context}) {
  return type === UNTYPED && context.type === 'root';
}

/** Returns `{lineIndex, type, context, hasDefinitions}` for each block in `tokens`. */
function findBlockStarts(tokens, context) {
  const firstLineIndex = context.prefixLines.length;
  const starts = [
    {lineIndex: firstLineIndex, type: UNTYPED, context, hasDefinitions: false},
  ];
  let definitionEnd = -1;
  tokens.forEach((token, index) => {
    const current = starts[starts.length - 1];
    if (token.type === 'reference_definition') {
      current.hasDefinitions = true;
      definitionEnd = token.map[1];
      return;
    }
    const isLaterItem =
      token.level === 1 &&
      token.type === 'list_item_open' &&
      tokens[index - 1].type === 'list_item_close';
    if (!isLaterItem && (token.level > 0 || token.nesting < 0)) {
      return;
    }
    const lineIndex = token.map[0];
    // The line directly below a definition can be part of its title.
    if (lineIndex < firstLineIndex || lineIndex === definitionEnd) {
      return;
    }
    if (lineIndex === current.lineIndex) {
      starts.pop();
    }
    starts.push({
      lineIndex,
      type: token.tag,
      context: isLaterItem ? createItemContext(token) : ROOT_CONTEXT,
      hasDefinitions: false,
    });
  });
  return starts;
}

function createBlock({type, context, hasDefinitions}, lines, isSplit) {
  const text = lines.join('\n');
  const references = hasDefinitions
    ? parseBlockTokens(getBlockSource({context, text})).references
    : null;
  return {type, text, lineCount: lines.length, context, isSplit, references};
}

/**
 * Parses the window at `lineIndex`, where a block with `context` starts.
 * Returns `{blocks, nextContext}`, with at least one block. Each block depends
 * only on its context and on the window at its own first line.
 */
export function readBlocks(document, lineIndex, context) {
  const windowLines = getWindowLines(document, lineIndex);
  const lines = [...context.prefixLines, ...windowLines];
  const {tokens} = parseBlockTokens(`${lines.join('\n')}\n`);
  numberListItems(tokens, context.numbers);
  const starts = findBlockStarts(tokens, context);
  const isAtEnd = lineIndex + windowLines.length === document.lineCount;
  const isSplit = !isAtEnd && starts.length === 1;
  // Text below the window can extend the last block, or make it a definition
  // that joins the one before. The next parse reads those two again.
  const blockCount = isAtEnd ? starts.length : Math.max(starts.length - 2, 1);
  const blocks = starts
    .slice(0, blockCount)
    .map((start, index) =>
      createBlock(
        start,
        lines.slice(start.lineIndex, starts[index + 1]?.lineIndex),
        isSplit,
      ),
    );
  const nextContext = isSplit
    ? createSplitContext(lines, tokens)
    : starts[blockCount]?.context;
  return {blocks, nextContext};
}
