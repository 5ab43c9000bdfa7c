import { ALERTS_PER_HOUR } from '@muster/domain/alerts/content';
import { MINUTES_PER_STEP } from '@muster/domain/alerts/escalation';
import { REASONS } from '@muster/domain/dialStatus';
import { HOUR, MINUTE } from '@muster/domain/time';
import { mayDial } from '../delivery/alerter.js';
import { fetchReach } from '../directory/reach.js';
import { fetchRowsById, stored } from '../platform/database.js';
import { optionalSetting } from '../platform/settings.js';
import { countUsage, fetchDialsLeft } from './allowance.js';

const inHourBefore = (time, sentAt) => sentAt.filter((sent) => sent > time - HOUR);

function obstacleFor(phone, recent, { left, used }) {
  if (recent.length >= ALERTS_PER_HOUR) return REASONS.hourlyLimit;
  if (!phone) return REASONS.noPhone;
  if (!optionalSetting('GATEWAY_URL')) return REASONS.notSetUp;
  if (!mayDial(phone)) return REASONS.country;
  if (used >= left.company) return REASONS.allowance;
  return used >= left.overall ? REASONS.serverLimit : null;
}

/**
 * The one gate for calls and SMS, which counts them against the limits. For each recipient it gives
 * the `reason` why they cannot be dialled now, and the `nextObstacle` that a second try would meet,
 * or nulls. Call it after the transaction's other reads.
 * A first try counts towards the hour for its banner alone, and a second only if it is dialled.
 */
export async function admit(transaction, company, { recipients, channel, now, isSecondTry }) {
  const histories = company.collection('alertHistories');
  const ids = recipients.map(({ id }) => id);
  const [reach, left, pasts] = await Promise.all([
    fetchReach(recipients, 'phone'),
    fetchDialsLeft(company, now, transaction),
    fetchRowsById(histories, ids, transaction),
  ]);

  let used = 0;
  const tries = reach.map(({ address: phone }, index) => {
    const sentAt = inHourBefore(now, pasts[index]?.sentAt ?? []);
    const reason = obstacleFor(phone, sentAt, { left, used });
    if (isSecondTry ? reason === null : reason !== REASONS.hourlyLimit) {
      sentAt.push(now);
      transaction.set(histories.doc(ids[index]), stored({ sentAt }));
    }
    if (reason === null) used += 1;
    return { phone, sentAt, reason };
  });
  if (used > 0) countUsage(transaction, company, { channel, at: now, count: used });

  const nextTryAt = now + MINUTES_PER_STEP * MINUTE;
  return tries.map(({ phone, sentAt, reason }) => ({
    reason,
    nextObstacle: obstacleFor(phone, inHourBefore(nextTryAt, sentAt), { left, used }),
  }));
}
