import { SECOND } from '@muster/domain/time';
import { chunk } from '@muster/domain/lists';
import { fetchCount } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { outboxItem } from '../outbox/items';
import { messagePath } from './messages';

const MOST_IN_FILTER = 30;
const RECOUNT_AFTER = 10 * SECOND;

const receiptsPath = (params) => `${messagePath(params)}/receipts`;

export const watchReceipts = (params, listener) =>
  watchQuery({ path: receiptsPath(params) }, listener);

async function fetchReadCount({ departedIds, ...params }) {
  const path = receiptsPath(params);
  const [all, ...departed] = await Promise.all([
    fetchCount({ path }),
    ...chunk(departedIds, MOST_IN_FILTER).map((ids) =>
      fetchCount({ path, where: [['memberId', 'in', ids]] }),
    ),
  ]);
  return departed.reduce((rest, count) => rest - count, all);
}

/** One row, `{ count }`. Counting 2,000 receipts costs 2 reads, where listening to them costs 2,000. */
export function watchReadCount(params, { onRows, onError }) {
  const recount = () => fetchReadCount(params).then((count) => onRows([{ count }]), onError);
  const timer = setInterval(recount, RECOUNT_AFTER);
  recount();
  return () => clearInterval(timer);
}

export function receipt({ mayExist, ...params }) {
  const { messageId, memberId, conversationId } = params;
  return outboxItem({
    path: `${receiptsPath(params)}/${memberId}`,
    lane: `receipts/${conversationId}`,
    fields: { messageId, memberId },
    serverTimes: ['readAt'],
    onlyIfMissing: mayExist,
    quiet: true,
  });
}
