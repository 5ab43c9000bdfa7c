import { markerOf, previewOf } from '@muster/domain/chat/conversation';
import { describeMessage, kindsOfMessage } from '@muster/domain/notifications/messages';
import { fetchMember } from '../directory/members.js';
import { database, fetchRow } from '../platform/database.js';

/** A group's message is worth a mail only to those whom it mentions. */
export const isPersonal = (conversation, kinds) =>
  conversation.type === 'direct' ? kinds.length > 0 : kinds.includes('mentions');

async function describeUnseenMessage(company, memberId, ref) {
  const chatRef = ref.parent.parent;
  const stateRef = company.collection(`members/${memberId}/chatStates`).doc(chatRef.id);
  const [message, receipt, chat, state] = await Promise.all(
    [ref, ref.collection('receipts').doc(memberId), chatRef, stateRef].map((each) =>
      fetchRow(each),
    ),
  );
  if (!message || receipt || !chat.memberIds.includes(memberId)) return null;

  const kinds = kindsOfMessage(message, memberId, state);
  if (message.sentAt <= markerOf(chat, state, memberId) || !isPersonal(chat, kinds)) return null;
  const sender = await fetchMember(company, message.senderId);
  return { kind: kinds[0], kinds, ...describeMessage(chat, sender.name, previewOf(message).text) };
}

/**
 * A queued `{ messagePath }` or notice's `{ id }` as the notification that it is now, or null if it
 * has been seen, settled or recalled, or is no longer the member's to read.
 */
export async function describeUnseen(company, memberId, { id, messagePath }) {
  if (messagePath) return describeUnseenMessage(company, memberId, database().doc(messagePath));
  const notice = await fetchRow(company.collection(`members/${memberId}/notices`).doc(id));
  return notice?.readAt === null ? notice : null;
}
