import {
  alertIdOf,
  linkOfSend,
  newAlert,
  newTry,
  noticeKeyOf,
} from '@muster/domain/alerts/records';
import { isRollCall } from '@muster/domain/alerts/rollCall';
import { REASONS } from '@muster/domain/dialStatus';
import { notify } from '../notifications/notify.js';
import { stored } from '../platform/database.js';
import { admit } from './admit.js';
import { isUndialled, planFollowUp } from './dial.js';
import { planEscalation } from './escalate.js';

/**
 * Stores an alert and a notice for each recipient, and resolves to the alerts, which `dial` takes.
 * Call it after the transaction's other reads.
 */
export async function raise(transaction, company, { send, recipients, notice }) {
  const { id: sendId, channel, createdAt: now } = send;
  const companyId = company.id;
  const verdicts = await admit(transaction, company, { recipients, channel, now });

  const alerts = recipients.map(({ id: recipientId, isUnpunched }, index) => {
    const id = alertIdOf(sendId, recipientId);
    const { reason, nextObstacle } = verdicts[index];
    const alert = newAlert(send, {
      recipientId,
      ...(isUnpunched && { isUnpunched }),
      nextObstacle,
      noticeKey: notice.key,
      awaitsConfirmation: isRollCall(send) || reason !== REASONS.hourlyLimit,
      ...newTry(channel, now, reason),
    });
    transaction.create(company.collection('alerts').doc(id), stored(alert));
    return { id, ...alert };
  });

  const memberIds = alerts
    .filter((alert) => alert.awaitsConfirmation)
    .map((alert) => alert.recipientId);
  const asking = {
    topic: noticeKeyOf(sendId),
    asksToAct: true,
    body: send.text,
    link: linkOfSend(sendId),
  };
  if (memberIds.length > 0) notify(transaction, { companyId, memberIds, ...asking, ...notice });
  if (alerts.some(isUndialled)) planFollowUp(transaction, { companyId, sendId, now });
  if (send.keepTrying) planEscalation(transaction, company, alerts[0]);
  return alerts;
}
