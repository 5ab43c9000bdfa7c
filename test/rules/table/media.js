import { newConversation } from '@muster/domain/chat/conversation';
import { LIMITS } from '@muster/domain/limits';
import { CHUNK_BYTES, mediaUrlOf } from '@muster/domain/media/reference';
import { CLIENT_ID, MEMBERS, NOW } from '../support/rows.js';

const HEADER = `media/${CLIENT_ID}`;
const MESSAGE = 'conversations/crew/messages/first';
const url = mediaUrlOf(CLIENT_ID, { size: 3 });

const header = (parent, uploaderId = 'owner') => ({
  uploaderId,
  parent,
  url,
  thumbnail: new Uint8Array(3),
  createdAt: NOW,
});

const inChat = (message) => ({
  [MESSAGE]: { senderId: 'owner', mediaUrl: url, ...message },
  'conversations/crew': newConversation({ type: 'group', memberIds: ['owner', 'colleague'] }),
});

/** A chunk of the owner's, whose parent is the first document in `given`. */
const chunkOf = (name, given, read) => ({
  name: `media of ${name}`,
  path: `${HEADER}/chunks/0`,
  given: { ...given, [HEADER]: header(Object.keys(given)[0]) },
  fields: { bytes: new Uint8Array(3) },
  change: { bytes: new Uint8Array(4) },
  read,
  create: ['owner'],
});

const report = {
  authorId: 'owner',
  readerIds: ['manager'],
  mediaUrls: [],
  imageUrls: [],
  voiceUrls: [url],
};
const request = { memberId: 'owner', approverId: 'manager', mediaUrls: [url] };
const task = { creatorId: 'manager', assigneeIds: ['owner', 'colleague'], mediaUrls: [url] };

export default [
  {
    name: 'media header',
    path: HEADER,
    given: inChat(),
    fields: header(MESSAGE),
    change: { parent: 'members/owner' },
    get: ['owner', 'colleague'],
    create: ['owner'],
    badCreates: [
      { uploaderId: 'colleague' },
      { parent: 'members/owner/chatStates/crew' },
      { url: url.replace('1', '2') },
      { thumbnail: 'text' },
      { createdAt: 1000 },
    ],
  },
  {
    ...chunkOf('a message', inChat(), ['owner', 'colleague']),
    badCreates: [{ bytes: 'text' }, { bytes: new Uint8Array(CHUNK_BYTES + 1) }],
  },
  {
    ...chunkOf('a file past the size limit', inChat(), ['owner', 'colleague']),
    path: `${HEADER}/chunks/${LIMITS.fileBytes / CHUNK_BYTES}`,
    create: undefined,
  },
  chunkOf('a recalled message', inChat({ mediaUrl: null }), ['owner']),
  chunkOf('someone else’s message', inChat({ senderId: 'colleague' }), ['owner']),
  chunkOf('a report', { 'reports/first': report }, ['owner', 'manager']),
  chunkOf('a request', { 'requests/first': request }, ['owner', 'manager', 'admin']),
  chunkOf(
    'an announcement',
    { 'announcements/first': { audience: ['member:colleague'], mediaUrls: [url] } },
    ['owner', 'colleague', 'admin'],
  ),
  chunkOf('a task', { 'tasks/first': task }, ['owner', 'colleague', 'manager']),
  chunkOf(
    'a part of a task',
    {
      'taskParts/first': { taskId: 'first', memberId: 'owner', mediaUrls: [url] },
      'tasks/first': task,
    },
    ['owner', 'manager'],
  ),
  chunkOf(
    'a repeating task',
    {
      'taskSeries/first': {
        creatorId: 'admin',
        audience: ['member:colleague', 'member:manager'],
        mediaUrls: [url],
      },
      'chains/admin': { memberIds: ['colleague'] },
    },
    ['owner', 'colleague', 'admin'],
  ),
  ...[
    ['owner', ['colleague', 'manager']],
    ['manager', []],
  ].map(([authorId, readers]) =>
    chunkOf(
      `a comment by ${authorId}`,
      { 'tasks/first/comments/one': { authorId, mediaUrls: [url] }, 'tasks/first': task },
      ['owner', ...readers],
    ),
  ),
  {
    name: 'media of a profile',
    path: HEADER,
    given: { 'members/other': { avatarUrl: url } },
    fields: header('members/other', 'other'),
    get: MEMBERS,
  },
];
