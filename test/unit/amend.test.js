import { MINUTE } from '@muster/domain/time';
import { messageEdit, messageRecall, outgoingMessage } from '../../src/services/chat/outgoing';
import { deliver } from '../../src/services/outbox/deliver';
import { createOutbox } from '../../src/services/outbox/outbox';
import { backend } from '../native/support/backend';
import { memoryShelf } from './support/memoryShelf';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('../../src/utils/log');
jest.mock('../../src/services/media/upload', () => ({}));
jest.mock('../../src/services/backend/connect', () => ({
  connect: async () => require('../native/support/backend').client,
}));
jest.useFakeTimers();

const SCOPE = { companyId: 'acme', memberId: 'ann', conversationId: 'crew' };

/** Changes a message while its first try hangs. That try then fails, after it has landed or not. */
async function changeInFlight(describeChange, { hasLanded }) {
  backend.reset();
  const item = outgoingMessage({ ...SCOPE, content: { body: 'Dock 2' } });
  const isStored = () => backend.list(item.lane).length > 0;
  let endFirstTry;

  async function hangOnce(tried, ...rest) {
    // The rules let a message be created once.
    if (endFirstTry) return tried.id === item.id && isStored() ? null : deliver(tried, ...rest);
    await new Promise((resolve) => (endFirstTry = resolve));
    if (hasLanded) backend.put(tried.path, tried.fields);
    throw new Error('No answer.');
  }

  const shelf = memoryShelf();
  const outbox = createOutbox({
    shelf,
    deliver: hangOnce,
    isConnected: () => true,
    areListsBehind: () => false,
    onChange: jest.fn(),
  });
  await outbox.add(item);
  await jest.advanceTimersByTimeAsync(0);
  await outbox.amend(
    item.id,
    describeChange({ ...SCOPE, message: { id: item.id, ...item.fields }, body: 'Dock 4' }),
  );
  await jest.advanceTimersByTimeAsync(MINUTE);
  endFirstTry();
  await jest.advanceTimersByTimeAsync(MINUTE);

  expect(shelf.keys()).toEqual([]);
  return backend.list(item.lane);
}

test.each([
  [
    'an edit goes out in the message’s place',
    messageEdit,
    false,
    [{ body: 'Dock 4', revision: 0 }],
  ],
  [
    'an edit follows a message that landed unheard',
    messageEdit,
    true,
    [{ body: 'Dock 4', revision: 1 }],
  ],
  ['a cancelled message leaves nothing', messageRecall, false, []],
  [
    'a cancelled message that landed unheard is recalled',
    messageRecall,
    true,
    [{ body: '', recalled: true }],
  ],
])('%s', async (name, describeChange, hasLanded, stored) => {
  expect(await changeInFlight(describeChange, { hasLanded })).toMatchObject(stored);
});
