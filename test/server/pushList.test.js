import { randomUUID } from 'node:crypto';
import { newMessage } from '@muster/domain/chat/conversation';
import { mentionFields } from '@muster/domain/chat/mentions';
import { MINUTE } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';
import { addChat, chatStateOf } from '../../dev/data/chat.js';
import { addCompany, storeAll, unsignedStaff } from '../../dev/data/company.js';
import { addPhones } from '../../dev/data/notifications.js';
import { deliveriesTo } from '../../dev/drive/backend.js';
import { countServerWork } from '../../dev/drive/serverWork.js';
import { pushMessage } from '../../functions/chat/pushMessage.js';
import { writeMember } from '../../functions/directory/members.js';
import { forgetDevicesOf, registerDevice } from '../../functions/notifications/devices.js';
import migrations from '../../functions/notifications/migrations.js';
import {
  database,
  fetchRow,
  inBatch,
  inTransaction,
  serverTime,
} from '../../functions/platform/database.js';
import { digest } from '../../functions/platform/digest.js';
import { pushesTo } from '../support/chat.js';

/** A group whose push list was made by a first message, and is known to be true until now. */
async function prepare(size) {
  const company = await addCompany(unsignedStaff(size + 1));
  const [outsider, sender, ...others] = Object.values(company.people);
  const chat = await addChat(company, { name: 'All', members: [sender, ...others] });
  await addPhones(company, others);

  async function say(body, fields, now) {
    const message = newMessage({
      id: randomUUID(),
      conversationId: chat.id,
      senderId: sender.id,
      sentAt: Date.now(),
      body,
      ...fields,
    });
    const conversation = await fetchRow(chat.ref);
    return countServerWork(() => pushMessage(company.ref, conversation, message, [], now));
  }
  await say('First', {}, Date.now() + MINUTE);
  const register = (caller, token) =>
    registerDevice.run({
      input: { platform: 'android', token, apnsEnvironment: null, channelSet: 0 },
      caller,
      company: company.ref,
      signIn: 0,
    });
  return { company, chat, outsider, others, say, register };
}

test('a message to a large group reads none of its members, but for those who have changed', async () => {
  const { others, say, register } = await prepare(60);
  // The sender, one page of the list, and three queries that find no change.
  expect(await say('Second')).toEqual({ reads: 5, writes: 0 });
  expect(await pushesTo(others.at(-1))).toHaveLength(2);

  const token = randomUUID();
  await register(others[0], token);
  expect(await say('Third', {}, Date.now() + MINUTE)).toEqual({ reads: 10, writes: 1 });
  await register(others[0], token);
  expect(await say('Fourth')).toEqual({ reads: 5, writes: 0 });
});

test('the next message to a large group follows each mute, setting, phone, removal and arrival', async () => {
  const { company, chat, outsider, others, say, register } = await prepare(14);
  const [muted, hidden, removed, left, signedOut, giver, taker] = others;
  const token = randomUUID();
  await register(giver, token);
  await say('Second', {}, Date.now() + MINUTE);

  const stamp = { companyId: company.id, pushChangedAt: serverTime() };
  await storeAll([
    chatStateOf(company, muted, chat, { muted: true, ...stamp }),
    [
      company.ref.collection('members').doc(`${hidden.id}/settings/notifications`),
      { hidePreviews: true, ...stamp },
    ],
  ]);
  await inBatch((batch) => writeMember(batch, company.ref, removed.id, { active: false }));
  const { memberIds } = await fetchRow(chat.ref);
  await chat.ref.update({ memberIds: [...memberIds.filter((id) => id !== left.id), outsider.id] });
  await forgetDevicesOf(company.ref, signedOut.id);
  await register(taker, token);
  await say('Third');
  await say(`@${muted.name}`, mentionFields([muted]));

  const counts = [muted, removed, left, outsider].map(
    async (each) => (await pushesTo(each)).length,
  );
  expect(await Promise.all(counts)).toEqual([3, 2, 2, 2]);
  expect((await pushesTo(hidden)).slice(2)).toEqual(['New message', 'New message']);
  const phones = [signedOut, giver, taker].map(
    async ({ id }) => (await deliveriesTo(id))[2].request.devices.length,
  );
  expect(await Promise.all(phones)).toEqual([0, 1, 2]);
});

test('a list that was made during an upgrade follows the migration of a phone', async () => {
  const { others, say, register } = await prepare(14);
  const token = randomUUID();
  await register(others[0], token);
  const ref = database().collection('pushDevices').doc(digest(token));
  await ref.update({ apnsEnvironment: FieldValue.delete(), channelSet: FieldValue.delete() });
  await say('Second', {}, Date.now() + MINUTE);

  const { change } = migrations.find(({ collection }) => collection === 'pushDevices');
  await inTransaction(async (transaction) => {
    transaction.update(ref, change(await fetchRow(ref, transaction), { ref, transaction }));
  });
  await say('Third');

  expect((await deliveriesTo(others[0].id))[2].request.devices).toContainEqual({
    platform: 'android',
    token,
    apnsEnvironment: null,
    channelId: 'messages',
  });
});
