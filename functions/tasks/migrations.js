import { assignedTo, NEW_TASK } from '@muster/domain/tasks/task';

/** In format 1, any one assignee finished a task for all. */
export const mapAssignees = {
  name: 'tasks-assigned',
  collection: 'tasks',
  change: ({ assigneeIds, mode }) => (mode ? null : { ...NEW_TASK, ...assignedTo(assigneeIds) }),
};
