import { tallyWith } from '@muster/domain/chat/tally';
import { summariseThread } from '@muster/domain/chat/threads';
import { groupBy } from '@muster/domain/groupBy';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { mediaFieldsOf, newConversation, newMessage } from '@muster/domain/chat/conversation';
import { previewOf } from '@muster/domain/chat/preview';
import { directConversationId } from '@muster/domain/directory/records';
import { SECOND } from '@muster/domain/time';
import { managedChatRef } from '../../functions/chat/store.js';
import { serverTime } from '../../functions/platform/database.js';
import { storeAll } from './company.js';
import { addMedia } from './media.js';

const receiptsOf = (ref, { id: messageId, sentAt, readBy }) =>
  readBy.map(({ id: memberId }, index) => [
    ref.collection('messages').doc(messageId).collection('receipts').doc(memberId),
    { messageId, memberId, readAt: Math.min(sentAt + (index + 1) * 40 * SECOND, Date.now()) },
  ]);

const answersOf = (ref, row) =>
  Object.entries({ reactions: 'emoji', votes: 'choices' }).flatMap(([collection, field]) =>
    Object.entries(row[collection] ?? {}).map(([memberId, value]) => [
      ref.collection('messages').doc(row.id).collection(collection).doc(memberId),
      { [field]: value },
    ]),
  );

/** A message has the id of its first media item. */
async function attach(ref, id, uploader, [first, ...rest]) {
  const parent = `conversations/${ref.id}/messages/${id}`;
  const add = (item) => addMedia({ ref: ref.parent.parent }, { uploader, parent, ...item });
  const urls = await Promise.all([
    add({ id, content: first }),
    ...rest.map((content) => add({ content })),
  ]);
  return { kind: first.kind, durationS: first.durationS ?? null, ...mediaFieldsOf(urls) };
}

/** As the server's trigger leaves them. */
function withThreads(rows) {
  const repliesTo = groupBy(rows, ({ threadId }) => threadId);
  return rows.map((row) => {
    const latest = repliesTo.get(row.id)?.toReversed();
    if (!latest) return row;
    return {
      ...row,
      thread: summariseThread(row, { reply: latest[0], latest, count: latest.length }),
    };
  });
}

async function describeMessages(ref, messages) {
  const now = Date.now();
  const rows = messages.map(
    async ({ id = randomUUID(), from, readBy = [], media, ...fields }, index) => {
      const sentAt = now - (messages.length - 1 - index);
      return newMessage({
        id,
        clientId: id,
        conversationId: ref.id,
        senderId: from.id,
        sentAt,
        readBy,
        ...(media && (await attach(ref, id, from, [media].flat()))),
        ...fields,
      });
    },
  );
  return withThreads(await Promise.all(rows));
}

const storeMessages = (ref, rows) =>
  storeAll([
    ...rows.map(({ id, readBy, ...message }) => [ref.collection('messages').doc(id), message]),
    ...rows.flatMap((row) => [...receiptsOf(ref, row), ...answersOf(ref, row)]),
  ]);

/**
 * Adds messages, oldest first, each as `{ from, body, media, sentAt, readBy }`. Members are rows, and
 * `media` is content from media.js or, for an album, a list of it.
 */
export const addMessages = async ({ ref }, messages) =>
  storeMessages(ref, await describeMessages(ref, messages));

/** Adds a group, or with no `name` a direct chat. Resolves to `{ id, ref, messages }`. */
export async function addChat(company, { members, messages = [], ...fields }) {
  const memberIds = members.map((member) => member.id);
  const groupId = fields.audienceKey
    ? managedChatRef(company.ref, fields.audienceKey).id
    : randomUUID();
  const id = fields.name ? groupId : directConversationId(...memberIds);
  const ref = company.ref.collection('conversations').doc(id);
  const rows = await describeMessages(ref, messages);
  const last = rows.findLast(({ inChat }) => inChat);

  const conversation = newConversation({
    companyId: company.id,
    type: fields.name ? 'group' : 'direct',
    ownerIds: fields.name ? [memberIds[0]] : [],
    ...(fields.audienceKey && { audienceName: fields.name, ownerIds: [] }),
    memberIds,
    lastMessage: last ? previewOf(last) : null,
    lastMessageAt: last?.sentAt ?? Date.now(),
    ...rows.reduce((tally, row) => tallyWith({ ...tally, memberIds }, row), {}),
    updatedAt: serverTime(),
    ...fields,
  });
  await storeAll([[ref, conversation]]);
  if (fields.audienceKey)
    await company.ref.update({ chatAudience: FieldValue.arrayUnion(fields.audienceKey) });
  await storeMessages(ref, rows);
  return { id, ref, messages: rows };
}

/** A member's pin and read marker for a chat, as a document for `storeAll`. */
export const chatStateOf = (company, member, chat, state) => [
  company.ref.collection('members').doc(member.id).collection('chatStates').doc(chat.id),
  { ...state, updatedAt: serverTime() },
];

/** A message that waits for its `dueAt`, as a document for `storeAll`. */
export const scheduledOf = (company, chat, { id = randomUUID(), from, ...fields }) => [
  company.ref.collection('scheduledMessages').doc(id),
  newMessage({
    clientId: id,
    conversationId: chat.id,
    senderId: from.id,
    status: 'waiting',
    awaitsShift: false,
    ...fields,
  }),
];

/** A member's bookmark of a message, as a document for `storeAll`. */
export const savedOf = (company, member, { id, conversationId }, remindAt = null) => [
  company.ref.collection('members').doc(member.id).collection('savedMessages').doc(id),
  { conversationId, isSaved: true, remindAt, savedAt: serverTime() },
];
