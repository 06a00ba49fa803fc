import {action, computed, makeObservable, observableRef, reaction} from 'mobx';
import {TaskQueue} from '../utils/task_queue';
import {parseRecords} from './sync/cloud_records';
import {getNewerFields} from './sync/merge';
import {Replica} from './sync/replica';
import {TabReconciler} from './sync/tab_reconciler';
import {TabTracker} from './sync/tab_tracker';
import {countChanges, getWrites} from './sync/writes';

export const CURSOR_THROTTLE_MS = 5000;
export const RESPONSE_TIMEOUT_MS = 10000;
export const RETRY_INTERVAL_MS = 30000;

/** Exchanges settings and tab refs with iCloud's key-value store: see docs/sync.md. */
export class Sync {
  /** The latest result of `cloudStore.getStatus`, or `unresponsive`. */
  cloudStatus = 'available';
  isQuotaExceeded = false;
  /** The number of settings and tabs whose changes the store does not hold yet. */
  queuedChangeCount = 0;

  exchangeQueue = new TaskQueue();
  /** Separate, so that a slow file never delays a write to the store. */
  workspaceQueue = new TaskQueue();
  isExchangeQueued = false;
  isFirstExchange = true;
  /** The check waits until sync can run: signed out, every file looks missing. */
  isFileCheckDue = true;
  /** The paths whose refs wait for `throttleTimer`. */
  throttledPaths = new Set();
  throttleTimer = null;
  retryTimer = null;

  constructor(stores) {
    const {platform, settings} = stores;
    this.cloudStore = platform.cloudStore;
    this.lifecycle = platform.lifecycle;
    this.settings = settings;
    this.replica = new Replica(platform.database);
    this.tracker = new TabTracker(stores, this.replica);
    this.reconciler = new TabReconciler(stores, this.replica, this.tracker);
    makeObservable(this, {
      cloudStatus: observableRef,
      isQuotaExceeded: observableRef,
      queuedChangeCount: observableRef,
      status: computed,
      update: action,
    });
  }

  /** `available`, or why changes wait: `off`, `offline`, `signed-out`, `unresponsive` or `full`. */
  get status() {
    if (!this.settings.values.syncEnabled) {
      return 'off';
    }
    const isFull = this.cloudStatus === 'available' && this.isQuotaExceeded;
    return isFull ? 'full' : this.cloudStatus;
  }

  restore() {
    return this.replica.restore();
  }

  /** Call after the settings, the recents and the tabs are restored. */
  start() {
    const {tracker, reconciler} = this;
    const synchronize = () => this.synchronize();
    tracker.start();
    reconciler.start();
    tracker.layoutChanges.subscribe(() => this.flushChanges());
    tracker.cursorChanges.subscribe(path => this.throttleCursor(path));
    reconciler.invalidations.subscribe(synchronize);
    reaction(() => this.settings.fields, synchronize);
    this.cloudStore.onChange(({reason}) => this.handleCloudChange(reason));
    this.lifecycle.onChange(state => this.handleLifecycleChange(state));
    synchronize();
  }

  update(fields) {
    Object.assign(this, fields);
  }

  handleCloudChange(reason) {
    if (reason === 'quota') {
      // Writing again at once would only be refused again.
      this.update({isQuotaExceeded: true});
      this.scheduleRetry();
    } else {
      this.synchronize();
    }
  }

  handleLifecycleChange(state) {
    this.isFileCheckDue ||= state === 'active';
    this.flushChanges();
  }

  throttleCursor(cloudPath) {
    this.throttledPaths.add(cloudPath);
    this.throttleTimer ??= setTimeout(
      () => this.flushChanges(),
      CURSOR_THROTTLE_MS,
    );
  }

  /** Stores and sends every change, throttled ones included. */
  flushChanges() {
    clearTimeout(this.throttleTimer);
    this.throttleTimer = null;
    this.throttledPaths.clear();
    this.replica.store();
    this.synchronize();
  }

  scheduleRetry() {
    this.retryTimer ??= setTimeout(() => {
      this.retryTimer = null;
      this.synchronize();
    }, RETRY_INTERVAL_MS);
  }

  /** Queues one exchange, however often it is called before that starts. */
  synchronize() {
    if (!this.isExchangeQueued) {
      this.isExchangeQueued = true;
      this.exchangeQueue.run(() => this.runExchange());
    }
  }

  async runExchange() {
    this.isExchangeQueued = false;
    const markUnresponsive = () => this.update({cloudStatus: 'unresponsive'});
    const timer = setTimeout(markUnresponsive, RESPONSE_TIMEOUT_MS);
    try {
      await this.exchangeRecords();
    } catch {
      markUnresponsive();
      this.scheduleRetry();
    } finally {
      clearTimeout(timer);
      this.isFirstExchange = false;
    }
  }

  async exchangeRecords() {
    const cloudStatus = await this.cloudStore.getStatus();
    const records = await this.readRecords();
    const canSync =
      cloudStatus === 'available' && this.settings.values.syncEnabled;
    this.replica.removeExpiredRefs(this.tracker.getPaths());
    if (canSync) {
      this.mergeRecords(records);
      this.workspaceQueue.run(() => this.reconcileWorkspace());
    }
    let writes = this.getQueuedWrites(records);
    this.update({queuedChangeCount: countChanges(writes)});
    if (canSync && writes.length > 0) {
      await this.sendWrites(writes);
      // The store acknowledges nothing, and a refused write is absent from it.
      writes = this.getQueuedWrites(await this.readRecords());
    }
    this.update({
      cloudStatus,
      queuedChangeCount: countChanges(writes),
      isQuotaExceeded: this.isQuotaExceeded && writes.length > 0,
    });
    if (canSync && writes.length > 0) {
      this.scheduleRetry();
    }
  }

  async readRecords() {
    return parseRecords(await this.cloudStore.get());
  }

  mergeRecords(records) {
    for (const record of records.values()) {
      if (record?.fields) {
        this.mergeSettings(record.fields);
      } else if (record?.ref) {
        this.mergeRef(record.ref);
      }
    }
  }

  mergeSettings(receivedFields) {
    const {fields} = this.settings;
    const newerFields = getNewerFields(receivedFields, fields);
    if (Object.keys(newerFields).length > 0) {
      this.settings.setFields({...fields, ...newerFields});
    }
  }

  mergeRef(ref) {
    const previousCursor = this.replica.getRef(ref.cloudPath)?.cursor;
    const isMerged = this.replica.mergeRef(ref);
    if (isMerged && !ref.isClosed && ref.cursor !== previousCursor) {
      // At launch the user has not started on the active tab.
      const includesActiveTab = this.isFirstExchange;
      this.reconciler.applyCursor(ref, {includesActiveTab});
    }
  }

  getQueuedWrites(records) {
    const state = {fields: this.settings.fields, refs: this.replica.getRefs()};
    return getWrites(records, state, Date.now());
  }

  sendWrites(writes) {
    return Promise.all(
      writes
        .filter(({cloudPath}) => !this.throttledPaths.has(cloudPath))
        .map(({key, value}) => this.cloudStore.set(key, value)),
    );
  }

  async reconcileWorkspace() {
    if (this.isFileCheckDue) {
      this.isFileCheckDue = false;
      await this.reconciler.checkFiles();
    }
    await this.reconciler.reconcileTabs();
    await this.replica.store();
    // No event reports that a file has reached this device.
    if (this.reconciler.getUnopenedPaths().length > 0) {
      this.scheduleRetry();
    }
  }
}
