export function formatDirectory(path) {
  return path.replaceAll('/', ' › ');
}

export function formatByteCount(byteCount) {
  if (byteCount < 1e3) {
    return `${byteCount} bytes`;
  }
  return byteCount < 1e6
    ? `${Math.round(byteCount / 1e3)} KB`
    : `${(byteCount / 1e6).toFixed(1)} MB`;
}
