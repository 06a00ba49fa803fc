import {
  createFileInfo,
  getContainerRelativePath,
} from '../../src/api/file_paths';

const CLOUD = '/var/mobile/Library/Mobile Documents';
const CONTAINER = `${CLOUD}/iCloud~com~sheaf~editor/Documents`;
const DRIVE = `${CLOUD}/com~apple~CloudDocs`;

function describePath(path, fields) {
  const record = {
    fileRef: 'ref',
    displayName: 'a.md',
    containerPath: CONTAINER,
  };
  return createFileInfo({...record, path, ...fields}, 'On My iPhone');
}

test.each([
  [`${CONTAINER}/a.md`, 'iCloud Drive › Sheaf'],
  [`${CONTAINER}/Trips/a.md`, 'iCloud Drive › Sheaf › Trips'],
  [`${DRIVE}/a.md`, 'iCloud Drive'],
  [`${DRIVE}/Blog/a.md`, 'iCloud Drive › Blog'],
  [`${CLOUD}/com~apple~TextEdit/Documents/a.md`, 'iCloud Drive › TextEdit'],
  ['/var/mobile/X/File Provider Storage/Trips/a.md', 'On My iPhone › Trips'],
  ['/var/mobile/Containers/Data/Application/X/Documents/a.md', 'On My iPhone'],
  ['/var/mobile/Library/LiveFiles/com.apple.x/USB/a.md', 'USB'],
  ['/Users/ana/Library/CloudStorage/Dropbox/a.md', 'Dropbox'],
  ['/Users/ana/Downloads/a.md', 'Downloads'],
  ['/Users/ana/a.md', 'ana'],
  ['/Volumes/USB/Notes/a.md', 'USB › Notes'],
  ['/etc/hosts', 'etc'],
  ['/a.md', '/'],
])('shows the directory of %s as %s', (path, expected) => {
  expect(describePath(path).directory).toBe(expected);
});

test.each([
  [`${CONTAINER}/Trips/a.md`, 'container/Trips/a.md'],
  [`/private${CONTAINER}/a.md`, 'container/a.md'],
  [`${DRIVE}/Blog/a.md`, 'drive/Blog/a.md'],
  [`${DRIVE}/Sheaf/a.md`, 'drive/Sheaf/a.md'],
  [
    `${CLOUD}/com~apple~TextEdit/Documents/a.md`,
    'drive/com~apple~TextEdit/a.md',
  ],
  [`${CONTAINER}2/a.md`, null],
  ['/Users/ana/Documents/a.md', null],
])('gives %s the cloudPath %s', (path, expected) => {
  expect(describePath(path).cloudPath).toBe(expected);
});

test('places a synced Mac Documents directory in iCloud Drive', () => {
  const file = describePath('/Users/ana/Documents/a.md', {isUbiquitous: true});
  expect(file.cloudPath).toBe('drive/Documents/a.md');
});

test('describes a file while iCloud Drive is unavailable', () => {
  const file = describePath('/Users/ana/Notes/a.md', {containerPath: null});
  expect(file.directory).toBe('Notes');
});

test.each([
  ['/private/var/a.md', '/var/a.md'],
  ['/var/cafe\u0301.md', '/var/caf\u00E9.md'],
])('gives %s the same identity as %s', (path, otherPath) => {
  expect(describePath(path).path).toBe(describePath(otherPath).path);
});

test('returns the relative path of a container path', () => {
  expect(getContainerRelativePath('container/a/..b.md')).toBe('a/..b.md');
});

test.each([
  'drive/a.md',
  'container/',
  'container/..',
  'container/a/../../b.md',
  'container/./a.md',
  'container//etc/hosts',
  'container/..\0/a.md',
  null,
])('finds no container path in %j', cloudPath => {
  expect(getContainerRelativePath(cloudPath)).toBeNull();
});
