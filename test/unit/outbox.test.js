import { Refusal } from '@muster/domain/refusal';
import { MINUTE } from '@muster/domain/time';
import { createOutbox } from '../../src/services/outbox/outbox';
import { withPendingRows } from '../../src/services/outbox/pendingRows';
import { memoryShelf } from './support/memoryShelf';

jest.mock('../../src/utils/log');
jest.useFakeTimers();

const item = (id, fields) => ({ id, path: `notes/${id}`, lane: 'chat', fields: {}, ...fields });
const wait = (time = 0) => jest.advanceTimersByTimeAsync(time);
const unreachable = () => Promise.reject(new Error('No answer.'));

function setUp(shelf = memoryShelf()) {
  const world = { shelf, isConnected: true, items: [], stored: [] };
  world.deliver = jest.fn(async ({ id }) => {
    if (!world.isConnected) return unreachable();
    world.stored.push(id);
  });
  world.outbox = createOutbox({
    shelf,
    deliver: world.deliver,
    isConnected: () => world.isConnected,
    isSameFormat: async () => !world.isOutdated,
    areListsBehind: () => world.areListsBehind,
    onChange: (items) => (world.items = items),
  });
  return world;
}

afterEach(() => jest.clearAllTimers());

test('of two failed changes to a field, resending the older keeps the newer, but not the reverse', async () => {
  async function leftAfterResending(id) {
    const world = setUp();
    for (const title of ['older', 'newer']) {
      world.deliver.mockRejectedValueOnce(new Refusal('No.'));
      await world.outbox.add(item(title, { path: 'notes/a', fields: { title } }));
      await wait();
    }
    await world.outbox.resend(id);
    await wait(MINUTE);
    return world.shelf.keys();
  }
  expect(await leftAfterResending('older')).toEqual(['newer']);
  expect(await leftAfterResending('newer')).toEqual([]);
});

test('an item is shown at once, and leaves the disk only when it is stored', async () => {
  const world = setUp();
  world.deliver.mockImplementationOnce(unreachable);
  const adding = world.outbox.add(item('a'));
  expect(world.items).toMatchObject([{ id: 'a', status: 'sending' }]);
  await adding;
  await wait();
  expect(world.shelf.keys()).toEqual(['a']);

  await wait(MINUTE);
  expect([world.stored, world.shelf.keys(), world.items]).toEqual([['a'], [], []]);
});

test('what is refused for its format waits for the update, however long and however quiet', async () => {
  const world = setUp();
  world.isOutdated = true;
  world.deliver.mockRejectedValue(new Refusal('You are not allowed to do this.'));
  await world.outbox.add(item('a'));
  await world.outbox.add(item('b', { lane: 'track', quiet: true }));
  await wait(10 * MINUTE);
  expect(world.items).toMatchObject([{ status: 'sending' }, { status: 'sending' }]);
  expect(world.shelf.keys()).toEqual(['a', 'b']);
});

test('a stalled item holds up its own lane and no other', async () => {
  const world = setUp();
  world.deliver.mockImplementationOnce(() => new Promise(() => {}));
  await Promise.all([item('a'), item('b'), item('punch', { lane: 'other' })].map(world.outbox.add));
  await wait(MINUTE);
  expect(world.stored).toEqual(['punch']);
});

test('after five retries an item fails and steps out of its lane, and can be resent', async () => {
  const world = setUp();
  for (let tries = 0; tries < 6; tries += 1) world.deliver.mockImplementationOnce(unreachable);
  await Promise.all([item('a'), item('b')].map(world.outbox.add));
  await wait(MINUTE);
  expect(world.deliver.mock.calls.map(([{ id }]) => id).join('')).toBe('aaaaaab');
  expect(world.items).toMatchObject([{ id: 'a', status: 'failed' }]);

  await world.outbox.resend('a');
  await wait();
  expect(world.stored).toEqual(['b', 'a']);
});

test('order survives hours offline, a clock set back and a restart', async () => {
  const before = setUp();
  before.isConnected = false;
  await before.outbox.add(item('z'));
  jest.setSystemTime(Date.now() - 60 * MINUTE);
  await before.outbox.add(item('a'));
  await wait(180 * MINUTE);
  expect(before.items.map(({ status }) => status)).toEqual(['sending', 'sending']);
  before.outbox.close();

  const after = setUp(before.shelf);
  await after.outbox.resume();
  await wait();
  expect(after.stored).toEqual(['z', 'a']);
});

