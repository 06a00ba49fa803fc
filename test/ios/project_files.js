import fs from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the paths, relative to the repository, of the files under `directory` that match `pattern`. */
export function listFiles(directory, pattern) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), {recursive: true})
    .filter(name => pattern.test(name))
    .map(name => path.join(directory, name))
    .sort();
}

export function readBytes(filePath) {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, filePath));
}

export function readText(filePath) {
  return readBytes(filePath).toString();
}

/** Returns the first capture group of every match of `pattern` in `text`. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
