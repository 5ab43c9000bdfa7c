import { excerpt } from '../text.js';

const PREVIEW_LENGTH = 120;

/** The kinds of message that people write. The server writes the one other kind, 'system'. */
export const WRITTEN_KINDS = ['text'];

/** Two people have one direct chat, and its id says who they are. No other id has an underscore. */
export const directConversationId = (memberId, otherId) => [memberId, otherId].sort().join('_');

/** A direct chat as it stands before its first message, or null for any other id. */
export function directConversation(id) {
  const memberIds = id.split('_');
  return memberIds.length === 2 ? { id, ...newConversation({ type: 'direct', memberIds }) } : null;
}

/** `joinedAt` and `leftAt` map member ids to times, for changes after the chat began. */
export const newConversation = (fields) => ({
  name: null,
  creatorId: null,
  joinedAt: {},
  leftAt: {},
  lastMessage: null,
  lastMessageAt: null,
  ...fields,
});

export const newMessage = (fields) => ({
  kind: 'text',
  body: '',
  mediaUrl: null,
  durationS: null,
  recalled: false,
  ...fields,
});

/** What the Messages list and a push show of a message. */
export const previewOf = (message) => ({
  id: message.id,
  senderId: message.senderId,
  kind: message.kind,
  text: excerpt(message.body, PREVIEW_LENGTH),
});
