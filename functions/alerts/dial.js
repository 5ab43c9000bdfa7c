import { textToDial } from '@muster/domain/alerts/content';
import { linkOfSend, senderNameOf } from '@muster/domain/alerts/records';
import { isRollCall } from '@muster/domain/alerts/rollCall';
import { REASONS } from '@muster/domain/dialStatus';
import { MINUTE, SECOND } from '@muster/domain/time';
import pLimit from 'p-limit';
import { Alerter, mayDial } from '../delivery/alerter.js';
import { issueAnswerLink, linkTo } from '../delivery/links.js';
import { fetchReach } from '../directory/reach.js';
import { fetchBelowMembers } from '../notifications/memberRows.js';
import { companyRef, fetchRow, fetchRows, fetchRowsById, inBatch } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { inLocale } from '../platform/languages.js';
import { fetchClip } from './clip.js';
import { attemptIdOf, recordOutcome } from './outcome.js';
import { alertsOfSend } from './store.js';

const DIALS_AT_ONCE = 25;
const LONGEST_ROUND = 15 * SECOND;
const GIVE_UP_AFTER = 10 * MINUTE;

const fetchQueued = (company, sendId) =>
  fetchRows(alertsOfSend(company, sendId).where('status', '==', 'queued'));

export const isUndialled = ({ status, dialledAt }) => status === 'queued' && !dialledAt;

// A retry can come after the member confirmed, was removed, or got a number that was never admitted.
async function dispatch(company, alert, recipient, { clip, ...origin }, id) {
  const { address, isTrusted, active, userId, locale } = recipient;
  if (alert.confirmedAt) return { status: 'failed', reason: REASONS.confirmed };
  if (!active || !mayDial(address)) return { status: 'failed', reason: REASONS.undiallable };

  // Admins can read a roll-call's text anyway.
  const isWithheld = !isTrusted && !isRollCall(alert);
  const holder = { memberId: alert.recipientId, contact: address, locale };
  const link =
    userId || isWithheld || alert.channel === 'call'
      ? linkTo('/alerts')
      : await issueAnswerLink(company, linkOfSend(alert.sendId), holder);
  const text = inLocale(locale, () => textToDial(alert, { ...origin, link, isWithheld }));
  const playsClip = alert.channel === 'call' && !isWithheld;
  const outcome = await Alerter.dispatch(
    address,
    alert.channel,
    text,
    playsClip ? clip : undefined,
    id,
  );
  return { ...outcome, isWithheld };
}

/** Hands one send's alerts to the gateway. Those that are held up stay for `followUpAlerts`. */
export async function dial(company, alerts, clip) {
  const waiting = alerts.filter(isUndialled);
  if (waiting.length === 0) return;
  const ids = [waiting[0].senderId, ...waiting.map(({ recipientId }) => recipientId)];
  const [{ name: companyName }, [sender, ...members]] = await Promise.all([
    fetchRow(company),
    fetchRowsById(company.collection('members'), ids),
  ]);
  const [reach, settings] = await Promise.all([
    fetchReach(members, 'phone'),
    fetchBelowMembers(company, ids.slice(1), 'settings/notifications'),
  ]);
  const recipients = members.map(({ active, userId, language }, index) => ({
    active,
    userId,
    locale: settings[index]?.locale ?? language,
    ...reach[index],
  }));
  const content = { senderName: senderNameOf(waiting[0], sender), companyName, clip };

  const round = AbortSignal.timeout(LONGEST_ROUND);
  await pLimit(DIALS_AT_ONCE).map(waiting, async (alert, index) => {
    if (round.aborted) return;
    const id = attemptIdOf(company, alert);
    const outcome = await dispatch(company, alert, recipients[index], content, id);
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
      dialledAt ? REASONS.noReport : REASONS.unreachable,
    );
    return;
  }
  await dial(company, queued, await fetchClip(company, queued[0]));
  await inBatch((batch) => planFollowUp(batch, job));
}

/** One at a time, since each may give its place in the month's usage back. */
export async function failAll(company, alerts, reasonOf) {
  for (const alert of alerts) {
    await recordOutcome(attemptIdOf(company, alert), { status: 'failed', reason: reasonOf(alert) });
  }
}
