import { createCache } from '../../src/services/storage/cache';
import { memoryShelf } from './support/memoryShelf';

jest.useFakeTimers();

const list = (length) => ({
  rows: Array.from({ length }, (_, id) => ({ id, text: 'x'.repeat(80) })),
  hasMore: false,
});

async function save(cache, key, value) {
  cache.write(key, value);
  await jest.runAllTimersAsync();
}

test('a long list comes back whole after a restart, or not at all', async () => {
  const shelf = memoryShelf();
  await save(createCache(shelf), 'members', list(1200));
  expect(await createCache(shelf).read('members')).toEqual(list(1200));

  await shelf.remove(shelf.keys().at(-1));
  expect(await createCache(shelf).read('members')).toBeNull();
});

test('past its budget it drops what was saved longest ago, also across restarts', async () => {
  const shelf = memoryShelf();
  for (const key of ['a', 'b', 'a', 'c']) await save(createCache(shelf, 2500), key, list(10));
  expect(shelf.keys()).toEqual(['a#0', 'c#0']);
});

test('nothing is written after it is closed', async () => {
  const shelf = memoryShelf();
  const cache = createCache(shelf);
  cache.write('early', list(1));
  await cache.close();
  await save(cache, 'late', list(1));
  expect(shelf.keys()).toEqual([]);
});
