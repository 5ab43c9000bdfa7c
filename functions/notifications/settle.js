// Each changes the broadcast first, which its trigger reads, so a notice still on its way is caught too.
import { chunk } from '@muster/domain/lists';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchIds, fetchRows, inBatch, serverTime, stored } from '../platform/database.js';
import { fetchBelowMembers } from './memberRows.js';

const WRITES_PER_BATCH = 500;

const broadcastsOf = (company) => company.collection('broadcasts');

const fetchBroadcasts = (company, topic) =>
  fetchRows(broadcastsOf(company).where('topic', '==', topic));

async function writeNotices(company, noticeId, memberIds, write) {
  for (const part of chunk(memberIds, WRITES_PER_BATCH)) {
    await inBatch((batch) => {
      for (const id of part)
        write(batch, company.collection(`members/${id}/notices`).doc(noticeId));
    });
  }
}

async function markRead(company, { id, settledIds = [] }, memberIds) {
  if (memberIds.length === 0) return;
  if (!memberIds.every((memberId) => settledIds.includes(memberId))) {
    const change = { settledIds: FieldValue.arrayUnion(...memberIds) };
    await broadcastsOf(company).doc(id).update(change);
  }
  const notices = await fetchBelowMembers(company, memberIds, `notices/${id}`);
  const unreadIds = memberIds.filter((memberId, index) => notices[index]?.readAt === null);
  await writeNotices(company, id, unreadIds, (batch, ref) =>
    batch.update(ref, { readAt: serverTime() }),
  );
}

/**
 * Marks a topic's notices as read for the member who has acted on it. Once it `isClosed`, those
 * that ask anyone to act are read too.
 */
export async function settleNotices(company, topic, { actorId, isClosed }) {
  const settling = (await fetchBroadcasts(company, topic)).map((broadcast) => {
    const isSettled = (id) => id === actorId || (isClosed && broadcast.asksToAct);
    return markRead(company, broadcast, broadcast.memberIds.filter(isSettled));
  });
  await Promise.all(settling);
}

/** Takes a topic's notices from these members, or with null from all. Their keys stay used. */
export async function withdrawNotices(company, topic, fromIds = null) {
  if (fromIds?.length === 0) return;
  const isGone = (memberId) => fromIds?.includes(memberId) ?? true;

  for (const broadcast of await fetchBroadcasts(company, topic)) {
    // `withdrawnIds` lets a run that was cut off be finished.
    const { id, memberIds, withdrawnIds = [], expiresAt } = broadcast;
    const toldIds = memberIds ?? (await fetchIds(company.collection('members')));
    const keptIds = toldIds.filter((memberId) => !isGone(memberId));
    const goneIds = [...withdrawnIds, ...toldIds.filter(isGone)];
    if (goneIds.length === 0) continue;

    const ref = broadcastsOf(company).doc(id);
    await ref.update({ memberIds: keptIds, withdrawnIds: goneIds });
    await writeNotices(company, id, goneIds, (batch, notice) => batch.delete(notice));
    if (keptIds.length > 0) await ref.update({ withdrawnIds: FieldValue.delete() });
    else await ref.set(stored({ memberIds: [], expiresAt }));
  }
}
