import { msg } from '@muster/domain/words';
import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { followShifts } from './followShifts.js';
import { fetchOpenTaskIds, handOverTasks } from './handover.js';
import { exportMonth, listWeek } from './history.js';
import { issueTasks } from './occurrences.js';
import { partsOf, tasksOf } from './parts.js';
import { remind, remindOfTask, tellOfOverdueTask } from './reminders.js';
import { save } from './save.js';
import { handOverSeries, saveSeries } from './series.js';
import { answerPoint, setStatus } from './work.js';

export const tasks = areaCallable({
  save,
  setStatus,
  answerPoint,
  remind,
  saveSeries,
  listWeek,
  exportMonth,
});

const finished = { timeField: 'doneAt', lineOf: ({ title }) => title };

declareArea({
  jobs: { remindOfTask, tellOfOverdueTask, issueTasks },
  onShiftsChanged: followShifts,
  handover: {
    count: async (company, memberId) => ({
      tasks: (await fetchOpenTaskIds(company, memberId)).length,
    }),
    pass: (company, member) =>
      Promise.all([handOverTasks(company, member), handOverSeries(company, member)]),
  },
  achievements: [
    {
      ...finished,
      heading: msg('Finished:'),
      queryOf: (company, memberId) =>
        tasksOf(company).where('assigneeIds', 'array-contains', memberId),
    },
    {
      ...finished,
      heading: msg('Did my part of:'),
      queryOf: (company, memberId) =>
        partsOf(company).where('memberId', '==', memberId).where('isOwn', '==', true),
    },
  ],
});
