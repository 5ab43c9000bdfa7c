const { storage } = globalThis.hardware;

export default {
  getItem: async (key) => storage.get(key) ?? null,
  setItem: async (key, value) => void storage.set(key, value),
  removeItem: async (key) => void storage.delete(key),
  getAllKeys: async () => [...storage.keys()],
  multiGet: async (keys) => keys.map((key) => [key, storage.get(key) ?? null]),
  multiRemove: async (keys) => keys.forEach((key) => storage.delete(key)),
};
