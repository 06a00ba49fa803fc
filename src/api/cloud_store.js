import {utf8fromString} from '@exodus/bytes/utf8.js';
import {subscribeToModule} from './native_events';

const MAX_KEY_BYTE_COUNT = 64;

function getCloudStatus({isSignedIn, isOnline}) {
  if (!isSignedIn) {
    return 'signed-out';
  }
  return isOnline ? 'available' : 'offline';
}

export function createCloudStore(cloudModule) {
  return {
    async get() {
      const entries = Object.entries(await cloudModule.getEntries());
      return Object.fromEntries(
        entries.filter(([, value]) => typeof value === 'string'),
      );
    },

    async set(key, value) {
      // The native store raises an exception for a longer key.
      if (utf8fromString(key).length > MAX_KEY_BYTE_COUNT) {
        throw new RangeError(`key ${key} exceeds ${MAX_KEY_BYTE_COUNT} bytes`);
      }
      await (value === null
        ? cloudModule.removeEntry(key)
        : cloudModule.setEntry(key, value));
    },

    async getStatus() {
      return getCloudStatus(await cloudModule.getConnection());
    },

    onChange(listener) {
      let lastStatus = null;
      const stopFunctions = [
        subscribeToModule(cloudModule, 'cloudStoreChanged', listener),
        subscribeToModule(cloudModule, 'cloudConnectionChanged', connection => {
          const status = getCloudStatus(connection);
          if (status !== lastStatus) {
            lastStatus = status;
            listener({reason: 'status'});
          }
        }),
      ];
      return () => stopFunctions.forEach(stop => stop());
    },
  };
}
