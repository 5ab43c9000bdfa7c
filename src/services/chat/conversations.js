import { companyPath } from '../backend/paths';
import { call, fetchQuery } from '../backend/requests';
import { watchChanges, watchDocument, watchQuery } from '../backend/watch';
import { asPushChange } from '../notifications/pushChange';
import { outboxItem } from '../outbox/items';

const LATEST_FIRST = [['lastMessageAt', 'desc']];

export const conversationPath = ({ companyId, conversationId }) =>
  companyPath(companyId, 'conversations', conversationId);

const myConversations = ({ companyId, memberId }) => ({
  path: companyPath(companyId, 'conversations'),
  where: [['memberIds', 'array-contains', memberId]],
});

export const watchConversations = (params, listener) =>
  watchQuery({ ...myConversations(params), orderBy: LATEST_FIRST }, listener);

/** The latest first. With no `limit`, all of the member's. */
export const fetchConversations = (params, limit) =>
  fetchQuery({ ...myConversations(params), orderBy: LATEST_FIRST, limit });

export function fetchConversationsBetween({ after, until, ...scope }) {
  const { path, where } = myConversations(scope);
  return fetchQuery({
    path,
    where: [...where, ['lastMessageAt', '>', after], ['lastMessageAt', '<=', until]],
    orderBy: LATEST_FIRST,
  });
}

export const watchConversation = (params, listener) =>
  watchDocument(conversationPath(params), listener);

export const createGroup = (input) => call('chat.createGroup', input);

export const startManagedChat = (key) => call('chat.startManagedChats', { audience: [key] });

export const endManagedChat = (key) => call('chat.endManagedChats', { audience: [key] });

export const chatStatesPath = ({ companyId, memberId }) =>
  companyPath(companyId, 'members', memberId, 'chatStates');

export const watchChatStates = (params, listener) => watchChanges(chatStatesPath(params), listener);

export const stateChange = (path, change) =>
  outboxItem({
    path,
    slot: `${path}:${Object.keys(change)}`,
    onlyRises: 'readAt' in change,
    fields: change,
    serverTimes: ['updatedAt'],
    merge: true,
    quiet: true,
  });

/** Changes the member's own `pinned`, `muted`, `markedUnread`, `archivedAt` or `readAt` for a chat. */
export function chatStateChange({ conversationId, change, ...session }) {
  const item = stateChange(`${chatStatesPath(session)}/${conversationId}`, change);
  return 'muted' in change ? asPushChange(item) : item;
}
