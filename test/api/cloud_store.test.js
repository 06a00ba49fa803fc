import {createCloudStore} from '../../src/api/cloud_store';
import {
  createNativeModule,
  emitNativeEvent,
  removeNativeListeners,
} from './native_module';

function createTestStore(methods) {
  return createCloudStore(createNativeModule(methods));
}

afterEach(removeNativeListeners);

test.each([
  [{isSignedIn: true, isOnline: true}, 'available'],
  [{isSignedIn: true, isOnline: false}, 'offline'],
  [{isSignedIn: false, isOnline: false}, 'signed-out'],
])('reports %j as %s', async (connection, expected) => {
  const store = createTestStore({getConnection: async () => connection});
  expect(await store.getStatus()).toBe(expected);
});

test('omits values that are not strings', async () => {
  const store = createTestStore({getEntries: async () => ({a: 'x', b: 1})});
  expect(await store.get()).toEqual({a: 'x'});
});

test('removes a key that is set to null', async () => {
  const removeEntry = jest.fn();
  await createTestStore({removeEntry}).set('a', null);
  expect(removeEntry).toHaveBeenCalledWith('a');
});

test('rejects a key of more than 64 bytes', async () => {
  const store = createTestStore({setEntry: jest.fn()});
  await expect(store.set('é'.repeat(33), 'x')).rejects.toThrow(RangeError);
});

test('passes on the reason of a store change', () => {
  const listener = jest.fn();
  createTestStore().onChange(listener);
  emitNativeEvent('cloudStoreChanged', {reason: 'quota'});
  expect(listener).toHaveBeenCalledWith({reason: 'quota'});
});

test('reports a repeated status once', () => {
  const listener = jest.fn();
  const connection = {isSignedIn: true, isOnline: false};
  createTestStore().onChange(listener);
  emitNativeEvent('cloudConnectionChanged', connection);
  emitNativeEvent('cloudConnectionChanged', connection);
  expect(listener.mock.calls).toEqual([[{reason: 'status'}]]);
});
