import { EVERYONE } from '../directory/audience.js';
import { LIMITS } from '../limits.js';
import { formatSeconds } from '../media/format.js';
import { describeMedia } from '../media/reference.js';
import { RECORD_KINDS } from '../recordKinds.js';
import { excerpt } from '../text.js';
import { termsOf } from '../search/textTerms.js';
import { msg } from '../words.js';

const PREVIEW_LENGTH = 120;

/** The kinds of message that people write. The server writes the one other kind, 'system'. */
export const WRITTEN_KINDS = ['text', 'image', 'voice', 'file', 'poll', 'card'];

/** A direct chat as it stands before its first message, or null for any other id. */
export function directConversation(id) {
  const pair = id.split('_');
  const memberIds = [...new Set(pair)];
  return pair.length === 2 ? { id, ...newConversation({ type: 'direct', memberIds }) } : null;
}

/** A member's direct chat with themselves. */
export const isNotes = ({ type, memberIds }) => type === 'direct' && memberIds.length === 1;

/** A group's name as words: Everyone is in each reader's language until it is renamed. */
export const chatNameOf = ({ name, audienceKey, audienceName }) =>
  audienceKey === EVERYONE && name === audienceName ? msg('Everyone') : name;

export const isWithColleague = ({ type, memberIds }) => type === 'direct' && memberIds.length === 2;

/**
 * `joinedAt` and `leftAt` map member ids to times, for changes after the chat began. A pin is a message's
 * `{ id, sentAt }`. A chat with an `audienceKey` is managed: its members are that audience until it `isClosed`.
 */
export const newConversation = (fields) => ({
  name: null,
  description: '',
  photoUrl: null,
  ownerIds: [],
  onlyOwnersPost: false,
  onlyOwnersChange: false,
  pins: [],
  audienceKey: null,
  isClosed: false,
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
  moreUrls: [],
  durationS: null,
  poll: null,
  card: null,
};

/** What a recall writes over a message. */
export const RECALLED = { ...NO_CONTENT, recalled: true };

/** A conversation lists this many `recalledIds`, so that devices erase their copies. */
export const RECALLS_LISTED = 20;

/** The search term of a message that may hold a link. No word gives it. */
export const LINK_TERM = '://';

const MAY_HOLD_LINK = /[\p{L}\d]\.\p{L}{2}|:\/\//u;

/** What search looks in: a message's words, its file's name and its poll's options. */
export const searchableTextOf = ({ kind, body, mediaUrl, poll }) =>
  [kind === 'file' && mediaUrl && describeMedia(mediaUrl).name, body, poll?.options.join(', ')]
    .filter(Boolean)
    .join(' ');

export const messageTermsOf = (message) =>
  (MAY_HOLD_LINK.test(message.body) ? [LINK_TERM] : [])
    .concat(termsOf(searchableTextOf(message)))
    .slice(0, LIMITS.textTerms);

/** A reply has the id of its thread's first message as `threadId`, and may be `inChat` as well. */
export function newMessage(fields) {
  const message = {
    kind: 'text',
    ...NO_CONTENT,
    threadId: null,
    inChat: !fields.threadId,
    forwarded: false,
    recalled: false,
    revision: 0,
    ...fields,
  };
  return { ...message, terms: message.kind === 'system' ? [] : messageTermsOf(message) };
}

/** Whether a message is among those of a thread or, with no `threadId`, of the chat itself. */
export const isInRoom = (message, threadId) =>
  threadId ? message.threadId === threadId : message.inChat;

/** A poll's question is not, since people have answered it as it stood. */
export const isEditable = ({ kind, recalled }) =>
  ['text', 'image', 'file'].includes(kind) && !recalled;

/** Only an album has more than one. */
export const mediaUrlsOf = ({ mediaUrl, moreUrls }) => (mediaUrl ? [mediaUrl, ...moreUrls] : []);

export const mediaFieldsOf = ([mediaUrl = null, ...moreUrls] = []) => ({ mediaUrl, moreUrls });

function wordsForPhotos(count, text) {
  if (count === 1) return text ? msg('Photo: {text}', { text }) : msg('Photo');
  return text ? msg('{count} photos: {text}', { count, text }) : msg('{count} photos', { count });
}

function wordsFor(message) {
  const { kind, body, mediaUrl, durationS, card } = message;
  if (message.removedById) return msg('Removed by an admin');
  if (message.recalled) return msg('Message recalled');
  if (kind === 'system') return message.words;
  if (kind === 'voice') return msg('Voice message, {length}', { length: formatSeconds(durationS) });
  if (kind === 'card') return RECORD_KINDS[card.collection]?.sharedAs ?? msg('Not available');

  const parts = [kind === 'file' && describeMedia(mediaUrl).name, body];
  const text = excerpt(parts.filter(Boolean).join(': '), PREVIEW_LENGTH);
  if (kind === 'poll') return msg('Poll: {text}', { text });
  return kind === 'image' ? wordsForPhotos(message.moreUrls.length + 1, text) : text;
}

/** A message in one line, with its formatting marks. */
export const previewAsTyped = (message) => ({
  id: message.id,
  senderId: message.senderId,
  kind: message.kind,
  text: wordsFor(message),
});

/** Everything after this time is new to the member. */
export const markerOf = (conversation, chatState, memberId) =>
  Math.max(chatState?.readAt ?? 0, conversation.joinedAt[memberId] ?? 0);
