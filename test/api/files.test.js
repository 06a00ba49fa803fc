import {createFiles} from '../../src/api/files';
import {
  createNativeModule,
  emitNativeEvent,
  removeNativeListeners,
} from './native_module';

const RECORD = {
  fileRef: 'bookmark',
  path: '/cloud/a.md',
  displayName: 'a.md',
  containerPath: '/cloud',
};

function createTestFiles(methods) {
  return createFiles(createNativeModule(methods), 'On My iPhone');
}

function waitForOpenedFiles(files) {
  return new Promise(resolve => files.onOpen(resolve));
}

afterEach(removeNativeListeners);

test.each([
  ['AP8=', new Uint8Array([0, 255])],
  ['', new Uint8Array()],
  [null, null],
])('reads the Base64 %j as %j', async (base64, expected) => {
  const files = createTestFiles({
    readFile: async () => ({record: RECORD, hash: 'h', base64}),
  });
  const {bytes} = await files.readFile('bookmark', {maxByteCount: 9});
  expect(bytes).toEqual(expected);
});

test('writes Base64 with the expected hash', async () => {
  const writeFile = jest.fn(async () => ({record: RECORD, hash: 'new'}));
  const files = createTestFiles({writeFile});
  await files.writeFile('ref', new Uint8Array([0, 255]), {expectedHash: 'old'});
  expect(writeFile).toHaveBeenCalledWith('ref', 'AP8=', 'old');
});

test('resolves a cancelled export to null', async () => {
  const files = createTestFiles({exportFile: async () => undefined});
  expect(await files.exportFile('a.md', new Uint8Array())).toBeNull();
});

test('resolves a container path through a container reference', async () => {
  const getFileRecord = jest.fn(async () => RECORD);
  await createTestFiles({getFileRecord}).resolveCloudPath('container/a.md');
  expect(getFileRecord).toHaveBeenCalledWith('container:a.md');
});

test('rejects a path that leaves the container', async () => {
  const files = createTestFiles({getFileRecord: async () => RECORD});
  await expect(files.resolveCloudPath('container/../a')).rejects.toMatchObject({
    code: 'no-access',
  });
});

test('rejects a symbolic link that leaves the container', async () => {
  const files = createTestFiles({
    getFileRecord: async () => ({...RECORD, path: '/etc/hosts'}),
  });
  await expect(files.resolveCloudPath('container/link')).rejects.toMatchObject({
    code: 'no-access',
  });
});

test('notifies only the watcher of the changed file', () => {
  const watchIds = {};
  const files = createTestFiles({
    startWatching: (watchId, fileRef) => (watchIds[fileRef] = watchId),
  });
  const notified = [];
  files.watchFile('a', () => notified.push('a'));
  files.watchFile('b', () => notified.push('b'));
  emitNativeEvent('fileChanged', {watchId: watchIds.b});
  expect(notified).toEqual(['b']);
});

test('stops the native watch that it started', () => {
  const startWatching = jest.fn();
  const stopWatching = jest.fn();
  createTestFiles({startWatching, stopWatching}).watchFile('a', jest.fn())();
  expect(stopWatching).toHaveBeenCalledWith(startWatching.mock.calls[0][0]);
});

test('delivers the files of a cold start', async () => {
  const files = createTestFiles({takeOpenedFiles: async () => [RECORD]});
  expect(await waitForOpenedFiles(files)).toMatchObject([{path: RECORD.path}]);
});

test('delivers files that are opened later', async () => {
  const queue = [];
  const files = createTestFiles({takeOpenedFiles: async () => queue.splice(0)});
  const opened = waitForOpenedFiles(files);
  queue.push(RECORD);
  emitNativeEvent('filesOpened', {});
  expect(await opened).toMatchObject([{path: RECORD.path}]);
});
