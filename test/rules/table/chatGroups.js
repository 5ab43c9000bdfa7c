// Threads, posting rights, and the history of a managed chat.
import { mediaUrlOf } from '@muster/domain/media/reference';
import { DIRECT, group, GROUP, IN_CHAT, messageIn } from '../support/chat.js';
import { CLIENT_ID, NOW } from '../support/rows.js';

const threadId = CLIENT_ID.replace('1', '9');
const url = mediaUrlOf(CLIENT_ID, { size: 3 });

const replyIn = (chatPath, root) => ({
  ...messageIn(chatPath, { threadId }),
  given: { [GROUP]: group(), [`${chatPath}/messages/${threadId}`]: { threadId: null, ...root } },
  read: IN_CHAT,
});

const postIn = (conversation, senderId = 'owner') => ({
  ...messageIn(GROUP, { senderId }),
  given: { [GROUP]: group({ memberIds: [...IN_CHAT, 'admin'], ...conversation }) },
  change: { body: 'Bye', terms: [], mentionIds: [], mentionNames: [], revision: 1, editedAt: NOW },
  read: [...IN_CHAT, 'admin'],
});

const writtenBy = (kind) => ({ create: [kind], update: [kind] });

// The owner joined at 2000, and the colleague has been there from the start.
const managed = (audienceKey = 'workplace:main') =>
  group({ audienceKey, joinedAt: { owner: 2000 } });

const sentAt = (time, audienceKey) => ({
  ...messageIn(GROUP, { senderId: 'manager', sentAt: time }),
  given: { [GROUP]: managed(audienceKey) },
});

const EARLIER = `${GROUP}/messages/first`;
const earlier = {
  senderId: 'gone',
  sentAt: 1999,
  recalled: false,
  mediaUrl: null,
  moreUrls: [url],
};

const mediaOf = (parent, given) => ({
  path: `media/${CLIENT_ID}`,
  given,
  fields: { uploaderId: 'gone', parent, url, thumbnail: null, createdAt: NOW },
});

export default [
  {
    name: 'reply to a recalled message',
    ...replyIn(GROUP, { recalled: true }),
    create: ['owner'],
    badCreates: [{ inChat: 'yes' }, { threadId: CLIENT_ID.replace('1', '8') }],
  },
  { name: 'reply to a reply', ...replyIn(GROUP, { threadId: CLIENT_ID }) },
  { name: 'thread in a direct chat', ...replyIn(DIRECT) },

  {
    name: 'post by a group’s owner',
    ...postIn({ onlyOwnersPost: true, ownerIds: ['owner'] }),
    ...writtenBy('owner'),
  },
  {
    name: 'post where only owners may',
    ...postIn({ onlyOwnersPost: true, audienceKey: 'everyone' }),
  },
  { name: 'post by an admin who owns nothing', ...postIn({ onlyOwnersPost: true }, 'admin') },
  {
    name: 'post by an admin in a managed chat',
    ...postIn({ onlyOwnersPost: true, audienceKey: 'everyone' }, 'admin'),
    ...writtenBy('admin'),
  },
  {
    name: 'code of a team that only its owners change',
    path: 'invites/crew',
    given: { [GROUP]: group({ onlyOwnersChange: true, ownerIds: ['owner'] }) },
    fields: { code: 'ABCDEFGH' },
    get: ['owner'],
  },
  {
    // The longest way through the rules, which may evaluate only 1,000 expressions.
    name: 'poll by an admin in a managed chat’s thread',
    ...messageIn(GROUP, {
      senderId: 'admin',
      threadId,
      replyToId: threadId,
      kind: 'poll',
      poll: { options: ['Tea', 'Coffee'], allowsMany: true },
    }),
    given: {
      [GROUP]: group({ memberIds: ['admin'], onlyOwnersPost: true, audienceKey: 'everyone' }),
      [`${GROUP}/messages/${threadId}`]: { threadId: null },
    },
    read: ['admin'],
    create: ['admin'],
  },
  { name: 'post in an ended chat', ...postIn({ isClosed: true }) },

  {
    name: 'managed chat’s message from before joining',
    ...sentAt(1999),
    where: [['sentAt', '>=', new Date(1999)]],
    read: ['colleague'],
  },
  {
    name: 'managed chat’s search with no start',
    ...sentAt(2000),
    where: [['terms', 'array-contains', 'hell']],
    get: IN_CHAT,
    list: ['colleague'],
  },
  {
    name: 'managed chat’s message since joining',
    ...sentAt(2000),
    where: [['sentAt', '>=', new Date(2000)]],
    read: IN_CHAT,
  },
  {
    name: 'managed chat’s message that is yet to come',
    ...sentAt(2000),
    isMissing: true,
    get: IN_CHAT,
    list: ['colleague'],
  },
  { name: 'Everyone’s message from before joining', ...sentAt(1999, 'everyone'), read: IN_CHAT },
  {
    name: 'reaction to a message from before joining',
    path: `${EARLIER}/reactions/owner`,
    given: { [GROUP]: managed(), [EARLIER]: earlier },
    fields: { emoji: '👍' },
    read: ['colleague'],
  },
  {
    name: 'album photo from before joining',
    ...mediaOf(EARLIER, { [GROUP]: managed(), [EARLIER]: earlier }),
    get: ['colleague'],
  },
  { name: 'group photo', ...mediaOf(GROUP, { [GROUP]: group({ photoUrl: url }) }), get: IN_CHAT },
  { name: 'replaced group photo', ...mediaOf(GROUP, { [GROUP]: group() }) },
];
