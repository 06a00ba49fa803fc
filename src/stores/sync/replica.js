import {createUuid} from '../../utils/uuid';
import {SingleRecord} from '../storage/records';
import {isValidRef, normalizeRef} from './cloud_records';
import {getExpiredRefs, getNextTimestamp, isNewerRef} from './merge';

/** The latest ref of each synced tab that this device has made or received. */
export class Replica {
  deviceId = createUuid();
  refsByPath = new Map();
  /** Paths whose tabs were dropped for a missing file, until their refs change. */
  missingPaths = new Set();
  isStored = true;

  constructor(database) {
    this.record = new SingleRecord(database, 'sync');
  }

  /** It never rejects. */
  async restore() {
    const fields = await this.record.read(({deviceId, refs, missingPaths}) => ({
      deviceId: String(deviceId),
      refsByPath: new Map(
        refs.filter(isValidRef).map(ref => [ref.cloudPath, ref]),
      ),
      missingPaths: new Set(missingPaths),
    }));
    Object.assign(this, fields);
  }

  /** Does nothing if the database holds the current state. It never rejects. */
  async store() {
    if (this.isStored) {
      return;
    }
    this.isStored = true;
    const isWritten = await this.record.write({
      deviceId: this.deviceId,
      refs: this.getRefs(),
      missingPaths: [...this.missingPaths],
    });
    this.isStored &&= isWritten;
  }

  getRef(cloudPath) {
    return this.refsByPath.get(cloudPath);
  }

  getRefs() {
    return [...this.refsByPath.values()];
  }

  isOpen(cloudPath) {
    return this.getRef(cloudPath)?.isClosed === false;
  }

  isClosed(cloudPath) {
    return this.getRef(cloudPath)?.isClosed === true;
  }

  /** Records a change by the user on this device. */
  changeRef(cloudPath, changes) {
    const previous = this.getRef(cloudPath);
    this.setRef(
      normalizeRef({
        ...previous,
        ...changes,
        cloudPath,
        deviceId: this.deviceId,
        updatedAt: getNextTimestamp(previous, Date.now()),
      }),
    );
  }

  /** Returns whether the received `ref` replaced this device's version. */
  mergeRef(ref) {
    const isNewer = isNewerRef(ref, this.getRef(ref.cloudPath));
    if (isNewer) {
      this.setRef(ref);
    }
    return isNewer;
  }

  markMissing(cloudPath) {
    this.missingPaths.add(cloudPath);
    this.isStored = false;
  }

  /** Forgets the expired tombstones, but for those of `retainedPaths`. */
  removeExpiredRefs(retainedPaths) {
    for (const {cloudPath} of getExpiredRefs(this.getRefs(), Date.now())) {
      if (!retainedPaths.includes(cloudPath)) {
        this.refsByPath.delete(cloudPath);
        this.isStored = false;
      }
    }
  }

  setRef(ref) {
    this.refsByPath.set(ref.cloudPath, ref);
    this.missingPaths.delete(ref.cloudPath);
    this.isStored = false;
  }
}
