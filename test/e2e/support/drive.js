const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const SAMPLES_DIRECTORY = path.join(__dirname, '../../../dev/samples');

/** Returns `name` as a drive path. A bare file name is in `On My Device`. */
function getDrivePath(name) {
  return name.includes('/') ? name : `On My Device/${name}`;
}

/** A temporary drive, changed from outside the app as another program would. */
class Drive {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sheaf-drive-'));

  resolvePath(name) {
    return path.join(this.directory, getDrivePath(name));
  }

  /** Writes a string or bytes atomically, so the app never reads a part. */
  writeFile(name, content) {
    const temporaryPath = path.join(this.directory, '.write');
    fs.mkdirSync(path.dirname(this.resolvePath(name)), {recursive: true});
    fs.writeFileSync(temporaryPath, content);
    fs.renameSync(temporaryPath, this.resolvePath(name));
  }

  /** Returns null for a missing file, so that `expect.poll` can wait for it. */
  readBytes(name) {
    return this.hasFile(name) ? fs.readFileSync(this.resolvePath(name)) : null;
  }

  readText(name) {
    return this.readBytes(name)?.toString('utf8') ?? null;
  }

  hasFile(name) {
    return fs.existsSync(this.resolvePath(name));
  }

  moveFile(name, newName) {
    fs.renameSync(this.resolvePath(name), this.resolvePath(newName));
  }

  removeFile(name) {
    fs.rmSync(this.resolvePath(name));
  }

  copySamples() {
    fs.cpSync(SAMPLES_DIRECTORY, this.directory, {recursive: true});
  }

  destroy() {
    fs.rmSync(this.directory, {recursive: true, force: true});
  }
}

module.exports = {Drive, getDrivePath};
