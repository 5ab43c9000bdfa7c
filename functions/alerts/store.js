import { NO_NEXT_STEP } from '@muster/domain/alerts/escalation';
import { serverTime, stored } from '../platform/database.js';

/** The fields of an alert that shows no banner and tries nothing more. */
export const AT_REST = { awaitsConfirmation: false, ...NO_NEXT_STEP };

export const alertsOfSend = (company, sendId) =>
  company.collection('alerts').where('sendId', '==', sendId);

/** Returns the alert as it will be. */
export function updateAlert(writer, company, alert, change) {
  const ref = company.collection('alerts').doc(alert.id);
  writer.update(ref, stored({ ...change, updatedAt: serverTime() }));
  return { ...alert, ...change };
}
