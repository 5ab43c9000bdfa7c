import { randomUUID } from 'node:crypto';
import { DAY } from '@muster/domain/time';
import { callerFor } from '../../dev/drive/backend.js';

const DETAILS = { title: 'Forklift check', description: '', priority: 'normal' };

export const writeAs = async (member, name, input) =>
  (await callerFor(member))(`tasks.${name}`, { writeId: randomUUID(), ...input });

/** Resolves to the task's id. */
export async function assign(creator, assignees, fields) {
  const taskId = randomUUID();
  const assigneeIds = assignees.map(({ id }) => id);
  await writeAs(creator, 'save', {
    ...DETAILS,
    taskId,
    assigneeIds,
    dueAt: Date.now() + DAY,
    ...fields,
  });
  return taskId;
}

/** Resolves to the id of a daily series for all who report to its creator. */
export async function repeatFrom(startDate, creator, fields) {
  const seriesId = randomUUID();
  const daily = { audience: ['everyone'], repeat: { every: 'day' }, dueTime: '06:30' };
  await writeAs(creator, 'saveSeries', { ...DETAILS, ...daily, seriesId, startDate, ...fields });
  return seriesId;
}
