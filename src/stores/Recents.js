import {action, makeObservable, observable, observableRef} from 'mobx';
import {SingleRecord} from './storage/records';

const MAX_ENTRY_COUNT = 20;

function isValidEntry(entry) {
  return ['fileRef', 'path', 'displayName', 'directory'].every(
    name => typeof entry?.[name] === 'string',
  );
}

/** Recently opened files, latest first. An entry is a `FileInfo` with `openedAt`. */
export class Recents {
  entries = [];
  /** The paths of the entries whose bookmarks fail. */
  unavailablePaths = observable.set();

  constructor({platform}) {
    this.files = platform.files;
    this.record = new SingleRecord(platform.database, 'recents');
    makeObservable(this, {
      entries: observableRef,
      setEntries: action,
      addFile: action,
      markUnavailable: action,
      markAvailable: action,
    });
  }

  async restore() {
    const entries = await this.record.read(fields =>
      fields.entries.filter(isValidEntry),
    );
    this.setEntries(entries ?? []);
  }

  addFile(file) {
    this.unavailablePaths.delete(file.path);
    const others = this.entries.filter(entry => entry.path !== file.path);
    this.storeEntries([{...file, openedAt: Date.now()}, ...others]);
  }

  removeEntry({path}) {
    this.storeEntries(this.entries.filter(entry => entry.path !== path));
  }

  clearEntries() {
    this.storeEntries([]);
  }

  isUnavailable({path}) {
    return this.unavailablePaths.has(path);
  }

  /** Resolves each bookmark, which follows moved files and finds failed ones. */
  checkEntries() {
    return Promise.all(
      this.entries.map(entry =>
        this.files.getFileInfo(entry.fileRef).then(
          file => this.markAvailable(entry, file),
          () => this.markUnavailable(entry),
        ),
      ),
    );
  }

  markUnavailable({path}) {
    this.unavailablePaths.add(path);
  }

  markAvailable(entry, file) {
    this.unavailablePaths.delete(entry.path);
    if (file.path !== entry.path && this.entries.includes(entry)) {
      this.storeEntries(
        this.entries
          .filter(other => other.path !== file.path)
          .map(other => (other === entry ? {...entry, ...file} : other)),
      );
    }
  }

  setEntries(entries) {
    this.entries = entries;
  }

  storeEntries(entries) {
    this.setEntries(entries.slice(0, MAX_ENTRY_COUNT));
    this.record.write({entries: this.entries});
  }
}
