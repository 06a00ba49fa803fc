import {del, get, keys, set} from 'idb-keyval';
import {getControls} from '../controls';

function assertWritable(key) {
  if (getControls().doDatabaseWritesFail) {
    throw new Error(`writing key ${key} failed`);
  }
}

/** Stores JSON text, as AsyncStorage does, so no other value round-trips. */
export const database = {
  async get(key) {
    return JSON.parse((await get(key)) ?? 'null');
  },
  async set(key, value) {
    assertWritable(key);
    await set(key, JSON.stringify(value));
  },
  async remove(key) {
    assertWritable(key);
    await del(key);
  },
  async list(prefix) {
    return (await keys()).filter(key => key.startsWith(prefix));
  },
};
