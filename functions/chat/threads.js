// A reply that is not in the chat moves no preview and no chat's badge. Instead, each member whom it
// concerns has a row in `unreadReplies` until their marker in that thread has passed it.
import { mentionsOf, isMentionOf } from '@muster/domain/chat/mentions';
import { readersOf } from '@muster/domain/chat/rights';
import { followsThread, summariseThread } from '@muster/domain/chat/threads';
import { LIMITS } from '@muster/domain/limits';
import { chunk, indexById } from '@muster/domain/lists';
import { DAY } from '@muster/domain/time';
import {
  fetchCount,
  fetchRow,
  fetchRows,
  fetchRowsById,
  inBatch,
  inTransaction,
  stored,
} from '../platform/database.js';
import { digest } from '../platform/digest.js';
import { messageRef } from './store.js';

const REPLIES_LOOKED_AT = 10;
const MEMBERS_PER_WRITE = 200;
const UNREAD_FOR = 90 * DAY;

export const unreadRepliesOf = (company) => company.collection('unreadReplies');

const rootRef = (company, { conversationId, threadId }) =>
  messageRef(company, { conversationId, messageId: threadId });

/** Copies what a reply's thread holds now onto its first message, and resolves to that message. */
export const refreshThread = (company, reply) =>
  inTransaction(async (transaction) => {
    const ref = rootRef(company, reply);
    const root = await fetchRow(ref, transaction);
    const standing = ref.parent
      .where('threadId', '==', ref.id)
      .where('recalled', '==', false)
      .orderBy('sentAt', 'desc');
    const briefly = standing.select('senderId', 'sentAt', 'body', 'mentionIds', 'mentionNames');
    const [latest, count] = await Promise.all([
      fetchRows(briefly.limit(REPLIES_LOOKED_AT), transaction),
      fetchCount(standing, transaction),
    ]);

    const thread = summariseThread(root, { reply, latest, count });
    transaction.update(ref, stored({ thread }));
    return { ...root, thread };
  });

/**
 * Resolves to the ids of those who follow a reply's thread or are mentioned. Unless the chat counts the
 * reply, it is marked as unread for them.
 */
export async function noteUnreadReply(company, conversation, root, reply) {
  const { id: messageId, conversationId, threadId, sentAt } = reply;
  const states = rootRef(company, reply).collection('threadStates');
  const choices = indexById(await fetchRows(states.orderBy('follows')));
  const mentions = mentionsOf(reply);
  const isMentioned = (id) => mentions.some(isMentionOf(id));
  const concernedIds = readersOf(conversation, reply).filter(
    (id) => id !== reply.senderId && (isMentioned(id) || followsThread(root, id, choices.get(id))),
  );
  if (reply.inChat) return concernedIds;

  const row = { conversationId, threadId, messageId, sentAt, expiresAt: sentAt + UNREAD_FOR };
  for (const memberIds of chunk(concernedIds, MEMBERS_PER_WRITE)) {
    await inTransaction(async (transaction) => {
      // It may have been recalled by now, or read by someone who has the thread open.
      const { recalled } = await fetchRow(messageRef(company, row), transaction);
      const markers = await fetchRowsById(states, memberIds, transaction);
      memberIds.forEach((memberId, index) => {
        if (recalled || markers[index]?.readAt >= sentAt) return;
        transaction.set(
          unreadRepliesOf(company).doc(digest(memberId, conversationId, messageId)),
          stored({ ...row, memberId, isMention: isMentioned(memberId) }),
        );
      });
    });
  }
  return concernedIds;
}

async function deleteUnread(company, query, until = Infinity) {
  const rows = (await fetchRows(query.select('sentAt'))).filter(({ sentAt }) => sentAt <= until);
  if (rows.length === 0) return;
  await inBatch((batch) =>
    rows.forEach(({ id }) => batch.delete(unreadRepliesOf(company).doc(id))),
  );
}

const unreadIn = (company, conversationId) =>
  unreadRepliesOf(company).where('conversationId', '==', conversationId);

export const followThreadMarker = (company, { conversationId, threadId, memberId }, readAt = 0) =>
  deleteUnread(
    company,
    unreadIn(company, conversationId)
      .where('memberId', '==', memberId)
      .where('threadId', '==', threadId),
    readAt,
  );

export async function followRecalledReply(company, reply) {
  await refreshThread(company, reply);
  const unread = unreadIn(company, reply.conversationId).where('messageId', '==', reply.id);
  await deleteUnread(company, unread);
}

/** For members who have left a chat. */
export async function forgetUnreadReplies(company, conversationId, memberIds) {
  for (const ids of chunk(memberIds, LIMITS.idsPerQuery))
    await deleteUnread(company, unreadIn(company, conversationId).where('memberId', 'in', ids));
}
