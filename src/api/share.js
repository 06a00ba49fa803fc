import {toBase64} from '@exodus/bytes/base64.js';
import {sanitizeFileName} from './file_paths';

export function shareFile(shareModule, displayName, bytes, anchor) {
  return shareModule.shareFile(
    sanitizeFileName(displayName),
    toBase64(bytes),
    anchor ?? {},
  );
}
