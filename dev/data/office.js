// Each builder returns a `[ref, fields]` pair for `storeAll`.
import { PLAIN_ANNOUNCEMENT } from '@muster/domain/announcements/announcement';
import { plainReport } from '@muster/domain/reports/templates';
import { stepFor } from '@muster/domain/requests/routes';
import { randomUUID } from 'node:crypto';
import { newCompany } from '@muster/domain/directory/records';
import { reportIdOf } from '@muster/domain/reports/periods';
import { newRequest, withDecider } from '@muster/domain/requests/request';
import { recordTerms } from '@muster/domain/search/records';
import { assignedTo, NEW_TASK } from '@muster/domain/tasks/task';
import { DAY, HOUR } from '@muster/domain/time';
import { NO_ROLL, rollRef } from '../../functions/announcements/records.js';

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
    ...plainReport({ recipientId: from.managerId, ...fields }),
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
    ...NEW_TASK,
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

export const pointsOf = (kindsByLabel) =>
  Object.entries(kindsByLabel).map(([label, kind], index) => ({
    id: `f${index}`,
    kind,
    label,
    isRequired: true,
  }));

export const announcementOf = (company, { from, ...fields }) =>
  searchable(company, 'announcements', {
    ...PLAIN_ANNOUNCEMENT,
    authorId: from.id,
    title: 'News',
    body: 'Details.',
    publishedAt: Date.now(),
    ...fields,
  });

/** An announcement's pair, and that of its roll of everyone else. */
export function withRoll(company, [ref, fields]) {
  const askedIds = Object.values(company.people)
    .map(({ id }) => id)
    .filter((id) => id !== fields.authorId);
  return [
    [ref, fields],
    [rollRef(company.ref, ref), { ...NO_ROLL, askedIds, chosen: fields.chosen }],
  ];
}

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

/** Each line is `{ amount, date }` and whatever else matters. */
export const claimFor = (...lines) => ({
  kind: 'expense',
  fields: {
    tripId: null,
    lines: lines.map((line) => ({
      category: 'meals',
      note: '',
      foreign: null,
      mileage: null,
      ...line,
    })),
  },
});

/** For a company's `approvalRoutes`. A step is who decides, or `{ who }` with its limits. */
export const routeThrough = (steps, copied = []) => ({
  steps: steps.map((step) => ({ ...stepFor(step), ...(step.who && step) })),
  copiedIds: copied.map(({ id }) => id),
});

/** For a company's `leaveTypes`: an allowance that has held since `year`. */
export const allowanceSince = (
  year,
  { allowance = 24, carryOver = 0, lapsesOn = null, ...type } = {},
) => ({
  ...type,
  policies: { [year]: { allowance, carryOver, lapsesOn } },
});

/** A company's own form in its first version, as two pairs. */
export const formOf = (company, { id, ...form }) => [
  recordOf(company, 'requestForms', { id, ...form, version: 1, isOn: true }),
  recordOf(company, `requestForms/${id}/versions`, { id: '1', ...form }),
];

export function requestOf(
  company,
  { from, timeZone = 'America/New_York', createdAt = Date.now() - HOUR, approvalRoutes, ...fields },
) {
  const request = newRequest(
    { approverId: from.managerId, isOwnApprover: false, createdAt, ...fields },
    from,
    newCompany({ timeZone, currency: 'USD', approvalRoutes }),
  );
  const { status, approverId, steps } = request;
  const sent = { event: 'created', memberId: from.id, at: createdAt };
  const decidedAt = createdAt + HOUR;
  const decision = status !== 'pending' && {
    history: [sent, { event: status, memberId: approverId, at: decidedAt }],
    steps: status === 'approved' ? [{ ...steps[0], approvedById: approverId }] : steps,
    ...withDecider(request, approverId),
    decidedAt,
    updatedAt: decidedAt,
  };
  return recordOf(company, 'requests', {
    ...request,
    history: [sent],
    updatedAt: createdAt,
    ...decision,
  });
}
