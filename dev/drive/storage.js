// What the web app has stored in a page's browser, for tests and benchmarks.
import { expect } from '@playwright/test';

/** `[key, text]` for each file. Only a cached list has a text. */
const readFiles = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const [files] = (await indexedDB.databases()).filter(({ name }) => name.startsWith('muster'));
    if (!files) return [];

    const store = (await result(indexedDB.open(files.name)))
      .transaction('files')
      .objectStore('files');
    const [keys, blobs] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
    const read = async (key, index) => [
      key,
      key.endsWith('.json') ? await blobs[index].text() : '',
    ];
    return Promise.all(keys.map(read));
  });

export const storedOnDevice = async (page) =>
  [await page.evaluate(() => JSON.stringify(localStorage)), await readFiles(page)].join();

export const countMediaFiles = async (page) =>
  (await readFiles(page)).filter(([, text]) => text === '').length;

/** Resolves once the cache holds a list of each of these live queries. */
export async function untilCached(page, ...names) {
  for (const name of names)
    await expect
      .poll(async () => (await storedOnDevice(page)).includes(`/${name}-`), { timeout: 60_000 })
      .toBe(true);
}
