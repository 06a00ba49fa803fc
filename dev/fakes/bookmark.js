import {getControls} from '../controls';
import {createFileError} from '../file_error.mjs';

const CLOUD_ROOTS = [
  {drivePrefix: 'iCloud Drive/Sheaf/', cloudPrefix: 'container/'},
  {drivePrefix: 'iCloud Drive/', cloudPrefix: 'drive/'},
];

function getCloudPath(path) {
  const root = CLOUD_ROOTS.find(({drivePrefix}) =>
    path.startsWith(drivePrefix),
  );
  return root ? root.cloudPrefix + path.slice(root.drivePrefix.length) : null;
}

/** Returns the drive path of a `container/` path. The server rejects `..`. */
export function getContainerPath(cloudPath) {
  const [{drivePrefix, cloudPrefix}] = CLOUD_ROOTS;
  if (!cloudPath.startsWith(cloudPrefix)) {
    throw createFileError(
      'no-access',
      `cloudPath ${cloudPath} is outside the container`,
    );
  }
  return drivePrefix + cloudPath.slice(cloudPrefix.length);
}

/** Returns the `FileInfo` of a drive entry, with a bookmark unlike any other. */
export function createFileInfo({path, fileId}) {
  const names = path.split('/');
  const bookmark = {
    path,
    fileId,
    // The switch breaks only the bookmarks that were made while it was off.
    canBecomeStale: !getControls().areBookmarksStale,
    nonce: crypto.randomUUID(),
  };
  return {
    fileRef: btoa(encodeURIComponent(JSON.stringify(bookmark))),
    path,
    displayName: names.at(-1),
    directory: names.slice(0, -1).join(' › '),
    cloudPath: getCloudPath(path),
  };
}

function parseBookmark(fileRef) {
  try {
    return JSON.parse(decodeURIComponent(atob(fileRef)));
  } catch {
    return null;
  }
}

/** Returns the `{path, fileId}` in `fileRef`, or throws `no-access`. */
export function resolveBookmark(fileRef) {
  const bookmark = parseBookmark(fileRef);
  if (
    !bookmark ||
    (bookmark.canBecomeStale && getControls().areBookmarksStale)
  ) {
    throw createFileError('no-access', `fileRef ${fileRef} does not resolve`);
  }
  return {path: bookmark.path, fileId: bookmark.fileId};
}
