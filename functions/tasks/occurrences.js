// A series gives one task for each of its dates and time zones, under an id that says which. So a job that
// runs twice, or late, gives each once.
import { accountOn } from '@muster/domain/attendance/account';
import { addDays, dateAt, datesBetween, instantOf } from '@muster/domain/calendar';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { pick } from '@muster/domain/edits';
import { withStep } from '@muster/domain/history';
import { fallsOn, hourBefore, nextStrike } from '@muster/domain/repeat';
import { recordTerms } from '@muster/domain/search/records';
import { assignedTo, MOST_ASSIGNEES, NEW_TASK, UNFINISHED } from '@muster/domain/tasks/task';
import { DAY } from '@muster/domain/time';
import { msg } from '@muster/domain/words';
import { mapFacts } from '../attendance/facts.js';
import { fetchAudienceIdsUnder } from '../directory/audiences.js';
import { fetchByZone } from '../directory/zones.js';
import { notify } from '../notifications/notify.js';
import { withdrawNotices } from '../notifications/settle.js';
import {
  companyRef,
  fetchRow,
  fetchRows,
  inBatch,
  inTransaction,
  serverTime,
  stored,
} from '../platform/database.js';
import { digest } from '../platform/digest.js';
import { scheduleJob } from '../platform/jobs.js';
import { taskNotice, taskPath } from './notices.js';
import { changeTask, countedFrom, fetchParts, tasksOf } from './parts.js';
import { scheduleReminder } from './reminders.js';

const LONGEST_CATCH_UP = 7 * DAY;
const INHERITED = [
  'creatorId',
  'title',
  'description',
  'priority',
  'mode',
  'checklist',
  'mediaUrls',
  'repeat',
];

export const seriesOf = (company) => company.collection('taskSeries');

export const issuingJob = (company, { id }, dueAt) => ({
  companyId: company.id,
  kind: 'issueTasks',
  key: id,
  dueAt,
  data: { seriesId: id },
});

/** A night shift takes the task that is due during it, and not the one of the morning before. */
function isAtWork(facts, { date, dueAt }) {
  const isDuring =
    (time) =>
    ({ startAt, endAt }) =>
      startAt <= time && time <= endAt;
  const [before, duties] = [addDays(date, -1), date].map((day) => accountOn(day, facts).duties);
  return before.some(isDuring(dueAt)) || (duties.length > 0 && !duties.some(isDuring(dueAt + DAY)));
}

async function fetchWhoWorks(company, members, occurrence) {
  const span = { startDate: addDays(occurrence.date, -1), endDate: occurrence.date };
  const works = await mapFacts(company, members, span, (facts) => isAtWork(facts, occurrence));
  const [workingIds, offIds] = [true, false].map((wanted) =>
    members.filter((member, index) => works[index] === wanted).map(({ id }) => id),
  );
  return { workingIds, offIds };
}

const firstVersionOf = (series, { date, dueAt }) => ({
  ...NEW_TASK,
  ...pick(series, INHERITED),
  seriesId: series.id,
  date,
  dueAt,
  status: 'open',
  revision: 1,
  terms: recordTerms('tasks', series),
  history: withStep(null, { event: 'created', memberId: series.creatorId }),
  createdAt: serverTime(),
});

