/*
 * The merge rules. Each is a total order on versions, so devices that have seen
 * the same versions agree, in whatever order those arrived.
 */
import {isValidField, serializeRef} from './cloud_records';

const DEVICE_SETTING_NAMES = ['syncEnabled'];
export const TOMBSTONE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
/** Leaves about half of the store's 1,024 keys to open tabs. */
export const MAX_TOMBSTONE_COUNT = 500;

/** The later `updatedAt` wins, and the greater serialized form breaks a tie. */
function isNewer(candidate, current, serialize) {
  if (!current) {
    return true;
  }
  return candidate.updatedAt === current.updatedAt
    ? serialize(candidate) > serialize(current)
    : candidate.updatedAt > current.updatedAt;
}

export function isNewerRef(candidate, current) {
  return isNewer(candidate, current, serializeRef);
}

function getSyncedEntries(fields) {
  return Object.entries(fields).filter(
    ([name, field]) =>
      !DEVICE_SETTING_NAMES.includes(name) && isValidField(field),
  );
}

/** Returns the synced settings of `candidates` that replace those of `fields`. */
export function getNewerFields(candidates, fields) {
  const currentFields = new Map(getSyncedEntries(fields));
  const serializeField = ({value}) => JSON.stringify(value);
  return Object.fromEntries(
    getSyncedEntries(candidates).filter(([name, field]) =>
      isNewer(field, currentFields.get(name), serializeField),
    ),
  );
}

/** A change must win over the version that it replaces, whatever the clocks say. */
export function getNextTimestamp(previous, now) {
  return previous ? Math.max(now, previous.updatedAt + 1) : now;
}

/** Returns the set of the tombstones in `refs` that are too old or too many. */
export function getExpiredRefs(refs, now) {
  return new Set(
    refs
      .filter(ref => ref.isClosed)
      .sort((first, second) => (isNewerRef(first, second) ? -1 : 1))
      .filter(
        (ref, index) =>
          index >= MAX_TOMBSTONE_COUNT ||
          now - ref.updatedAt > TOMBSTONE_LIFETIME_MS,
      ),
  );
}
