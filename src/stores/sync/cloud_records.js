/*
 * The format of the iCloud key-value store: see docs/sync.md.
 * A record is `{fields}` for the settings, or `{ref}` for a tab.
 */
const FORMAT_VERSION = 1;
const FALLBACK_KEY_PREFIX = 'fallback:';
export const SETTINGS_KEY = 'settings';
export const CONTAINER_PREFIX = 'container/';
export const DRIVE_PREFIX = 'drive/';

/** Primes below 2^32, with multipliers that keep every product exact. */
const HASH_PARAMETERS = [
  {multiplier: 65599, modulus: 4294967291},
  {multiplier: 92821, modulus: 4294967279},
];

function hashText(text, {multiplier, modulus}) {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * multiplier + text.charCodeAt(index)) % modulus;
  }
  return hash.toString(16).padStart(8, '0');
}

/** A key has at most 64 bytes, so it holds a hash of `cloudPath`. */
export function getTabKey(cloudPath) {
  const hashes = HASH_PARAMETERS.map(values => hashText(cloudPath, values));
  return `tab:${hashes.join('')}`;
}

/** True if `cloudPath` names a file below one of the two roots. */
export function isValidCloudPath(cloudPath) {
  return (
    typeof cloudPath === 'string' &&
    [CONTAINER_PREFIX, DRIVE_PREFIX].some(root => cloudPath.startsWith(root)) &&
    !cloudPath.includes('\0') &&
    cloudPath.split('/').every(name => !['', '.', '..'].includes(name))
  );
}

function isNonNegativeInteger(value) {
  return Number.isSafeInteger(value) && value >= 0;
}

export function isValidField(field) {
  return field?.value !== undefined && isNonNegativeInteger(field.updatedAt);
}

export function isValidRef(ref) {
  return (
    isValidCloudPath(ref?.cloudPath) &&
    typeof ref.tabId === 'string' &&
    typeof ref.deviceId === 'string' &&
    typeof ref.isClosed === 'boolean' &&
    Number.isSafeInteger(ref.order) &&
    isNonNegativeInteger(ref.cursor) &&
    isNonNegativeInteger(ref.updatedAt)
  );
}

/** Returns the properties of a tab ref, in the same order on every device. */
export function normalizeRef(ref) {
  const {tabId, cloudPath, order, cursor, isClosed, deviceId, updatedAt} = ref;
  return {tabId, cloudPath, order, cursor, isClosed, deviceId, updatedAt};
}

export function serializeRef(ref) {
  return JSON.stringify({version: FORMAT_VERSION, ...normalizeRef(ref)});
}

export function serializeSettings(fields) {
  const times = Object.values(fields).map(field => field.updatedAt);
  const updatedAt = Math.max(...times);
  return JSON.stringify({version: FORMAT_VERSION, fields, updatedAt});
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns null for a value that is malformed or has another format version. */
function parseRecord(key, value) {
  const {version, fields, ...ref} = parseJson(value) ?? {};
  if (version !== FORMAT_VERSION) {
    return null;
  }
  const primaryKey = key.replace(FALLBACK_KEY_PREFIX, '');
  if (primaryKey === SETTINGS_KEY) {
    const isValid =
      fields instanceof Object && Object.values(fields).every(isValidField);
    return isValid ? {fields} : null;
  }
  const isValid = isValidRef(ref) && primaryKey === getTabKey(ref.cloudPath);
  return isValid ? {ref: normalizeRef(ref)} : null;
}

/** Maps each key of the store to its record, or to null if that is unreadable. */
export function parseRecords(values) {
  return new Map(
    Object.entries(values).map(([key, value]) => [
      key,
      parseRecord(key, value),
    ]),
  );
}

/**
 * Returns the key to write in place of `key`, if there is one. An unreadable
 * record is never overwritten: a fallback key takes its role.
 */
export function findWritableKey(records, key) {
  return [key, FALLBACK_KEY_PREFIX + key].find(
    candidate => records.get(candidate) !== null,
  );
}
