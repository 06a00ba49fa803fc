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
