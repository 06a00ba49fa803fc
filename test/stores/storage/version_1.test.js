/* Records as release 1.0.0 stores them. They must never be edited. */
import {MemoryDatabase} from '../../fakes/memory_database';
import {MemoryFiles} from '../../fakes/memory_files';
import {launchApp} from '../../support/stores';

const FILE = {
  fileRef: 'Notes/a.md',
  path: 'Notes/a.md',
  displayName: 'a.md',
  directory: 'Notes',
  cloudPath: null,
};
const SHA_256_OF_A =
  'ca978112ca1bbdcafac231b39a23dc4da786eff8147c4e72b9807785afee48bb';

const RECORDS = {
  workspace: {version: 1, tabIds: ['two', 'one'], activeTabId: 'one'},
  'tab:one': {
    version: 1,
    file: FILE,
    untitledName: 'Untitled',
    language: 'markdown',
    format: {encoding: 'utf8', hasBom: true, lineEnding: 'crlf', isMixed: true},
    selection: {start: 1, end: 3},
    firstVisibleOffset: 0,
    previewOpen: true,
    savedHash: SHA_256_OF_A,
    savedByteCount: 1,
    draft: {pageKeys: ['draft:one:x', 'draft:one:y'], endingCodes: '-nr'},
  },
  'draft:one:x': {version: 1, text: 'a\nb\n'},
  'draft:one:y': {version: 1, text: 'c\nd'},
  'tab:two': {
    version: 1,
    file: null,
    untitledName: 'Untitled 2',
    language: 'plain',
    format: {encoding: 'utf8', hasBom: false, lineEnding: 'lf', isMixed: false},
    selection: {start: 0, end: 0},
    firstVisibleOffset: 0,
    previewOpen: false,
    savedHash: null,
    savedByteCount: 0,
    draft: null,
  },
  recents: {version: 1, entries: [{...FILE, openedAt: 1}]},
  settings: {
    version: 1,
    fields: {fontFamily: {value: 'literata', updatedAt: 1}},
  },
  tools: {
    version: 1,
    formValues: {prefixSuffix: {prefix: '> '}},
    recentPairs: [{prefix: '<', suffix: '>'}],
  },
};

async function launchOnRecords() {
  const database = new MemoryDatabase();
  const files = new MemoryFiles();
  files.putFile(FILE.path, 'a');
  for (const [key, record] of Object.entries(RECORDS)) {
    await database.set(key, record);
  }
  return launchApp({database, files});
}

test('restores the tabs in order', async () => {
  const {workspace} = await launchOnRecords();
  expect(workspace.tabs.map(tab => tab.displayName)).toEqual([
    'Untitled 2',
    'a.md',
  ]);
});

test("restores the active tab's state", async () => {
  const {workspace} = await launchOnRecords();
  expect(workspace.activeTab).toMatchObject({
    language: 'markdown',
    selection: {start: 1, end: 3},
    previewOpen: true,
  });
});

test('saves the draft with its BOM and line endings', async () => {
  const {platform, saver, workspace} = await launchOnRecords();
  await saver.saveTab(workspace.activeTab);
  expect(platform.files.getText(FILE.path)).toBe('\uFEFFa\r\nb\nc\rd');
});

test('restores the recents', async () => {
  const {recents} = await launchOnRecords();
  expect(recents.entries).toEqual([{...FILE, openedAt: 1}]);
});

test('restores the settings', async () => {
  const {settings} = await launchOnRecords();
  expect(settings.values.fontFamily).toBe('literata');
});

test("restores a tool's form", async () => {
  const {tools} = await launchOnRecords();
  await tools.selectTool('prefixSuffix');
  expect(tools.sheet.form).toMatchObject({
    values: {prefix: '> '},
    recentPairs: [{prefix: '<', suffix: '>'}],
  });
});
