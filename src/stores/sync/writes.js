/*
 * The queue is the difference between this device's state and its copy of the
 * store, so a write that iCloud refused or replaced is queued again by itself.
 * A write is `{key, value, changeCount}`, with `cloudPath` for a tab.
 */
import {
  findWritableKey,
  getTabKey,
  serializeRef,
  serializeSettings,
  SETTINGS_KEY,
} from './cloud_records';
import {getExpiredRefs, getNewerFields, isNewerRef} from './merge';

function getRemovals(records, now) {
  const entries = [...records].filter(([, record]) => record?.ref);
  const refs = entries.map(([, record]) => record.ref);
  const expiredRefs = getExpiredRefs(refs, now);
  return entries
    .filter(([, record]) => expiredRefs.has(record.ref))
    .map(([key]) => ({key, value: null, changeCount: 0}));
}

function getSettingsWrites(records, fields) {
  const key = findWritableKey(records, SETTINGS_KEY);
  const cloudFields = records.get(key)?.fields ?? {};
  const newerFields = getNewerFields(fields, cloudFields);
  const changeCount = Object.keys(newerFields).length;
  if (!key || changeCount === 0) {
    return [];
  }
  const value = serializeSettings({...cloudFields, ...newerFields});
  return [{key, value, changeCount}];
}

function getRefWrites(records, ref) {
  const {cloudPath} = ref;
  const key = findWritableKey(records, getTabKey(cloudPath));
  const cloudRef = records.get(key)?.ref;
  // A tombstone only replaces a record. Otherwise two devices whose clocks
  // disagree on its expiry would remove and restore it in turn.
  const isNeeded = cloudRef ? isNewerRef(ref, cloudRef) : !ref.isClosed;
  return key && isNeeded
    ? [{key, value: serializeRef(ref), changeCount: 1, cloudPath}]
    : [];
}

/** Returns the writes that bring `records` up to date, removals first to free quota. */
export function getWrites(records, {fields, refs}, now) {
  const expiredRefs = getExpiredRefs(refs, now);
  return [
    ...getRemovals(records, now),
    ...getSettingsWrites(records, fields),
    ...refs
      .filter(ref => !expiredRefs.has(ref))
      .flatMap(ref => getRefWrites(records, ref)),
  ];
}

/** Returns the number of settings and tabs that `writes` change. */
export function countChanges(writes) {
  return writes.reduce((count, write) => count + write.changeCount, 0);
}
