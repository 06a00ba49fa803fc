import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {sanitizeFileName} from '../utils/file_names';
import {createFileInfo, getContainerRelativePath} from './file_paths';
import {subscribeToModule} from './native_events';

/** Stands for a missing hash, as the module takes no null. It equals no SHA-256. */
const NO_HASH = '';

function createOutsideContainerError(cloudPath) {
  const message = `cloudPath ${cloudPath} is outside the iCloud container`;
  return Object.assign(new Error(message), {code: 'no-access'});
}

export function createFiles(fileModule, localRootName) {
  const convertRecord = record => createFileInfo(record, localRootName);
  let lastWatchId = 0;

  async function getFileInfo(fileRef) {
    return convertRecord(await fileModule.getFileRecord(fileRef));
  }

  return {
    getFileInfo,

    async pickFiles() {
      return (await fileModule.pickFiles()).map(convertRecord);
    },

    async readFile(fileRef, {maxByteCount, knownHash}) {
      const {record, hash, base64} = await fileModule.readFile(
        fileRef,
        maxByteCount,
        knownHash ?? NO_HASH,
      );
      const bytes = typeof base64 === 'string' ? fromBase64(base64) : null;
      return {file: convertRecord(record), hash, bytes};
    },

    async writeFile(fileRef, bytes, {expectedHash}) {
      const {record, hash} = await fileModule.writeFile(
        fileRef,
        toBase64(bytes),
        expectedHash ?? NO_HASH,
      );
      return {file: convertRecord(record), hash};
    },

    async exportFile(displayName, bytes) {
      const result = await fileModule.exportFile(
        sanitizeFileName(displayName),
        toBase64(bytes),
      );
      return result
        ? {file: convertRecord(result.record), hash: result.hash}
        : null;
    },

    async resolveCloudPath(cloudPath) {
      const relativePath = getContainerRelativePath(cloudPath);
      if (relativePath === null) {
        throw createOutsideContainerError(cloudPath);
      }
      const file = await getFileInfo(`container:${relativePath}`);
      // A symbolic link inside the container can point outside it.
      if (getContainerRelativePath(file.cloudPath) === null) {
        throw createOutsideContainerError(cloudPath);
      }
      return file;
    },

    watchFile(fileRef, listener) {
      const watchId = String(++lastWatchId);
      const unsubscribe = subscribeToModule(
        fileModule,
        'fileChanged',
        event => event.watchId === watchId && listener(),
      );
      fileModule.startWatching(watchId, fileRef);
      return () => {
        fileModule.stopWatching(watchId);
        unsubscribe();
      };
    },

    onOpen(listener) {
      async function deliverOpenedFiles() {
        const records = await fileModule.takeOpenedFiles();
        if (records.length > 0) {
          listener(records.map(convertRecord));
        }
      }
      const unsubscribe = subscribeToModule(
        fileModule,
        'filesOpened',
        deliverOpenedFiles,
      );
      // The files of a cold start were queued before there was a listener.
      deliverOpenedFiles();
      return unsubscribe;
    },
  };
}
