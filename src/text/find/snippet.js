import {clampOffset} from '../edits';

const ELLIPSIS = '…';

function toSingleLine(text) {
  return text.replace(/\n/g, '↵').replace(/\t/g, ' ');
}

/**
 * Returns `{line, before, matchText, after}` for a result row that fits about
 * `rowLength` characters. The match is centred unless its line starts or ends
 * sooner. `after` can be longer than the row, which truncates it.
 */
export function createSnippet(document, {start, end}, rowLength) {
  const slice = (from, to) =>
    toSingleLine(
      document.slice(clampOffset(document, from), clampOffset(document, to)),
    );
  const lineIndex = document.getLineIndex(start);
  const lineStart = document.getLineStart(lineIndex);
  const lineEnd = document.getLineEnd(document.getLineIndex(end));
  const matchText = slice(start, Math.min(end, start + rowLength));
  const after = slice(end, Math.min(lineEnd, end + rowLength));

  const contextLength = Math.max(rowLength - matchText.length, 0);
  const beforeLength = Math.max(
    Math.ceil(contextLength / 2),
    contextLength - after.length,
  );
  const contextStart = Math.max(lineStart, start - 2 * rowLength);
  const context = slice(contextStart, start).trimStart();
  const before =
    context.length > beforeLength
      ? ELLIPSIS + slice(start - beforeLength + 1, start).trimStart()
      : context;
  return {line: lineIndex + 1, before, matchText, after};
}
