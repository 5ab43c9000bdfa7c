import { FINISHED } from '@muster/domain/tasks/task';
import { seriesPath, watchMySeries, watchSeriesWeek } from '../../services/tasks/series';
import { partsPath, tasksPath, watchParts, watchTasks } from '../../services/tasks/tasks';
import { todosPath, watchTodos } from '../../services/tasks/todos';
import { liveQuery } from '../liveQuery';

export const tasksQuery = liveQuery('tasks', watchTasks, {
  pageSize: 30,
  pendingIn: tasksPath,
  belongs: ({ merge, fields }, { side, isFinished }) =>
    !merge && side === 'created' && isFinished === FINISHED.includes(fields.status),
});

export const partsQuery = liveQuery('parts', watchParts, {
  pendingIn: partsPath,
  belongs: ({ fields }, { taskId, memberId }) =>
    fields.memberId === memberId && (taskId ?? fields.taskId) === fields.taskId,
});

export const seriesQuery = liveQuery('taskSeries', watchMySeries, { pendingIn: seriesPath });

export const seriesWeekQuery = liveQuery('seriesWeek', watchSeriesWeek, { lingerSeconds: 0 });

export const todosQuery = liveQuery('todos', watchTodos, { pageSize: 50, pendingIn: todosPath });
