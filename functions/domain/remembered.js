const MOST_REMEMBERED = 2000;

/** `work` with its results kept, for a slow pure function of texts and numbers. */
export function remembered(work) {
  const results = new Map();
  return (...inputs) => {
    const key = inputs.join();
    if (!results.has(key)) {
      if (results.size >= MOST_REMEMBERED) results.clear();
      results.set(key, work(...inputs));
    }
    return results.get(key);
  };
}
