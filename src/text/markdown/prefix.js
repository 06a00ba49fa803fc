function removeFirstLines(text, lineCount) {
  return text.split('\n').slice(lineCount).join('\n');
}

/** Returns the index of the token that closes `tokens[index]`, or `index` for a leaf. */
function findClosingIndex(tokens, index) {
  let depth = tokens[index].nesting;
  let closingIndex = index;
  while (depth > 0) {
    depth += tokens[++closingIndex].nesting;
  }
  return closingIndex;
}

/** Trims a token that starts in the prefix and ends below it. */
function trimToken(token, prefixLineCount) {
  const lineCount = prefixLineCount - token.map[0];
  token.meta = {...token.meta, isContinuation: true};
  token.content = removeFirstLines(
    token.content,
    token.type === 'fence' ? lineCount - 1 : lineCount,
  );
}

/**
 * Returns the block `tokens` without the content of the first `prefixLineCount`
 * lines, which an earlier block shows. A table that continues keeps its header.
 */
export function removePrefix(tokens, prefixLineCount) {
  const result = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (!token.map || token.map[0] >= prefixLineCount) {
      result.push(token);
    } else if (token.type === 'thead_open' || result.at(-1)?.tag === 'thead') {
      result.push(token);
    } else if (token.map[1] <= prefixLineCount) {
      index = findClosingIndex(tokens, index);
    } else {
      trimToken(token, prefixLineCount);
      result.push(token);
    }
  }
  return result;
}
