import { DAY } from '@muster/domain/time';
import { group, GROUP, messageIn } from '../support/chat.js';
import { CLIENT_ID, COMPANY, MEMBERS, NOW } from '../support/rows.js';

const OWN = { read: ['owner'], create: ['owner'], update: ['owner'] };

function scheduled(fields, conversation) {
  const { sentAt, ...message } = messageIn(GROUP).fields;
  return {
    path: `scheduledMessages/${CLIENT_ID}`,
    given: { [GROUP]: group(conversation) },
    fields: {
      ...message,
      dueAt: Date.now() + DAY,
      awaitsShift: false,
      status: 'waiting',
      ...fields,
    },
    where: [['senderId', '==', 'owner']],
    change: { body: 'Bye', terms: [], dueAt: Date.now() + 2 * DAY, status: 'waiting', revision: 1 },
    read: ['owner'],
  };
}

export default [
  {
    name: 'chat state',
    path: 'members/owner/chatStates/crew',
    fields: { pinned: true, readAt: 2000, updatedAt: NOW },
    change: {
      pinned: false,
      muted: true,
      companyId: COMPANY,
      pushChangedAt: NOW,
      markedUnread: true,
      archivedAt: 3000,
      readAt: 3000,
      updatedAt: NOW,
    },
    read: ['owner'],
    create: ['owner'],
    update: ['owner'],
    badUpdates: [
      { readAt: 1000 },
      { readAt: Date.now() + DAY },
      { readAt: 'now' },
      { pinned: 'yes' },
      { muted: 'yes' },
      { companyId: 'other' },
      { pushChangedAt: 1000 },
      { archivedAt: 'now' },
      { markedUnread: 'yes' },
      { updatedAt: 1000 },
    ],
  },

  {
    name: 'thread state',
    path: `${GROUP}/messages/first/threadStates/owner`,
    given: { [GROUP]: group() },
    fields: { readAt: 2000, updatedAt: NOW },
    change: { follows: false, readAt: 3000, updatedAt: NOW },
    ...OWN,
    list: [],
    badUpdates: [{ readAt: 1000 }, { follows: 'yes' }, { updatedAt: 1000 }],
  },
  {
    name: 'unread reply',
    path: 'unreadReplies/first',
    fields: { memberId: 'owner' },
    where: [['memberId', '==', 'owner']],
    list: ['owner'],
  },
  {
    name: 'saved message',
    path: 'members/owner/savedMessages/first',
    fields: { conversationId: 'crew', isSaved: true, remindAt: null, savedAt: NOW },
    change: { isSaved: false, remindAt: Date.now() + DAY, savedAt: NOW },
    alsoEditable: ['conversationId'],
    ...OWN,
    badCreates: [
      { conversationId: 'a/b/c' },
      { isSaved: 'yes' },
      { remindAt: 'soon' },
      { savedAt: 1000 },
    ],
  },
  {
    name: 'scheduled message',
    ...scheduled(),
    ...OWN,
    badCreates: [
      { senderId: 'colleague' },
      { status: 'sent' },
      { dueAt: 'soon' },
      { awaitsShift: true },
      { kind: 'system' },
      { conversationId: 'crew/messages/one' },
    ],
    badUpdates: [
      { status: 'sent' },
      { dueAt: 'soon' },
      { awaitsShift: true },
      { body: '' },
      { revision: 0 },
      { revision: 1.5 },
    ],
  },
  {
    name: 'scheduled message that is yet to come',
    ...scheduled({ status: 'sent' }),
    isMissing: true,
    get: MEMBERS,
  },
  { name: 'scheduled message that was sent', ...scheduled({ status: 'sent' }) },
  {
    name: 'message scheduled where only owners post',
    ...scheduled({}, { onlyOwnersPost: true }),
    update: ['owner'],
  },
];
