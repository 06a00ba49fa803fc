import {
  getExpiredRefs,
  getNewerFields,
  getNextTimestamp,
  isNewerRef,
  MAX_TOMBSTONE_COUNT,
  TOMBSTONE_LIFETIME_MS,
} from '../../../src/stores/sync/merge';
import {createRef} from './devices';

test('prefers the ref with the later timestamp', () => {
  const [earlier, later] = [1, 2].map(updatedAt => createRef({updatedAt}));
  expect(isNewerRef(later, earlier)).toBe(true);
  expect(isNewerRef(earlier, later)).toBe(false);
});

test('breaks a tie between refs the same way from both sides', () => {
  const [first, second] = ['a', 'b'].map(deviceId => createRef({deviceId}));
  expect(isNewerRef(first, second)).toBe(!isNewerRef(second, first));
});

test('does not replace a ref with itself', () => {
  expect(isNewerRef(createRef(), createRef())).toBe(false);
});

test('takes only the later settings', () => {
  const theme = {value: 'dark', updatedAt: 2};
  const received = {theme, tabWidth: {value: 2, updatedAt: 1}};
  const fields = {
    theme: {value: 'light', updatedAt: 1},
    tabWidth: {value: 8, updatedAt: 2},
  };
  expect(getNewerFields(received, fields)).toEqual({theme});
});

test('breaks a tie between settings the same way from both sides', () => {
  const dark = {theme: {value: 'dark', updatedAt: 1}};
  const light = {theme: {value: 'light', updatedAt: 1}};
  expect(getNewerFields(light, dark)).toEqual(light);
  expect(getNewerFields(dark, light)).toEqual({});
});

test('never takes syncEnabled', () => {
  const received = {syncEnabled: {value: false, updatedAt: 1}};
  expect(getNewerFields(received, {})).toEqual({});
});

test('stamps a change after a version from a clock that is ahead', () => {
  expect(getNextTimestamp({updatedAt: 100}, 5)).toBe(101);
});

test.each([
  [{isClosed: true, updatedAt: 0}, 1],
  [{isClosed: true, updatedAt: 1}, 0],
  [{isClosed: false, updatedAt: 0}, 0],
])('expires only a tombstone past its lifetime: %j', (fields, count) => {
  const now = TOMBSTONE_LIFETIME_MS + 1;
  expect(getExpiredRefs([createRef(fields)], now).size).toBe(count);
});

test('expires the oldest tombstone beyond the limit', () => {
  const refs = Array.from({length: MAX_TOMBSTONE_COUNT + 1}, (_, updatedAt) =>
    createRef({isClosed: true, updatedAt}),
  );
  expect([...getExpiredRefs(refs, 0)]).toEqual([refs[0]]);
});
