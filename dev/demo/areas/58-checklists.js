import { randomUUID } from 'node:crypto';
import { NEW_TASK } from '@muster/domain/tasks/task';
import { HOUR } from '@muster/domain/time';
import { fetchRows } from '../../../functions/platform/database.js';
import { issueTasks } from '../../../functions/tasks/occurrences.js';
import { countedFrom, fetchPart, partAs, tasksOf } from '../../../functions/tasks/parts.js';
import { storeAll } from '../../data/company.js';
import { pointsOf, recordOf } from '../../data/office.js';
import { inDays, timeOn } from '../calendar.js';

const checklist = pointsOf({
  'Tyres and forks': 'tick',
  'Horn and lights': 'tick',
  Brakes: 'tick',
  'Hour meter': 'number',
});

const answersWith = (problem) =>
  Object.fromEntries(
    checklist.map(({ id, kind, label }) => [
      id,
      { value: kind === 'tick' || 1204, problem: label === 'Brakes' ? problem : '' },
    ]),
  );

/** All but the first have done it, and on the latest day one of them has found a problem. */
async function mostlyDone(company, task, isLatest) {
  const blanks = await Promise.all(
    task.assigneeIds.slice(1).map((id) => fetchPart(company.ref, task, id)),
  );
  const parts = blanks.map((part, index) => ({
    ...partAs('done', part, task),
    answers: answersWith(isLatest && index === 0 ? 'Soft at the end of the pedal' : ''),
    doneAt: Math.min(task.dueAt - HOUR, Date.now()),
    isLive: task.status === 'open',
  }));
  await storeAll([
    ...parts.map((part) => recordOf(company, 'taskParts', part)),
    [tasksOf(company.ref).doc(task.id), countedFrom(parts, task), { merge: true }],
  ]);
}

export default async function seedChecklists(company) {
  const seriesId = randomUUID();
  const startedAt = timeOn(inDays(-4), '00:00');
  await storeAll([
    recordOf(company, 'taskSeries', {
      ...NEW_TASK,
      id: seriesId,
      creatorId: company.people.tom.id,
      title: 'Forklift check',
      description: '',
      priority: 'normal',
      mode: 'each',
      checklist,
      audience: ['department:warehouse'],
      repeat: { every: 'day' },
      startDate: inDays(-4),
      dueTime: '23:00',
      isOn: true,
      createdAt: startedAt,
      ranAt: startedAt,
    }),
  ]);
  for (const days of [-4, -3, -2, -1, 0])
    await issueTasks({ companyId: company.id, seriesId, now: timeOn(inDays(days), '00:00') });
  const tasks = await fetchRows(
    tasksOf(company.ref).where('seriesId', '==', seriesId).orderBy('date'),
  );
  for (const task of tasks) await mostlyDone(company, task, task === tasks.at(-1));
}
