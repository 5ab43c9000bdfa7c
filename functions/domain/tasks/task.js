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

export const TASK_MODES = {
  each: { label: msg('Each of them') },
  any: { label: msg('Any one') },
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

/** Whether each assignee has a status of their own, from which the task's follows. */
export const isForEach = ({ mode, assigneeIds }) => mode === 'each' && assigneeIds.length > 1;

/** A repeating task that `hasLapsed` was closed by its next date, and can still be finished late. */
export const isCalledOff = ({ status, hasLapsed }) => status === 'cancelled' && !hasLapsed;

/** The task's status as an assignee with this `part` has it. */
export function statusFor(task, part) {
  if (isCalledOff(task) || !(isForEach(task) || task.hasLapsed)) return task.status;
  return task.status === 'done' ? 'done' : (part?.status ?? 'open');
}

/** Whether a move to `status` is carrying the task out, and not cancelling it or bringing it back. */
export const isWork = (status, task) => status !== 'cancelled' && !isCalledOff(task);

export const movesPart = (status, task) => isForEach(task) && isWork(status, task);

/** Assignees carry a task out. Only its creator cancels it, or brings it back from that. */
export function nextStatuses(task, memberId, part) {
  const isCreator = task.creatorId === memberId;
  const mayWork = task.assigneeIds.includes(memberId) || (isCreator && !isForEach(task));
  return MOVES[statusFor(task, part)].filter((status) =>
    isWork(status, task) ? mayWork : isCreator,
  );
}

/** `counts` are of its assignees' parts, by status. */
export function statusOfParts({ assigneeIds, counts }) {
  if (counts.done === assigneeIds.length) return 'done';
  return counts.done + counts.in_progress > 0 ? 'in_progress' : 'open';
}

export const NEW_TASK = {
  mode: 'any',
  checklist: [],
  mediaUrls: [],
  counts: { in_progress: 0, done: 0 },
};

/** An hour before it is due or, with less than two hours left, half way there. */
export const reminderTimeOf = (dueAt, now) => dueAt - Math.min(HOUR, (dueAt - now) / 2);
