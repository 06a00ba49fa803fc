import {createCloud} from '../../dev/cloud/cloud.mjs';

let first;
let second;

function recordReasons({cloudStore}) {
  const reasons = [];
  cloudStore.onChange(({reason}) => reasons.push(reason));
  return reasons;
}

async function writeValue(device, key, value) {
  await device.cloudStore.set(key, value);
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers();
  const cloud = createCloud();
  first = cloud.connectDevice();
  second = cloud.connectDevice();
});

test('reports a write to other devices only', async () => {
  const reasons = [first, second].map(recordReasons);
  await writeValue(first, 'a', '1');
  expect(reasons).toEqual([[], ['remote']]);
});

test('removes a key on other devices for a null value', async () => {
  await writeValue(first, 'a', '1');
  await writeValue(first, 'a', null);
  expect(await second.cloudStore.get()).toEqual({});
});

test.each(['isOffline', 'isSignedOut'])(
  'keeps a write local while %s',
  async name => {
    first.setConditions({[name]: true});
    await writeValue(first, 'a', '1');
    expect(await first.cloudStore.get()).toEqual({a: '1'});
    expect(await second.cloudStore.get()).toEqual({});
  },
);

test('keeps the last upload of a key, even if it was written first', async () => {
  first.setConditions({isOffline: true});
  await writeValue(first, 'a', 'older');
  await writeValue(second, 'a', 'newer');
  first.setConditions({isOffline: false});
  await jest.runAllTimersAsync();
  expect(await second.cloudStore.get()).toEqual({a: 'older'});
});

test('holds a write back for cloudDelay', async () => {
  await jest.runAllTimersAsync();
  first.setConditions({cloudDelay: 5000});
  await first.cloudStore.set('a', '1');
  await jest.advanceTimersByTimeAsync(4999);
  expect(await second.cloudStore.get()).toEqual({});
});

test('drops a write over the quota and reports it', async () => {
  const reasons = recordReasons(first);
  await writeValue(first, 'a', 'x'.repeat(1024 * 1024));
  expect(reasons).toEqual(['quota']);
  expect(await first.cloudStore.get()).toEqual({});
});

test('rejects a key of more than 64 bytes', async () => {
  await expect(first.cloudStore.set('é'.repeat(33), '1')).rejects.toThrow(
    RangeError,
  );
});
