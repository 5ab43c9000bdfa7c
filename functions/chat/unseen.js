import { markerOf } from '@muster/domain/chat/conversation';
import { describeMessage, kindsOfMessage } from '@muster/domain/chat/notifications';
import { fetchMember } from '../directory/members.js';
import { database, fetchRow } from '../platform/database.js';

/** A group's message is worth a mail only to those whom it mentions. */
export const isPersonal = (conversation, kinds) =>
  conversation.type === 'direct' ? kinds.length > 0 : kinds.includes('mentions');

export async function describeUnseenMessage(company, memberId, path) {
  const ref = database().doc(path);
  const chatRef = ref.parent.parent;
  const stateRef = company.collection(`members/${memberId}/chatStates`).doc(chatRef.id);
  const [message, receipt, chat, chatState] = await Promise.all(
    [ref, ref.collection('receipts').doc(memberId), chatRef, stateRef].map((each) =>
      fetchRow(each),
    ),
  );
  if (!message || receipt || !chat.memberIds.includes(memberId)) return null;

  const state = message.inChat
    ? chatState
    : await fetchRow(ref.parent.doc(`${message.threadId}/threadStates/${memberId}`));
  const kinds = kindsOfMessage(message, memberId, chatState);
  if (message.sentAt <= markerOf(chat, state, memberId) || !isPersonal(chat, kinds)) return null;
  const sender = await fetchMember(company, message.senderId);
  return { kind: kinds[0], kinds, ...describeMessage(chat, sender.name, message) };
}
