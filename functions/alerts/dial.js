import { MINUTE, SECOND } from '@muster/domain/time';
import pLimit from 'p-limit';
import { Alerter, mayDial } from '../delivery/alerter.js';
import { companyRef, database, fetchRow, fetchRows, fetchRowsById } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { fetchClip } from './clip.js';
import { attemptIdOf, recordOutcome } from './outcome.js';

const DIALS_AT_ONCE = 25;
const LONGEST_ROUND = 15 * SECOND;
const GIVE_UP_AFTER = 10 * MINUTE;

const fetchQueued = (company, sendId) =>
  fetchRows(
    company.collection('alerts').where('sendId', '==', sendId).where('status', '==', 'queued'),
  );

/** Hands alerts to the gateway. Those that an outage or the clock holds up stay for `followUpAlerts`. */
export async function dial(company, alerts, clip) {
  const waiting = alerts.filter(({ status, dialledAt }) => status === 'queued' && !dialledAt);
  const recipients = await fetchRowsById(
    company.collection('members'),
    waiting.map(({ recipientId }) => recipientId),
  );

  const round = AbortSignal.timeout(LONGEST_ROUND);
  await pLimit(DIALS_AT_ONCE).map(waiting, async (alert, index) => {
    if (round.aborted) return;
    const { phone, active } = recipients[index];
    const id = attemptIdOf(company, alert);
    // A retry can come after the member was removed, or given a number that was never admitted.
    const outcome =
      active && mayDial(phone)
        ? await Alerter.dispatch(phone, alert.channel, alert.text, clip, id)
        : { status: 'failed', reason: 'can no longer be dialled' };
    if (!outcome.isOutage) await recordOutcome(id, outcome);
  });
}

export function planFollowUp(writer, { companyId, sendId, now, giveUpAt = now + GIVE_UP_AFTER }) {
  const data = { sendId, giveUpAt };
  scheduleJob(writer, {
    companyId,
    kind: 'followUpAlerts',
    key: sendId,
    dueAt: now + MINUTE,
    data,
  });
}

/** Sees that no alert stays queued: it is dialled again, or in the end fails with the reason. */
export async function followUpAlerts(job) {
  const company = companyRef(job.companyId);
  const queued = await fetchQueued(company, job.sendId);
  if (queued.length === 0) return;

  if (job.now >= job.giveUpAt) {
    await failAll(company, queued, ({ dialledAt }) =>
      dialledAt ? 'no report from the carrier' : 'gateway unreachable',
    );
    return;
  }
  const send = await fetchRow(company.collection('urgentSends').doc(job.sendId));
  await dial(company, queued, await fetchClip(company, send));
  const batch = database().batch();
  planFollowUp(batch, job);
  await batch.commit();
}

/** One at a time, since each may give its place in the month's usage back. */
export async function failAll(company, alerts, reasonOf) {
  for (const alert of alerts) {
    await recordOutcome(attemptIdOf(company, alert), { status: 'failed', reason: reasonOf(alert) });
  }
}
