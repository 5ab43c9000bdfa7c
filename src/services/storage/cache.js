import hash from '@emotion/hash';
import pLimit from 'p-limit';
import { logWarning } from '../../utils/log';
import { listFiles, readText, removeFiles, writeFile } from './files';
import { DEVICE_FORMAT } from './migrations';

const BUDGET = { bytes: 40_000_000, lists: 500 };
const SAVE_DELAY = 200;

export const isCachedList = (fileKey) => fileKey.includes('/cache/lists.');

/** Copies of server rows, a file for each list. Past the budget, the longest unsaved go first. */
export function createCache(memberId, budget = BUDGET) {
  const folder = `${memberId}/cache/lists.${DEVICE_FORMAT}/`;
  const fileOf = (key) => `${folder}${key.match(/^\w+/)}-${hash(key)}.json`;
  const waiting = new Map();
  const held = new Set();
  const oneAtATime = pLimit(1);
  let sizes = null;
  let timer = null;
  let isClosed = false;

  async function takeStock() {
    const lists = (await listFiles()).filter(({ key }) => isCachedList(key));
    const isCurrent = ({ key }) => key.startsWith(folder);
    await removeFiles(lists.filter((file) => !isCurrent(file)).map(({ key }) => key));
    const oldestFirst = lists.filter(isCurrent).sort((a, b) => a.savedAt - b.savedAt);
    return new Map(oldestFirst.map(({ key, size }) => [key, size]));
  }

  const inTurn = (work) =>
    oneAtATime(async () => {
      sizes ??= await takeStock();
      if (!isClosed) await work();
    }).catch(logWarning);

  function trimTo({ bytes, lists }) {
    let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    const dropped = [];
    for (const [file, size] of sizes) {
      if (held.has(file) || (total <= bytes && sizes.size <= lists)) continue;
      total -= size;
      sizes.delete(file);
      dropped.push(file);
    }
    return removeFiles(dropped);
  }

  async function save(key, list) {
    const file = fileOf(key);
    const text = list && JSON.stringify({ key, list });
    await (text ? writeFile(file, text) : removeFiles([file]));
    sizes.delete(file);
    if (text) sizes.set(file, text.length);
  }

  async function saveWaiting() {
    timer = null;
    for (const [key, list] of [...waiting]) {
      await save(key, list).catch(logWarning);
      if (waiting.get(key) === list) waiting.delete(key);
    }
    await trimTo(budget);
  }

  return {
    /** Resolves to what was written under the key, or null. */
    async read(key) {
      if (waiting.has(key)) return waiting.get(key);
      const saved = JSON.parse(await readText(fileOf(key)));
      // Two keys can have one hash.
      return saved?.key === key ? saved.list : null;
    },

    /** Saves a list shortly, or with null forgets the key. */
    write(key, list) {
      waiting.set(key, list);
      timer ??= setTimeout(() => inTurn(saveWaiting), SAVE_DELAY);
    },

    /**
     * Spares a list that is in use, until the function that it returns is called. What the app needs
     * to start is always in use, and so is never dropped.
     */
    hold(key) {
      held.add(fileOf(key));
      return () => held.delete(fileOf(key));
    },

    /** Drops all that is not in use. */
    giveWay: () => inTurn(() => trimTo({ bytes: 0, lists: 0 })),

    /** Resolves once nothing more will be written. */
    close() {
      isClosed = true;
      clearTimeout(timer);
      return oneAtATime(() => {});
    },
  };
}
