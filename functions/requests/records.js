import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { fetchRow, serverTime, stored } from '../platform/database.js';

export const requestsOf = (company) => company.collection('requests');

export const pendingRequestsOf = (company) => requestsOf(company).where('status', '==', 'pending');

export async function fetchRequest(company, id, transaction) {
  const request = await fetchRow(requestsOf(company).doc(id), transaction);
  if (!request) throw new Refusal(t('This request does not exist.'), { code: 'not-found' });
  return request;
}

export const changeRequest = (transaction, company, { id }, changes) =>
  transaction.update(requestsOf(company).doc(id), stored({ ...changes, updatedAt: serverTime() }));

/** Whether this is the last thing that the member did to the request, as when a call is repeated. */
export const hasJustDone = (member, event, { history }) =>
  history.findLast(({ memberId }) => memberId === member.id)?.event === event;
