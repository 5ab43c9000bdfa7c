import { HOUR } from '../time.js';
import { msg } from '../words.js';

export const MOST_ASSIGNEES = 200;

export const PRIORITIES = {
  low: { label: msg('Low') },
  normal: { label: msg('Normal') },
  high: { label: msg('High') },
};

export const TASK_STATUSES = {
  open: { label: msg('Open') },
  in_progress: { label: msg('In progress') },
  done: { label: msg('status|Done') },
  cancelled: { label: msg('Cancelled') },
};

export const UNFINISHED = ['open', 'in_progress'];
export const FINISHED = ['done', 'cancelled'];

const MOVES = {
  open: ['in_progress', 'done', 'cancelled'],
  in_progress: ['done', 'cancelled'],
  done: ['open'],
  cancelled: ['open'],
};

/** A query can look in only one list, and search needs the terms. So assignees are also a map's keys. */
export const assignedTo = (assigneeIds) => ({
  assigneeIds,
  assigned: Object.fromEntries(assigneeIds.map((id) => [id, true])),
});

export const isOverdue = (task, now) => UNFINISHED.includes(task.status) && task.dueAt < now;

/** Assignees carry a task out. Only its creator cancels it, or brings it back from that. */
export function nextStatuses(task, memberId) {
  if (task.creatorId === memberId) return MOVES[task.status];
  if (!task.assigneeIds.includes(memberId) || task.status === 'cancelled') return [];
  return MOVES[task.status].filter((status) => status !== 'cancelled');
}

/** An hour before it is due or, with less than two hours left, half way there. */
export const reminderTimeOf = (dueAt, now) => dueAt - Math.min(HOUR, (dueAt - now) / 2);
