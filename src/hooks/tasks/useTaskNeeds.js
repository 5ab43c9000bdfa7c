import { dateAt } from '@muster/domain/calendar';
import { isOverdue, UNFINISHED } from '@muster/domain/tasks/task';
import { t } from '@muster/domain/words';
import { useEffect } from 'react';
import { needFor } from '../../utils/needs';
import { useWorkplace } from '../directory/useWorkplace';
import { useNow } from '../useNow';
import { useMyTasks } from './useMyTasks';

function useDueTasks(now) {
  const { timeZone } = useWorkplace();
  const live = useMyTasks();
  const today = dateAt(now, timeZone);
  const due = live.listed.filter(({ dueAt }) => dateAt(dueAt, timeZone) <= today);

  // They come by due time.
  const mayGoOn = live.hasMore && due.length === live.listed.length;
  useEffect(() => {
    if (mayGoOn) live.loadMore();
  }, [mayGoOn, live]);

  return { ...live, rows: due.filter(({ status }) => UNFINISHED.includes(status)) };
}

export function useTaskNeeds() {
  const now = useNow();
  const due = useDueTasks(now);
  const need = needFor(due, {
    app: 'tasks',
    titleOf: (count) => t('{count, plural, one {# task} other {# tasks}} due', { count }),
    describe: ({ title }) => title,
    one: ['Task', 'taskId'],
    many: ['Tasks'],
    isOverdue: due.rows.some((task) => isOverdue(task, now)),
  });
  return { needs: [need], status: due.status };
}
