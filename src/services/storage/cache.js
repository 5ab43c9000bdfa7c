import { logWarning } from '../../utils/log';

// AsyncStorage holds about 5 MB in all and 2 MB in a row. The rest is left for the outbox and drafts.
const BUDGET_BYTES = 3_500_000;
const PART_BYTES = 1_500_000;
const ROWS_PER_PART = 500;
const SAVE_DELAY = 200;

const sizeOf = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

const partKey = (key, index) => `${key}#${index}`;

/** Copies of server rows. Anything here may be dropped, the longest unsaved first. */
export function createCache(shelf, budget = BUDGET_BYTES) {
  const waiting = new Map();
  let sizes = null;
  let queue = Promise.resolve();
  let timer = null;
  let isClosed = false;

  function inTurn(work) {
    queue = queue
      .then(async () => {
        if (!sizes) {
          const saved = (await shelf.readAll()).sort(([, a], [, b]) => a.savedAt - b.savedAt);
          sizes = new Map(saved.map(([key, part]) => [key, sizeOf(part)]));
        }
        if (!isClosed) await work();
      })
      .catch(logWarning);
    return queue;
  }

  async function evict(isUnwanted) {
    for (const [key, size] of [...sizes]) {
      if (!isUnwanted(key, size)) continue;
      sizes.delete(key);
      await shelf.remove(key);
    }
  }

  function makeRoom(needed) {
    let excess = [...sizes.values()].reduce((sum, size) => sum + size, needed - budget);
    return evict((key, size) => {
      const isOver = excess > 0;
      excess -= size;
      return isOver;
    });
  }

  async function save(key, list) {
    await evict((other) => other.startsWith(partKey(key, '')));
    if (!list) return;

    const { rows, hasMore } = list;
    const head = {
      savedAt: Date.now(),
      parts: Math.ceil(rows.length / ROWS_PER_PART) || 1,
      hasMore,
    };
    for (let index = 0; index < head.parts; index += 1) {
      const part = {
        ...head,
        rows: rows.slice(index * ROWS_PER_PART, (index + 1) * ROWS_PER_PART),
      };
      const size = sizeOf(part);
      if (size > Math.min(PART_BYTES, budget)) return;
      await makeRoom(size);
      await shelf.write(partKey(key, index), part);
      sizes.set(partKey(key, index), size);
    }
  }

  async function saveWaiting() {
    timer = null;
    for (const [key, list] of [...waiting]) {
      await save(key, list).catch(logWarning);
      if (waiting.get(key) === list) waiting.delete(key);
    }
  }

  return {
    /** Resolves to `{ rows, hasMore }`, or null. */
    async read(key) {
      if (waiting.has(key)) return waiting.get(key);
      const first = await shelf.read(partKey(key, 0));
      if (!first) return null;

      const rest = await Promise.all(
        Array.from({ length: first.parts - 1 }, (_, index) => shelf.read(partKey(key, index + 1))),
      );
      if (rest.some((part) => part?.savedAt !== first.savedAt)) return null;
      return { rows: [first, ...rest].flatMap((part) => part.rows), hasMore: first.hasMore };
    },

    /** Saves `{ rows, hasMore }` shortly, or with null forgets the key. */
    write(key, list) {
      waiting.set(key, list);
      timer ??= setTimeout(() => inTurn(saveWaiting), SAVE_DELAY);
    },

    clear: () => inTurn(() => evict(() => true)),

    /** Resolves once nothing more will be written. */
    close() {
      isClosed = true;
      clearTimeout(timer);
      return queue;
    },
  };
}
