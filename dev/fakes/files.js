import {DELAY, getControls, OPEN_CHANNEL_NAME} from '../controls';
import {createFileError} from '../file_error.mjs';
import {chooseExportPath} from '../system/export_dialog';
import {chooseFiles} from '../system/file_picker';
import {createFileInfo, getContainerPath, resolveBookmark} from './bookmark';
import {callServer} from './server_client';

async function findFile(bookmark) {
  return createFileInfo(await callServer('findFile', bookmark));
}

async function storeBytes(method, parameters, bytes) {
  if (getControls().doFileWritesFail) {
    throw createFileError('io', `writing ${parameters.path} failed`);
  }
  const {file, hash} = await callServer(method, parameters, bytes);
  return {file: createFileInfo(file), hash};
}

async function pickFiles() {
  const {entries} = await callServer('listEntries');
  return (await chooseFiles(entries)).map(createFileInfo);
}

async function readFile(fileRef, {maxByteCount, knownHash} = {}) {
  if (getControls().areReadsDelayed) {
    await new Promise(resolve => setTimeout(resolve, DELAY));
  }
  const parameters = {...resolveBookmark(fileRef), maxByteCount, knownHash};
  const {file, hash, bytes = null} = await callServer('readFile', parameters);
  return {file: createFileInfo(file), hash, bytes};
}

async function writeFile(fileRef, bytes, {expectedHash}) {
  const parameters = {...resolveBookmark(fileRef), expectedHash};
  return storeBytes('writeFile', parameters, bytes);
}

async function exportFile(displayName, bytes) {
  const {entries} = await callServer('listEntries');
  const path = await chooseExportPath(displayName, entries);
  return path === null ? null : storeBytes('createFile', {path}, bytes);
}

function watchFile(serverEvents, fileRef, listener) {
  let bookmark;
  try {
    bookmark = resolveBookmark(fileRef);
  } catch {
    return () => {};
  }

  function handleDriveChange(event) {
    if (JSON.parse(event.data).includes(bookmark.path)) {
      // Follows a move. A deleted file stays watched at its last path.
      callServer('findFile', bookmark).then(
        file => (bookmark = file),
        () => {},
      );
      listener();
    }
  }

  serverEvents.addEventListener('drive', handleDriveChange);
  return () => serverEvents.removeEventListener('drive', handleDriveChange);
}

export function createFiles(serverEvents) {
  const launchPaths = new URLSearchParams(location.search).getAll('open');
  // A relaunch must not open the files again.
  history.replaceState(null, '', location.pathname);

  function onOpen(listener) {
    const openPaths = async paths =>
      listener(await Promise.all(paths.map(path => findFile({path}))));
    if (launchPaths.length > 0) {
      openPaths(launchPaths.splice(0));
    }
    const channel = new BroadcastChannel(OPEN_CHANNEL_NAME);
    channel.onmessage = event => openPaths([event.data]);
    return () => channel.close();
  }

  return {
    pickFiles,
    getFileInfo: async fileRef => findFile(resolveBookmark(fileRef)),
    readFile,
    writeFile,
    exportFile,
    resolveCloudPath: async cloudPath =>
      findFile({path: getContainerPath(cloudPath)}),
    watchFile: (fileRef, listener) =>
      watchFile(serverEvents, fileRef, listener),
    onOpen,
  };
}
