// Counted from read markers, as the app does. To keep that cheap, a member's `unreadChats` remembers
// which chats were behind at an earlier count: no other can be, unless it has had a message since.
import { markerOf, WRITTEN_KINDS } from '@muster/domain/chat/conversation';
import { EVERYONE } from '@muster/domain/chat/mentions';
import { countTallied } from '@muster/domain/chat/tally';
import { indexById } from '@muster/domain/lists';
import { MINUTE } from '@muster/domain/time';
import { FieldPath } from 'firebase-admin/firestore';
import {
  fetchCount,
  fetchRow,
  fetchRows,
  fetchRowsById,
  stored,
  timestamp,
} from '../platform/database.js';
import { unreadRepliesOf } from './threads.js';

const MOST_CHATS = 100;
const MOST_COUNTED = 1000;
const REMEMBER_EVERY = 30 * MINUTE;
// A trigger moves a chat's `lastMessageAt` some time after the message.
const TRIGGER_DELAY = 5 * MINUTE;

const fetchChatsSince = (company, memberId, time) =>
  fetchRows(
    company
      .collection('conversations')
      .where('memberIds', 'array-contains', memberId)
      .where('lastMessageAt', '>', timestamp(time))
      .orderBy('lastMessageAt', 'desc')
      .limit(MOST_CHATS)
      .select('lastMessageAt', 'tally', 'talliedFromAt', new FieldPath('joinedAt', memberId)),
  );

/** A muted chat counts only while it mentions the member. */
async function countInChat(company, memberId, { chat, state, marker }) {
  if (chat.tally && marker >= chat.talliedFromAt) {
    const { count, isMentioned } = countTallied(chat, memberId, marker);
    return state?.muted && !isMentioned ? 0 : count;
  }
  const unread = company
    .collection(`conversations/${chat.id}/messages`)
    .where('inChat', '==', true)
    .where('sentAt', '>', timestamp(marker))
    .orderBy('sentAt')
    .limit(MOST_COUNTED);
  const mentions = unread.where('mentionIds', 'array-contains-any', [memberId, EVERYONE.id]);
  if (state?.muted && (await fetchCount(mentions)) === 0) return 0;
  return fetchCount(
    unread
      .where('kind', 'in', WRITTEN_KINDS)
      .where('recalled', '==', false)
      .where('senderId', '!=', memberId),
  );
}

export async function countByChat(company, memberId) {
  const now = Date.now();
  const ref = company.collection('unreadChats').doc(memberId);
  const { chats: known = [], knownAt = 0 } = (await fetchRow(ref)) ?? {};
  const chats = indexById([...known, ...(await fetchChatsSince(company, memberId, knownAt))]);
  const states = await fetchRowsById(company.collection(`members/${memberId}/chatStates`), [
    ...chats.keys(),
  ]);

  const behind = [...chats.values()]
    .map((chat, index) => {
      const state = states[index];
      return { chat, state, marker: markerOf({ joinedAt: {}, ...chat }, state, memberId) };
    })
    .filter(({ chat, marker }) => chat.lastMessageAt > marker)
    .slice(-MOST_CHATS);
  if (now - knownAt > REMEMBER_EVERY) {
    // A recall would outdate a tally that was remembered.
    const remembered = behind.map(({ chat: { tally, talliedFromAt, ...chat } }) => chat);
    await ref.set(stored({ chats: remembered, knownAt: now - TRIGGER_DELAY }));
  }
  return Promise.all([
    ...behind.map((each) => countInChat(company, memberId, each)),
    fetchCount(unreadRepliesOf(company).where('memberId', '==', memberId).limit(MOST_COUNTED)),
  ]);
}
