import { kindsListedWith } from '@muster/domain/requests/kinds';
import { MINUTE } from '@muster/domain/time';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { newClientId, outboxItem } from '../outbox/items';

export const requestsPath = ({ companyId }) => companyPath(companyId, 'requests');

const watchRequests = (scope, where, order, listener) =>
  watchQuery({ path: requestsPath(scope), where, orderBy: [order], without: 'terms' }, listener);

const NEWEST_FIRST = ['createdAt', 'desc'];

export function watchMyRequests({ kind, ...scope }, listener) {
  const where = [
    ['memberId', '==', scope.memberId],
    ['kind', 'in', kindsListedWith(kind)],
  ];
  return watchRequests(scope, where, NEWEST_FIRST, listener);
}

/** A queue has the longest waiting first. In 'all', an admin has no `duties` to narrow it by. */
export function watchApprovals({ stage, duties, ...scope }, listener) {
  const { memberId } = scope;
  const [where, order] = {
    waiting: [
      [
        ['approverId', '==', memberId],
        ['status', '==', 'pending'],
      ],
      ['createdAt', 'asc'],
    ],
    returned: [
      [
        ['memberId', '==', memberId],
        ['status', '==', 'returned'],
      ],
      ['endAt', 'asc'],
    ],
    decided: [[['deciderIds', 'array-contains', memberId]], ['updatedAt', 'desc']],
    copied: [[['copiedIds', 'array-contains', memberId]], NEWEST_FIRST],
    toPay: [
      [
        ['duty', '==', 'finance'],
        ['payment', '==', 'due'],
      ],
      ['decidedAt', 'asc'],
    ],
    all: [duties ? [['duty', 'in', duties]] : [], NEWEST_FIRST],
  }[stage];
  return watchRequests(scope, where, order, listener);
}

/** `filledIn` goes to the server, and `content` is shown until it has answered. */
export function requestSubmission({ requestId, filledIn, content, companyId, memberId }) {
  const id = newClientId();
  return outboxItem({
    id,
    path: `${requestsPath({ companyId })}/${requestId}`,
    fields: { ...content, memberId },
    serverTimes: ['createdAt'],
    media: { companyId, memberId, urls: content.mediaUrls },
    call: { name: 'requests.submit', input: { ...filledIn, requestId, writeId: id } },
  });
}

const asSeen = ({ id, clientId }) => ({ requestId: id, ...(clientId && { seenId: clientId }) });

export const moveRequest = (request, move) =>
  call('requests.move', { ...asSeen(request), ...move });

export const approveRequests = (requests) =>
  call('requests.approveMany', { requests: requests.map(asSeen) }, { timeLimit: 5 * MINUTE });

export const passRequestOn = ({ id }, input) =>
  call('requests.passOn', { requestId: id, ...input });

export const markPaid = (claims, isPaid) =>
  call('requests.markPaid', { requestIds: claims.map(({ id }) => id), isPaid });

export const fetchBackground = (requestId) => call('requests.background', { requestId });
