/** AsyncStorage in memory. Every write passes through `interceptWrite`, which can fail or stall it. */
export function createMemoryStorage(rows = new Map(), interceptWrite = async write => write()) {
  return {
    rows,
    getAllKeys: async () => [...rows.keys()].sort(),
    getItem: async key => rows.get(key) ?? null,
    multiGet: async keys => keys.map(key => [key, rows.get(key) ?? null]),
    setItem: (key, value) => interceptWrite(() => void rows.set(key, value), value),
    async multiRemove(keys) {
      // One key at a time, so that a fault can strike part-way.
      for (const key of keys) await interceptWrite(() => void rows.delete(key), null);
    },
  };
}
