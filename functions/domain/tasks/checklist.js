// An assignee's part of a task has their `status` and their `answers`, by point. An answer is
// `{ value, problem }`, where a problem is a note of what is wrong.
import { FIELD_KINDS } from '../forms/kinds.js';
import { Refusal } from '../refusal.js';
import { t } from '../words.js';

export const POINT_KINDS = ['tick', 'number', 'photo', 'signature'];

export const partIdOf = (taskId, memberId) => `${taskId}_${memberId}`;

export const hasValue = ({ value = null } = {}) =>
  ![null, false].includes(value) && value.length !== 0;

export const isAnswered = (answer) => hasValue(answer) || Boolean(answer?.problem);

/** Only its creator can finish a task over a required point that has no answer. */
export function refuseUnanswered({ checklist, creatorId }, part, memberId) {
  const point = checklist.find(
    ({ id, isRequired }) => isRequired && !isAnswered(part?.answers?.[id]),
  );
  if (point && memberId !== creatorId)
    throw new Refusal(t('“{label}” has no answer yet.', { label: point.label }));
}

export const hasProblem = (part) =>
  Object.values(part?.answers ?? {}).some(({ problem }) => problem);

export const photosIn = (checklist, answers) =>
  checklist.flatMap(({ id, kind }) => (FIELD_KINDS[kind].isMedia && answers[id]?.value) || []);
