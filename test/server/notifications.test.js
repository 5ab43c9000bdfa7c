import { newMessage } from '@muster/domain/chat/conversation';
import { randomUUID } from 'node:crypto';
import { mentionFields } from '@muster/domain/chat/mentions';
import { DAY, MINUTE } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { addChat, addMessages, chatStateOf } from '../../dev/data/chat.js';
import { addCompany, storeAll } from '../../dev/data/company.js';
import { addNotices } from '../../dev/data/notifications.js';
import {
  callAsStranger,
  callerFor,
  deliveriesTo,
  setDeliveryMode,
} from '../../dev/drive/backend.js';
import { countServerWork } from '../../dev/drive/serverWork.js';
import { untilTriggersIdle } from '../../dev/drive/triggers.js';
import { fetchUnread } from '../../functions/notifications/badge.js';
import { deliverBroadcast } from '../../functions/notifications/deliverBroadcast.js';
import { forgetDevicesOf } from '../../functions/notifications/devices.js';
import { notify } from '../../functions/notifications/notify.js';
import { push } from '../../functions/notifications/push.js';
import { pushMessage } from '../../functions/chat/pushMessage.js';
import { fetchRow, fetchRows, inTransaction } from '../../functions/platform/database.js';
import { addCrew } from '../support/chat.js';
import { runJobsOf } from '../support/jobs.js';
import { expectLogs } from '../support/logs.js';
import { noticesOf } from '../support/notices.js';

const pushedTo = async ({ id }) => (await deliveriesTo(id)).map(({ text }) => text);

/** `say` pushes a message from Ann as the trigger does, and resolves when that is done. */
async function prepare() {
  const crew = await addCrew();
  const conversation = await fetchRow(crew.chat.ref);
  const say = (body, fields) =>
    pushMessage(
      crew.company.ref,
      conversation,
      newMessage({
        id: randomUUID(),
        conversationId: conversation.id,
        senderId: crew.ann.id,
        sentAt: Date.now(),
        body,
        ...fields,
      }),
    );
  return { ...crew, say };
}

test('a notice reaches each active member once, however often its key or its trigger repeats', async () => {
  const company = await addCompany({ ann: {}, ben: {}, gone: { active: false } });
  const { ann, ben, gone } = company.people;
  await company.ref
    .collection('members')
    .doc(`${ben.id}/settings/notifications`)
    .set({ silencedKinds: ['tasks'] });
  const notice = { kind: 'tasks', title: 'New task', body: 'Count aisle 7', path: '/work' };
  const send = () =>
    inTransaction(async (transaction) =>
      notify(transaction, { companyId: company.id, key: 'task/1', memberIds: null, ...notice }),
    );

  await send();
  await expect.poll(() => pushedTo(ann)).toEqual(['Count aisle 7']);
  await send();
  for (const broadcast of await fetchRows(company.ref.collection('broadcasts'))) {
    await deliverBroadcast(company.id, broadcast);
  }

  expect(await Promise.all([ann, ben, gone].map(pushedTo))).toEqual([['Count aisle 7'], [], []]);
  expect(
    await Promise.all([ann, ben, gone].map((member) => noticesOf(company, member))),
  ).toMatchObject([[notice], [notice], []]);
});

test('a push honours mute, mentions, hidden previews and removal', async () => {
  const { company, chat, ben, cat, say } = await prepare();
  const members = company.ref.collection('members');
  await storeAll([
    chatStateOf(company, ben, chat, { muted: true }),
    [members.doc(`${cat.id}/settings/notifications`), { hidePreviews: true }],
  ]);
  await say('The code is 1234');
  await members.doc(cat.id).update({ active: false });
  await say('@Ben @Cat', { mentionIds: [ben.id, cat.id], mentionNames: ['Ben', 'Cat'] });

  expect(await deliveriesTo(ben.id)).toMatchObject([
    {
      title: 'Crew',
      text: 'Ann Tester: @Ben @Cat',
      request: { data: { path: `/chat/${chat.id}` } },
    },
  ]);
  expect(await deliveriesTo(cat.id)).toMatchObject([{ title: 'Muster', text: 'New message' }]);
});

test('after an outage, the sweeper pushes once to those who missed it', async () => {
  expectLogs(/A gateway request failed/);
  const { company, chat, ann, ben, cat } = await prepare();
  await setDeliveryMode(ben.id, 'outage');
  await addMessages(chat, [{ from: ann, body: 'Hello' }]);
  await untilTriggersIdle();
  await runJobsOf(company, Date.now() + 2 * MINUTE);
  expect(await pushedTo(ben)).toEqual([]);

  await setDeliveryMode(ben.id, 'deliver');
  for (const minutes of [5, 60]) await runJobsOf(company, Date.now() + minutes * MINUTE);
  expect([await pushedTo(ben), await pushedTo(cat)]).toEqual([
    ['Ann Tester: Hello'],
    ['Ann Tester: Hello'],
  ]);
});

test('a push that waited out an outage does not go to someone who has left the chat', async () => {
  expectLogs(/A gateway request failed/);
  const { company, chat, ann, ben, cat } = await prepare();
  const setModes = (mode) => Promise.all([ben, cat].map(({ id }) => setDeliveryMode(id, mode)));
  await setModes('outage');
  await addMessages(chat, [{ from: ann, body: 'Hello' }]);
  await untilTriggersIdle();
  await runJobsOf(company, Date.now() + 2 * MINUTE);
  await chat.ref.update({ memberIds: [ann.id, cat.id] });

  await setModes('deliver');
  for (const minutes of [5, 60]) await runJobsOf(company, Date.now() + minutes * MINUTE);
  expect([await pushedTo(ben), await pushedTo(cat)]).toEqual([[], ['Ann Tester: Hello']]);
});

