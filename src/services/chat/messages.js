import { WRITTEN_KINDS } from '@muster/domain/chat/conversation';
import { EVERYONE, mentionsMember } from '@muster/domain/chat/mentions';
import { call, fetchCount, fetchQuery } from '../backend/requests';
import { watchDocument, watchQuery } from '../backend/watch';
import { conversationPath } from './conversations';

// One read counts this many, and a badge shows fewer.
const MOST_COUNTED = 1000;

// The user's own `@everyone` is among them, and so is a mention that its text does not show.
const MENTIONS_CHECKED = 5;

export const messagesPath = (params) => `${conversationPath(params)}/messages`;

export const messagePath = (params) => `${messagesPath(params)}/${params.messageId}`;

// A room is `{ conversationId, threadId, since }`: a chat or one of its threads, from the time at which
// its history opens to the user, if there is one. The rules refuse a query that could reach further back.
const inOrder = ({ threadId, since, ...params }, direction, where) => ({
  path: messagesPath(params),
  where: [
    threadId ? ['threadId', '==', threadId] : ['inChat', '==', true],
    ...(since ? [['sentAt', '>=', since]] : []),
    ...where,
  ],
  orderBy: [['sentAt', direction]],
  without: 'terms',
});

/** The latest messages, newest first. With `until`, the latest up to that time. */
export const watchMessages = ({ until = null, ...params }, listener) =>
  watchQuery(inOrder(params, 'desc', until === null ? [] : [['sentAt', '<=', until]]), listener);

/** The messages that follow a time, oldest first. */
export const watchMessagesAfter = ({ after, ...params }, listener) =>
  watchQuery(inOrder(params, 'asc', [['sentAt', '>', after]]), listener);

export const watchMessage = (params, listener) => watchDocument(messagePath(params), listener);

/** Resolves to `{ count, isMentioned }` for what lies past the read marker, up to `until`. */
export async function fetchUnread({ marker, until, isDirect, ...params }) {
  const { memberId } = params;
  const pastMarker = (where) =>
    inOrder(params, 'asc', [['sentAt', '>', marker], ['sentAt', '<=', until], ...where]);
  const fromOthers = pastMarker([
    ['kind', 'in', WRITTEN_KINDS],
    ['recalled', '==', false],
    ['senderId', '!=', memberId],
  ]);
  const mentioning = pastMarker([['mentionIds', 'array-contains-any', [memberId, EVERYONE.id]]]);

  const [count, candidates] = await Promise.all([
    fetchCount({ ...fromOthers, limit: MOST_COUNTED }),
    isDirect ? [] : fetchQuery({ ...mentioning, limit: MENTIONS_CHECKED }),
  ]);
  return { count, isMentioned: candidates.some((message) => mentionsMember(message, memberId)) };
}

export const setPinned = ({ conversationId, id: messageId }, isPinned) =>
  call('chat.pin', { conversationId, messageId, isPinned });

export const removeAsAdmin = ({ conversationId, id: messageId }) =>
  call('chat.removeMessage', { conversationId, messageId });
