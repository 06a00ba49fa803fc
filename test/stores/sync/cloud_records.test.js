import {
  findWritableKey,
  getTabKey,
  isValidCloudPath,
  parseRecords,
  serializeRef,
  serializeSettings,
} from '../../../src/stores/sync/cloud_records';
import {createRef} from './devices';

const TAB_KEY = getTabKey('container/a.txt');

function parseValue(key, value) {
  return parseRecords({[key]: value}).get(key);
}

test('derives a fixed key from a path, which every version must share', () => {
  expect(TAB_KEY).toBe('tab:c4c142d8eb90953f');
});

test('keeps the key of a long path within the limit', () => {
  expect(getTabKey(`drive/${'é'.repeat(900)}`)).toMatch(/^tab:[0-9a-f]{16}$/);
});

test('gives similar paths distinct keys', () => {
  const keys = Array.from({length: 10000}, (_, index) =>
    getTabKey(`container/${index}.md`),
  );
  expect(new Set(keys).size).toBe(keys.length);
});

test.each(['container/a.txt', 'drive/Blog/.env', 'container/a..b'])(
  'accepts the path %j',
  path => {
    expect(isValidCloudPath(path)).toBe(true);
  },
);

test.each([
  'container/../a.txt',
  'container/a/./b.txt',
  'container//a.txt',
  'container/',
  'container/a\0.txt',
  'drive/../a.txt',
  '/a.txt',
  null,
])('rejects the path %j', path => {
  expect(isValidCloudPath(path)).toBe(false);
});

test('reads the ref that it wrote', () => {
  const ref = createRef();
  expect(parseValue(TAB_KEY, serializeRef(ref))).toEqual({ref});
});

test('reads the settings that it wrote', () => {
  const fields = {theme: {value: 'dark', updatedAt: 1}};
  expect(parseValue('settings', serializeSettings(fields))).toEqual({fields});
});

test.each([
  '{',
  'null',
  '7',
  '{"version":1}',
  '{"version":1,"fields":{"theme":null}}',
  '{"version":1,"fields":{"theme":{"value":"dark","updatedAt":"1"}}}',
  '{"version":2,"fields":{}}',
])('finds the settings %s unreadable', value => {
  expect(parseValue('settings', value)).toBeNull();
});

test.each([
  {cursor: -1},
  {order: 0.5},
  {updatedAt: null},
  {isClosed: 'no'},
  {cloudPath: 'container/other.txt'},
])('finds a ref with %j unreadable', fields => {
  expect(parseValue(TAB_KEY, serializeRef(createRef(fields)))).toBeNull();
});

test.each([
  [{}, 'settings'],
  [{settings: '{'}, 'fallback:settings'],
  [{settings: '{', 'fallback:settings': '{'}, undefined],
])('in the store %j writes the settings to %s', (values, expectedKey) => {
  expect(findWritableKey(parseRecords(values), 'settings')).toBe(expectedKey);
});
