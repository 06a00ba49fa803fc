const DIRECTORY_SEPARATOR = ' › ';

/**
 * Returns the shortest end of `file.directory` that tells `file` from the
 * `files` of the same name, or null if there are none.
 */
export function getDirectoryQualifier(file, files) {
  const twins = files.filter(
    other => other !== file && other.displayName === file.displayName,
  );
  if (twins.length === 0) {
    return null;
  }
  const getEnd = ({directory}, segmentCount) =>
    directory
      .split(DIRECTORY_SEPARATOR)
      .slice(-segmentCount)
      .join(DIRECTORY_SEPARATOR);
  const isAmbiguous = count =>
    twins.some(twin => getEnd(twin, count) === getEnd(file, count));
  let segmentCount = 1;
  while (
    isAmbiguous(segmentCount) &&
    getEnd(file, segmentCount) !== file.directory
  ) {
    segmentCount++;
  }
  return getEnd(file, segmentCount);
}

/** Returns `displayName` as a single path component. */
export function sanitizeFileName(displayName) {
  const fileName = displayName.replace(/[/:\0]/g, '-');
  return /^\.{0,2}$/.test(fileName) ? 'Untitled' : fileName;
}
