/*
 * An outline is `{document, blocks, lineIndexes, references}`: the blocks of one
 * version of a document, each one's first line, and its link definitions.
 * Every block has a `key` that outlives edits to it.
 */
import {findFloorIndex} from '../../utils/binary_search';
import {clamp} from '../../utils/numbers';
import {EMPTY_DOCUMENT} from '../document';
import {readBlocks, WINDOW_LINE_COUNT} from './blocks';
import {isSameContext, ROOT_CONTEXT} from './context';
import {getFrontMatterLineCount} from './front_matter';

const EMPTY_OUTLINE = {
  document: EMPTY_DOCUMENT,
  blocks: [],
  lineIndexes: [],
  references: {},
};
const WHOLE_RANGE = {start: 0, suffixLength: 0};

let lastKey = 0;

function isSameBlock(first, second) {
  return (
    first.text === second.text &&
    first.type === second.type &&
    first.isSplit === second.isSplit &&
    isSameContext(first.context, second.context)
  );
}

/**
 * Returns `blocks`, with the objects of `oldBlocks` for those that are unchanged
 * at either end. The others take the keys of the blocks that they replace.
 */
function reuseBlocks(oldBlocks, blocks) {
  const shift = oldBlocks.length - blocks.length;
  const limit = Math.min(oldBlocks.length, blocks.length);
  let start = 0;
  while (start < limit && isSameBlock(oldBlocks[start], blocks[start])) {
    start++;
  }
  let end = blocks.length;
  while (
    blocks.length - end < limit - start &&
    isSameBlock(oldBlocks[end - 1 + shift], blocks[end - 1])
  ) {
    end--;
  }
  for (let index = start; index < Math.min(end, end + shift); index++) {
    blocks[index].key = oldBlocks[index].key;
  }
  return oldBlocks
    .slice(0, start)
    .concat(blocks.slice(start, end), oldBlocks.slice(end + shift));
}

/** The first definition of a label wins. */
function collectReferences(blocks) {
  const references = {};
  for (let index = blocks.length - 1; index >= 0; index--) {
    if (blocks[index].references) {
      Object.assign(references, blocks[index].references);
    }
  }
  return references;
}

function serializeReferences(blocks) {
  return JSON.stringify(blocks.map(block => block.references).filter(Boolean));
}

/** Returns `previous` with the blocks from `startIndex` up to `endIndex` replaced by `parsed`. */
function spliceOutline(previous, startIndex, endIndex, parsed) {
  const {document} = parsed;
  const lineShift = document.lineCount - previous.document.lineCount;
  const oldBlocks = previous.blocks.slice(startIndex, endIndex);
  const blocks = previous.blocks
    .slice(0, startIndex)
    .concat(
      reuseBlocks(oldBlocks, parsed.blocks),
      previous.blocks.slice(endIndex),
    );
  const laterLineIndexes = previous.lineIndexes.slice(endIndex);
  const lineIndexes = previous.lineIndexes
    .slice(0, startIndex)
    .concat(
      parsed.lineIndexes,
      lineShift === 0
        ? laterLineIndexes
        : laterLineIndexes.map(lineIndex => lineIndex + lineShift),
    );
  const references =
    serializeReferences(oldBlocks) === serializeReferences(parsed.blocks)
      ? previous.references
      : collectReferences(blocks);
  return {document, blocks, lineIndexes, references};
}

/** Returns the index of the first block of `previous` that the change can affect. */
function findRestartIndex(previous, firstLineIndex, range) {
  if (previous.lineIndexes[0] !== firstLineIndex) {
    return 0;
  }
  const changedLineIndex = previous.document.getLineIndex(range.start);
  return findFloorIndex(
    previous.lineIndexes,
    changedLineIndex - WINDOW_LINE_COUNT,
  );
}

/**
 * Returns the outline of `document`, and yields after each window so that the
 * caller can pause. Given the `previous` outline and the `range` that changed
 * since, it parses from one window above the change until a block below the
 * change starts as it did before.
 */
export function* parseOutline(
  document,
  previous = EMPTY_OUTLINE,
  range = WHOLE_RANGE,
) {
  const firstLineIndex = getFrontMatterLineCount(document);
  const startIndex = findRestartIndex(previous, firstLineIndex, range);
  const lineShift = document.lineCount - previous.document.lineCount;
  const lastChangedLineIndex = document.getLineIndex(
    document.length - range.suffixLength,
  );
  const parsed = {document, blocks: [], lineIndexes: []};
  let lineIndex =
    startIndex > 0 ? previous.lineIndexes[startIndex] : firstLineIndex;
  let context =
    startIndex > 0 ? previous.blocks[startIndex].context : ROOT_CONTEXT;

  while (lineIndex < document.lineCount) {
    const {blocks, nextContext} = readBlocks(document, lineIndex, context);
    for (const block of blocks) {
      if (lineIndex > lastChangedLineIndex) {
        const oldLineIndex = lineIndex - lineShift;
        const oldIndex = findFloorIndex(previous.lineIndexes, oldLineIndex);
        if (
          previous.lineIndexes[oldIndex] === oldLineIndex &&
          isSameContext(previous.blocks[oldIndex].context, block.context)
        ) {
          return spliceOutline(previous, startIndex, oldIndex, parsed);
        }
      }
      parsed.blocks.push({...block, key: ++lastKey});
      parsed.lineIndexes.push(lineIndex);
      lineIndex += block.lineCount;
    }
    context = nextContext;
    yield;
  }
  return spliceOutline(previous, startIndex, previous.blocks.length, parsed);
}

export function isBlankOutline({blocks}) {
  return blocks.every(block => block.text.trim() === '');
}

/** Returns the `index` of the block at `offset`, and the `fraction` of it above `offset`. */
export function getBlockPosition({document, lineIndexes}, offset) {
  const index = findFloorIndex(lineIndexes, document.getLineIndex(offset));
  const start = document.getLineStart(lineIndexes[index] ?? 0);
  const end = document.getLineStart(lineIndexes[index + 1] ?? Infinity);
  const fraction = clamp((offset - start) / Math.max(end - start, 1), 0, 1);
  return {index, fraction};
}
