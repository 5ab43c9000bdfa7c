import { directConversation, previewOf } from '@muster/domain/chat/conversation';
import { DAY } from '@muster/domain/time';
import { pushMessage } from '../notifications/pushMessage.js';
import { companyRef, fetchRow, inTransaction, serverTime, stored } from '../platform/database.js';

/**
 * Moves the conversation's preview forward, and resolves to null if this message was seen before:
 * triggers repeat and come in any order. A direct chat's document begins with its first message.
 */
const recordOnce = (company, { id: messageId, conversationId }) =>
  inTransaction(async (transaction) => {
    const ref = company.collection('conversations').doc(conversationId);
    const mark = ref.collection('announced').doc(messageId);
    // The message is read again, since it may have been edited or recalled by now.
    const [message, existing, marked] = await Promise.all([
      fetchRow(ref.collection('messages').doc(messageId), transaction),
      fetchRow(ref, transaction),
      fetchRow(mark, transaction),
    ]);
    const { id, ...conversation } = existing ?? directConversation(ref.id) ?? {};
    if (marked || !message || !id) return null;

    const latest = stored({
      lastMessage: previewOf(message),
      lastMessageAt: message.sentAt,
      updatedAt: serverTime(),
    });
    if (!existing) transaction.create(ref, { ...conversation, companyId: company.id, ...latest });
    else if (message.sentAt >= existing.lastMessageAt) transaction.update(ref, latest);

    transaction.create(mark, stored({ expiresAt: Date.now() + 8 * DAY }));
    return { message, conversation: { id, ...conversation } };
  });

export async function announceMessage(companyId, created) {
  const company = companyRef(companyId);
  const { conversation, message } = (await recordOnce(company, created)) ?? {};
  if (message && message.kind !== 'system' && !message.recalled)
    await pushMessage(company, conversation, message);
}
