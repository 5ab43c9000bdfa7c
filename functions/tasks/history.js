import { workplaceOf } from '@muster/domain/directory/workplaces';
import { addDays, momentAt } from '@muster/domain/calendar';
import { cellOf } from '@muster/domain/forms/kinds';
import { indexById } from '@muster/domain/lists';
import { spanOfMonth } from '@muster/domain/spans';
import { hasProblem, partIdOf } from '@muster/domain/tasks/checklist';
import { exportSeriesSchema, seriesWeekSchema } from '@muster/domain/tasks/schemas';
import { isCalledOff } from '@muster/domain/tasks/task';
import { t } from '@muster/domain/words';
import { action, denied } from '../platform/callable.js';
import { fetchRow, fetchRows, fetchRowsById } from '../platform/database.js';
import { byName, tableFile } from '../platform/tableFile.js';
import { seriesOf } from './occurrences.js';
import { partsOf, tasksOf } from './parts.js';

const COLUMNS = ['Name', 'Staff number', 'Date', 'Status', 'Finished', 'Problems'];

function outcomeOf(task, part) {
  if (part?.status === 'done') return part.doneAt > task.dueAt ? 'late' : 'done';
  // It was called off, or someone else did it for all.
  if (isCalledOff(task) || task.status === 'done') return null;
  return task.dueAt < Date.now() ? 'missed' : 'open';
}

/** Each `{ task, memberId, part, outcome }` of the caller's series in a span. */
async function fetchDays({ input: { seriesId }, caller, company }, { startDate, endDate }) {
  const series = await fetchRow(seriesOf(company).doc(seriesId));
  if (series?.creatorId !== caller.id) throw denied(t('This task is not yours.'));
  const during = (query) =>
    fetchRows(
      query
        .where('seriesId', '==', seriesId)
        .where('date', '>=', startDate)
        .where('date', '<=', endDate),
    );
  const [tasks, parts] = await Promise.all([
    during(tasksOf(company)),
    during(partsOf(company)).then(indexById),
  ]);

  const days = tasks.flatMap((task) =>
    task.assigneeIds.map((memberId) => {
      const part = parts.get(partIdOf(task.id, memberId));
      return { task, memberId, part, outcome: outcomeOf(task, part) };
    }),
  );
  return { series, days: days.filter(({ outcome }) => outcome) };
}

export const listWeek = action({ schema: seriesWeekSchema }, async (call) => {
  const { startDate } = call.input;
  const { days } = await fetchDays(call, { startDate, endDate: addDays(startDate, 6) });
  return days.map(({ task, memberId, part, outcome }) => ({
    id: partIdOf(task.id, memberId),
    taskId: task.id,
    date: task.date,
    memberId,
    outcome: hasProblem(part) ? 'problem' : outcome,
  }));
});

/** A row for each person and date, with a column for each point that the checklist has had. */
export const exportMonth = action({ schema: exportSeriesSchema }, async (call) => {
  const {
    input: { month, format },
    company,
  } = call;
  const { series, days } = await fetchDays(call, spanOfMonth(month));
  const ids = [...new Set(days.map(({ memberId }) => memberId))];
  const [settings, members] = await Promise.all([
    fetchRow(company),
    fetchRowsById(company.collection('members'), ids).then(indexById),
  ]);
  const checklists = days.flatMap(({ task, part }) => [part?.checklist ?? [], task.checklist]);
  const points = [...indexById(checklists.flat()).values()];

  const rows = days.map(({ task, memberId, part: { doneAt, answers = {} } = {}, outcome }) => {
    const member = members.get(memberId);
    const { timeZone } = workplaceOf(member, settings);
    const problems = points.flatMap(({ id, label }) =>
      answers[id]?.problem ? `${label}: ${answers[id].problem}` : [],
    );
    return [
      member.name,
      member.staffNumber,
      task.date,
      outcome,
      doneAt ? momentAt(doneAt, timeZone) : '',
      problems.join('; '),
      ...points.map((point) => cellOf(point, { [point.id]: answers[point.id]?.value })),
    ];
  });
  const columns = [...COLUMNS, ...points.map(({ label }) => label)];
  return tableFile({
    name: `${series.title} ${month.slice(0, 7)}`,
    format,
    columns,
    rows: byName(rows),
  });
});
