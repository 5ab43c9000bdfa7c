// Triggers repeat and come in any order, so each of these copies what is stored now.
import { mediaUrlsOf, RECALLS_LISTED } from '@muster/domain/chat/conversation';
import { previewOf } from '@muster/domain/chat/preview';
import { tallyWith } from '@muster/domain/chat/tally';
import { describeMedia } from '@muster/domain/media/reference';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { dropMediaUnlessUsed } from '../media/store.js';
import { askAreas } from '../platform/areas.js';
import { companyRef, fetchRow, inTransaction, serverTime, stored } from '../platform/database.js';
import { messageRef } from './store.js';
import { followRecalledReply } from './threads.js';

const ALBUM_PHOTOS_LISTED = 60;

const latestOf = (listed = [], added, most) =>
  [...listed.filter((id) => !added.includes(id)), ...added].slice(-most);

/** A message has its first photo's id, so only the rest of an album needs listing. */
const afterRecall = (
  { recalledIds, recalledThreadIds, recalledPhotoIds, pins },
  { id, threadId, moreUrls },
) => ({
  recalledIds: latestOf(recalledIds, recalledIds?.includes(id) ? [] : [id], RECALLS_LISTED),
  recalledThreadIds: latestOf(recalledThreadIds, threadId ? [threadId] : [], RECALLS_LISTED),
  recalledPhotoIds: latestOf(
    recalledPhotoIds,
    moreUrls.map((url) => describeMedia(url).id),
    ALBUM_PHOTOS_LISTED,
  ),
  pins: pins.filter((pin) => pin.id !== id),
});

const refreshConversation = (ref, before) =>
  inTransaction(async (transaction) => {
    const conversationRef = ref.parent.parent;
    const [message, conversation] = await Promise.all([
      fetchRow(ref, transaction),
      fetchRow(conversationRef, transaction),
    ]);
    if (!conversation) return;

    // A new `revisedAt` makes those whose badge reaches past the tally count it again.
    transaction.update(
      conversationRef,
      stored({
        ...(conversation.lastMessage?.id === message.id && { lastMessage: previewOf(message) }),
        ...(message.recalled && afterRecall(conversation, before)),
        ...tallyWith(conversation, message),
        revisedAt: serverTime(),
        updatedAt: serverTime(),
      }),
    );
  });

export async function followEditOrRecall(params, before, after) {
  if (after.revision === before.revision && after.recalled === before.recalled) return;
  const company = companyRef(params.companyId);
  if (after.inChat || after.recalled)
    await refreshConversation(messageRef(company, params), before);
  if (!after.recalled) return;

  if (after.threadId) await followRecalledReply(company, after);
  await askAreas('onRecall', company, after);
  for (const url of mediaUrlsOf(before)) await dropMediaUnlessUsed(company, url);
}

/**
 * Copies the `field` of a member's reaction or vote into the message's map named after its `collection`,
 * so that showing them costs no listener.
 */
export const followAnswer = (params, collection, field) =>
  inTransaction(async (transaction) => {
    const ref = messageRef(companyRef(params.companyId), params);
    const [message, answer] = await Promise.all([
      fetchRow(ref, transaction),
      fetchRow(ref.collection(collection).doc(params.memberId), transaction),
    ]);
    const place = new FieldPath(collection, params.memberId);
    if (message) transaction.update(ref, place, answer?.[field] ?? FieldValue.delete());
  });
