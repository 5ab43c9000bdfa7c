import { UNFINISHED } from '@muster/domain/tasks/task';
import { msg } from '@muster/domain/words';
import { notifyNow } from '../notifications/notifyNow.js';
import { companyRef, fetchRow } from '../platform/database.js';
import { taskNotice } from './notices.js';

async function remindOfTask({ companyId, taskId }) {
  const task = await fetchRow(companyRef(companyId).collection('tasks').doc(taskId));
  if (!UNFINISHED.includes(task.status)) return;
  const key = `task-due-${taskId}-${task.dueAt}`;
  await notifyNow(
    taskNotice(companyId, task, {
      key,
      memberIds: task.assigneeIds,
      title: msg('A task is due soon'),
      asksToAct: true,
    }),
  );
}

export default { remindOfTask };
