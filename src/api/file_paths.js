const CLOUD_ROOT_NAME = 'iCloud Drive';
const APP_NAME = 'Sheaf';
const CONTAINER_PREFIX = 'container/';
const DRIVE_PREFIX = 'drive/';

const DRIVE_PATTERN = /\/Library\/Mobile Documents\/com~apple~CloudDocs\/(.+)/s;
const APP_CONTAINER_PATTERN =
  /\/Library\/Mobile Documents\/([^/]+)\/Documents\/(.+)/s;
/** A Mac can keep these two in iCloud Drive, where other devices see them at its root. */
const SYNCED_HOME_PATTERN = /^\/Users\/[^/]+\/((?:Desktop|Documents)\/.+)/s;
const ON_DEVICE_PATTERN =
  /\/(?:File Provider Storage|Containers\/Data\/Application\/[^/]+\/Documents)\/(.+)/s;
/** Each captures the part of a path that Files or Finder shows. */
const DISPLAYED_PART_PATTERNS = [
  /\/Library\/CloudStorage\/(.+)/s,
  /\/Library\/LiveFiles\/[^/]+\/(.+)/s,
  /^\/Users\/[^/]+\/(.+\/.+)/s,
  /^\/(?:Users|Volumes)\/(.+)/s,
  /^\/(.*)/s,
];

/** The system spells one file with or without `/private`, and in either Unicode normal form. */
function normalizePath(path) {
  return path.replace(/^\/private(?=\/(?:var|tmp|etc)\/)/, '').normalize('NFC');
}

function createLocation(rootNames, relativePath, cloudPath = null) {
  const names = [...rootNames, ...relativePath.split('/').slice(0, -1)];
  return {directory: names.join(' › ') || '/', cloudPath};
}

function findCloudLocation(path, {containerPath, isUbiquitous}) {
  const containerPrefix = containerPath && `${normalizePath(containerPath)}/`;
  if (containerPrefix && path.startsWith(containerPrefix)) {
    const relativePath = path.slice(containerPrefix.length);
    const cloudPath = CONTAINER_PREFIX + relativePath;
    return createLocation([CLOUD_ROOT_NAME, APP_NAME], relativePath, cloudPath);
  }

  const driveMatch =
    DRIVE_PATTERN.exec(path) ??
    (isUbiquitous ? SYNCED_HOME_PATTERN.exec(path) : null);
  if (driveMatch) {
    const [, relativePath] = driveMatch;
    const cloudPath = DRIVE_PREFIX + relativePath;
    return createLocation([CLOUD_ROOT_NAME], relativePath, cloudPath);
  }

  const appMatch = APP_CONTAINER_PATTERN.exec(path);
  if (appMatch) {
    const [, containerId, relativePath] = appMatch;
    const appName = containerId.split('~').pop();
    const cloudPath = `${DRIVE_PREFIX}${containerId}/${relativePath}`;
    return createLocation([CLOUD_ROOT_NAME, appName], relativePath, cloudPath);
  }
  return null;
}

function findLocalLocation(path, localRootName) {
  const deviceMatch = ON_DEVICE_PATTERN.exec(path);
  if (deviceMatch) {
    return createLocation([localRootName], deviceMatch[1]);
  }
  const pattern = DISPLAYED_PART_PATTERNS.find(each => each.test(path));
  return createLocation([], pattern ? pattern.exec(path)[1] : path);
}

/**
 * Converts a record of the native file module to a `FileInfo`.
 * `localRootName` is the device's own storage as Files names it.
 */
export function createFileInfo(record, localRootName) {
  const path = normalizePath(record.path);
  return {
    fileRef: record.fileRef,
    path,
    displayName: record.displayName.normalize('NFC'),
    ...(findCloudLocation(path, record) ??
      findLocalLocation(path, localRootName)),
  };
}

/** Returns the path relative to Sheaf's iCloud Drive directory, or null if `cloudPath` is not inside it. */
export function getContainerRelativePath(cloudPath) {
  if (!cloudPath?.startsWith(CONTAINER_PREFIX) || cloudPath.includes('\0')) {
    return null;
  }
  const relativePath = cloudPath.slice(CONTAINER_PREFIX.length);
  const isInside = relativePath
    .split('/')
    .every(segment => !['', '.', '..'].includes(segment));
  return isInside ? relativePath : null;
}
