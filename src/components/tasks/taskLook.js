import { isOverdue, TASK_STATUSES } from '@muster/domain/tasks/task';
import { say, t } from '@muster/domain/words';

const TONES = { open: 'slate', in_progress: 'blue', done: 'green', cancelled: 'slate' };

export const taskStatus = (task, now) =>
  isOverdue(task, now)
    ? { label: t('Overdue'), tone: 'red' }
    : { label: say(TASK_STATUSES[task.status]?.label), tone: TONES[task.status] };
