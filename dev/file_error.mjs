/** Returns an error with one of the `code` values of `platform.files`. */
export function createFileError(code, message) {
  return Object.assign(new Error(message), {code});
}
