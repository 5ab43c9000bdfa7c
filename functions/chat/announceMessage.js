// Triggers repeat, come in any order and can die half way. So the write that moves the preview also
// claims the message's push, and a mark is stored once the push has gone.
import { directConversation } from '@muster/domain/chat/conversation';
import { previewOf } from '@muster/domain/chat/preview';
import { tallyWith } from '@muster/domain/chat/tally';
import { DAY, MINUTE } from '@muster/domain/time';
import { pushMessage } from './pushMessage.js';
import {
  companyRef,
  fetchRow,
  fetchRowsById,
  inTransaction,
  serverTime,
  stored,
} from '../platform/database.js';
import { digest } from '../platform/digest.js';
import { scheduleJob } from '../platform/jobs.js';
import { chatRef } from './store.js';
import { noteUnreadReply, refreshThread } from './threads.js';

// The trigger's time limit.
const CLAIM_LASTS = MINUTE;
const MARK_LASTS = 8 * DAY;

/** Leaves out the claims that are done or have lapsed, so a conversation holds only those in flight. */
async function fetchOpenClaims(ref, holder, now) {
  const claims = (holder?.pushClaims ?? []).filter(({ lapsesAt }) => lapsesAt > now);
  const marks = await fetchRowsById(
    ref.collection('announced'),
    claims.map(({ id }) => id),
  );
  return claims.filter((claim, index) => !marks[index]);
}

/**
 * Moves the preview and the tally forward, and resolves to null unless the push is this run's to send.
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

    // Every member listens to the conversation, so a thread's claims are kept apart from it.
    const apart = !message.inChat && ref.collection('announced').doc(`in-${message.threadId}`);
    const holder = apart ? await fetchRow(apart, transaction) : conversation;
    const open = await fetchOpenClaims(ref, holder, now);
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

    const pushClaims = [...open, { id: messageId, lapsesAt: now + CLAIM_LASTS }];
    const isLatest = !existing || message.sentAt >= existing.lastMessageAt;
    const change = stored({
      pushClaims,
      ...tallyWith(conversation, message),
      ...(isLatest && { lastMessage: previewOf(message), lastMessageAt: message.sentAt }),
      updatedAt: serverTime(),
    });
    if (apart) transaction.set(apart, stored({ pushClaims, expiresAt: now + MARK_LASTS }));
    else if (existing) transaction.update(ref, change);
    else transaction.create(ref, { ...conversation, companyId: company.id, ...change });
    return { message, conversation: { id, ...conversation } };
  });

export async function announceMessage(companyId, { id, conversationId }, now = Date.now()) {
  const company = companyRef(companyId);
  const ref = chatRef(company, conversationId);
  const { conversation, message } = (await recordAndClaim(company, ref, id, now)) ?? {};
  if (!message) return;

  const root = message.threadId && (await refreshThread(company, message));
  if (message.kind !== 'system' && !message.recalled) {
    const concernedIds = root ? await noteUnreadReply(company, conversation, root, message) : [];
    await pushMessage(company, conversation, message, concernedIds, now);
  }
  await ref
    .collection('announced')
    .doc(id)
    .set(stored({ expiresAt: now + MARK_LASTS }));
}

export const announceAgain = (job) => announceMessage(job.companyId, job, job.now);
