import { FINISHED } from '@muster/domain/tasks/task';
import { tasksPath, watchTasks } from '../../services/tasks/tasks';
import { liveQuery } from '../liveQuery';

export const tasksQuery = liveQuery('tasks', watchTasks, {
  pageSize: 30,
  pendingIn: tasksPath,
  belongs: ({ merge, fields }, { side, isFinished }) =>
    !merge && side === 'created' && isFinished === FINISHED.includes(fields.status),
});
