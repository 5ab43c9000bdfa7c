import { LIMITS } from '@muster/domain/limits';
import { msg, say } from '@muster/domain/words';
import { expect, test } from '@playwright/test';
import { GrpcStatus } from 'firebase-admin/firestore';
import { urgentInput } from '../../dev/data/alerts.js';
import { addChat, addMessages } from '../../dev/data/chat.js';
import { storeAll } from '../../dev/data/company.js';
import { callerByCode, callerFor } from '../../dev/drive/backend.js';
import { managedChatRef } from '../../functions/chat/store.js';
import { writeMember } from '../../functions/directory/members.js';
import { followMovesNow } from '../../functions/directory/placements.js';
import { fetchRow, fetchRows, inTransaction } from '../../functions/platform/database.js';
import { storedMessages } from '../support/chat.js';
import { addDepots } from '../support/depots.js';
import { noticesOf } from '../support/notices.js';
import { addAnnsCompany } from '../support/organisation.js';

const chatFor = (company, key) => {
  const ref = managedChatRef(company.ref, key);
  return { id: ref.id, ref };
};
const membersOf = async (chat) => (await fetchRow(chat.ref)).memberIds.sort();
const notesIn = async (chat) => (await storedMessages(chat)).map(({ body }) => body);

test('someone who moves depot changes chats and keeps a group made by hand, and an ended chat stands still', async () => {
  const { company, ann, ben, cat, asAnn, move } = await addDepots();
  const audience = ['everyone', 'workplace:main', 'workplace:north'];
  const [everyone, main, north] = audience.map((key) => chatFor(company, key));
  const byHand = await addChat(company, { name: 'Lunch', members: [ann, ben] });
  await asAnn('chat.startManagedChats', { audience });
  await asAnn('chat.startManagedChats', { audience });

  await move(ben, 'north');
  expect(await Promise.all([main, north, byHand].map(membersOf))).toEqual([
    [ann.id],
    [ben.id, cat.id],
    [ann.id, ben.id],
  ]);
  expect(await notesIn(north)).toEqual(['Ann Tester started this chat', 'Ben Tester joined']);
  expect(await notesIn(everyone)).toEqual(['Ann Tester started this chat']);

  const asBen = await callerFor(ben);
  await expect(asBen('teams.leave', { conversationId: north.id })).rejects.toThrow(
    'follow the directory',
  );
  await expect(
    asBen('teams.addMembers', { conversationId: north.id, memberIds: [ann.id] }),
  ).rejects.toThrow('follow the directory');

  await asAnn('chat.endManagedChats', { audience: ['workplace:north'] });
  await move(ben, null);
  await move(ann, 'north');
  expect(await membersOf(north)).toEqual([ben.id, cat.id]);
  await asAnn('chat.startManagedChats', { audience: ['workplace:north'] });
  expect(await membersOf(north)).toEqual([ann.id, cat.id]);
});

test('a new hire is greeted in Everyone, and a deleted department’s chat ends with its people in it', async () => {
  const { company, ben, asAnn } = await addAnnsCompany(
    { ben: { departmentId: 'yard' } },
    { departments: [{ id: 'yard', name: 'Yard' }] },
  );
  await asAnn('chat.startManagedChats', { audience: ['everyone', 'department:yard'] });

  const asHire = await callerByCode(`hire-${company.id}@acme.test`);
  await asHire('auth.joinCompany', { inviteCode: company.inviteCode, personName: 'Hal Hire' });
  expect(await notesIn(chatFor(company, 'everyone'))).toContain('Hal Hire joined');

  await asAnn('admin.deleteDepartment', { departmentId: 'yard' });
  expect(await fetchRow(chatFor(company, 'department:yard').ref)).toMatchObject({
    isClosed: true,
    memberIds: [ben.id],
  });
  expect((await fetchRow(company.ref)).chatAudience).toEqual(['everyone']);
});

