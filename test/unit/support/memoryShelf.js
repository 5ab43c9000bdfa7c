/** A storage shelf in memory. Setting `isFull` makes it refuse writes. */
export function memoryShelf() {
  const texts = new Map();
  const shelf = {
    isFull: false,
    keys: () => [...texts.keys()],
    read: async (key) => JSON.parse(texts.get(key) ?? null),
    readAll: async () => [...texts].map(([key, text]) => [key, JSON.parse(text)]),
    remove: async (key) => texts.delete(key),
    async write(key, value) {
      if (shelf.isFull) throw new Error('Storage is full.');
      texts.set(key, JSON.stringify(value));
    },
  };
  return shelf;
}
