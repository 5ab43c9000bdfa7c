// Triggers repeat, come in any order and can die half way. So the write that moves the preview also
// claims the message's push, and a mark is stored once the push has gone.
import { directConversation, previewOf } from '@muster/domain/chat/conversation';
import { DAY, MINUTE } from '@muster/domain/time';
import { pushMessage } from './pushMessage.js';
import {
  companyRef,
  fetchRowsById,
  inTransaction,
  serverTime,
  stored,
} from '../platform/database.js';
import { digest } from '../platform/digest.js';
import { scheduleJob } from '../platform/jobs.js';

// The trigger's time limit.
const CLAIM_LASTS = MINUTE;

/** Leaves out the claims that are done or have lapsed, so a conversation holds only those in flight. */
async function fetchOpenClaims(ref, { pushClaims = [] }, now) {
  const claims = pushClaims.filter(({ lapsesAt }) => lapsesAt > now);
  const marks = await fetchRowsById(
    ref.collection('announced'),
    claims.map(({ id }) => id),
  );
  return claims.filter((claim, index) => !marks[index]);
}

/**
 * Moves the preview forward, and resolves to null unless the push is this run's to send.
 * A direct chat's document begins with its first message.
 */
const recordAndClaim = (company, ref, messageId, now) =>
  inTransaction(async (transaction) => {
    // The message is read again, since it may have been edited or recalled by now.
    const [existing, message, marked] = await fetchRowsById(
      ref.parent,
      [ref.id, `${ref.id}/messages/${messageId}`, `${ref.id}/announced/${messageId}`],
      transaction,
    );
    const { id, ...conversation } = existing ?? directConversation(ref.id) ?? {};
    if (marked || !message || !id) return null;

    const open = await fetchOpenClaims(ref, conversation, now);
    const held = open.find((claim) => claim.id === messageId);
    if (held) {
      // Its holder is either still pushing or dead, and only time tells which.
      scheduleJob(transaction, {
        companyId: company.id,
        kind: 'announceAgain',
        key: digest(id, messageId),
        dueAt: held.lapsesAt,
        data: { id: messageId, conversationId: id },
      });
      return null;
    }

    const isLatest = !existing || message.sentAt >= existing.lastMessageAt;
    const change = stored({
      pushClaims: [...open, { id: messageId, lapsesAt: now + CLAIM_LASTS }],
      ...(isLatest && {
        lastMessage: previewOf(message),
        lastMessageAt: message.sentAt,
        updatedAt: serverTime(),
      }),
    });
    if (existing) transaction.update(ref, change);
    else transaction.create(ref, { ...conversation, companyId: company.id, ...change });
    return { message, conversation: { id, ...conversation } };
  });

export async function announceMessage(companyId, { id, conversationId }, now = Date.now()) {
  const company = companyRef(companyId);
  const ref = company.collection('conversations').doc(conversationId);
  const { conversation, message } = (await recordAndClaim(company, ref, id, now)) ?? {};
  if (!message) return;

  if (message.kind !== 'system' && !message.recalled)
    await pushMessage(company, conversation, message);
  await ref
    .collection('announced')
    .doc(id)
    .set(stored({ expiresAt: now + 8 * DAY }));
}

export const announceAgain = (job) => announceMessage(job.companyId, job, job.now);