test('A signs out offline and B signs in on that phone: A’s pushes no longer name it', async () => {
  const { company, ben, cat, say } = await prepare();
  const phone = { platform: 'ios', token: randomUUID(), apnsEnvironment: 'sandbox' };
  const register = async (member) =>
    (await callerFor(member))('notifications.registerDevice', phone);
  async function devicesPushed() {
    await say('Hello');
    return Promise.all(
      [ben, cat].map(async ({ id }) => (await deliveriesTo(id)).at(-1).request.devices),
    );
  }

  await register(ben);
  expect(await devicesPushed()).toMatchObject([[phone], []]);
  await register(cat);
  expect(await devicesPushed()).toEqual([[], [{ ...phone, channelId: null }]]);
  await callAsStranger('notifications.unregisterDevice', { token: phone.token });
  expect(await devicesPushed()).toEqual([[], []]);

  await register(ben);
  await forgetDevicesOf(company.ref, ben.id);
  expect(await devicesPushed()).toEqual([[], []]);
});

test('with Mentions off a mention is pushed as any message, and with Messages off only mentions are', async () => {
  const { company, ben, cat, say } = await prepare();
  const settingsOf = ({ id }) =>
    company.ref.collection(`members/${id}/settings`).doc('notifications');
  await storeAll([
    [settingsOf(ben), { silencedKinds: ['mentions'] }],
    [settingsOf(cat), { silencedKinds: ['messages'] }],
  ]);
  await say('Plain');
  await say(`@${ben.name} @${cat.name}`, mentionFields([ben, cat]));
  expect([(await pushedTo(ben)).length, (await pushedTo(cat)).length]).toEqual([2, 1]);
});

test('a push names its tag, channel and urgency, and the count for the icon', async () => {
  const company = await addCompany({ ann: {}, ben: {} });
  const { ann, ben } = company.people;
  const device = { platform: 'android', token: randomUUID() };
  const asBen = await callerFor(ben);
  await asBen('notifications.registerDevice', device);
  const messages = ['One', 'Two', 'Three'].map((body) => ({ from: ann, body }));
  const chat = await addChat(company, { members: [ann, ben], messages });
  const muted = await addChat(company, { name: 'Noise', members: [ann, ben], messages });
  await storeAll([
    chatStateOf(company, ben, chat, { readAt: chat.messages[0].sentAt }),
    chatStateOf(company, ben, muted, { muted: true }),
  ]);
  await addNotices(company, ben, [{ title: 'New' }, { title: 'Read', readAt: 1 }]);

  async function requestFor(kind, path) {
    const id = randomUUID();
    await push(company.ref, [ben.id], { id, kind, path, title: 'Title', body: 'Body' });
    return (await deliveriesTo(ben.id)).find(({ request }) => request.data.id === id).request;
  }
  const plain = await requestFor('messages', '/chat/a');
  expect(plain).toMatchObject({
    devices: [{ ...device, apnsEnvironment: null, channelId: 'messages' }],
    channel: 'messages',
    urgency: 'active',
    badge: 3,
  });
  expect((await requestFor('mentions', '/chat/a?messageId=1')).tag).toBe(plain.tag);

  const [otherChat, urgent] = [
    await requestFor('messages', '/chat/b'),
    await requestFor('alerts', '/chat/a'),
  ];
  expect(urgent).toMatchObject({ channel: 'alerts', urgency: 'time-sensitive' });
  expect(new Set([plain.tag, otherChat.tag, urgent.tag]).size).toBe(3);

  await addNotices(company, ben, Array(20).fill({ title: 'New' }));
  const crowded = [
    await requestFor('tasks', '/tasks/1'),
    await requestFor('reports', '/reports/2'),
  ];
  expect(crowded).toMatchObject(Array(2).fill({ tag: 'work', channel: 'work', badge: 23 }));

  await asBen('notifications.registerDevice', { ...device, channelSet: 2 });
  expect((await requestFor('rollCalls', '/')).devices).toMatchObject([{ channelId: 'alerts-2' }]);
});

test('a badge keeps an old unread chat, follows its marker, and reads no chat that is quiet and read', async () => {
  const company = await addCompany({ ann: {}, ben: {} });
  const { ann, ben } = company.people;
  const messages = [{ from: ann, body: 'Old', sentAt: Date.now() - DAY }];
  const members = [ann, ben];
  const chat = await addChat(company, { name: 'Unread', members, messages });
  for (let index = 0; index < 8; index += 1)
    await addChat(company, { name: 'Quiet', members, lastMessageAt: 0 });
  const count = async () => (await fetchUnread(company.ref, ben.id)).badge;

  expect([await count(), await count()]).toEqual([1, 1]);
  expect(await countServerWork(count)).toEqual({ reads: 6, writes: 0 });
  await storeAll([chatStateOf(company, ben, chat, { readAt: Date.now() })]);
  expect(await count()).toBe(0);

  // A chat with recent messages adds itself and its marker, and no count.
  await addChat(company, { name: 'Busy', members, messages: [{ from: ann, body: 'New' }] });
  await untilTriggersIdle();
  expect([await count(), (await countServerWork(count)).reads]).toEqual([1, 6]);
});
