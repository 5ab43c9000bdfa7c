import { assignedTo } from '@muster/domain/tasks/task';

export const mapAssignees = {
  name: 'tasks-assigned',
  collection: 'tasks',
  change: ({ assigneeIds }) => assignedTo(assigneeIds),
};