/** Gives an occurrence to those at work, unless its creator has edited it. Resolves to whom it left. */
async function assign(transaction, company, series, occurrence, { workingIds, offIds, now }) {
  const { id, dueAt } = occurrence;
  const before = await fetchRow(tasksOf(company).doc(id), transaction);
  if (before && (before.revision > 1 || !UNFINISHED.includes(before.status))) return [];
  const parts = before ? await fetchParts(company, before, transaction) : [];
  const earlierIds = before?.assigneeIds ?? [];
  // Once it is due, leave still excuses a person, but leaving its audience does not.
  const isExcused = (one) => (now < dueAt ? !workingIds.includes(one) : offIds.includes(one));
  const leavingIds = earlierIds.filter(
    (one) => isExcused(one) && !parts.some(({ memberId }) => memberId === one),
  );
  const comingIds =
    before && now >= dueAt ? [] : workingIds.filter((one) => !earlierIds.includes(one));
  if (leavingIds.length + comingIds.length === 0) return [];

  const wantedIds = [...earlierIds.filter((one) => !leavingIds.includes(one)), ...comingIds];
  const fields = {
    ...(!before && firstVersionOf(series, occurrence)),
    ...assignedTo(wantedIds.slice(0, MOST_ASSIGNEES)),
  };
  const task = { ...before, ...fields, id };
  const counted = wantedIds.length > 0 ? countedFrom(parts, task) : { status: 'cancelled' };
  changeTask(transaction, company, task, { ...fields, ...counted }, parts);
  if (!before) scheduleReminder(transaction, company.id, task, now);

  const tell = (key, memberIds, title) =>
    memberIds.length > 0 &&
    notify(transaction, taskNotice(company.id, task, { key, memberIds, title, asksToAct: true }));
  tell(
    `task-issued-${id}-${comingIds}`,
    comingIds.filter((one) => task.assigned[one]),
    msg('A task for today'),
  );
  if (wantedIds.length > MOST_ASSIGNEES)
    tell(
      `task-full-${id}`,
      [series.creatorId],
      msg('Only {most} people got this task. Narrow who it is for.', { most: MOST_ASSIGNEES }),
    );
  return leavingIds;
}

const lapse = (company, { id }) =>
  inTransaction(async (transaction) => {
    const task = await fetchRow(tasksOf(company).doc(id), transaction);
    const parts = await fetchParts(company, task, transaction);
    if (UNFINISHED.includes(task.status))
      changeTask(transaction, company, task, { status: 'cancelled', hasLapsed: true }, parts);
  });

async function issueInZone(company, series, { settings, timeZone, members, open, now }) {
  const idOn = (date) => `${series.id}-${date}-${digest(timeZone).slice(0, 6)}`;
  const since = dateAt(Math.max(series.ranAt, now - LONGEST_CATCH_UP), timeZone);
  const own = open.filter(({ id, date }) => id === idOn(date));
  const dates = new Set([
    ...own.map(({ date }) => date),
    ...datesBetween(since, dateAt(now, timeZone)),
  ]);

  let latest = '';
  for (const date of [...dates].sort()) {
    const given = own.find((task) => task.date === date);
    const dueAt = given?.dueAt ?? instantOf(date, series.dueTime, timeZone);
    const occurrence = { id: idOn(date), date, dueAt };
    const due = members.filter((member) =>
      fallsOn(date, series.repeat, workplaceOf(member, settings)),
    );
    // Given only now, it would count as missed by people who never had it.
    const isBygone = !given && dueAt <= series.ranAt;
    if (due.length === 0 || date < series.startDate || isBygone) continue;
    const people = await fetchWhoWorks(company, due, occurrence);
    const leavingIds = await inTransaction((transaction) =>
      assign(transaction, company, series, occurrence, { ...people, now }),
    );
    await withdrawNotices(company, taskPath(occurrence.id), leavingIds);
    latest = date;
  }
  for (const task of own.filter(({ date }) => date < latest)) await lapse(company, task);
}

/** It runs at midnight, an hour before the due time and at that time, so that it follows late changes of plan. */
export async function issueTasks({ companyId, seriesId, now }) {
  const company = companyRef(companyId);
  const [series, settings] = await Promise.all([
    fetchRow(seriesOf(company).doc(seriesId)),
    fetchRow(company),
  ]);
  if (!series?.isOn) return;

  const zones = await fetchByZone(
    company,
    settings,
    await fetchAudienceIdsUnder(company, series.audience, series.creatorId),
  );
  const open = await fetchRows(
    tasksOf(company)
      .where('seriesId', '==', seriesId)
      .where('status', 'in', UNFINISHED)
      .select('date', 'dueAt'),
  );
  for (const [timeZone, members] of zones)
    await issueInZone(company, series, { settings, timeZone, members, open, now });

  const nextAt = nextStrike(
    now,
    ['00:00', hourBefore(series.dueTime), series.dueTime],
    [...zones.keys()],
  );
  await inBatch((batch) => {
    batch.update(seriesOf(company).doc(seriesId), stored({ ranAt: now }));
    scheduleJob(batch, issuingJob(company, series, nextAt));
  });
}
