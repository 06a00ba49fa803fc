import {createEmitter} from '../emitter.mjs';

const MAX_KEY_BYTE_COUNT = 64;
const MAX_KEY_COUNT = 1024;
const MAX_TOTAL_BYTE_COUNT = 1024 * 1024;

const DEFAULT_CONDITIONS = {
  isOffline: false,
  isSignedOut: false,
  isQuotaExceeded: false,
  cloudDelay: 0,
};

function countBytes(text) {
  return new TextEncoder().encode(text).length;
}

function exceedsQuota(values) {
  const entries = Object.entries(values);
  return (
    entries.length > MAX_KEY_COUNT ||
    countBytes(entries.flat().join('')) > MAX_TOTAL_BYTE_COUNT
  );
}

function areEqual(left, right) {
  return Object.keys({...left, ...right}).every(
    key => left[key] === right[key],
  );
}

/** Returns `values` with `changes` applied, where null removes a key. */
export function applyChanges(values, changes) {
  return Object.fromEntries(
    Object.entries({...values, ...changes}).filter(
      ([, value]) => value !== null,
    ),
  );
}

/**
 * One device's copy of the key-value store, as `{cloudStore, setConditions}`.
 * A write lands in the copy at once. The copy exchanges changes with `remote`
 * `cloudDelay` ms later, while it is online and signed in. `saveState` receives
 * what to pass as `initialState` after a relaunch.
 */
export function createCloudDevice(
  remote,
  {initialConditions, initialState, saveState} = {},
) {
  const changeEmitter = createEmitter();
  let conditions = {...DEFAULT_CONDITIONS, ...initialConditions};
  let state = initialState ?? {values: {}, pendingChanges: {}};
  let isExchangeScheduled = false;
  let exchangeQueue = Promise.resolve();

  function setState(values, pendingChanges) {
    state = {values, pendingChanges};
    saveState?.(state);
  }

  function getStatus() {
    if (conditions.isSignedOut) {
      return 'signed-out';
    }
    return conditions.isOffline ? 'offline' : 'available';
  }

  function emitChange(reason) {
    Promise.resolve({reason}).then(changeEmitter.emit);
  }

  async function exchangeChanges() {
    isExchangeScheduled = false;
    if (getStatus() !== 'available') {
      return;
    }
    const sentChanges = state.pendingChanges;
    let remoteValues;
    try {
      remoteValues = await remote.exchange(sentChanges);
    } catch {
      // The changes stay pending, and `remote` reports when it is back.
      return;
    }
    const pendingChanges = Object.fromEntries(
      Object.entries(state.pendingChanges).filter(
        ([key, value]) => value !== sentChanges[key],
      ),
    );
    const values = applyChanges(remoteValues, pendingChanges);
    if (!areEqual(values, state.values)) {
      emitChange('remote');
    }
    setState(values, pendingChanges);
  }

  function scheduleExchange() {
    if (!isExchangeScheduled) {
      isExchangeScheduled = true;
      setTimeout(() => {
        exchangeQueue = exchangeQueue.then(exchangeChanges);
      }, conditions.cloudDelay);
    }
  }

  async function setValue(key, value) {
    if (countBytes(key) > MAX_KEY_BYTE_COUNT) {
      throw new RangeError(`key ${key} exceeds ${MAX_KEY_BYTE_COUNT} bytes`);
    }
    if (value !== null && typeof value !== 'string') {
      throw new TypeError(`value of key ${key} is neither a string nor null`);
    }
    const values = applyChanges(state.values, {[key]: value});
    if (
      value !== null &&
      (conditions.isQuotaExceeded || exceedsQuota(values))
    ) {
      emitChange('quota');
      return;
    }
    setState(values, {...state.pendingChanges, [key]: value});
    scheduleExchange();
  }

  function setConditions(changedConditions) {
    const previousStatus = getStatus();
    const wasSignedOut = conditions.isSignedOut;
    conditions = {...conditions, ...changedConditions};
    if (conditions.isSignedOut !== wasSignedOut) {
      emitChange('account');
    }
    if (getStatus() !== previousStatus) {
      emitChange('status');
      scheduleExchange();
    }
  }

  remote.onChange(scheduleExchange);
  scheduleExchange();

  return {
    cloudStore: {
      get: async () => ({...state.values}),
      set: setValue,
      getStatus: async () => getStatus(),
      onChange: changeEmitter.subscribe,
    },
    setConditions,
  };
}