test('a refusal fails at once with its reason, until the server shows that the write landed', async () => {
  const world = setUp();
  world.deliver.mockRejectedValue(new Refusal('Not in this chat.'));
  await Promise.all([item('a'), item('receipt', { quiet: true })].map(world.outbox.add));
  await wait(MINUTE);
  world.outbox.confirm([{ id: 'a', writeId: 'an earlier revision' }]);
  expect(world.items).toMatchObject([{ id: 'a', status: 'failed', reason: 'Not in this chat.' }]);

  world.outbox.confirm([{ id: 'a', writeId: 'a' }]);
  expect([world.items, world.shelf.keys()]).toEqual([[], []]);
});

test('with storage full, the caller is told and nothing is sent', async () => {
  const world = setUp();
  world.shelf.isFull = true;
  await expect(world.outbox.add(item('a'))).rejects.toThrow('Storage is full.');
  await wait(MINUTE);
  expect([world.items, world.stored]).toEqual([[], []]);
});

test('an upload shows its progress, and stops when its item is discarded', async () => {
  const world = setUp();
  world.deliver.mockImplementationOnce(async ({ id }, onProgress) => {
    onProgress(0.5);
    await new Promise((resolve) => setTimeout(resolve, MINUTE));
    onProgress(1);
    world.stored.push(id);
  });
  await Promise.all([item('a'), item('b')].map(world.outbox.add));
  await wait();
  expect(world.items[0].progress).toBe(0.5);

  world.outbox.discard('a');
  await wait(2 * MINUTE);
  expect([world.stored, world.items]).toEqual([['b'], []]);
});

test('an item replaces waiting ones in its slot', async () => {
  const world = setUp();
  world.isConnected = false;
  for (const id of ['a', 'b', 'c']) {
    await world.outbox.add(item(id, { slot: 'marker' }));
    await wait();
  }
  world.isConnected = true;
  await world.outbox.resume();
  await wait();
  expect(world.stored).toEqual(['c']);
});

test('a sent item stays on screen while a list is reconnecting', async () => {
  const world = setUp();
  world.areListsBehind = true;
  await world.outbox.add(item('a'));
  await wait(MINUTE);
  expect(world.items).toMatchObject([{ id: 'a', status: 'sent' }]);

  world.areListsBehind = false;
  await wait(MINUTE);
  expect(world.items).toEqual([]);
});

test('a failed change goes once a later one has stored all of its fields', async () => {
  const world = setUp();
  const change = (id, fields) => world.outbox.add(item(id, { path: 'notes/a', fields }));
  const refuse = () => Promise.reject(new Refusal('Not now.'));
  world.deliver.mockImplementationOnce(refuse).mockImplementationOnce(refuse);
  await change('title', { title: 'Old' });
  await change('both', { title: 'Old', text: 'Only here' });
  await change('later', { title: 'New' });
  await wait(MINUTE);
  expect(world.shelf.keys()).toEqual(['both']);
});

test('a tab does not fail what another has sent, and follows its Resend and Discard', async () => {
  const first = setUp();
  const second = setUp(first.shelf);
  first.deliver.mockImplementationOnce(unreachable);
  second.deliver.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, MINUTE));
    throw new Refusal('It was changed since.');
  });
  await first.outbox.add(item('sent'));
  await second.outbox.resume();
  await wait(2 * MINUTE);
  expect([first.stored, second.items, first.shelf.keys()]).toEqual([['sent'], [], []]);

  first.deliver.mockRejectedValue(new Refusal('Not now.'));
  await Promise.all([item('resent'), item('discarded')].map(first.outbox.add));
  await wait();
  await second.outbox.resume();
  await second.outbox.resend('resent');
  second.outbox.discard('discarded');
  await wait();
  await first.outbox.resume();
  expect([second.stored, first.items]).toEqual([['resent'], []]);
});

test('pending items add rows and change rows, and never double one that is stored', () => {
  const rows = [
    { id: 'b', clientId: 'b' },
    { id: 'a', text: 'old' },
  ];
  const edit = item('edit', { path: 'notes/a', merge: true, fields: { text: 'new' } });
  const unlisted = item('other', { merge: true });
  const shown = withPendingRows(rows, [item('b'), item('c'), edit, unlisted], {
    belongs: ({ merge }) => !merge,
  });
  expect(shown.map(({ id, text, outbox }) => [id, text, outbox?.id])).toEqual([
    ['c', undefined, 'c'],
    ['b', undefined, undefined],
    ['a', 'new', 'edit'],
  ]);
});
