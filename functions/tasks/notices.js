export const taskPath = (taskId) => `/tasks/${taskId}`;

export const taskNotice = (companyId, task, notice) => ({
  companyId,
  kind: 'tasks',
  body: task.title,
  path: taskPath(task.id),
  ...notice,
});
