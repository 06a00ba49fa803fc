import {createEmitter} from '../emitter.mjs';
import {applyChanges, createCloudDevice} from './cloud_device.mjs';

/** iCloud's copy of the key-value store. The last upload of a key wins. */
export function createCloud() {
  const changeEmitter = createEmitter();
  let values = {};

  const cloud = {
    getValues: () => ({...values}),
    onChange: changeEmitter.subscribe,

    /** Applies `changes`, where null removes a key, and returns every value. */
    exchange(changes) {
      if (Object.keys(changes).length > 0) {
        values = applyChanges(values, changes);
        changeEmitter.emit();
      }
      return cloud.getValues();
    },

    /** Returns a device in this process. See `createCloudDevice`. */
    connectDevice: options => createCloudDevice(cloud, options),
  };
  return cloud;
}
