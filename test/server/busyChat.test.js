import { randomUUID } from 'node:crypto';
import { mediaUrlsOf, RECALLED } from '@muster/domain/chat/conversation';
import { mentionFields } from '@muster/domain/chat/mentions';
import { LIMITS } from '@muster/domain/limits';
import { DAY, HOUR } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { urgentInput } from '../../dev/data/alerts.js';
import { addChat, addMessages, chatStateOf, savedOf, scheduledOf } from '../../dev/data/chat.js';
import { addCompany, storeAll } from '../../dev/data/company.js';
import { addMedia, drawnPhoto } from '../../dev/data/media.js';
import { callerFor } from '../../dev/drive/backend.js';
import { followSaved } from '../../functions/chat/reminders.js';
import { followScheduled } from '../../functions/chat/scheduled.js';
import { fetchMedia } from '../../functions/media/store.js';
import { fetchUnread } from '../../functions/notifications/badge.js';
import { fetchIds, fetchRow, stored } from '../../functions/platform/database.js';
import { addShift } from '../support/alerts.js';
import { addCrew, pushesTo, storedMessages, unreadRepliesOf } from '../support/chat.js';
import { runJobsOf } from '../support/jobs.js';
import { noticesOf } from '../support/notices.js';
import { grantLeave, midWorkday } from '../support/workday.js';

const refOf = (chat, { id }) => chat.ref.collection('messages').doc(id);

test('a reply reaches those who wrote in its thread, are mentioned or follow it, and nobody else', async () => {
  const { company, chat, ann, ben, cat } = await addCrew((people) => [
    { from: people.ann, body: 'Who?' },
  ]);
  const [root] = chat.messages;
  const badgeOf = async ({ id }) => (await fetchUnread(company.ref, id)).badge;
  const follow = ({ id }, follows) =>
    refOf(chat, root).collection('threadStates').doc(id).set({ follows });
  async function reply(body, heardBy, fields) {
    await addMessages(chat, [{ from: ben, body, threadId: root.id, ...fields }]);
    await expect.poll(() => pushesTo(heardBy)).toContain(`Ben Tester, in a thread: ${body}`);
  }

  await reply('Me', ann);
  expect([await badgeOf(ann), await badgeOf(cat)]).toEqual([1, 1]);
  expect(await fetchRow(chat.ref)).toMatchObject({ lastMessage: { text: 'Who?' } });

  await follow(ann, false);
  await reply(`@${cat.name} too`, cat, mentionFields([cat]));
  await reply('At noon', cat);
  expect(await pushesTo(ann)).toHaveLength(1);
  expect(await pushesTo(cat)).not.toContain('Ben Tester, in a thread: Me');
  expect(await badgeOf(cat)).toBe(3);

  await refOf(chat, (await storedMessages(chat)).at(-1)).update(RECALLED);
  await expect.poll(() => badgeOf(cat)).toBe(2);
  expect((await fetchRow(refOf(chat, root))).thread).toMatchObject({ count: 2, faceIds: [ben.id] });

  await (
    await callerFor(cat)
  )('teams.leave', { conversationId: chat.id });
  expect(await unreadRepliesOf(company, cat)).toEqual([]);
});

test('a reply that also goes to a muted chat still reaches those who follow its thread', async () => {
  const { company, chat, ann, ben, cat } = await addCrew((people) => [
    { from: people.ann, body: 'Who?' },
  ]);
  await storeAll([ann, cat].map((member) => chatStateOf(company, member, chat, { muted: true })));
  const id = randomUUID();
  await addMessages(chat, [
    { id, from: ben, body: 'Me', threadId: chat.messages[0].id, inChat: true },
  ]);

  await expect.poll(() => fetchIds(chat.ref.collection('announced'))).toContain(id);
  expect(await pushesTo(ann)).toEqual(['Ben Tester: Me']);
  expect(await pushesTo(cat)).not.toContain('Ben Tester: Me');
  expect(await unreadRepliesOf(company, ann)).toEqual([]);
});

test('a reply can be sent as urgent, and its notice opens the thread', async () => {
  const { company, chat, ann, cat } = await addShift();
  const threadId = chat.messages[0].id;
  await addMessages(chat, [{ from: ann, body: 'Now', threadId }]);
  const messages = (await storedMessages(chat)).slice(-1);

  await (
    await callerFor(ann)
  )('alerts.sendUrgent', urgentInput({ ...chat, messages }, [cat]));
  await expect
    .poll(() => noticesOf(company, cat))
    .toMatchObject([{ path: `/chat/${chat.id}?threadId=${threadId}` }]);
});

