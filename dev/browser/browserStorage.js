import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** The AsyncStorage API on IndexedDB. Its own browser build holds only 5 MB, in localStorage. */
export function createBrowserStorage(databaseName) {
  const store = createStore(databaseName, 'entries');
  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys(store),
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (entryKeys) => delMany(entryKeys, store),
    async multiGet(entryKeys) {
      const values = await getMany(entryKeys, store);
      return entryKeys.map((key, index) => [key, values[index] ?? null]);
    },
  };
}
