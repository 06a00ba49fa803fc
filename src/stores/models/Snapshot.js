import {mergeChangedRanges} from '../../text/edits';

/** A tab's document at one moment, and the range in which it has changed since. */
export class Snapshot {
  /** A changed range (see `edits.js`), or null while the tab has not changed. */
  changedRange = null;

  constructor(tab) {
    this.document = tab.document;
    /** Stops following the tab. */
    this.release = tab.changes.subscribe(({range}) => {
      this.changedRange = mergeChangedRanges(this.changedRange ?? range, range);
    });
  }
}
