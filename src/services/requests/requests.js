import { kindsListedWith } from '@muster/domain/requests/kinds';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { newClientId, outboxItem } from '../outbox/items';

export const requestsPath = ({ companyId }) => companyPath(companyId, 'requests');

export function watchMyRequests({ kind, ...scope }, listener) {
  const where = [
    ['memberId', '==', scope.memberId],
    ['kind', 'in', kindsListedWith(kind)],
  ];
  return watchQuery(
    { path: requestsPath(scope), where, orderBy: [['createdAt', 'desc']], without: 'terms' },
    listener,
  );
}

/** The user's queue, with the longest waiting first, or what they have decided, latest first. */
export function watchApprovals({ isDecided, ...scope }, listener) {
  const statuses = isDecided ? ['approved', 'rejected', 'cancelled'] : ['pending'];
  const where = [
    ['approverId', '==', scope.memberId],
    ['status', 'in', statuses],
  ];
  const order = isDecided ? ['decidedAt', 'desc'] : ['createdAt', 'asc'];
  return watchQuery(
    { path: requestsPath(scope), where, orderBy: [order], without: 'terms' },
    listener,
  );
}

/** Everyone's requests of these `kinds`, for an admin or the holder of a duty. */
export function watchAllRequests({ kinds, ...scope }, listener) {
  const where = [['kind', 'in', kinds]];
  return watchQuery(
    { path: requestsPath(scope), where, orderBy: [['createdAt', 'desc']], without: 'terms' },
    listener,
  );
}

export function requestSubmission({ requestId, content: details, ...scope }) {
  const id = newClientId();
  return outboxItem({
    id,
    path: `${requestsPath(scope)}/${requestId}`,
    fields: { ...details, memberId: scope.memberId, status: 'pending' },
    serverTimes: ['createdAt'],
    media: { ...scope, urls: details.imageUrls },
    call: { name: 'requests.submit', input: { ...details, requestId, writeId: id } },
  });
}

export const moveRequest = (input) => call('requests.move', input);
