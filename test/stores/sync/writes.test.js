import {
  getTabKey,
  parseRecords,
  serializeRef,
  serializeSettings,
} from '../../../src/stores/sync/cloud_records';
import {TOMBSTONE_LIFETIME_MS} from '../../../src/stores/sync/merge';
import {getWrites} from '../../../src/stores/sync/writes';
import {createRef} from './devices';

const KEY = getTabKey('container/a.txt');

function getWrittenValues(values, {fields = {}, refs = [], now = 0}) {
  const writes = getWrites(parseRecords(values), {fields, refs}, now);
  return Object.fromEntries(writes.map(({key, value}) => [key, value]));
}

test('writes nothing that the store holds', () => {
  const ref = createRef();
  const values = {[KEY]: serializeRef(ref)};
  expect(getWrittenValues(values, {refs: [ref]})).toEqual({});
});

test('writes a ref over an older one', () => {
  const ref = createRef({updatedAt: 2});
  const values = {[KEY]: serializeRef(createRef())};
  expect(getWrittenValues(values, {refs: [ref]})).toEqual({
    [KEY]: serializeRef(ref),
  });
});

test('writes no tombstone for a tab that the store lacks', () => {
  const refs = [createRef({isClosed: true})];
  expect(getWrittenValues({}, {refs})).toEqual({});
});

test('removes an expired tombstone', () => {
  const values = {[KEY]: serializeRef(createRef({isClosed: true}))};
  const now = 2 * TOMBSTONE_LIFETIME_MS;
  expect(getWrittenValues(values, {now})).toEqual({[KEY]: null});
});

test('keeps the settings that only the store holds', () => {
  const cloudFields = {futureSetting: {value: 1, updatedAt: 1}};
  const fields = {theme: {value: 'dark', updatedAt: 1}};
  const values = {settings: serializeSettings(cloudFields)};
  expect(getWrittenValues(values, {fields})).toEqual({
    settings: serializeSettings({...cloudFields, ...fields}),
  });
});
