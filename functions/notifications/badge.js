import { markerOf, WRITTEN_KINDS } from '@muster/domain/chat/conversation';
import { FieldPath } from 'firebase-admin/firestore';
import { fetchCount, fetchRows, fetchRowsById, timestamp } from '../platform/database.js';

const CHATS_COUNTED = 20;
const MOST_COUNTED = 100;

/** As the app counts: a muted chat counts only while it mentions the member. */
async function countInChat(company, memberId, chat, state) {
  const marker = markerOf({ joinedAt: {}, ...chat }, state, memberId);
  if (chat.lastMessageAt <= marker) return 0;

  const unread = company
    .collection(`conversations/${chat.id}/messages`)
    .where('sentAt', '>', timestamp(marker))
    .orderBy('sentAt')
    .limit(MOST_COUNTED);
  const mentions = unread.where('mentionIds', 'array-contains', memberId);
  if (state?.muted && (await fetchCount(mentions)) === 0) return 0;
  return fetchCount(
    unread
      .where('kind', 'in', WRITTEN_KINDS)
      .where('recalled', '==', false)
      .where('senderId', '!=', memberId),
  );
}

/**
 * The `badge` of a member's icon: unread notices, and unread messages in their latest chats.
 * `itemCount` is how many notices and chats those are.
 */
export async function fetchUnread(company, memberId) {
  const member = company.collection('members').doc(memberId);
  const [notices, chats] = await Promise.all([
    fetchCount(member.collection('notices').where('readAt', '==', null)),
    fetchRows(
      company
        .collection('conversations')
        .where('memberIds', 'array-contains', memberId)
        .orderBy('lastMessageAt', 'desc')
        .limit(CHATS_COUNTED)
        .select('lastMessageAt', new FieldPath('joinedAt', memberId)),
    ),
  ]);
  const states = await fetchRowsById(
    member.collection('chatStates'),
    chats.map(({ id }) => id),
  );
  const counts = await Promise.all(
    chats.map((chat, index) => countInChat(company, memberId, chat, states[index])),
  );
  return {
    badge: counts.reduce((sum, count) => sum + count, notices),
    itemCount: notices + counts.filter(Boolean).length,
  };
}
