/** AsyncStorage runs its calls on one serial queue, which keeps them in order. */
export function createDatabase(storage) {
  return {
    async get(key) {
      const json = await storage.getItem(key);
      return json === null ? null : JSON.parse(json);
    },

    // JSON also escapes NUL and unpaired surrogates, which native strings lose.
    async set(key, value) {
      await storage.setItem(key, JSON.stringify(value));
    },

    async remove(key) {
      await storage.removeItem(key);
    },

    async list(prefix) {
      const keys = await storage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix));
    },
  };
}
