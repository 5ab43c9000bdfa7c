import { chunk } from '@muster/domain/lists';
import { isUrgent } from '@muster/domain/notifications/kinds';
import { MINUTE } from '@muster/domain/time';
import { activeMembersOf } from '../directory/members.js';
import { askAreas } from '../platform/areas.js';
import { companyRef, fetchIds, fetchRow, inTransaction, stored } from '../platform/database.js';
import { cancelJob, runJobNow, scheduleJob } from '../platform/jobs.js';
import { queueUnseen } from './mailUnseen.js';
import { mailUrgent, urgentMailJob } from './mailUrgent.js';
import { fetchBelowMembers, onlyActive } from './memberRows.js';
import { push, pushJob } from './push.js';

const MEMBERS_PER_COMMIT = 300;
const TIME_TO_PUSH = MINUTE;

const audienceOf = (company, memberIds) =>
  memberIds ? onlyActive(company, [...new Set(memberIds)]) : fetchIds(activeMembersOf(company));

function jobsFor(company, memberIds, { id, kind, title, body, path, messagePath = null }) {
  const now = Date.now();
  const notification = { id, kind, title, body, path };
  return {
    pushing: pushJob(company, { memberIds, notification, retry: 0 }, now + TIME_TO_PUSH),
    mailing:
      isUrgent(kind) &&
      urgentMailJob(company, { memberIds, noticeId: id, messagePath, retry: 0 }, now),
  };
}

/**
 * Lists the notice for those who lack it, since triggers repeat. With it go the jobs that push and
 * mail it, in case this run dies first. Resolves to those, or to null when there is nobody to tell.
 */
const listOnce = (company, audience, broadcast) =>
  inTransaction(async (transaction) => {
    const { id, memberIds: toldIds, topic, asksToAct, messagePath, ...notice } = broadcast;
    const below = `notices/${id}`;
    const [current, listed] = await Promise.all([
      fetchRow(company.collection('broadcasts').doc(id), transaction),
      fetchBelowMembers(company, audience, below, transaction),
    ]);
    // Meanwhile it may have been withdrawn or settled.
    const lackingIds = audience.filter(
      (memberId, index) => !listed[index] && (current?.memberIds?.includes(memberId) ?? true),
    );
    const isSettled = (memberId) => current?.settledIds?.includes(memberId);

    for (const memberId of lackingIds) {
      const readAt = isSettled(memberId) ? Date.now() : null;
      const ref = company.collection('members').doc(`${memberId}/${below}`);
      transaction.create(ref, stored({ ...notice, readAt }));
    }
    const memberIds = lackingIds.filter((memberId) => !isSettled(memberId));
    if (memberIds.length === 0) return null;

    const jobs = jobsFor(company, memberIds, broadcast);
    for (const job of Object.values(jobs).filter(Boolean)) scheduleJob(transaction, job);
    return jobs;
  });

export async function deliverBroadcast(companyId, broadcast) {
  const company = companyRef(companyId);
  const isApproval = broadcast.kind === 'requests' && broadcast.asksToAct;
  const [mailings, toldIds] = [[], []];

  for (const part of chunk(await audienceOf(company, broadcast.memberIds), MEMBERS_PER_COMMIT)) {
    const { pushing, mailing } = (await listOnce(company, part, broadcast)) ?? {};
    if (!pushing) continue;
    const { memberIds, notification } = pushing.data;
    if (isApproval) await queueUnseen(company, memberIds, notification);
    await push(company, memberIds, notification);
    await cancelJob(pushing);
    if (mailing) mailings.push(mailing);
    else toldIds.push(...memberIds);
  }
  // Last, so that a slow mail server holds up nobody's push.
  for (const mailing of mailings) await runJobNow(mailing, mailUrgent);
  if (broadcast.link) await askAreas('onLinkedNotice', company, toldIds, broadcast.link);
}
