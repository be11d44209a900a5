/** Returns an in-memory cache, local to one function instance, whose values last `ttlMs`. */
export function createTtlCache(ttlMs) {
  const entriesByKey = new Map();

  function evictExpiredEntries() {
    // Insertion order is also expiry order.
    for (const [key, { expiresAtMs }] of entriesByKey) {
      if (expiresAtMs > Date.now()) {
        return;
      }
      entriesByKey.delete(key);
    }
  }

  return {
    /** Returns undefined for a missing or expired `key`. */
    getValue(key) {
      evictExpiredEntries();
      return entriesByKey.get(key)?.value;
    },
    setValue(key, value) {
      entriesByKey.delete(key);
      entriesByKey.set(key, { value, expiresAtMs: Date.now() + ttlMs });
    },
  };
}
