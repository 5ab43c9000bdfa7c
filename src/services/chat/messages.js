import { WRITTEN_KINDS } from '@muster/domain/chat/conversation';
import { fetchCount } from '../backend/requests';
import { watchDocument, watchQuery } from '../backend/watch';
import { conversationPath } from './conversations';

const MOST_COUNTED = 100;

export const messagesPath = (params) => `${conversationPath(params)}/messages`;

export const messagePath = (params) => `${messagesPath(params)}/${params.messageId}`;

const inOrder = (params, direction, where) => ({
  path: messagesPath(params),
  where,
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

/** Resolves to `{ count, isMentioned }` for what lies past the read marker. */
export async function fetchUnread({ marker, isDirect, ...params }) {
  const countNew = (where, limit) =>
    fetchCount({ ...inOrder(params, 'asc', [['sentAt', '>', marker], ...where]), limit });
  const fromOthers = [
    ['kind', 'in', WRITTEN_KINDS],
    ['recalled', '==', false],
    ['senderId', '!=', params.memberId],
  ];

  const [count, mentions] = await Promise.all([
    countNew(fromOthers, MOST_COUNTED),
    isDirect ? 0 : countNew([['mentionIds', 'array-contains', params.memberId]], 1),
  ]);
  return { count, isMentioned: mentions > 0 };
}
