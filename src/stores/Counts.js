import {action, computed, makeObservable, observableRef, reaction} from 'mobx';
import {countRange, getFileByteCount, updateCounts} from '../text/counts';
import {isEmptySelection} from '../text/edits';
import {getSelectedLineRange} from '../text/line_range';
import {runInBatches, yieldToEventLoop} from './batches';
import {Snapshot} from './models/Snapshot';

function countLines(document, selection) {
  const range = getSelectedLineRange(document, selection);
  return range.lastLineIndex - range.firstLineIndex + 1;
}

/** Counts the active tab and its selection, between keystrokes. */
export class Counts {
  /** `{wordCount, lineCount, characterCount}`, or null before the tab's first count. */
  total = null;
  /** The same for the selection, or null if nothing is selected. */
  selected = null;
  /** Maps a tab to its latest `{snapshot, counts}`. */
  records = new WeakMap();
  isCounting = false;
  isStale = false;

  constructor({workspace}) {
    this.workspace = workspace;
    makeObservable(this, {
      total: observableRef,
      selected: observableRef,
      byteCount: computed,
      publishTotal: action,
      publishSelected: action,
    });
    reaction(
      () => workspace.activeTab,
      tab => {
        this.publishTotal(tab && this.records.get(tab));
        this.publishSelected(null);
      },
    );
    reaction(
      () => [workspace.activeTab?.document, workspace.activeTab?.selection],
      () => this.countUntilCurrent(),
    );
  }

  /** The size of the active tab as it would be saved, or null before its first count. */
  get byteCount() {
    const {total} = this;
    const tab = this.workspace.activeTab;
    const record = total && tab && this.records.get(tab);
    return record
      ? getFileByteCount(record.snapshot.document, tab.format, record.counts)
      : null;
  }

  publishTotal(record) {
    this.total = record
      ? {...record.counts, lineCount: record.snapshot.document.lineCount}
      : null;
  }

  publishSelected(counts) {
    this.selected = counts;
  }

  async countUntilCurrent() {
    this.isStale = true;
    if (this.isCounting) {
      return;
    }
    this.isCounting = true;
    while (this.isStale) {
      await yieldToEventLoop();
      this.isStale = false;
      const tab = this.workspace.activeTab;
      if (tab?.isLoaded) {
        await this.countDocument(tab);
        await this.countSelection(tab);
      }
    }
    this.isCounting = false;
  }

  /** Edits do not cancel the count: the next one covers them. */
  async countDocument(tab) {
    const previous = this.records.get(tab);
    if (previous?.snapshot.document === tab.document) {
      return;
    }
    const snapshot = new Snapshot(tab);
    const {document} = snapshot;
    const range = previous?.snapshot.changedRange;
    const steps = range
      ? updateCounts(
          previous.counts,
          previous.snapshot.document,
          document,
          range,
        )
      : countRange(document, 0, document.length);
    const isCancelled = () => tab !== this.workspace.activeTab;
    const counts = await runInBatches(steps, {isCancelled});
    if (counts === null || isCancelled()) {
      snapshot.release();
      return;
    }
    previous?.snapshot.release();
    this.records.set(tab, {snapshot, counts});
    this.publishTotal({snapshot, counts});
  }

  async countSelection(tab) {
    const {document, selection} = tab;
    if (isEmptySelection(selection)) {
      this.publishSelected(null);
      return;
    }
    const counts = await runInBatches(
      countRange(document, selection.start, selection.end),
      {isCancelled: () => this.isStale},
    );
    if (!this.isStale) {
      const lineCount = countLines(document, selection);
      this.publishSelected({...counts, lineCount});
    }
  }
}
