import { LIMITS } from '@muster/domain/limits';
import { plainReport, readBy } from '@muster/domain/reports/templates';
import { CLIENT_ID, MEMBERS, NOW } from '../support/rows.js';
import {
  BAD_FIRST_REVISIONS,
  BAD_LATER_REVISIONS,
  FIRST_REVISION,
  LATER_REVISION,
} from '../support/revisions.js';

const TOO_LONG = 'x'.repeat(LIMITS.textLength + 1);
const MEDIA_URL = `media:${CLIENT_ID}?kind=image`;
const PARTIES = ['owner', 'manager'];

const FORM = { id: 'one', version: 1, name: 'Picking', readerIds: ['colleague'] };

const reportFor = (type, periodStart, fields) => ({
  path: `reports/owner_${type}_${periodStart}`,
  fields: {
    authorId: 'owner',
    recipientId: 'manager',
    ...plainReport({ recipientId: 'manager', ...fields }),
    type,
    periodStart,
    text: 'Done',
    terms: ['don'],
    imageUrls: [MEDIA_URL],
    voiceUrls: [],
    readAt: null,
    ...FIRST_REVISION,
    ...fields,
  },
  where: [['recipientId', '==', 'manager']],
  change: {
    recipientId: 'admin',
    ...readBy({ ...fields, recipientId: 'admin' }),
    answers: { f0: 2 },
    mediaUrls: [MEDIA_URL],
    text: 'More',
    terms: ['mor'],
    imageUrls: [],
    voiceUrls: [MEDIA_URL],
    ...LATER_REVISION,
  },
  get: PARTIES,
  list: ['manager'],
});

const badContent = [
  ...['owner', 'nobody'].map((recipientId) => ({ recipientId, ...readBy({ recipientId }) })),
  { readerIds: ['colleague'], readers: {} },
  { readerIds: ['manager', 'admin', 'a/b'] },
  {
    readerIds: Array(LIMITS.copiedPeople + 1)
      .fill(['manager', 'admin'])
      .flat(),
  },
  { readers: { colleague: true } },
  { form: { id: 'none', version: 1, readerIds: [] } },
  { answers: 'many' },
  { mediaUrls: ['https://example.com'] },
  { text: TOO_LONG },
  { terms: 'don' },
  { terms: ['a'.repeat(200_000)] },
  { terms: Array(LIMITS.textTerms + 1).fill('a') },
  { imageUrls: Array(10).fill(MEDIA_URL) },
  { voiceUrls: Array(4).fill(MEDIA_URL) },
];
const writable = { create: ['owner'], update: ['owner'] };

const PARENTS = {
  report: [{ authorId: 'owner', recipientId: 'manager' }, PARTIES],
  task: [{ creatorId: 'manager', assigneeIds: ['owner'], assigned: { owner: true } }, PARTIES],
  request: [{ memberId: 'owner', approverId: 'manager' }, [...PARTIES, 'admin']],
};

const serverWritten = (type, filter, list) => ({
  name: `${type}, listed by ${filter[0]}`,
  path: `${type}s/one`,
  fields: PARENTS[type][0],
  change: { status: 'approved' },
  where: [filter],
  get: PARENTS[type][1],
  list,
});

const ofManager = {
  given: { 'announcements/one': { authorId: 'manager' } },
  fields: { confirmedVersion: 1 },
  change: { confirmedVersion: 2 },
};

export default [
  {
    name: 'daily report',
    ...reportFor('daily', '2027-01-01'),
    ...writable,
    badCreates: [
      ...badContent,
      ...BAD_FIRST_REVISIONS,
      { authorId: 'colleague' },
      { periodStart: '2027-01-02' },
      { readAt: NOW },
    ],
    badUpdates: [...badContent, ...BAD_LATER_REVISIONS],
  },
  { name: 'weekly report', ...reportFor('weekly', '2026-12-28'), ...writable },
  { name: 'monthly report', ...reportFor('monthly', '2027-01-01'), ...writable },
  {
    name: 'weekly report that starts on a Friday',
    ...reportFor('weekly', '2027-01-01'),
    update: ['owner'],
  },
  ...['2026-02-31', '2026-13-01'].map((date) => ({
    name: `daily report for ${date}`,
    ...reportFor('daily', date),
    update: ['owner'],
  })),
  { name: 'report that has been read', ...reportFor('daily', '2027-01-01', { readAt: 1000 }) },
  ...[
    ['readerIds', 'array-contains', 'colleague'],
    ['readers.colleague', '==', true],
  ].map((filter) => ({
    name: `report by a template with a reader, listed by ${filter[0]}`,
    ...reportFor('daily', '2027-01-01', { form: FORM }),
    ...writable,
    given: { 'reportTemplates/one/versions/1': FORM },
    where: [filter],
    get: [...PARTIES, 'colleague'],
    list: ['colleague'],
    badCreates: [readBy({ recipientId: 'manager' }), { form: { ...FORM, name: 'Other' } }],
  })),
  {
    name: 'report to a reader who is then removed',
    ...reportFor('daily', '2027-01-01', { authorId: 'colleague', recipientId: 'owner' }),
    where: [['readers.owner', '==', true]],
    get: ['owner', 'colleague'],
    list: ['owner'],
    update: ['colleague'],
  },
  {
    name: 'report template',
    path: 'reportTemplates/one',
    fields: { isOn: true },
    change: { isOn: false },
    read: MEMBERS,
  },
  serverWritten('task', ['assigneeIds', 'array-contains', 'owner'], ['owner']),
  serverWritten('task', ['assigned.owner', '==', true], ['owner']),
  serverWritten('request', ['approverId', '==', 'manager'], ['manager', 'admin']),
  ...Object.entries(PARENTS).map(([parentType, [parent, readers]]) => ({
    name: `comment on a ${parentType}`,
    path: `${parentType}s/one/comments/${CLIENT_ID}`,
    given: { [`${parentType}s/one`]: parent },
    fields: { parentType, parentId: 'one', authorId: 'owner', text: 'Noted', createdAt: NOW },
    change: { text: 'Changed' },
    read: readers,
    create: ['owner'],
    badCreates: [
      { authorId: 'manager' },
      { parentId: 'two' },
      { parentType: 'lead' },
      { text: '' },
      { text: TOO_LONG },
      { createdAt: 1000 },
    ],
  })),
  ...[
    ['everyone', MEMBERS],
    ['member:owner', ['owner', 'admin']],
  ].map(([key, read]) => ({
    name: `announcement to ${key}`,
    path: 'announcements/one',
    fields: { authorId: 'admin', audience: [key] },
    change: { title: 'Changed' },
    where: [['audience', 'array-contains-any', [key]]],
    read,
  })),
  {
    name: 'announcement readers',
    path: 'announcements/one/readers/owner',
    ...ofManager,
    read: ['manager', 'admin'],
  },
  {
    name: 'announcement roll',
    path: 'announcements/one/rolls/all',
    ...ofManager,
    get: ['manager', 'admin'],
  },
  {
    name: 'announcement read mark',
    path: 'members/owner/announcementsRead/one',
    fields: { publishedAt: NOW },
    read: ['owner'],
  },
];
