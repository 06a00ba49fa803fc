import {createHash, randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {createFileError} from '../file_error.mjs';

const LOCATIONS = ['iCloud Drive/Sheaf', 'On My Device'];

function computeHash(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns an identity that survives a move, and that a new file cannot reuse. */
function getFileId(stats) {
  return stats.birthtimeMs > 0 ? `${stats.ino}:${stats.birthtimeMs}` : null;
}

/**
 * The fake drive in `directory`. Paths are relative to it and use `/`. Every
 * method is synchronous, so no request runs between a compare and its swap.
 */
export function createDrive(directory) {
  for (const location of LOCATIONS) {
    fs.mkdirSync(path.join(directory, location), {recursive: true});
  }
  const rootDirectory = fs.realpathSync(directory);

  function resolvePath(drivePath) {
    let absolutePath = rootDirectory;
    for (const name of String(drivePath).split('/')) {
      absolutePath = path.join(absolutePath, name);
      if (
        ['', '.', '..'].includes(name) ||
        name.includes('\0') ||
        name.includes(path.sep) ||
        fs.lstatSync(absolutePath, {throwIfNoEntry: false})?.isSymbolicLink()
      ) {
        throw createFileError(
          'no-access',
          `path ${drivePath} is outside the drive`,
        );
      }
    }
    return absolutePath;
  }

  function getStats(drivePath) {
    return fs.statSync(resolvePath(drivePath), {throwIfNoEntry: false});
  }

  /** Lists files and directories, without hidden ones and symbolic links. */
  function listEntries(parentPath = '') {
    const parentDirectory = path.join(rootDirectory, parentPath);
    return fs
      .readdirSync(parentDirectory)
      .filter(name => !name.startsWith('.'))
      .sort()
      .flatMap(name => {
        const drivePath = path.posix.join(parentPath, name);
        const stats = fs.lstatSync(path.join(parentDirectory, name), {
          throwIfNoEntry: false,
        });
        if (stats?.isDirectory()) {
          return [
            {path: drivePath, isDirectory: true},
            ...listEntries(drivePath),
          ];
        }
        return stats?.isFile() ? [describeFile(drivePath, stats)] : [];
      });
  }

  function describeFile(drivePath, stats = getStats(drivePath)) {
    return {
      path: drivePath,
      fileId: getFileId(stats),
      byteCount: stats.size,
      revision: `${stats.ino}:${stats.size}:${stats.ctimeMs}`,
    };
  }

  /** Finds a file by path, or by `fileId` after a move, as a bookmark does. */
  function findFile({path: drivePath, fileId}) {
    const stats = getStats(drivePath);
    const file = stats?.isFile()
      ? describeFile(drivePath, stats)
      : fileId && listEntries().find(entry => entry.fileId === fileId);
    if (!file) {
      throw createFileError('not-found', `file ${drivePath} does not exist`);
    }
    return file;
  }

  function readFile({maxByteCount, knownHash, ...bookmark}) {
    const file = findFile(bookmark);
    if (file.byteCount > (maxByteCount ?? Infinity)) {
      throw createFileError(
        'too-large',
        `byteCount ${file.byteCount} exceeds maxByteCount ${maxByteCount}`,
      );
    }
    const bytes = fs.readFileSync(resolvePath(file.path));
    const hash = computeHash(bytes);
    return {file, hash, bytes: hash === knownHash ? null : bytes};
  }

  function createFile({path: drivePath}, bytes) {
    const absolutePath = resolvePath(drivePath);
    const temporaryPath = path.join(rootDirectory, `.${randomUUID()}`);
    try {
      fs.writeFileSync(temporaryPath, bytes);
      fs.renameSync(temporaryPath, absolutePath);
    } finally {
      fs.rmSync(temporaryPath, {force: true});
    }
    return {file: describeFile(drivePath), hash: computeHash(bytes)};
  }

  function writeFile({expectedHash, ...bookmark}, bytes) {
    const {file, hash} = readFile(bookmark);
    if (hash !== expectedHash) {
      throw createFileError(
        'conflict',
        `hash ${hash} differs from expectedHash ${expectedHash}`,
      );
    }
    return createFile(file, bytes);
  }

  return {listEntries, findFile, readFile, createFile, writeFile};
}
