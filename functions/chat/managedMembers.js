// Keeps the members of managed chats in step with the directory.
import { previewOf } from '@muster/domain/chat/preview';
import { groupBy } from '@muster/domain/groupBy';
import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { listOf } from '@muster/domain/text';
import { msg } from '@muster/domain/words';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchAudienceIds } from '../directory/audiences.js';
import { fetchAdmins } from '../directory/members.js';
import { notifyNow } from '../notifications/notifyNow.js';
import { fetchRow, fetchRowsById, inTransaction, serverTime } from '../platform/database.js';
import { followAudienceName } from './managedNames.js';
import { chatRef, managedChatRef } from './store.js';
import { postSystemMessage } from './systemMessages.js';
import { forgetUnreadReplies } from './threads.js';

// Each gets a server time, and Firestore sets at most 500 of those in one write.
const MOVED_PER_WRITE = 400;
const NAMES_PER_NOTE = 25;

const eachIn = (map, ids, value) => Object.fromEntries(ids.map((id) => [`${map}.${id}`, value]));

/** Runs `change(transaction, chat)` and stores the fields that it gives, unless the chat has ended. */
const changeOpenChat = (ref, change) =>
  inTransaction(async (transaction) => {
    const chat = await fetchRow(ref, transaction);
    const fields = !chat.isClosed && (await change(transaction, chat));
    if (fields) transaction.update(ref, { ...fields, updatedAt: serverTime() });
    return { before: chat, after: { ...chat, ...fields } };
  });

/** Every newcomer is named, so that nobody slips in among many. */
async function welcome(transaction, company, chat, ids) {
  const inside = new Set(chat.memberIds);
  const newIds = ids.filter((id) => !inside.has(id)).slice(0, LIMITS.groupMembers - inside.size);
  if (newIds.length === 0) return null;

  const members = await fetchRowsById(company.collection('members'), newIds, transaction);
  const notes = chunk(members, NAMES_PER_NOTE).map((named) => {
    const words = msg('{count, plural, one {{names} joined} other {{names} joined}}', {
      count: named.length,
      names: listOf(named.map(({ name }) => name)),
    });
    return postSystemMessage(transaction, chatRef(company, chat.id), named[0], words);
  });
  return {
    memberIds: [...inside, ...newIds],
    ...eachIn('joinedAt', newIds, serverTime()),
    // At once, or a newcomer would see the preview and the tally of what came before their time.
    lastMessage: previewOf(notes.at(-1)),
    lastMessageAt: serverTime(),
    tally: [],
    talliedFromAt: serverTime(),
  };
}

async function tellAdminsItIsFull(company, { id, name }) {
  await notifyNow({
    companyId: company.id,
    key: `chat-full-${id}`,
    memberIds: (await fetchAdmins(company)).map((admin) => admin.id),
    kind: 'chats',
    title: msg('The chat {name} is full', { name }),
    body: msg('A chat can have {most, number} members. Newcomers join it as others leave.', {
      most: LIMITS.groupMembers,
    }),
    path: '/admin/chats',
  });
}

export async function admit(company, key, memberIds) {
  for (const ids of chunk(memberIds, MOVED_PER_WRITE)) {
    const { after } = await changeOpenChat(managedChatRef(company, key), (transaction, chat) =>
      welcome(transaction, company, chat, ids),
    );
    const isFull = after.memberIds.length === LIMITS.groupMembers;
    if (isFull && ids.some((id) => !after.memberIds.includes(id)))
      return tellAdminsItIsFull(company, after);
  }
}

export async function dismiss(company, key, memberIds) {
  const ref = managedChatRef(company, key);
  for (const ids of chunk(memberIds, MOVED_PER_WRITE)) {
    const { before } = await changeOpenChat(ref, (transaction, chat) => {
      const leaverIds = ids.filter((id) => chat.memberIds.includes(id));
      const staying = (all) => all.filter((id) => !leaverIds.includes(id));
      if (leaverIds.length === 0) return null;
      return {
        memberIds: staying(chat.memberIds),
        ownerIds: staying(chat.ownerIds),
        ...eachIn('joinedAt', leaverIds, FieldValue.delete()),
        ...eachIn('leftAt', leaverIds, serverTime()),
      };
    });
    await forgetUnreadReplies(company, ref.id, ids);

    const most = LIMITS.groupMembers;
    if (before.memberIds.length === most)
      await admit(company, key, await fetchAudienceIds(company, [key], { most }));
  }
}

/** It touches only the chats of the audiences that someone entered or left. */
export async function followAudiences(company, moves) {
  const { chatAudience = [] } = await fetchRow(company);
  function idsByKey(side) {
    const movers = moves.flatMap((move) => move[side].map((key) => ({ key, id: move.member.id })));
    return [...groupBy(movers, ({ key }) => key)]
      .filter(([key]) => chatAudience.includes(key))
      .map(([key, group]) => [key, group.map(({ id }) => id)]);
  }

  for (const [key, memberIds] of idsByKey('left')) {
    // They may have left because it was deleted.
    await followAudienceName(company, key);
    await dismiss(company, key, memberIds);
  }
  for (const [key, memberIds] of idsByKey('entered')) await admit(company, key, memberIds);
}