test('a move reaches its chats also when its transaction had to be tried again', async () => {
  const { company, ben, cat } = await addDepots();
  const chat = await addChat(company, {
    audienceKey: 'workplace:north',
    name: 'North',
    members: [cat],
  });

  const contention = [
    Object.assign(new Error('Too much contention'), { code: GrpcStatus.ABORTED }),
  ];
  await inTransaction(async (transaction) => {
    writeMember(transaction, company.ref, ben.id, { workplaceId: 'north' });
    if (contention.length > 0) throw contention.pop();
  });
  await followMovesNow(company.ref);
  expect(await membersOf(chat)).toEqual([ben.id, cat.id]);
});

test('an admin who moves in can remove what is sent from then on, and reaches nothing earlier', async () => {
  const { company, ann, cat, asAnn, move } = await addDepots();
  const messages = [{ from: cat, body: 'Between us' }];
  const chat = await addChat(company, {
    name: 'North',
    audienceKey: 'workplace:north',
    members: [cat],
    messages,
  });
  const byHand = await addChat(company, { name: 'Lunch', members: [cat, ann], messages });
  const idsOf = ({ id, conversationId }) => ({ conversationId, messageId: id });
  const earlier = idsOf(chat.messages[0]);

  await move(ann, 'north');
  expect(say((await fetchRow(chat.ref)).lastMessage.text)).toBe('Ann Tester joined');
  for (const [name, input] of [
    ['chat.removeMessage', earlier],
    ['chat.pin', { ...earlier, isPinned: true }],
    ['alerts.sendUrgent', urgentInput(chat, [cat])],
  ])
    await expect(asAnn(name, input), name).rejects.toThrow('no longer available');
  await expect(asAnn('chat.removeMessage', idsOf(byHand.messages[0]))).rejects.toThrow(
    'company chat',
  );

  await addMessages(chat, [{ from: cat, body: 'Rude' }]);
  const rude = idsOf((await storedMessages(chat)).at(-1));
  await asAnn('chat.removeMessage', rude);
  await asAnn('chat.removeMessage', rude);
  expect((await storedMessages(chat)).at(-1)).toMatchObject({
    body: '',
    terms: [],
    removedById: ann.id,
  });
  const log = await fetchRows(company.ref.collection('auditLog'));
  expect(log.map(({ summary }) => say(summary))).toEqual([
    'Removed a message by Cat Tester from North',
  ]);
});

test('the write that lets a newcomer in leaves nothing of the earlier preview', async () => {
  const { company, ann, cat, move } = await addDepots();
  const chat = await addChat(company, {
    name: 'North',
    audienceKey: 'workplace:north',
    members: [cat],
  });
  await chat.ref.update({ lastMessage: { text: msg('Photo: {text}', { text: 'Between us' }) } });

  const firstSeen = new Promise((resolve, reject) => {
    const stop = chat.ref.onSnapshot((snapshot) => {
      if (!snapshot.get('memberIds').includes(ann.id)) return;
      stop();
      resolve(JSON.stringify(snapshot.data()));
    }, reject);
  });
  await move(ann, 'north');
  expect(await firstSeen).toContain(ann.name);
  expect(await firstSeen).not.toContain('Between us');
});

test('a chat past the group limit is refused, and one that fills up takes people in as others leave', async () => {
  const { company, ann, ben, cat, asAnn, move } = await addDepots();
  const others = Array.from({ length: LIMITS.groupMembers - 1 }, (_, index) => `other${index}`);
  await storeAll(
    others.map((id) => [company.ref.collection('placements').doc(id), { keys: ['everyone'] }]),
  );
  await expect(asAnn('chat.startManagedChats', { audience: ['everyone'] })).rejects.toThrow(
    'Everyone has more than 2,000 people',
  );

  const members = [cat, ...others.map((id) => ({ id }))];
  const chat = await addChat(company, { name: 'North', audienceKey: 'workplace:north', members });
  await move(ben, 'north');
  expect(await membersOf(chat)).not.toContain(ben.id);
  await expect
    .poll(() => noticesOf(company, ann))
    .toMatchObject([{ title: 'The chat North is full' }]);
  await move(cat, null);
  expect(await membersOf(chat)).toContain(ben.id);
});
