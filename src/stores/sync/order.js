/*
 * Orders are sparse integers, so that moving a tab rewrites only its own ref.
 * Rewriting the others could undo their closing on another device.
 */
const ORDER_STEP = 1024;

/** Sorts refs the same way on every device. */
export function compareRefs(first, second) {
  if (first.order !== second.order) {
    return first.order - second.order;
  }
  return (
    Number(first.cloudPath > second.cloudPath) -
    Number(first.cloudPath < second.cloudPath)
  );
}

/** Returns the largest set of `paths` that kept their order in `previousPaths`. */
export function getUnmovedPaths(previousPaths, paths) {
  const getLongest = chains =>
    chains.reduce((a, b) => (b.length > a.length ? b : a), []);
  // Each chain is the longest ascending run of previous indexes up to one path.
  const chains = [];
  for (const path of paths) {
    const index = previousPaths.indexOf(path);
    if (index !== -1) {
      const lowerChains = chains.filter(chain => chain.at(-1) < index);
      chains.push([...getLongest(lowerChains), index]);
    }
  }
  return new Set(getLongest(chains).map(index => previousPaths[index]));
}

function getOrderBetween(lower, upper) {
  if (lower === undefined) {
    return upper === undefined ? 0 : upper - ORDER_STEP;
  }
  return upper !== undefined && upper - lower > 1
    ? Math.floor((lower + upper) / 2)
    : lower + ORDER_STEP;
}

/**
 * Replaces each null in `orders` with a value between its neighbours. Where
 * they leave no gap, the values after it increase as far as needed.
 */
export function fillOrders(orders) {
  const result = [];
  orders.forEach((order, index) => {
    const lower = result.at(-1);
    const isDisplaced = lower !== orders[index - 1] && order <= lower;
    if (order === null || isDisplaced) {
      const upper = orders.slice(index + 1).find(next => next !== null);
      result.push(getOrderBetween(lower, upper));
    } else {
      result.push(order);
    }
  });
  return result;
}
