import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { keepWatching, watchDocument, watchQuery } from '../backend/watch';
import { newClientId, outboxItem } from '../outbox/items';

const orderBy = [['createdAt', 'desc']];

export const alertsPath = ({ companyId }) => companyPath(companyId, 'alerts');

export const sendUrgent = (input) => call('alerts.sendUrgent', input);

export function watchSends({ companyId, memberId }, listener) {
  const where = [['senderId', '==', memberId]];
  return watchQuery({ path: companyPath(companyId, 'urgentSends'), where, orderBy }, listener);
}

export const watchSend = ({ companyId, sendId }, listener) =>
  watchDocument(companyPath(companyId, 'urgentSends', sendId), listener);

export function watchAlertsOfSend(params, listener) {
  const where = [
    ['senderId', '==', params.memberId],
    ['sendId', '==', params.sendId],
  ];
  return watchQuery({ path: alertsPath(params), where }, listener);
}

export function watchReceivedAlerts({ onlyUnconfirmed, ...params }, listener) {
  const where = [['recipientId', '==', params.memberId]];
  if (onlyUnconfirmed) where.push(['awaitsConfirmation', '==', true]);
  return watchQuery({ path: alertsPath(params), where, orderBy }, listener);
}

export function alertConfirmation({ alertId, ...scope }) {
  const id = newClientId();
  return outboxItem({
    id,
    path: `${alertsPath(scope)}/${alertId}`,
    fields: { awaitsConfirmation: false },
    serverTimes: ['confirmedAt'],
    call: { name: 'alerts.confirmAlert', input: { alertId, writeId: id } },
    merge: true,
    quiet: true,
  });
}

export const watchAlertUsage = ({ companyId }, listener) =>
  watchQuery(
    { path: companyPath(companyId, 'alertUsage'), orderBy: [['month', 'desc']] },
    listener,
  );

/** One row, `{ month, monthly }`. The default allowance is a server setting, so it is asked for. */
export const watchAllowance = (params, listener) =>
  keepWatching((client, { onRows, onError }) => {
    call('alerts.fetchAllowance').then((row) => onRows([row]), onError);
  }, listener);
