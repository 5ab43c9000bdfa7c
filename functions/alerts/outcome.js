import { triesOf } from '@muster/domain/alerts/records';
import { outranks, REASONS } from '@muster/domain/dialStatus';
import { companyRef, fetchRow, inTransaction, serverTime } from '../platform/database.js';
import { countUsage } from './allowance.js';
import { updateAlert } from './store.js';

const ATTEMPT_ID = /^alert:(?<companyId>[\w-]+):(?<alertId>[\w-]+):(?<channel>\w+)$/;

/** Names one call or SMS to the gateway. A status can so be placed before its request has returned. */
export const attemptIdOf = (company, alert) => `alert:${company.id}:${alert.id}:${alert.channel}`;

// What no carrier ever took is not counted.
const costOf = ({ status, dialledAt }) => (status === 'failed' && !dialledAt ? 0 : 1);

/** Stores what became of an attempt. Any other id, such as a sign-in code's, is of no interest. */
export async function recordOutcome(attemptId, { status, reason, providerRef = null, isWithheld }) {
  const { companyId, alertId, channel } = ATTEMPT_ID.exec(attemptId)?.groups ?? {};
  if (!alertId) return;
  const company = companyRef(companyId);
  const ref = company.collection('alerts').doc(alertId);

  await inTransaction(async (transaction) => {
    const alert = await fetchRow(ref, transaction);
    const attempt = alert && triesOf(alert).find((made) => made.channel === channel);
    if (!attempt) return;

    const isNews = outranks(status, attempt.status);
    const isFirstDial = !attempt.dialledAt && (status !== 'failed' || providerRef !== null);
    const change = {
      ...(isNews && { status, reason: status === 'failed' ? (reason ?? REASONS.unknown) : null }),
      ...(isFirstDial && { dialledAt: serverTime() }),
      ...(providerRef && !attempt.providerRef && { providerRef }),
      ...(isWithheld && { isWithheld }),
    };
    if (Object.keys(change).length === 0) return;
    const changed = { ...attempt, ...change };
    updateAlert(transaction, company, alert, attempt === alert ? change : { firstTry: changed });

    const count = costOf(changed) - costOf(attempt);
    if (count !== 0) countUsage(transaction, company, { channel, at: attempt.triedAt, count });
  });
}
