/**
 * Returns the part of the AsyncStorage API that the app uses, in memory. Tests can inspect `items`
 * and set `isFull` to make writes fail.
 */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  const storage = {
    items,
    isFull: false,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    async multiSet(pairs) {
      if (storage.isFull) throw new Error('database or disk is full');
      pairs.forEach(([key, value]) => items.set(key, value));
    },
    async multiRemove(keys) {
      keys.forEach((key) => items.delete(key));
    },
  };
  return storage;
}
