/** An AsyncStorage whose `entries` Map a test can read and change. */
function createMemoryStorage(initialEntries = []) {
  const entries = new Map(initialEntries);
  const getValue = key => entries.get(key) ?? null;
  return {
    entries,
    getItem: async key => getValue(key),
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async key => entries.delete(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, getValue(key)])),
    setMany: async values =>
      Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
  };
}

// CommonJS, so that plain Node can load it too.
module.exports = { createMemoryStorage };