test('pins are limited, can be left to owners, and a recall unpins and deletes a whole album', async () => {
  const media = [drawnPhoto(), drawnPhoto()];
  const { company, chat, ann, ben, dan } = await addCrew((people) => [{ from: people.ann, media }]);
  const [album] = chat.messages;
  const pinAs = async (member) =>
    (await callerFor(member))('chat.pin', {
      conversationId: chat.id,
      messageId: album.id,
      isPinned: true,
    });

  await expect(pinAs(dan)).rejects.toThrow('no longer available');
  await chat.ref.update(
    stored({
      onlyOwnersChange: true,
      pins: Array(LIMITS.pinnedMessages).fill({ id: 'old', sentAt: 0 }),
    }),
  );
  await expect(pinAs(ben)).rejects.toThrow('Only owners');
  await expect(pinAs(ann)).rejects.toThrow('20 pinned messages');

  await chat.ref.update({ pins: [] });
  await pinAs(ann);
  await pinAs(ann);
  expect((await fetchRow(chat.ref)).pins).toEqual([{ id: album.id, sentAt: album.sentAt }]);

  await refOf(chat, album).update(RECALLED);
  await expect.poll(() => fetchIds(company.ref.collection('media'))).toEqual([]);
  expect(await fetchRow(chat.ref)).toMatchObject({
    pins: [],
    recalledPhotoIds: [expect.any(String)],
  });
  await expect(pinAs(ann)).rejects.toThrow('no longer available');
});

test('a scheduled message is posted once with its media, unless it is cancelled or its sender no longer may', async () => {
  const { company, chat, ann, ben } = await addCrew();
  const dueAt = Date.now() + HOUR;
  async function schedule(from, body) {
    const id = randomUUID();
    const mediaUrl = await addMedia(company, {
      id,
      uploader: from,
      parent: `scheduledMessages/${id}`,
      content: drawnPhoto(),
    });
    const document = scheduledOf(company, chat, { id, from, kind: 'image', body, mediaUrl, dueAt });
    await storeAll([document]);
    await followScheduled({ companyId: company.id, messageId: id });
    return document[0];
  }
  const [sent, cancelled, refused] = [
    await schedule(ann, 'Sent'),
    await schedule(ann, 'Cancelled'),
    await schedule(ben, 'Refused'),
  ];
  await cancelled.update({ status: 'cancelled' });
  await chat.ref.update({ onlyOwnersPost: true });

  await runJobsOf(company, dueAt - 1);
  expect(await storedMessages(chat)).toEqual([]);
  await runJobsOf(company, dueAt);
  await followScheduled({ companyId: company.id, messageId: sent.id, now: dueAt + DAY });

  const messages = await storedMessages(chat);
  expect(messages).toMatchObject([{ id: sent.id, senderId: ann.id, body: 'Sent' }]);
  const { bytes } = await fetchMedia(company.ref, mediaUrlsOf(messages[0])[0], refOf(chat, sent));
  expect(bytes.equals(drawnPhoto().bytes)).toBe(true);
  expect(await fetchRow(sent)).toMatchObject({ status: 'sent', body: '' });
  expect(await fetchRow(refused)).toMatchObject({ status: 'refused', body: 'Refused' });
  await expect
    .poll(() => noticesOf(company, ben))
    .toMatchObject([{ body: 'Only owners can post here.' }]);
  await expect
    .poll(() => fetchIds(company.ref.collection('media')))
    .toEqual([sent.id, refused.id].sort());
});

test('a message for the start of a shift follows that shift, to an earlier hour and past leave', async () => {
  const { fields, inDays } = midWorkday();
  const company = await addCompany({ ann: { role: 'admin' }, ben: { manager: 'ann' } }, fields);
  const { ann, ben } = company.people;
  const chat = await addChat(company, { members: [ann, ben] });
  const { startAt } = await (await callerFor(ann))('chat.nextShift', { memberId: ben.id });
  async function schedule(body, dueAt) {
    const document = scheduledOf(company, chat, { from: ann, body, dueAt, awaitsShift: true });
    await storeAll([document]);
    return async (now) => {
      await followScheduled({ companyId: company.id, messageId: document[0].id, now });
      return (await storedMessages(chat)).some((message) => message.body === body);
    };
  }

  const isEarlySentAt = await schedule('Moved forward', startAt + 3 * HOUR);
  expect(await isEarlySentAt(startAt - 1)).toBe(false);
  expect(await isEarlySentAt(startAt)).toBe(true);

  const isLateSentAt = await schedule('After leave', startAt);
  await grantLeave(ann, ben, inDays(1));
  expect(await isLateSentAt(startAt)).toBe(false);
  expect(await isLateSentAt(startAt + DAY)).toBe(true);
});

test('a reminder comes at its time, and not to someone who has left the chat', async () => {
  const { company, chat, ben, dan } = await addCrew(({ ann }) => [{ from: ann, body: 'Sign it' }]);
  const [message] = chat.messages;
  const remindAt = Date.now() + HOUR;
  for (const member of [dan, ben]) {
    await storeAll([savedOf(company, member, message, remindAt)]);
    await followSaved({ companyId: company.id, memberId: member.id, messageId: message.id });
  }
  const broadcasts = () => fetchIds(company.ref.collection('broadcasts'));

  expect(await broadcasts()).toEqual([]);
  await runJobsOf(company, remindAt);
  expect(await broadcasts()).toHaveLength(1);
  await expect
    .poll(() => noticesOf(company, ben))
    .toMatchObject([{ path: `/chat/${chat.id}?messageId=${message.id}` }]);
});
