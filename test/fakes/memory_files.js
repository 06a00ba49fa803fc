import {Buffer} from 'node:buffer';
import {createHash} from 'node:crypto';
import {Emitter} from '../../src/utils/emitter';

const CLOUD_ROOTS = [
  ['iCloud Drive/Sheaf/', 'container/'],
  ['iCloud Drive/', 'drive/'],
];

function createError(code, path) {
  return Object.assign(new Error(`${code}: ${path}`), {code});
}

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** `platform.files` in memory. A `fileRef` is the file's path. */
export class MemoryFiles {
  /** What the next pickers return. A null `exportDirectory` cancels. */
  pickedPaths = [];
  exportDirectory = 'On My Device';
  failsWrites = false;
  stalePaths = new Set();
  /** Reads and writes wait for this promise. */
  gate = null;
  readPaths = [];
  changes = new Emitter();
  opens = new Emitter();

  /** Devices that share iCloud Drive share `contents`. */
  constructor(contents = new Map()) {
    this.contents = contents;
  }

  /** Writes a string (as UTF-8) or bytes with no event, and returns the `FileInfo`. */
  putFile(path, content) {
    this.contents.set(path, new Uint8Array(Buffer.from(content)));
    return this.describeFile(path);
  }

  getBytes(path) {
    return [...this.contents.get(path)];
  }

  getText(path) {
    return Buffer.from(this.contents.get(path)).toString();
  }

  /** Holds reads and writes, and returns the function that releases them. */
  holdAccess() {
    let release;
    this.gate = new Promise(resolve => (release = resolve));
    return release;
  }

  describeFile(path) {
    const segments = path.split('/');
    const cloudRoot = CLOUD_ROOTS.find(([root]) => path.startsWith(root));
    return {
      fileRef: path,
      path,
      displayName: segments.pop(),
      directory: segments.join(' › '),
      cloudPath: cloudRoot ? path.replace(...cloudRoot) : null,
    };
  }

  async pickFiles() {
    this.pickedPaths.forEach(path => this.stalePaths.delete(path));
    return this.pickedPaths.map(path => this.describeFile(path));
  }

  async getFileInfo(path) {
    if (this.stalePaths.has(path)) {
      throw createError('no-access', path);
    }
    if (!this.contents.has(path)) {
      throw createError('not-found', path);
    }
    return this.describeFile(path);
  }

  async readFile(path, {maxByteCount, knownHash}) {
    await this.gate;
    const file = await this.getFileInfo(path);
    const bytes = this.contents.get(path);
    if (bytes.length > maxByteCount) {
      throw createError('too-large', path);
    }
    this.readPaths.push(path);
    const hash = hashBytes(bytes);
    return {file, hash, bytes: hash === knownHash ? null : bytes};
  }

  async writeFile(path, bytes, {expectedHash}) {
    await this.gate;
    await this.getFileInfo(path);
    if (hashBytes(this.contents.get(path)) !== expectedHash) {
      throw createError('conflict', path);
    }
    return this.storeBytes(path, bytes);
  }

  async exportFile(displayName, bytes) {
    const directory = this.exportDirectory;
    return directory && this.storeBytes(`${directory}/${displayName}`, bytes);
  }

  storeBytes(path, bytes) {
    if (this.failsWrites) {
      throw createError('io', path);
    }
    return {file: this.putFile(path, bytes), hash: hashBytes(bytes)};
  }

  async resolveCloudPath(cloudPath) {
    const [root, prefix] = CLOUD_ROOTS[0];
    if (!cloudPath.startsWith(prefix) || cloudPath.split('/').includes('..')) {
      throw createError('no-access', cloudPath);
    }
    return this.getFileInfo(root + cloudPath.slice(prefix.length));
  }

  /** `changes.emit(path)` notifies the watchers of `path`. A stale bookmark watches nothing. */
  watchFile(path, listener) {
    if (this.stalePaths.has(path)) {
      return () => {};
    }
    return this.changes.subscribe(changed => changed === path && listener());
  }

  onOpen(listener) {
    return this.opens.subscribe(listener);
  }
}
