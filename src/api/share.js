import {toBase64} from '@exodus/bytes/base64.js';
import {sanitizeFileName} from '../utils/file_names';

export function shareFile(shareModule, displayName, bytes, anchor) {
  return shareModule.shareFile(
    sanitizeFileName(displayName),
    toBase64(bytes),
    anchor ?? {},
  );
}
