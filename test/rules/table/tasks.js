import { LIMITS } from '@muster/domain/limits';
import { CLIENT_ID, MEMBERS, NOW } from '../support/rows.js';

const given = { 'tasks/one': { creatorId: 'manager', assigneeIds: ['owner', 'colleague'] } };

const partRow = (filter, lister) => ({
  name: `part of a task, listed by ${filter[0]}`,
  path: 'taskParts/one_owner',
  given,
  fields: { taskId: 'one', memberId: 'owner', status: 'open' },
  change: { status: 'done' },
  where: [filter],
  get: ['owner', 'manager'],
  list: [lister],
});

const BAD_TODOS = [
  { text: 'x'.repeat(LIMITS.remarkLength + 1) },
  { state: 'later' },
  { updatedAt: 1000 },
];

export default [
  partRow(['taskId', '==', 'one'], 'manager'),
  partRow(['memberId', '==', 'owner'], 'owner'),
  {
    name: 'repeating task',
    path: 'taskSeries/one',
    fields: { creatorId: 'owner', audience: ['everyone'] },
    change: { isOn: false },
    where: [['creatorId', '==', 'owner']],
    read: ['owner'],
  },
  {
    name: 'repeating task that is not stored yet',
    path: 'taskSeries/none',
    fields: {},
    isMissing: true,
    get: MEMBERS,
  },
  {
    name: 'to-do',
    path: `members/owner/todos/${CLIENT_ID}`,
    fields: { text: 'Call back', state: 'open', clientId: CLIENT_ID, updatedAt: NOW },
    change: { text: '', state: 'deleted', updatedAt: NOW, writeIds: ['one'] },
    read: ['owner'],
    create: ['owner'],
    update: ['owner'],
    badCreates: [...BAD_TODOS, { clientId: 7 }],
    badUpdates: [...BAD_TODOS, { writeIds: [] }],
  },
  {
    name: 'comment that has only attachments',
    path: `tasks/one/comments/${CLIENT_ID}`,
    given,
    fields: {
      parentType: 'task',
      parentId: 'one',
      authorId: 'owner',
      text: '',
      mediaUrls: [`media:${CLIENT_ID}?kind=file`],
      createdAt: NOW,
    },
    change: { mediaUrls: [] },
    read: ['owner', 'colleague', 'manager'],
    create: ['owner'],
    badCreates: [{ mediaUrls: [] }, { mediaUrls: ['https://example.com'] }],
  },
];
