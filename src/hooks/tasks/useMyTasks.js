import { isForEach, statusFor, UNFINISHED } from '@muster/domain/tasks/task';
import { partsQuery, tasksQuery } from '../../redux/tasks/queries';
import { useLive } from '../useLive';

export const hasParts = (task) => isForEach(task) || task.checklist.length > 0;

/**
 * A `useLive` result of the tasks that the user has yet to do. `doneByMe` are those that wait only for
 * others, `listed` are both, and `parts` are the user's in them.
 */
export function useMyTasks() {
  const live = useLive(tasksQuery, { side: 'assigned', isFinished: false });
  const parts = useLive(partsQuery, live.rows.some(hasParts) ? {} : null);
  const listed = live.rows.map((task) => ({
    ...task,
    status: statusFor(
      task,
      parts.rows.find(({ taskId }) => taskId === task.id),
    ),
  }));
  const isDoneByMe = (task) => isForEach(task) && !UNFINISHED.includes(task.status);
  return {
    ...live,
    listed,
    parts,
    rows: listed.filter((task) => !isDoneByMe(task)),
    doneByMe: listed.filter(isDoneByMe),
  };
}
