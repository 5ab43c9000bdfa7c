import { noticeKeyOf } from '@muster/domain/alerts/records';
import { REASONS } from '@muster/domain/dialStatus';
import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { msg } from '@muster/domain/words';
import { withdrawNotices } from '../notifications/settle.js';
import { fetchRows, inBatch, serverTime } from '../platform/database.js';
import { failAll, isUndialled } from './dial.js';
import { alertsOfSend, AT_REST, updateAlert } from './store.js';

const RECALLED = { text: msg('Recalled message'), mediaUrl: null };

/** Ends a send's alerts. Those that have not gone yet fail with the `reason`. */
export async function endAlerts(company, sendId, { reason, change }) {
  const alerts = await fetchRows(alertsOfSend(company, sendId));
  const ended = { ...change, ...AT_REST, endedAt: serverTime() };
  const open = alerts.filter(({ endedAt }) => !endedAt);
  for (const part of chunk(open, LIMITS.urgentRecipients)) {
    await inBatch((batch) => part.forEach((alert) => updateAlert(batch, company, alert, ended)));
  }
  await failAll(company, alerts.filter(isUndialled), () => reason);
}

/** Takes a recalled message's words out of its alerts, and ends them. */
export async function withdrawAlerts(company, { id, conversationId }) {
  const sends = company.collection('urgentSends');
  const ofMessage = sends
    .where('conversationId', '==', conversationId)
    .where('messageId', '==', id);

  for (const send of await fetchRows(ofMessage)) {
    await endAlerts(company, send.id, { reason: REASONS.recalled, change: RECALLED });
    await withdrawNotices(company, noticeKeyOf(send.id));
    if (!send.endedAt) await sends.doc(send.id).update({ ...RECALLED, endedAt: serverTime() });
  }
}
