// A scheduled message is 'waiting', or 'refused' with a `reason`. Once it is 'sent' or 'cancelled', an
// empty document stays for a while, so that a late retry from its device cannot schedule it again.
import { mediaUrlsOf, newMessage, RECALLED } from '@muster/domain/chat/conversation';
import { partnerIdIn, postingBar } from '@muster/domain/chat/rights';
import { colleagueSchema } from '@muster/domain/chat/schemas';
import { pick } from '@muster/domain/edits';
import { DAY, HOUR } from '@muster/domain/time';
import { msg } from '@muster/domain/words';
import { fetchNextShiftStart } from '../attendance/availability.js';
import { fetchActiveMembers, fetchMember } from '../directory/members.js';
import { dropMediaUnlessUsed, prepareMediaMove } from '../media/store.js';
import { notify } from '../notifications/notify.js';
import { action } from '../platform/callable.js';
import { companyRef, fetchRow, inTransaction, serverTime, stored } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { fetchChat, messageRef } from './store.js';

const KEPT_EMPTY_FOR = 90 * DAY;
const SHIFT_CHECKED_EVERY = HOUR;
const MESSAGE_FIELDS = ['clientId', 'conversationId', 'senderId', ...Object.keys(newMessage({}))];

const scheduledRef = (company, id) => company.collection('scheduledMessages').doc(id);

const emptied = (status, now) => stored({ ...RECALLED, status, expiresAt: now + KEPT_EMPTY_FOR });

/** When it is due as things stand and, if that has come, any `reason` not to post it. */
async function fetchOutlook(transaction, company, scheduled, now) {
  const { conversationId, senderId, dueAt, awaitsShift } = scheduled;
  if (dueAt > now && !awaitsShift) return { dueAt };

  const conversation = await fetchChat(company, conversationId, transaction);
  const partnerId = partnerIdIn(conversation, senderId);
  const partner = partnerId && (await fetchMember(company, partnerId, transaction));
  const reason = postingBar(
    conversation,
    await fetchMember(company, senderId, transaction),
    partner,
  );
  if (reason || !awaitsShift) return { dueAt, reason };

  // A shift that was moved forward may have begun since the last check.
  const since = Math.min(dueAt, now) - SHIFT_CHECKED_EVERY;
  const startAt = await fetchNextShiftStart(company, partner, since);
  if (startAt) return { dueAt: startAt };
  return { dueAt, reason: msg('{name} has no shift in the coming weeks.', { name: partner.name }) };
}

function wait(transaction, company, scheduled, { dueAt, now }) {
  const { id: messageId, awaitsShift } = scheduled;
  if (dueAt !== scheduled.dueAt)
    transaction.update(scheduledRef(company, messageId), stored({ dueAt }));
  scheduleJob(transaction, {
    companyId: company.id,
    kind: 'followScheduled',
    key: messageId,
    dueAt: awaitsShift ? Math.min(dueAt, now + SHIFT_CHECKED_EVERY) : dueAt,
    data: { messageId },
  });
}

function refuse(transaction, company, { id, senderId, revision }, reason) {
  transaction.update(scheduledRef(company, id), { status: 'refused', reason });
  notify(transaction, {
    companyId: company.id,
    key: `unscheduled-${id}-${revision}`,
    memberIds: [senderId],
    kind: 'chats',
    title: msg('A scheduled message was not sent'),
    body: reason,
    path: '/saved?show=scheduled',
  });
}

async function post(transaction, company, scheduled, now) {
  const from = scheduledRef(company, scheduled.id);
  const to = messageRef(company, { ...scheduled, messageId: scheduled.id });
  const isPosted = await fetchRow(to, transaction);
  const moveMedia = await prepareMediaMove(transaction, company, mediaUrlsOf(scheduled), from);

  transaction.update(from, emptied('sent', now));
  if (isPosted) return;
  moveMedia(to);
  transaction.create(to, { ...pick(scheduled, MESSAGE_FIELDS), revision: 0, sentAt: serverTime() });
}

/** For "when their shift starts". Resolves to a null `startAt` if they have none in the coming weeks. */
export const nextShift = action({ schema: colleagueSchema }, async ({ input, company }) => {
  const [member] = await fetchActiveMembers(company, [input.memberId]);
  return { startAt: await fetchNextShiftStart(company, member, Date.now()) };
});

/**
 * Does what a scheduled message asks for as it is stored now. It is both the trigger for each change
 * and the job that falls due.
 */
export async function followScheduled({ companyId, messageId, now = Date.now() }) {
  const company = companyRef(companyId);
  const ref = scheduledRef(company, messageId);

  const unwantedUrls = await inTransaction(async (transaction) => {
    const scheduled = await fetchRow(ref, transaction);
    if (scheduled?.status === 'cancelled' && !scheduled.recalled) {
      transaction.update(ref, emptied('cancelled', now));
      return mediaUrlsOf(scheduled);
    }
    if (scheduled?.status !== 'waiting') return [];

    const { dueAt, reason } = await fetchOutlook(transaction, company, scheduled, now);
    if (dueAt > now) wait(transaction, company, scheduled, { dueAt, now });
    else if (reason) refuse(transaction, company, scheduled, reason);
    else await post(transaction, company, scheduled, now);
    return [];
  });
  for (const url of unwantedUrls) await dropMediaUnlessUsed(company, url);
}
