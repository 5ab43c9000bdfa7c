/** AsyncStorage's calls over a map that outlives the app. */
export function createStorage() {
  const texts = new Map();
  let quota = Infinity;

  const sizeOf = () => [...texts.values()].reduce((sum, text) => sum + text.length, 0);
  const getItem = (key) => texts.get(key) ?? null;

  return {
    keys: (part) => [...texts.keys()].filter((key) => key.includes(part)),

    /** Leaves room for so many more characters, and for what the cache gives up. */
    leaveRoom(room) {
      quota = sizeOf() + room;
    },

    calls: {
      getItem,
      setItem(key, text) {
        const growth = text.length - (getItem(key)?.length ?? 0);
        if (growth > 0 && sizeOf() + growth > quota) throw new Error('The quota is used up.');
        texts.set(key, text);
      },
      removeItem: (key) => texts.delete(key),
      getAllKeys: () => [...texts.keys()],
      multiGet: (keys) => keys.map((key) => [key, getItem(key)]),
      multiRemove: (keys) => keys.forEach((key) => texts.delete(key)),
    },
  };
}
