import { partIdOf } from '@muster/domain/tasks/checklist';
import { isForEach, statusOfParts, UNFINISHED } from '@muster/domain/tasks/task';
import { fetchRow, fetchRows, serverTime, stored } from '../platform/database.js';

const WRITE_IDS_KEPT = 60;

export const tasksOf = (company) => company.collection('tasks');

export const partsOf = (company) => company.collection('taskParts');

export const fetchParts = (company, { id }, transaction) =>
  fetchRows(partsOf(company).where('taskId', '==', id), transaction);

/** A part is stored from when its assignee first does something. */
export async function fetchPart(company, task, memberId, transaction) {
  const id = partIdOf(task.id, memberId);
  const { seriesId = null, date = null } = task;
  const untouched = {
    id,
    taskId: task.id,
    memberId,
    seriesId,
    date,
    status: 'open',
    answers: {},
    mediaUrls: [],
    writeIds: [],
  };
  return (await fetchRow(partsOf(company).doc(id), transaction)) ?? untouched;
}

// A device keeps only the parts of unfinished tasks.
const isLive = ({ status }) => UNFINISHED.includes(status);

export function writePart(transaction, company, task, { id, ...part }, writeId) {
  const writeIds = [...part.writeIds, writeId].slice(-WRITE_IDS_KEPT);
  transaction.set(partsOf(company).doc(id), stored({ ...part, writeIds, isLive: isLive(task) }));
}

/** A finished part keeps the checklist that it was filled in. */
export const partAs = (status, part, task) => ({
  ...part,
  status,
  title: task.title,
  isOwn: isForEach(task),
  doneAt: status === 'done' ? Date.now() : null,
  checklist: status === 'done' ? task.checklist : null,
});

/** A task's `counts` and `status` when its parts are these. */
export function countedFrom(parts, task) {
  const own = parts.filter(({ memberId }) => task.assigneeIds.includes(memberId));
  const count = (wanted) => own.filter(({ status }) => status === wanted).length;
  const counts = { in_progress: count('in_progress'), done: count('done') };
  if (task.status === 'cancelled') return { counts, status: task.status };
  if (isForEach(task)) return { counts, status: statusOfParts({ ...task, counts }) };
  return { counts, status: counts.done > 0 ? 'done' : task.status };
}

/** Changes a task, and has these of its `parts` follow it. */
export function changeTask(transaction, company, task, changes, parts = []) {
  const fields = { ...changes, updatedAt: serverTime() };
  transaction.set(tasksOf(company).doc(task.id), stored(fields), {
    mergeFields: Object.keys(fields),
  });
  const wanted = isLive({ ...task, ...changes });
  for (const { id } of parts.filter((part) => part.isLive !== wanted))
    transaction.update(partsOf(company).doc(id), { isLive: wanted });
}

/** The assignees who have yet to finish. */
export async function fetchMissingIds(company, task) {
  if (!isLive(task)) return [];
  const parts = isForEach(task) ? await fetchParts(company, task) : [];
  const isDone = (id) => parts.some(({ memberId, status }) => memberId === id && status === 'done');
  return task.assigneeIds.filter((id) => !isDone(id));
}
