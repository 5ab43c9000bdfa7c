import { chunk } from '@muster/domain/lists';
import { MINUTE } from '@muster/domain/time';
import { activeMembersOf } from '../directory/members.js';
import { companyRef, fetchIds, fetchRow, inTransaction, stored } from '../platform/database.js';
import { cancelJob, scheduleJob } from '../platform/jobs.js';
import { fetchBelowMembers, onlyActive } from './memberRows.js';
import { push, pushJob } from './push.js';

const MEMBERS_PER_COMMIT = 300;
const TIME_TO_PUSH = MINUTE;

const audienceOf = (company, memberIds) =>
  memberIds ? onlyActive(company, [...new Set(memberIds)]) : fetchIds(activeMembersOf(company));

/**
 * Lists the notice for those who lack it, since triggers repeat. With it goes a job that pushes to
 * them, in case this run dies first. Resolves to that job, or to null when there is nobody new.
 */
const listOnce = (company, audience, { id, ...notice }) =>
  inTransaction(async (transaction) => {
    const below = `notices/${id}`;
    const [current, listed] = await Promise.all([
      fetchRow(company.collection('broadcasts').doc(id), transaction),
      fetchBelowMembers(company, audience, below, transaction),
    ]);
    const memberIds = audience.filter((memberId, index) => !listed[index]);
    const isRetracted = current?.memberIds?.length === 0;
    if (isRetracted || memberIds.length === 0) return null;

    for (const memberId of memberIds) {
      const ref = company.collection('members').doc(`${memberId}/${below}`);
      transaction.create(ref, stored({ ...notice, readAt: null }));
    }
    const { kind, title, body, path } = notice;
    const data = { memberIds, notification: { id, kind, title, body, path }, retry: 0 };
    const job = pushJob(company, data, Date.now() + TIME_TO_PUSH);
    scheduleJob(transaction, job);
    return job;
  });

export async function deliverBroadcast(companyId, { memberIds, ...notice }) {
  const company = companyRef(companyId);
  for (const part of chunk(await audienceOf(company, memberIds), MEMBERS_PER_COMMIT)) {
    const job = await listOnce(company, part, notice);
    if (!job) continue;
    await push(company, job.data.memberIds, job.data.notification);
    await cancelJob(job);
  }
}
