import { isOverdue, TASK_STATUSES } from '@muster/domain/tasks/task';

const TONES = { open: 'slate', in_progress: 'blue', done: 'green', cancelled: 'slate' };

export const taskStatus = (task, now) =>
  isOverdue(task, now)
    ? { label: 'Overdue', tone: 'red' }
    : { ...TASK_STATUSES[task.status], tone: TONES[task.status] };
