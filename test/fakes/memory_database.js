/** `platform.database` in memory. `values` holds each value as JSON. */
export class MemoryDatabase {
  values = new Map();
  /** The number of writes that succeed before all fail. */
  remainingWriteCount = Infinity;
  writtenKeys = [];

  async get(key) {
    return JSON.parse(this.values.get(key) ?? 'null');
  }

  async set(key, value) {
    this.consumeWrite(key);
    this.values.set(key, JSON.stringify(value));
    this.writtenKeys.push(key);
  }

  async remove(key) {
    this.consumeWrite(key);
    this.values.delete(key);
  }

  async list(prefix) {
    return [...this.values.keys()].filter(key => key.startsWith(prefix));
  }

  consumeWrite(key) {
    if (this.remainingWriteCount-- <= 0) {
      throw new Error(`write to ${key} failed`);
    }
  }
}
