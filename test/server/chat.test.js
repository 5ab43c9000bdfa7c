import { randomUUID } from 'node:crypto';
import { LIMITS } from '@muster/domain/limits';
import { expect, test } from '@playwright/test';
import { addCompany } from '../../dev/data/company.js';
import { callerFor, deliveriesTo } from '../../dev/drive/backend.js';
import { announceMessage } from '../../functions/chat/announceMessage.js';
import { fetchRow } from '../../functions/platform/database.js';
import { addCrew, numbered, storedMessages } from '../support/chat.js';

test('creating a group twice makes one, which nobody else can overwrite', async () => {
  const { ref, people } = await addCompany({ ann: {}, ben: {}, cat: {} });
  const { ann, ben, cat } = people;
  const input = { conversationId: randomUUID(), name: 'Crew', memberIds: [ben.id, ben.id] };
  const call = await callerFor(ann);
  await call('chat.createGroup', input);
  await call('chat.createGroup', input);
  await expect((await callerFor(cat))('chat.createGroup', input)).rejects.toThrow(
    'with other details',
  );

  const chat = { ref: ref.collection('conversations').doc(input.conversationId) };
  expect(await fetchRow(chat.ref)).toMatchObject({ name: 'Crew', memberIds: [ann.id, ben.id] });
  expect(await storedMessages(chat)).toMatchObject([
    { kind: 'system', body: 'Ann Tester created the group' },
  ]);
});

test('a group takes only today’s colleagues, up to its limit', async () => {
  const { ann, gone } = (await addCompany({ ann: {}, gone: { active: false } })).people;
  const { outsider } = (await addCompany({ outsider: {} })).people;
  const call = await callerFor(ann);
  const create = (memberIds) =>
    call('chat.createGroup', { conversationId: randomUUID(), name: 'Crew', memberIds });

  await expect(create([gone.id])).rejects.toThrow('no longer in the company');
  await expect(create([outsider.id])).rejects.toThrow('no longer in the company');
  await expect(create(Array(LIMITS.groupMembers).fill('someone'))).rejects.toThrow(
    'at most 2,000 members',
  );
});

test('triggers that repeat out of order keep the latest preview, and push once to all but the sender', async () => {
  const { company, chat, ann, ben, dan } = await addCrew((people) => numbered(people.ann, 1, 2));
  await expect.poll(() => deliveriesTo(ben.id)).toHaveLength(2);
  for (const message of (await storedMessages(chat)).reverse())
    await announceMessage(company.id, message);

  expect(await fetchRow(chat.ref)).toMatchObject({ lastMessage: { text: 'Note 2' } });
  expect(await deliveriesTo(ben.id)).toHaveLength(2);
  expect([await deliveriesTo(ann.id), await deliveriesTo(dan.id)]).toEqual([[], []]);
});
