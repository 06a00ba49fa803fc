import fc from 'fast-check';
import {
  compareRefs,
  fillOrders,
  getUnmovedPaths,
} from '../../../src/stores/sync/order';

test.each([
  ['abc', 'cab', 'ab'],
  ['abc', 'bca', 'bc'],
  ['abc', 'axbc', 'abc'],
  ['abc', 'ac', 'ac'],
  ['', 'a', ''],
])('from %j to %j leaves %j unmoved', (previous, current, expected) => {
  expect(getUnmovedPaths([...previous], [...current])).toEqual(
    new Set(expected),
  );
});

test.each([
  {orders: [null], expected: [0]},
  {orders: [0, null], expected: [0, 1024]},
  {orders: [null, 0], expected: [-1024, 0]},
  {orders: [0, null, 10], expected: [0, 5, 10]},
  {orders: [0, null, 1, 5000], expected: [0, 1024, 3012, 5000]},
  {orders: [0, 0, null], expected: [0, 0, 1024]},
])('fills $orders as $expected', ({orders, expected}) => {
  expect(fillOrders(orders)).toEqual(expected);
});

test('sorts an inserted order strictly between its neighbours', () => {
  const values = fc.array(fc.integer({min: -5, max: 5}));
  fc.assert(
    fc.property(values, fc.nat(), (orders, position) => {
      const index = position % (orders.length + 1);
      const sorted = [...orders].sort((a, b) => a - b);
      sorted.splice(index, 0, null);
      const result = fillOrders(sorted);
      expect(result.filter(order => order < result[index])).toHaveLength(index);
      expect(result.lastIndexOf(result[index])).toBe(index);
    }),
  );
});

test('sorts refs of equal order by path', () => {
  const [first, second] = ['a', 'b'].map(cloudPath => ({cloudPath, order: 0}));
  expect([second, first].sort(compareRefs)).toEqual([first, second]);
});
