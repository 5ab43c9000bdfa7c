export const taskNotice = (companyId, task, notice) => ({
  companyId,
  kind: 'tasks',
  body: task.title,
  path: `/tasks/${task.id}`,
  ...notice,
});
