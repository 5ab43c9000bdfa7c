import { newConversation, newMessage, RECALLED } from '@muster/domain/chat/conversation';
import { mentionFields } from '@muster/domain/chat/mentions';
import { LIMITS } from '@muster/domain/limits';
import { DAY } from '@muster/domain/time';
import { CLIENT_ID, NOW, serverOnly } from '../support/rows.js';

const IN_CHAT = ['owner', 'colleague'];
const GROUP = 'conversations/crew';
const DIRECT = 'conversations/colleague_owner';

const group = (fields) => newConversation({ type: 'group', memberIds: IN_CHAT, ...fields });

const VOICE = { kind: 'voice', body: '', mediaUrl: `media:${CLIENT_ID}?size=3`, durationS: 60 };
const EDIT = {
  body: 'Bye @Col',
  terms: ['bye'],
  mentionIds: ['colleague'],
  mentionNames: ['Col'],
  revision: 3,
  editedAt: NOW,
};

const messageIn = (chatPath, fields) => ({
  path: `${chatPath}/messages/${CLIENT_ID}`,
  fields: newMessage({
    clientId: CLIENT_ID,
    conversationId: chatPath.split('/')[1],
    senderId: 'owner',
    body: 'Hello',
    sentAt: NOW,
    ...fields,
  }),
});

const changeTo = (fields, change) => ({
  ...messageIn(DIRECT, { revision: 2, ...fields }),
  change,
  read: IN_CHAT,
});

const reactionTo = (message) => ({
  path: `${DIRECT}/messages/first/reactions/owner`,
  given: { [`${DIRECT}/messages/first`]: message },
  fields: { emoji: '👍' },
  change: { emoji: null },
  read: IN_CHAT,
});

const receiptFor = (message, conversation) => ({
  path: `${GROUP}/messages/first/receipts/owner`,
  given: {
    [GROUP]: group(conversation),
    [`${GROUP}/messages/first`]: { sentAt: 1000, ...message },
  },
  fields: { messageId: 'first', memberId: 'owner', readAt: NOW },
  change: { readAt: NOW },
  read: IN_CHAT,
});

const conversationAt = (path) => ({
  path,
  fields: group(),
  where: [['memberIds', 'array-contains', 'owner']],
  change: { memberIds: ['owner', 'admin'] },
  get: IN_CHAT,
  list: ['owner'],
});

export default [
  { name: 'group', ...conversationAt(GROUP) },
  { name: 'direct chat', ...conversationAt(DIRECT) },
  {
    name: 'group message',
    ...messageIn(GROUP),
    given: { [GROUP]: group() },
    read: IN_CHAT,
    create: ['owner'],
    badCreates: [
      { senderId: 'colleague' },
      { clientId: 'other' },
      { conversationId: 'other' },
      { sentAt: 1000 },
      { kind: 'system' },
      { recalled: true },
      { mediaUrl: 'https://else.example' },
      { durationS: 1 },
      { body: '' },
      { body: 7 },
      { body: 'x'.repeat(LIMITS.textLength + 1) },
      { writeId: 7 },
      { revision: 1 },
      { forwarded: 'yes' },
      { replyToId: '../other' },
      { terms: 'hello' },
      { terms: ['x'.repeat(900_000)] },
      { mentionIds: 'colleague' },
      { mentionIds: ['colleague'] },
      { mentionIds: ['x'.repeat(900_000)], mentionNames: ['Col'] },
      { mentionIds: [{ id: 'x'.repeat(900_000) }], mentionNames: ['Col'] },
      { mentionIds: ['colleague'], mentionNames: ['x'.repeat(900_000)] },
      mentionFields(Array(LIMITS.mentions + 1).fill({ id: 'colleague', name: 'Col' })),
      { reactions: { colleague: '👍' } },
    ],
  },
  {
    name: 'voice message',
    ...messageIn(DIRECT, VOICE),
    read: IN_CHAT,
    create: ['owner'],
    badCreates: [{ durationS: 61 }, { mediaUrl: 'https://else.example' }, { kind: 'image' }],
  },
  {
    name: 'edited message',
    ...changeTo({}, EDIT),
    update: ['owner'],
    badUpdates: [{ revision: 2 }, { body: '' }, { editedAt: 1000 }, { reactions: {} }],
  },
  {
    name: 'recalled message',
    ...changeTo(VOICE, RECALLED),
    update: ['owner'],
    badUpdates: [
      { body: 'Hello' },
      { terms: ['hel'] },
      { mentionNames: ['Col'] },
      { mediaUrl: VOICE.mediaUrl },
    ],
  },
  { name: 'edit after a message’s recall', ...changeTo(RECALLED, EDIT) },
  { name: 'edit of a system message', ...changeTo({ kind: 'system' }, EDIT) },
  {
    name: 'reaction',
    ...reactionTo({ recalled: false }),
    create: ['owner'],
    update: ['owner'],
    badCreates: [{ emoji: 'x'.repeat(17) }],
  },
  { name: 'reaction to a recalled message', ...reactionTo(RECALLED) },
  { name: 'direct message', ...messageIn(DIRECT), read: IN_CHAT, create: ['owner'] },
  { name: 'direct message under an unsorted id', ...messageIn('conversations/owner_colleague') },
  { name: 'direct message under a padded id', ...messageIn(`${DIRECT}_`) },
  { name: 'direct message to nobody', ...messageIn('conversations/nobody_owner'), read: ['owner'] },
  {
    name: 'direct message to a former member',
    ...messageIn('conversations/gone_owner'),
    given: { 'members/gone': { active: false } },
    read: ['owner'],
  },
  {
    name: 'receipt',
    ...receiptFor({ senderId: 'colleague' }),
    create: ['owner'],
    badCreates: [{ memberId: 'colleague' }, { messageId: 'other' }, { readAt: 1000 }],
  },
  { name: 'receipt for one’s own message', ...receiptFor({ senderId: 'owner' }) },
  {
    name: 'receipt from a later joiner',
    ...receiptFor({ senderId: 'colleague' }, { joinedAt: { owner: 2000 } }),
  },
  {
    name: 'chat state',
    path: 'members/owner/chatStates/crew',
    fields: { pinned: true, readAt: 2000, updatedAt: NOW },
    change: { pinned: false, muted: true, markedUnread: true, readAt: 3000, updatedAt: NOW },
    read: ['owner'],
    create: ['owner'],
    update: ['owner'],
    badUpdates: [
      { readAt: 1000 },
      { readAt: Date.now() + DAY },
      { readAt: 'now' },
      { pinned: 'yes' },
      { muted: 'yes' },
      { markedUnread: 'yes' },
      { updatedAt: 1000 },
    ],
  },
  serverOnly(`${GROUP}/announced/first`),
];
