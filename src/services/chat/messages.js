import { newMessage, WRITTEN_KINDS } from '@muster/domain/chat/conversation';
import { fetchCount } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { newClientId, outboxItem } from '../outbox/items';
import { conversationPath } from './conversations';

const MOST_COUNTED = 100;

export const messagesPath = (params) => `${conversationPath(params)}/messages`;

/** The latest messages, newest first. With `until`, the latest up to that time. */
export function watchMessages({ until = null, ...params }, listener) {
  const where = until === null ? [] : [['sentAt', '<=', until]];
  return watchQuery({ path: messagesPath(params), where, orderBy: [['sentAt', 'desc']] }, listener);
}

/** The messages that follow a time, oldest first. */
export function watchMessagesAfter({ after, ...params }, listener) {
  const where = [['sentAt', '>', after]];
  return watchQuery({ path: messagesPath(params), where, orderBy: [['sentAt', 'asc']] }, listener);
}

export const fetchUnreadCount = ({ marker, ...params }) =>
  fetchCount({
    path: messagesPath(params),
    where: [
      ['kind', 'in', WRITTEN_KINDS],
      ['recalled', '==', false],
      ['sentAt', '>', marker],
      ['senderId', '!=', params.memberId],
    ],
    orderBy: [['sentAt', 'asc']],
    limit: MOST_COUNTED,
  });

export function outgoingMessage({ content, ...params }) {
  const { conversationId, memberId } = params;
  const clientId = newClientId();
  return outboxItem({
    id: clientId,
    path: `${messagesPath(params)}/${clientId}`,
    lane: messagesPath(params),
    fields: newMessage({ clientId, conversationId, senderId: memberId, ...content }),
    serverTimes: ['sentAt'],
    whenDenied: 'You can no longer send messages to this chat.',
  });
}
