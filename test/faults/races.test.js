// Races that a seeded run meets only by luck, each played step by step.
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { HOUR } from '@muster/domain/time';
import { expect } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';
import { addChat } from '../../dev/data/chat.js';
import { addCompany } from '../../dev/data/company.js';
import { fetchRows } from '../../functions/platform/database.js';
import { storedMessages } from '../support/chat.js';
import { taskDetails } from './support/deeds.js';
import { OFTEN } from './support/device.js';
import { test } from './support/fixtures.js';

async function setUp(deviceOf) {
  const company = await addCompany({ ann: { role: 'manager' }, ben: { manager: 'ann' } });
  const { ann, ben } = company.people;
  const chat = await addChat(company, { name: 'Crew', members: [ann, ben] });
  const device = await deviceOf(ann);
  const [tab] = device.tabs;
  const say = (body, from = tab) =>
    from('send', 'outgoingMessage', { conversationId: chat.id, content: { body } });
  const storedTexts = async () => (await storedMessages(chat)).map(({ body }) => body);
  return { company, ann, ben, chat, device, tab, say, storedTexts };
}

async function whenNothingIsSending(device) {
  const statuses = async () =>
    (await device.inEachTab('outbox')).flat().map(({ status }) => status);
  await expect.poll(statuses, OFTEN).not.toContain('sending');
}

/** Holds the next write back. `arrived` resolves when it is caught, and `land()` when it has landed. */
async function holdNextWrite(device, fate) {
  const events = new EventEmitter();
  const arrived = once(events, 'arrived');
  const fateOf = ({ url }) =>
    url.includes(':commit') && events.emit('arrived')
      ? { ...fate, heldUntil: once(events, 'released') }
      : null;
  await device.setNetwork({ fateOf });

  function land() {
    events.emit('released');
    return device.proxy.drain();
  }
  return { arrived, land };
}

test('what one tab discards, the other does not send', async ({ deviceOf }) => {
  const { device, tab, say, storedTexts } = await setUp(deviceOf);
  await device.setNetwork({ isOnline: false });
  await say('First');
  const regretted = await say('Regretted');
  await say('Last', await device.openTab());
  await tab('discard', regretted.id);

  await device.setNetwork();
  await whenNothingIsSending(device);
  expect(await storedTexts()).toEqual(['First', 'Last']);
});

test('a pin that lands late does not undo the unpin after it', async ({ deviceOf }) => {
  const { company, ann, chat, device, tab } = await setUp(deviceOf);
  const pin = (pinned) =>
    tab('send', 'chatStateChange', { conversationId: chat.id, change: { pinned } });
  const write = await holdNextWrite(device, { isUnanswered: true });
  await pin(true);
  await write.arrived;
  await pin(false);
  await whenNothingIsSending(device);

  await write.land();
  const states = company.ref.collection('members').doc(ann.id).collection('chatStates');
  expect(await fetchRows(states)).toMatchObject([{ pinned: false }]);
});

test('a token that cannot be renewed for now is no refusal', async ({ deviceOf }) => {
  const { company, ben, device, tab } = await setUp(deviceOf);
  await device.setNetwork({ fateOf: ({ service }) => ({ isDropped: service === 'auth' }) });
  await device.setSkew(2 * HOUR);
  await tab('send', 'savedTask', { taskId: randomUUID(), content: taskDetails('Count', ben) });
  const wasTried = ({ tries, status }) => tries > 0 || status === 'failed';
  await expect.poll(async () => (await tab('outbox')).some(wasTried), OFTEN).toBe(true);
  expect(device.failures.map(({ reason }) => reason)).not.toContain('Sign in first.');

  await device.setNetwork();
  await tab('resendFailed');
  await expect.poll(() => fetchRows(company.ref.collection('tasks')), OFTEN).toHaveLength(1);
});

test('what was unsent when a sign-in was revoked goes out at the next one', async ({
  deviceOf,
}) => {
  const { ann, device, tab, say, storedTexts } = await setUp(deviceOf);
  await device.setNetwork({ isOnline: false });
  await device.setSkew(2 * HOUR);
  await say('First');
  await say('Second');
  await getAuth().updateUser(ann.userId, { disabled: true });
  await device.setNetwork();
  await expect.poll(() => tab('isSignedIn'), OFTEN).toBe(false);
  expect(await storedTexts()).toEqual([]);

  await getAuth().updateUser(ann.userId, { disabled: false });
  await device.signIn(tab);
  await expect.poll(storedTexts, OFTEN).toEqual(['First', 'Second']);
  expect(device.failures).toEqual([]);
});

test('signing out during a write sends no more, and leaves nothing behind', async ({
  deviceOf,
}) => {
  const { device, tab, say, storedTexts } = await setUp(deviceOf);
  const write = await holdNextWrite(device);
  await say('Under way');
  await say('Waiting');
  await write.arrived;
  await tab('signOut');
  await expect(say('Too late')).rejects.toThrow('signed out');

  await write.land();
  expect(device.storage.keys('/member/')).toEqual([]);
  await device.signIn(tab);
  await say('Back');
  await expect.poll(storedTexts, OFTEN).toEqual(['Under way', 'Back']);
});

test('a draft that the outbox has no room for stays, also after a restart', async ({
  deviceOf,
}) => {
  const { chat, device, tab, storedTexts } = await setUp(deviceOf);
  await tab('type', 'Worth keeping');
  device.storage.leaveRoom(-Infinity);
  await expect(tab('sendDraft', chat.id)).rejects.toThrow('out of storage');
  expect(await tab('draft')).toBe('Worth keeping');

  await device.killTab(tab);
  const restarted = await device.openTab();
  await expect.poll(() => restarted('isConnected'), OFTEN).toBe(true);
  device.storage.leaveRoom(Infinity);
  await restarted('sendDraft', chat.id);
  expect(device.storage.keys('/drafts/')).toEqual([]);
  await expect.poll(storedTexts, OFTEN).toEqual(['Worth keeping']);
});
