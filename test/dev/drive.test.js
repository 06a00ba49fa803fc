import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createDrive} from '../../dev/server/drive.mjs';

const FILE = {path: 'On My Device/a.txt'};

let directory;
let drive;

function resolvePath(drivePath) {
  return path.join(directory, 'drive', drivePath);
}

function expectErrorCode(action, code) {
  expect(action).toThrow(expect.objectContaining({code}));
}

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sheaf-test-'));
  drive = createDrive(path.join(directory, 'drive'));
  fs.writeFileSync(path.join(directory, 'outside.txt'), 'outside');
  fs.writeFileSync(resolvePath(FILE.path), 'old');
});

afterEach(() => fs.rmSync(directory, {recursive: true}));

test.each([
  '../outside.txt',
  'On My Device/../../outside.txt',
  '/outside.txt',
  '',
])('refuses the path %j', drivePath => {
  expectErrorCode(() => drive.readFile({path: drivePath}), 'no-access');
});

test('refuses to write through a symbolic link', () => {
  fs.symlinkSync(directory, resolvePath('link'));
  expectErrorCode(
    () => drive.createFile({path: 'link/a.txt'}, 'x'),
    'no-access',
  );
});

test('writes when expectedHash is current', () => {
  drive.writeFile({...FILE, expectedHash: drive.readFile(FILE).hash}, 'new');
  expect(fs.readFileSync(resolvePath(FILE.path), 'utf8')).toBe('new');
});

test('leaves the file alone when expectedHash differs', () => {
  expectErrorCode(
    () => drive.writeFile({...FILE, expectedHash: '0'}, 'new'),
    'conflict',
  );
  expect(fs.readFileSync(resolvePath(FILE.path), 'utf8')).toBe('old');
});

test('returns no bytes for knownHash', () => {
  const knownHash = drive.readFile(FILE).hash;
  expect(drive.readFile({...FILE, knownHash}).bytes).toBeNull();
});

test('refuses a file over maxByteCount', () => {
  expectErrorCode(
    () => drive.readFile({...FILE, maxByteCount: 2}),
    'too-large',
  );
});

test('reports a deleted file', () => {
  const file = drive.findFile(FILE);
  fs.rmSync(resolvePath(FILE.path));
  expectErrorCode(() => drive.readFile(file), 'not-found');
});

test('follows a moved file', () => {
  const file = drive.findFile(FILE);
  fs.renameSync(resolvePath(FILE.path), resolvePath('iCloud Drive/b.txt'));
  expect(drive.findFile(file).path).toBe('iCloud Drive/b.txt');
});
