import { taskIdSchema } from '@muster/domain/tasks/schemas';
import { isForEach, isOverdue, reminderTimeOf } from '@muster/domain/tasks/task';
import { msg, t } from '@muster/domain/words';
import { notify } from '../notifications/notify.js';
import { notifyNow } from '../notifications/notifyNow.js';
import { sendReminder } from '../notifications/reminders.js';
import { action, denied } from '../platform/callable.js';
import { companyRef, fetchRow, inBatch } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { taskNotice } from './notices.js';
import { fetchMissingIds, tasksOf } from './parts.js';

const plan = (writer, companyId, kind, taskId, dueAt) =>
  scheduleJob(writer, { companyId, kind, key: taskId, dueAt, data: { taskId } });

export function scheduleReminder(writer, companyId, { id, dueAt }, now = Date.now()) {
  if (dueAt > now) plan(writer, companyId, 'remindOfTask', id, reminderTimeOf(dueAt, now));
}

export async function remindOfTask({ companyId, taskId }) {
  const company = companyRef(companyId);
  const task = await fetchRow(tasksOf(company).doc(taskId));
  const memberIds = await fetchMissingIds(company, task);
  await inBatch((batch) => {
    plan(batch, companyId, 'tellOfOverdueTask', taskId, task.dueAt + 1);
    if (memberIds.length === 0) return;
    const key = `task-due-${taskId}-${task.dueAt}`;
    notify(
      batch,
      taskNotice(companyId, task, {
        key,
        memberIds,
        title: msg('A task is due soon'),
        asksToAct: true,
      }),
    );
  });
}

export async function tellOfOverdueTask({ companyId, taskId, now }) {
  const task = await fetchRow(tasksOf(companyRef(companyId)).doc(taskId));
  if (!isOverdue(task, now)) return;
  const title = isForEach(task)
    ? msg('A task is overdue, with {part} of {whole} done', {
        part: task.counts.done,
        whole: task.assigneeIds.length,
      })
    : msg('A task that you gave is overdue');
  await notifyNow(
    taskNotice(companyId, task, {
      key: `task-overdue-${taskId}-${task.dueAt}`,
      memberIds: [task.creatorId],
      title,
      asksToAct: true,
    }),
  );
}

export const remind = action({ schema: taskIdSchema }, async ({ input, caller, company }) => {
  const task = await fetchRow(tasksOf(company).doc(input.taskId));
  if (task?.creatorId !== caller.id) throw denied(t('This task is not yours.'));
  await sendReminder(
    taskNotice(company.id, task, {
      key: `task-reminder-${task.id}`,
      memberIds: await fetchMissingIds(company, task),
      title: msg('{name} is waiting for your part of a task', { name: caller.name }),
      asksToAct: true,
    }),
  );
});
