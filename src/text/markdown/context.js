/*
 * A context lets a block be parsed without the text above it. It is
 * `{type, prefixLines, numbers}`: parsing `prefixLines` first opens the
 * structures that the block continues, and `numbers` are those of the ordered
 * list items among them.
 */

/** A block that continues nothing. */
export const ROOT_CONTEXT = {type: 'root', prefixLines: [], numbers: []};

/** The tokens whose first line is needed to parse their later lines. */
const OPENING_TOKEN_TYPES = new Set([
  'list_item_open',
  'paragraph_open',
  'fence',
  'table_open',
]);

/** Returns the context of the top-level list item `token`, which follows another. */
export function createItemContext({markup, meta}) {
  // With this indent, any top-level item is the empty item's sibling.
  return {
    type: 'item',
    prefixLines: [meta ? `   1${markup}` : `   ${markup}`],
    numbers: meta ? [meta.number - 1] : [],
  };
}

/** Returns the context of the line after `lines`, which parse to `tokens`. */
export function createSplitContext(lines, tokens) {
  const lineIndexes = new Set();
  const numbers = [];
  for (const {type, map, meta} of tokens) {
    if (OPENING_TOKEN_TYPES.has(type) && map[1] >= lines.length) {
      lineIndexes.add(map[0]);
      if (type === 'table_open') {
        lineIndexes.add(map[0] + 1);
      } else if (meta) {
        numbers.push(meta.number);
      }
    }
  }
  // The last line can close a structure, as a fence or a blank line does.
  lineIndexes.add(lines.length - 1);
  const prefixLines = Array.from(lineIndexes, index => lines[index]);
  return {type: 'split', prefixLines, numbers};
}

export function isSameContext(first, second) {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
