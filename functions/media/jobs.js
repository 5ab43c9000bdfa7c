import { describeMedia } from '@muster/domain/media/reference';
import { DAY } from '@muster/domain/time';
import { companyRef, inBatch } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { dropMediaUnlessUsed } from './store.js';

const CHECK_AFTER = 30 * DAY;

export async function planMediaCheck({ companyId, url, now }) {
  await inBatch((batch) =>
    scheduleJob(batch, {
      companyId,
      kind: 'checkMedia',
      key: describeMedia(url).id,
      dueAt: now + CHECK_AFTER,
      data: { url },
    }),
  );
}

async function checkMedia(job) {
  const usedBy = await dropMediaUnlessUsed(companyRef(job.companyId), job.url);
  // A profile photo can be replaced at any time.
  if (usedBy?.parent.id === 'members') await planMediaCheck(job);
}

export default { checkMedia };
