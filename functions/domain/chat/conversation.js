import { formatSeconds } from '../media/format.js';
import { describeMedia } from '../media/reference.js';
import { excerpt } from '../text.js';
import { termsOf } from '../search/textTerms.js';
import { msg } from '../words.js';

const PREVIEW_LENGTH = 120;

/** The kinds of message that people write. The server writes the one other kind, 'system'. */
export const WRITTEN_KINDS = ['text', 'image', 'voice', 'file'];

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

const NO_CONTENT = {
  body: '',
  terms: [],
  mentionIds: [],
  mentionNames: [],
  replyToId: null,
  mediaUrl: null,
  durationS: null,
};

/** What a recall writes over a message. */
export const RECALLED = { ...NO_CONTENT, recalled: true };

/** A conversation lists this many `recalledIds`, so that devices erase their copies. */
export const RECALLS_LISTED = 20;

/** What search looks in: a message's words, and its file's name. */
export const searchableTextOf = ({ kind, body, mediaUrl }) =>
  kind === 'file' && mediaUrl ? `${describeMedia(mediaUrl).name} ${body}` : body;

export function newMessage(fields) {
  const message = {
    kind: 'text',
    ...NO_CONTENT,
    forwarded: false,
    recalled: false,
    revision: 0,
    ...fields,
  };
  return { ...message, terms: message.kind === 'system' ? [] : termsOf(searchableTextOf(message)) };
}

function wordsFor({ kind, body, words, mediaUrl, durationS, recalled }) {
  if (recalled) return msg('Message recalled');
  if (kind === 'system') return words;
  if (kind === 'voice') return msg('Voice message, {length}', { length: formatSeconds(durationS) });

  const parts = [kind === 'file' && describeMedia(mediaUrl).name, body];
  const text = excerpt(parts.filter(Boolean).join(': '), PREVIEW_LENGTH);
  if (kind !== 'image') return text;
  return text ? msg('Photo: {text}', { text }) : msg('Photo');
}

/** What the Messages list and a push show of a message. */
export const previewOf = (message) => ({
  id: message.id,
  senderId: message.senderId,
  kind: message.kind,
  text: wordsFor(message),
});

/** Everything after this time is new to the member. */
export const markerOf = (conversation, chatState, memberId) =>
  Math.max(chatState?.readAt ?? 0, conversation.joinedAt[memberId] ?? 0);
