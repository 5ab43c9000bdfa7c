import { createCache } from '../../src/services/storage/cache';
import { disk } from '../native/support/fileSystem';

jest.mock('expo-file-system', () => require('../native/support/fileSystem'));
jest.useFakeTimers();

beforeEach(() => disk.clear());

const ROOM_FOR_TWO = { bytes: 2500, lists: 10 };

const list = (length) => ({
  rows: Array.from({ length }, (_, id) => ({ id, text: 'x'.repeat(80) })),
  hasMore: false,
});

const savedKeys = () => [...disk.values()].map((text) => JSON.parse(text).key).sort();

async function save(cache, key, value) {
  cache.write(key, value);
  await jest.runAllTimersAsync();
}

test('a list beyond all that AsyncStorage holds comes back after a restart', async () => {
  await save(createCache('ann'), 'members', list(70_000));
  expect((await createCache('ann').read('members')).rows).toHaveLength(70_000);
});

test.each([ROOM_FOR_TWO, { bytes: Infinity, lists: 2 }])(
  'past a budget of %j it drops what was saved longest ago, also across restarts',
  async (budget) => {
    for (const key of ['a', 'b', 'a', 'c']) await save(createCache('ann', budget), key, list(10));
    expect(savedKeys()).toEqual(['a', 'c']);
  },
);

test('a list that is in use outlasts any number of others, and a full disk', async () => {
  const cache = createCache('ann', ROOM_FOR_TWO);
  const release = cache.hold('members');
  for (const key of ['members', 'a', 'b', 'c']) await save(cache, key, list(10));
  expect(savedKeys()).toEqual(['c', 'members']);

  await cache.giveWay();
  expect(savedKeys()).toEqual(['members']);
  release();
  await cache.giveWay();
  expect(savedKeys()).toEqual([]);
});

test('what another format cached is dropped', async () => {
  await save(createCache('ann'), 'old', list(1));
  const [[uri, text]] = disk;
  disk.clear();
  disk.set(uri.replace(/lists\.\d+/, 'lists.0'), text);

  const cache = createCache('ann');
  expect(await cache.read('old')).toBeNull();
  await save(cache, 'new', list(1));
  expect(savedKeys()).toEqual(['new']);
});

test('nothing is written after it is closed', async () => {
  const cache = createCache('ann');
  cache.write('early', list(1));
  await cache.close();
  await save(cache, 'late', list(1));
  expect(savedKeys()).toEqual([]);
});
