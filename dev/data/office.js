// Each builder returns a `[ref, fields]` pair for `storeAll`.
import { randomUUID } from 'node:crypto';
import { newCompany } from '@muster/domain/directory/records';
import { reportIdOf } from '@muster/domain/reports/periods';
import { newRequest } from '@muster/domain/requests/request';
import { recordTerms } from '@muster/domain/search/records';
import { assignedTo } from '@muster/domain/tasks/task';
import { DAY, HOUR } from '@muster/domain/time';

export const recordOf = (company, collection, { id = randomUUID(), ...fields }) => [
  company.ref.collection(collection).doc(id),
  fields,
];

const searchable = (company, collection, fields) =>
  recordOf(company, collection, { ...fields, terms: recordTerms(collection, fields) });

export const firstRevision = (createdAt = Date.now()) => ({
  clientId: randomUUID(),
  revision: 1,
  createdAt,
  updatedAt: createdAt,
});

export const reportOf = (company, { from, type = 'daily', periodStart, createdAt, ...fields }) =>
  searchable(company, 'reports', {
    id: reportIdOf(from.id, { type, periodStart }),
    authorId: from.id,
    recipientId: from.managerId,
    type,
    periodStart,
    text: 'All went well.',
    imageUrls: [],
    voiceUrls: [],
    readAt: null,
    ...firstRevision(createdAt),
    ...fields,
  });

export const taskOf = (company, { from, to, createdAt = Date.now(), ...fields }) =>
  searchable(company, 'tasks', {
    creatorId: from.id,
    ...assignedTo(to.map(({ id }) => id)),
    title: 'Count aisle 7',
    description: '',
    dueAt: Date.now() + DAY,
    priority: 'normal',
    revision: 1,
    status: 'open',
    history: [{ event: 'created', memberId: from.id, at: createdAt }],
    createdAt,
    updatedAt: createdAt,
    ...fields,
  });

export const announcementOf = (company, { from, ...fields }) =>
  searchable(company, 'announcements', {
    authorId: from.id,
    title: 'News',
    body: 'Details.',
    publishedAt: Date.now(),
    ...fields,
  });

export const leaveOn = (startDate, fields) => ({
  kind: 'leave',
  fields: {
    leaveType: 'annual',
    startDate,
    startHalf: 'am',
    endDate: startDate,
    endHalf: 'pm',
    reason: '',
    ...fields,
  },
});

export function requestOf(
  company,
  { from, timeZone = 'America/New_York', createdAt = Date.now() - HOUR, ...fields },
) {
  const request = newRequest(
    { approverId: from.managerId, isOwnApprover: false, createdAt, ...fields },
    from,
    newCompany({ timeZone, currency: 'USD' }),
  );
  const history = [{ event: 'created', memberId: from.id, at: createdAt }];
  if (request.status !== 'pending')
    history.push({ event: request.status, memberId: request.approverId, at: createdAt + HOUR });
  return recordOf(company, 'requests', { ...request, history, decidedAt: history[1]?.at ?? null });
}
