// What a member may see and do in a chat. firestore/rules/chat.rules says the same.
import { msg } from '../words.js';

export const isManaged = ({ audienceKey }) => Boolean(audienceKey);

/**
 * An admin can move anyone, so a managed chat opens only what was sent since the member last joined it.
 * Undefined where all of it is open, as in Everyone.
 */
export const historyStartOf = ({ audienceKey, joinedAt }, memberId) =>
  audienceKey && audienceKey !== 'everyone' ? joinedAt[memberId] : undefined;

const isInHistoryOf = (conversation, memberId, { sentAt }) =>
  sentAt >= (historyStartOf(conversation, memberId) ?? 0);

export const pinsOpenTo = (conversation, memberId) =>
  conversation.pins.filter((pin) => isInHistoryOf(conversation, memberId, pin));

/** Those of a chat's members who may read a message. */
export const readersOf = (conversation, message) =>
  conversation.memberIds.filter((id) => isInHistoryOf(conversation, id, message));

export const mayModerate = (conversation, { role }) => isManaged(conversation) && role === 'admin';

export const isOwnerOf = (conversation, member) =>
  conversation.ownerIds.includes(member.id) || mayModerate(conversation, member);

/** Its name, photo, description and pins, and who is added. */
export const mayChange = (conversation, member) =>
  !conversation.isClosed && (!conversation.onlyOwnersChange || isOwnerOf(conversation, member));

/** Why a member cannot post in a chat, or null. `partner` is the member at a direct chat's other end. */
export function postingBar(conversation, member, partner) {
  if (!member.active || !conversation.memberIds.includes(member.id))
    return msg('You can no longer send messages to this chat.');
  if (conversation.type === 'direct')
    return partner?.active ? null : msg('This person is no longer in the company.');
  if (conversation.isClosed) return msg('An admin has ended this chat.');
  const isSilenced = conversation.onlyOwnersPost && !isOwnerOf(conversation, member);
  return isSilenced ? msg('Only owners can post here.') : null;
}

/** In a member's own notes, it is that member. */
export const partnerIdIn = ({ type, memberIds }, memberId) =>
  type === 'direct' ? (memberIds.find((id) => id !== memberId) ?? memberId) : null;
