import { UNFINISHED } from '@muster/domain/tasks/task';
import { t } from '@muster/domain/words';
import { useMyTasks } from './useMyTasks';

export const useShiftTasks = (endAt) => ({
  title: t('To do this shift'),
  collection: 'tasks',
  rows: useMyTasks().rows.filter(
    ({ dueAt, status }) => dueAt <= endAt && UNFINISHED.includes(status),
  ),
});
