import { RECALLED } from '@muster/domain/chat/conversation';
import { mentionFields } from '@muster/domain/chat/mentions';
import { LIMITS } from '@muster/domain/limits';
import { DIRECT, group, GROUP, IN_CHAT, messageIn } from '../support/chat.js';
import { CLIENT_ID, NOW, serverOnly } from '../support/rows.js';

const VOICE = { kind: 'voice', body: '', mediaUrl: `media:${CLIENT_ID}?size=3`, durationS: 60 };
const POLL = { options: ['Tea', 'Coffee'], allowsMany: false };
const CARD = { collection: 'tasks', id: 'first' };
const EDIT = {
  body: 'Bye @Col',
  terms: ['bye'],
  mentionIds: ['colleague'],
  mentionNames: ['Col'],
  revision: 3,
  editedAt: NOW,
};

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

const voteIn = (poll) => ({
  path: `${DIRECT}/messages/first/votes/owner`,
  given: { [`${DIRECT}/messages/first`]: { poll } },
  fields: { choices: [1] },
  change: { choices: [] },
  get: ['owner'],
});

const typingIn = (chatPath) => ({
  path: `${chatPath}/typing/owner`,
  given: { [GROUP]: group() },
  fields: { typedAt: NOW },
  change: { typedAt: NOW },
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
      { thread: { count: 9 } },
      { inChat: false },
      { moreUrls: [VOICE.mediaUrl] },
      { poll: POLL },
      { card: CARD },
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
    name: 'album',
    ...messageIn(DIRECT, { kind: 'image', mediaUrl: VOICE.mediaUrl, moreUrls: [VOICE.mediaUrl] }),
    read: IN_CHAT,
    create: ['owner'],
    badCreates: [
      { moreUrls: Array(LIMITS.attachments).fill(VOICE.mediaUrl) },
      { moreUrls: ['text'] },
      { kind: 'file' },
    ],
  },
  {
    name: 'poll',
    ...changeTo({ kind: 'poll', poll: POLL, revision: 0 }, EDIT),
    create: ['owner'],
    badCreates: [
      { body: '' },
      ...[
        { options: ['Tea'] },
        { options: Array(LIMITS.pollOptions + 1).fill('Tea') },
        { options: ['Tea', 'x'.repeat(200)] },
        { allowsMany: 'yes' },
        { votes: 9 },
      ].map((spoilt) => ({ poll: { ...POLL, ...spoilt } })),
    ],
  },
  {
    name: 'card',
    ...changeTo({ kind: 'card', body: '', card: CARD, revision: 0 }, EDIT),
    create: ['owner'],
    badCreates: [
      { body: 'Fire Ben' },
      { terms: ['fire'] },
      ...[{ title: 'Fire Ben' }, { id: 'a/b' }, { collection: 'a/b/c' }].map((spoilt) => ({
        card: { ...CARD, ...spoilt },
      })),
    ],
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
      { moreUrls: [VOICE.mediaUrl] },
      { poll: POLL },
      { removedById: 'admin' },
    ],
  },
  { name: 'edit after a message’s recall', ...changeTo(RECALLED, EDIT) },
  { name: 'edit of a system message', ...changeTo({ kind: 'system' }, EDIT) },
  {
    name: 'reaction',
    ...reactionTo({ recalled: false }),
    create: ['owner'],
    update: ['owner'],
    badCreates: [{ emoji: '👍'.repeat(17) }, { emoji: 'No' }],
  },
  { name: 'reaction to a recalled message', ...reactionTo(RECALLED) },
  {
    name: 'vote',
    ...voteIn(POLL),
    create: ['owner'],
    update: ['owner'],
    badCreates: [{ choices: [0, 1] }, { choices: [2] }, { choices: 'Tea' }],
  },
  {
    name: 'vote for several',
    ...voteIn({ ...POLL, allowsMany: true }),
    change: { choices: [0, 1] },
    create: ['owner'],
    update: ['owner'],
    badCreates: [{ choices: [1, 1] }],
  },
  { name: 'vote in a recalled poll', ...voteIn(null) },
  {
    name: 'typing mark',
    ...typingIn(DIRECT),
    get: IN_CHAT,
    create: ['owner'],
    update: ['owner'],
    badCreates: [{ typedAt: 1000 }],
  },
  { name: 'typing mark in a group', ...typingIn(GROUP) },
  {
    name: 'note to oneself',
    ...messageIn('conversations/owner_owner'),
    read: ['owner'],
    create: ['owner'],
  },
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
  serverOnly(`${GROUP}/announced/first`),
  serverOnly(`${GROUP}/pushList/0`),
];
