import { partsQuery } from '../../redux/tasks/queries';
import { useMe } from '../directory/usePeople';
import { useLive } from '../useLive';
import { hasParts, useMyTasks } from './useMyTasks';

/** The `parts` of a `useRecord` task that the user may read, and `part`, their own. Offline, their list supplies it. */
export function useParts({ row: task, storedRows }) {
  const me = useMe();
  const kept = useMyTasks().parts;
  const isNeeded = storedRows.length > 0 && hasParts(task);
  const live = useLive(
    partsQuery,
    isNeeded ? { taskId: task.id, isCreator: task.creatorId === me.id } : null,
  );
  const own = ({ rows }) =>
    rows.find(({ taskId, memberId }) => taskId === task.id && memberId === me.id);
  return { parts: live, part: live.status === 'live' ? own(live) : (own(kept) ?? own(live)) };
}
