import { hasRole } from '@muster/domain/roles';
import { isForEach } from '@muster/domain/tasks/task';
import { tasksQuery } from '../../redux/tasks/queries';
import { useMe } from '../directory/usePeople';
import { useLive } from '../useLive';

/** The unfinished tasks that the user gave to each of several people, soonest due first. */
export function useFollowedTasks() {
  const params = hasRole(useMe(), 'manager') ? { side: 'created', isFinished: false } : null;
  return useLive(tasksQuery, params).rows.filter(isForEach);
}
