import { msg } from '@muster/domain/words';
import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { save, setStatus } from './actions.js';
import { fetchOpenTaskIds, handOverTasks } from './handover.js';
import jobs from './jobs.js';

export const tasks = areaCallable({ save, setStatus });

declareArea({
  jobs,
  handover: {
    count: async (company, memberId) => ({
      tasks: (await fetchOpenTaskIds(company, memberId)).length,
    }),
    pass: handOverTasks,
  },
  achievements: {
    heading: msg('Finished:'),
    queryOf: (company, memberId) =>
      company.collection('tasks').where('assigneeIds', 'array-contains', memberId),
    timeField: 'doneAt',
    lineOf: ({ title }) => title,
  },
});
