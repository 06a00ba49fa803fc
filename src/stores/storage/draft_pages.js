/*
 * A draft is stored as pages of consecutive chunks, so that an edit to a large
 * document rewrites one page. A page is `{key, chunks}` and never changes.
 */
import {createChunks} from '../../text/chunks';
import {createUuid} from '../../utils/uuid';
import {readRecord, writeRecord} from './records';

const PAGE_CHUNK_COUNT = 16;

export function getPageKeyPrefix(tabId) {
  return `draft:${tabId}:`;
}

/** Returns the pages for `chunks`, reusing those of `storedPages` that still apply. */
export function paginateChunks(tabId, chunks, storedPages) {
  const pagesByFirstChunk = new Map(
    storedPages.map(page => [page.chunks[0], page]),
  );
  const pages = [];
  let openPage = null;
  let index = 0;
  while (index < chunks.length) {
    const stored = pagesByFirstChunk.get(chunks[index]);
    if (stored?.chunks.every((chunk, at) => chunk === chunks[index + at])) {
      pages.push(stored);
      openPage = null;
      index += stored.chunks.length;
    } else {
      if (!openPage || openPage.chunks.length === PAGE_CHUNK_COUNT) {
        openPage = {key: getPageKeyPrefix(tabId) + createUuid(), chunks: []};
        pages.push(openPage);
      }
      openPage.chunks.push(chunks[index++]);
    }
  }
  return pages;
}

export function writePage(database, {key, chunks}) {
  const text = chunks.map(chunk => chunk.text).join('');
  return writeRecord(database, key, {text});
}

export async function readPage(database, key) {
  const {text} = await readRecord(database, key);
  return {key, chunks: createChunks(text)};
}
