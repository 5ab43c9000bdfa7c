// Triggers repeat and come in any order, so each of these copies what is stored now.
import { previewOf, RECALLS_LISTED } from '@muster/domain/chat/conversation';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { dropMediaUnlessUsed } from '../media/store.js';
import { askAreas } from '../platform/areas.js';
import { companyRef, fetchRow, inTransaction, serverTime } from '../platform/database.js';

const messageRef = ({ companyId, conversationId, messageId }) =>
  companyRef(companyId)
    .collection('conversations')
    .doc(conversationId)
    .collection('messages')
    .doc(messageId);

const refreshPreview = (ref) =>
  inTransaction(async (transaction) => {
    const conversationRef = ref.parent.parent;
    const [message, conversation] = await Promise.all([
      fetchRow(ref, transaction),
      fetchRow(conversationRef, transaction),
    ]);
    if (!conversation) return;

    const { recalledIds = [] } = conversation;
    const isNewRecall = message.recalled && !recalledIds.includes(message.id);

    // A new `updatedAt` also makes each member count their badge again.
    transaction.update(conversationRef, {
      ...(conversation.lastMessage?.id === message.id && { lastMessage: previewOf(message) }),
      ...(isNewRecall && { recalledIds: [...recalledIds, message.id].slice(-RECALLS_LISTED) }),
      updatedAt: serverTime(),
    });
  });

export async function followEditOrRecall(params, before, after) {
  if (after.revision === before.revision && after.recalled === before.recalled) return;
  await refreshPreview(messageRef(params));
  if (!after.recalled) return;

  const company = companyRef(params.companyId);
  await askAreas('onRecall', company, after);
  if (before.mediaUrl) await dropMediaUnlessUsed(company, before.mediaUrl);
}

/** Copies a reaction onto its message, so that showing reactions costs no listener of its own. */
export const followReaction = (params) =>
  inTransaction(async (transaction) => {
    const ref = messageRef(params);
    const [message, reaction] = await Promise.all([
      fetchRow(ref, transaction),
      fetchRow(ref.collection('reactions').doc(params.memberId), transaction),
    ]);
    const field = new FieldPath('reactions', params.memberId);
    if (message) transaction.update(ref, field, reaction?.emoji ?? FieldValue.delete());
  });
