import {
  getDirectoryQualifier,
  sanitizeFileName,
} from '../../src/utils/file_names';

function qualifyFirst(...directories) {
  const files = directories.map(directory => ({
    displayName: 'a.txt',
    directory,
  }));
  return getDirectoryQualifier(files[0], files);
}

test('needs no qualifier for a unique name', () => {
  expect(qualifyFirst('Drive › A')).toBeNull();
});

test('uses the last directory where it differs', () => {
  expect(qualifyFirst('Drive › A', 'Drive › B')).toBe('A');
});

test('adds parent directories until they differ', () => {
  expect(qualifyFirst('Drive › A › src', 'Drive › B › src')).toBe('A › src');
});

test('stops at the whole directory', () => {
  expect(qualifyFirst('Drive › A', 'Drive › A')).toBe('Drive › A');
});

test.each([
  ['notes.md', 'notes.md'],
  ['.gitignore', '.gitignore'],
  ['../a:b.md', '..-a-b.md'],
  ['..', 'Untitled'],
  ['', 'Untitled'],
])('sanitizes the file name %j to %j', (displayName, expected) => {
  expect(sanitizeFileName(displayName)).toBe(expected);
});
