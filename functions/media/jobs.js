import { describeMedia } from '@muster/domain/media/reference';
import { DAY } from '@muster/domain/time';
import { companyRef, inBatch } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { dropMediaUnlessUsed } from './store.js';

const CHECK_AFTER = 30 * DAY;

/** At `dueAt`, the item is deleted unless its parent names it. */
export function scheduleMediaCheck(writer, { companyId, url, dueAt }) {
  const key = describeMedia(url).id;
  scheduleJob(writer, { companyId, kind: 'checkMedia', key, dueAt, data: { url } });
}

export const planMediaCheck = ({ companyId, url, now }) =>
  inBatch((batch) => scheduleMediaCheck(batch, { companyId, url, dueAt: now + CHECK_AFTER }));

async function checkMedia(job) {
  const usedBy = await dropMediaUnlessUsed(companyRef(job.companyId), job.url);
  // A profile photo can be replaced at any time.
  if (usedBy?.parent.id === 'members') await planMediaCheck(job);
}

export default { checkMedia };
