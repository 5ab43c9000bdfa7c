import { ALERTS_PER_HOUR } from '@muster/domain/alerts/content';
import { totalOf } from '@muster/domain/alerts/usage';
import { HOUR } from '@muster/domain/time';
import { mayDial } from '../delivery/alerter.js';
import { fetchRow, fetchRowsById, stored } from '../platform/database.js';
import { countUsage, fetchMonthlyAllowance, usageRef } from './allowance.js';
import { withPhonesToDial } from './phones.js';

export const OVER_HOURLY_LIMIT = `already had ${ALERTS_PER_HOUR} alerts in the last hour`;

function obstacleFor({ phone }, recentCount, allowanceLeft) {
  if (recentCount >= ALERTS_PER_HOUR) return OVER_HOURLY_LIMIT;
  if (!phone) return 'no phone number';
  if (!mayDial(phone)) return 'this number’s country cannot be dialled';
  return allowanceLeft > 0 ? null : 'this month’s allowance is used up';
}

/**
 * The one gate for calls and SMS. It resolves to the reason why each recipient cannot be dialled,
 * or null, and counts them against the limits. Call it after the transaction's other reads.
 * A first try counts towards the hour for its banner alone, and a second only if it is dialled.
 */
export async function admit(transaction, company, { recipients, channel, now, isSecondTry }) {
  const histories = company.collection('alertHistories');
  const [people, usage, allowance, pasts] = await Promise.all([
    withPhonesToDial(recipients),
    fetchRow(usageRef(company, now), transaction),
    fetchMonthlyAllowance(company, transaction),
    fetchRowsById(
      histories,
      recipients.map(({ id }) => id),
      transaction,
    ),
  ]);

  let count = 0;
  const reasons = people.map((recipient, index) => {
    const recent = (pasts[index]?.sentAt ?? []).filter((time) => time > now - HOUR);
    const reason = obstacleFor(recipient, recent.length, allowance - totalOf(usage) - count);
    if (isSecondTry ? reason === null : reason !== OVER_HOURLY_LIMIT) {
      transaction.set(histories.doc(recipient.id), stored({ sentAt: [...recent, now] }));
    }
    if (reason === null) count += 1;
    return reason;
  });
  if (count > 0) countUsage(transaction, company, { channel, at: now, count });
  return reasons;
}
