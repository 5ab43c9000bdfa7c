import { randomUUID } from 'node:crypto';
import { newConversation, newMessage, previewOf } from '@muster/domain/chat/conversation';
import { directConversationId } from '@muster/domain/directory/records';
import { SECOND } from '@muster/domain/time';
import { serverTime } from '../../functions/platform/database.js';
import { storeAll } from './company.js';
import { addMedia } from './media.js';

const receiptsOf = (ref, { id: messageId, sentAt, readBy }) =>
  readBy.map(({ id: memberId }, index) => [
    ref.collection('messages').doc(messageId).collection('receipts').doc(memberId),
    { messageId, memberId, readAt: Math.min(sentAt + (index + 1) * 40 * SECOND, Date.now()) },
  ]);

const reactionsOf = (ref, { id, reactions = {} }) =>
  Object.entries(reactions).map(([memberId, emoji]) => [
    ref.collection('messages').doc(id).collection('reactions').doc(memberId),
    { emoji },
  ]);

async function attach(ref, id, uploader, content) {
  const parent = `conversations/${ref.id}/messages/${id}`;
  const mediaUrl = await addMedia({ ref: ref.parent.parent }, { id, uploader, parent, content });
  return { kind: content.kind, durationS: content.durationS ?? null, mediaUrl };
}

function describeMessages(ref, messages) {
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
        ...(media && (await attach(ref, id, from, media))),
        ...fields,
      });
    },
  );
  return Promise.all(rows);
}

const storeMessages = (ref, rows) =>
  storeAll([
    ...rows.map(({ id, readBy, ...message }) => [ref.collection('messages').doc(id), message]),
    ...rows.flatMap((row) => [...receiptsOf(ref, row), ...reactionsOf(ref, row)]),
  ]);

/**
 * Adds messages, oldest first, each as `{ from, body, media, sentAt, readBy }`. Members are rows, and
 * `media` is content from media.js.
 */
export const addMessages = async ({ ref }, messages) =>
  storeMessages(ref, await describeMessages(ref, messages));

/** Adds a group, or with no `name` a direct chat. Resolves to `{ id, ref, messages }`. */
export async function addChat(company, { members, messages = [], ...fields }) {
  const memberIds = members.map((member) => member.id);
  const id = fields.name ? randomUUID() : directConversationId(...memberIds);
  const ref = company.ref.collection('conversations').doc(id);
  const rows = await describeMessages(ref, messages);
  const last = rows.at(-1);

  const conversation = newConversation({
    companyId: company.id,
    type: fields.name ? 'group' : 'direct',
    creatorId: fields.name ? memberIds[0] : null,
    memberIds,
    lastMessage: last ? previewOf(last) : null,
    lastMessageAt: last?.sentAt ?? Date.now(),
    updatedAt: serverTime(),
    ...fields,
  });
  await storeAll([[ref, conversation]]);
  await storeMessages(ref, rows);
  return { id, ref, messages: rows };
}

/** A member's pin and read marker for a chat, as a document for `storeAll`. */
export const chatStateOf = (company, member, chat, state) => [
  company.ref.collection('members').doc(member.id).collection('chatStates').doc(chat.id),
  { ...state, updatedAt: serverTime() },
];
