import { withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { moveRequestSchema } from '@muster/domain/requests/schemas';
import { obstacleTo, REQUEST_STATUSES } from '@muster/domain/requests/statuses';
import { publishAbsence } from '../attendance/away.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, serverTime, stored } from '../platform/database.js';
import { tellOfRequest } from './notices.js';

/** Approves, rejects, withdraws or cancels. Of two at the same moment one wins, and the other is told. */
export const move = action({ schema: moveRequestSchema }, ({ input, caller, company }) =>
  inTransaction(async (transaction) => {
    const { requestId, status, comment } = input;
    const { by, past } = REQUEST_STATUSES[status];
    const ref = company.collection('requests').doc(requestId);
    const request = await fetchRow(ref, transaction);
    if (!request) throw new Refusal('This request does not exist.', { code: 'not-found' });
    if (request.status === status && request[by] === caller.id) return;

    const obstacle = obstacleTo(status, request, caller.id, Date.now());
    if (obstacle) throw new Refusal(obstacle);

    const history = withStep(request, { event: status, memberId: caller.id, comment });
    transaction.update(ref, stored({ status, history, decidedAt: serverTime() }));
    publishAbsence(transaction, company, { ...request, status });

    const [otherId, whose] =
      by === 'memberId' ? [request.approverId, 'a'] : [request.memberId, 'your'];
    if (otherId === caller.id) return;
    tellOfRequest(
      transaction,
      company,
      { ...request, history },
      otherId,
      `${caller.name} ${past} ${whose} request`,
    );
  }),
);
