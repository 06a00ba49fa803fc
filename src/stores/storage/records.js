const FORMAT_VERSION = 1;
const RETRY_DELAY_MS = 2000;

/**
 * Resolves to the fields stored under `key`, or to null if there are none.
 * Rejects if the record is unreadable or has another format version.
 */
export async function readRecord(database, key) {
  const record = await database.get(key);
  if (record === null) {
    return null;
  }
  const {version, ...fields} = record;
  if (version !== FORMAT_VERSION) {
    throw new TypeError(`record ${key} has unknown format version ${version}`);
  }
  return fields;
}

export function writeRecord(database, key, fields) {
  return database.set(key, {version: FORMAT_VERSION, ...fields});
}

/**
 * A record of which the app has one, such as the settings. An unreadable
 * record is never overwritten: a fallback key takes its role.
 */
export class SingleRecord {
  latestFields = null;

  constructor(database, key) {
    this.database = database;
    this.key = key;
  }

  /** Resolves to `parse(fields)`, or to null. `parse` throws on invalid fields. */
  async read(parse = fields => fields) {
    const readKey = async () => {
      const fields = await readRecord(this.database, this.key);
      return fields && parse(fields);
    };
    try {
      return await readKey();
    } catch {
      this.key = `fallback:${this.key}`;
      return readKey().catch(() => null);
    }
  }

  /**
   * Resolves to whether the write succeeded, and never rejects. A failed write
   * is retried until it succeeds or a later one replaces it.
   */
  async write(fields) {
    this.latestFields = fields;
    try {
      await writeRecord(this.database, this.key, fields);
      return true;
    } catch {
      setTimeout(
        () => this.latestFields === fields && this.write(fields),
        RETRY_DELAY_MS,
      );
      return false;
    }
  }
}
