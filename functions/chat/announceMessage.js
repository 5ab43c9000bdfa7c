import { directConversation, previewOf } from '@muster/domain/chat/conversation';
import { DAY } from '@muster/domain/time';
import { pushMessage } from '../notifications/pushMessage.js';
import { companyRef, fetchRow, inTransaction, serverTime, stored } from '../platform/database.js';

/**
 * Moves the conversation's preview forward, and resolves to null if this message was seen before:
 * triggers repeat and come in any order. A direct chat's document begins with its first message.
 */
const recordOnce = (company, message) =>
  inTransaction(async (transaction) => {
    const ref = company.collection('conversations').doc(message.conversationId);
    const mark = ref.collection('announced').doc(message.id);
    const [existing, marked] = await Promise.all([
      fetchRow(ref, transaction),
      fetchRow(mark, transaction),
    ]);
    if (marked) return null;

    const { id, ...conversation } = existing ?? directConversation(ref.id);
    const latest = stored({
      lastMessage: previewOf(message),
      lastMessageAt: message.sentAt,
      updatedAt: serverTime(),
    });
    if (!existing) transaction.create(ref, { ...conversation, companyId: company.id, ...latest });
    else if (message.sentAt >= existing.lastMessageAt) transaction.update(ref, latest);

    transaction.create(mark, stored({ expiresAt: Date.now() + 8 * DAY }));
    return { id, ...conversation };
  });

export async function announceMessage(companyId, message) {
  const company = companyRef(companyId);
  const conversation = await recordOnce(company, message);
  if (conversation && message.kind !== 'system') await pushMessage(company, conversation, message);
}
