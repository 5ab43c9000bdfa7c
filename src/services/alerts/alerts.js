import { keepsBanner } from '@muster/domain/alerts/rollCall';
import { MINUTE } from '@muster/domain/time';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { keepWatching, watchDocument, watchQuery } from '../backend/watch';
import { newClientId, outboxItem } from '../outbox/items';

const orderBy = [['createdAt', 'desc']];

// The server dials before it answers, which a slow gateway draws out past the usual limit.
const WHILE_DIALLING = { timeLimit: MINUTE };

export const alertsPath = ({ companyId }) => companyPath(companyId, 'alerts');

export const sendUrgent = (input) => call('alerts.sendUrgent', input, WHILE_DIALLING);

export function watchSends({ companyId, memberId }, listener) {
  const where = [['senderId', '==', memberId]];
  return watchQuery({ path: companyPath(companyId, 'urgentSends'), where, orderBy }, listener);
}

export const watchSend = ({ companyId, sendId }, listener) =>
  watchDocument(companyPath(companyId, 'urgentSends', sendId), listener);

/** With a `workplaceId`, these are a roll-call's board. */
export function watchAlertsOfSend({ sendId, workplaceId = null, ...scope }, listener) {
  const where = [
    ['sendId', '==', sendId],
    ['workplaceId', '==', workplaceId],
  ];
  if (!workplaceId) where.push(['senderId', '==', scope.memberId]);
  return watchQuery({ path: alertsPath(scope), where }, listener);
}

export const startRollCall = (input) => call('alerts.startRollCall', input, WHILE_DIALLING);

export const endRollCall = (sendId) => call('alerts.endRollCall', { sendId });

export const markSafe = (input) => call('alerts.markSafe', input);

/** Those of one workplace or, for an admin, of all. */
export function watchRollCalls({ companyId, workplaceId }, listener) {
  const where = workplaceId ? [['workplaceId', '==', workplaceId]] : [];
  return watchQuery({ path: companyPath(companyId, 'rollCalls'), where, orderBy }, listener);
}

export const watchRollCall = ({ companyId, sendId }, listener) =>
  watchDocument(companyPath(companyId, 'rollCalls', sendId), listener);

export function watchReceivedAlerts({ onlyUnconfirmed, ...params }, listener) {
  const where = [['recipientId', '==', params.memberId]];
  if (onlyUnconfirmed) where.push(['awaitsConfirmation', '==', true]);
  return watchQuery({ path: alertsPath(params), where, orderBy }, listener);
}

export function alertConfirmation({ alertId, answer = null, ...scope }) {
  const id = newClientId();
  return outboxItem({
    id,
    path: `${alertsPath(scope)}/${alertId}`,
    fields: { answer, awaitsConfirmation: keepsBanner(answer) },
    serverTimes: ['confirmedAt'],
    call: { name: 'alerts.confirmAlert', input: { alertId, answer, writeId: id } },
    merge: true,
    quiet: !answer,
    slot: `answer/${alertId}`,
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

/** A row `{ id, hasPhone, isTrusted }` for each. Only the server knows which numbers are proved. */
export const watchReach = ({ recipientIds }, listener) =>
  keepWatching((client, { onRows, onError }) => {
    call('alerts.checkRecipients', { recipientIds }).then(onRows, onError);
  }, listener);
