import {TextDocument} from '../../text/document';
import {clampSelection} from '../../text/edits';
import {ENCODINGS} from '../../text/encoding';
import {LANGUAGES} from '../../text/languages/catalog';
import {LINE_ENDINGS} from '../../text/line_endings';
import {EMPTY_CONTENT, Tab} from '../models/Tab';
import {
  getPageKeyPrefix,
  paginateChunks,
  readPage,
  writePage,
} from './draft_pages';
import {readRecord, writeRecord} from './records';

const KEY_PREFIX = 'tab:';

function getStoredFields(tab) {
  return {
    file: tab.file,
    untitledName: tab.untitledName,
    language: tab.language,
    format: tab.format,
    selection: tab.selection,
    firstVisibleOffset: tab.firstVisibleOffset,
    previewOpen: tab.previewOpen,
    savedHash: tab.savedHash,
    savedByteCount: tab.savedByteCount,
  };
}

function validateFields({file, language, format, selection}) {
  const isValid =
    (file === null || typeof file.displayName === 'string') &&
    language in LANGUAGES &&
    format.encoding in ENCODINGS &&
    format.lineEnding in LINE_ENDINGS &&
    Number.isInteger(selection.start) &&
    Number.isInteger(selection.end);
  if (!isValid) {
    throw new TypeError('tab record has an invalid field');
  }
}

/**
 * Stores each tab as one record that names its draft's pages. New pages are
 * written before the record and old ones are removed after it, so an
 * interrupted write leaves the previous draft whole.
 */
export class TabStorage {
  /** Maps each tab id to what the database holds: `{json, document, pages}`. */
  entries = new Map();

  constructor(database) {
    this.database = database;
  }

  /** Resolves to `{tabs, unreadableCount}`. An unreadable record stays in the database. */
  async readTabs() {
    const keys = await this.database.list(KEY_PREFIX);
    const results = await Promise.all(
      keys.map(key =>
        this.readTab(key.slice(KEY_PREFIX.length)).catch(() => null),
      ),
    );
    const tabs = results.filter(Boolean);
    return {tabs, unreadableCount: keys.length - tabs.length};
  }

  async readTab(id) {
    const {draft, ...record} = await readRecord(this.database, KEY_PREFIX + id);
    const fields = getStoredFields(record);
    validateFields(fields);
    const pages = await Promise.all(
      (draft?.pageKeys ?? []).map(key => readPage(this.database, key)),
    );
    const draftDocument =
      draft &&
      TextDocument.fromChunks(
        pages.flatMap(page => page.chunks),
        draft.endingCodes,
      );
    const savedContent = fields.file ? null : EMPTY_CONTENT;
    const document = draftDocument ?? savedContent?.document ?? null;
    const selection = document
      ? clampSelection(document, fields.selection)
      : fields.selection;
    const json = JSON.stringify(fields);
    this.entries.set(id, {json, document: draftDocument, pages});
    return new Tab({...fields, id, document, savedContent, selection});
  }

  /** Does nothing if the database already holds the tab's state. */
  async writeTab(tab) {
    const fields = getStoredFields(tab);
    const json = JSON.stringify(fields);
    const document = tab.isDirty ? tab.document : null;
    const stored = this.entries.get(tab.id);
    if (stored?.json === json && stored.document === document) {
      return;
    }
    const storedPages = stored?.pages ?? [];
    const pages = paginateChunks(tab.id, document?.chunks ?? [], storedPages);
    const draft = document && {
      pageKeys: pages.map(page => page.key),
      endingCodes: document.endingCodes,
    };
    const newPages = pages.filter(page => !storedPages.includes(page));
    await this.writePages(newPages);
    // A rejected write can still take effect, so the pages of both drafts stay
    // until one succeeds.
    this.entries.set(tab.id, {
      json: null,
      document: null,
      pages: [...storedPages, ...newPages],
    });
    await writeRecord(this.database, KEY_PREFIX + tab.id, {...fields, draft});
    this.entries.set(tab.id, {json, document, pages});
    const oldPages = storedPages.filter(page => !pages.includes(page));
    await this.removeKeys(oldPages.map(page => page.key));
  }

  /** Writes all of `pages`, or removes them and rejects. */
  async writePages(pages) {
    try {
      for (const page of pages) {
        await writePage(this.database, page);
      }
    } catch (error) {
      await this.removeKeys(pages.map(page => page.key));
      throw error;
    }
  }

  /** Removes the records of all known tabs but `openTabs`. */
  async removeClosedTabs(openTabs) {
    const openIds = new Set(openTabs.map(tab => tab.id));
    for (const id of [...this.entries.keys()]) {
      if (!openIds.has(id)) {
        await this.database.remove(KEY_PREFIX + id);
        this.entries.delete(id);
        // The listing includes any page that an interrupted write left behind.
        await this.removeKeys(await this.database.list(getPageKeyPrefix(id)));
      }
    }
  }

  /** A page that stays after a failure wastes space until its tab closes. */
  removeKeys(keys) {
    return Promise.allSettled(keys.map(key => this.database.remove(key)));
  }
}
