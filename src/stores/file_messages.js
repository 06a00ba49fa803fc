import {ENCODINGS} from '../text/encoding';

export const MAX_FILE_MEGABYTE_COUNT = 50;

const MESSAGES = {
  binary: 'This looks like a binary file',
  'too-large': `This file is over the ${MAX_FILE_MEGABYTE_COUNT} MB limit`,
  'not-found': 'This file was moved or deleted',
  'no-access': 'Sheaf no longer has access to this file',
  'needs-grant': 'This file is open on another device',
};

/** Returns the user's message for an error from reading or decoding a file. */
export function getFileErrorMessage({code, encoding}) {
  if (code === 'invalid-encoding') {
    const {title} = ENCODINGS[encoding];
    return `This file is marked as ${title} and is not valid ${title}`;
  }
  return MESSAGES[code] ?? "Couldn't read this file";
}

/** True if only the picker can restore access to the file. */
export function needsPicker({code}) {
  return ['not-found', 'no-access', 'needs-grant'].includes(code);
}
