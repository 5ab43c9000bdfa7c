import { LIMITS } from '@muster/domain/limits';
import { SECOND } from '@muster/domain/time';
import { chunk } from '@muster/domain/lists';
import { watchByPolling } from '../backend/poll';
import { call, fetchCount } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { outboxItem } from '../outbox/items';
import { messagePath } from './messages';

const RECOUNT_AFTER = 10 * SECOND;

const receiptsPath = (params) => `${messagePath(params)}/receipts`;

export const watchReceipts = (params, listener) =>
  watchQuery({ path: receiptsPath(params) }, listener);

async function fetchReadCount({ departedIds, ...params }) {
  const path = receiptsPath(params);
  const [all, ...departed] = await Promise.all([
    fetchCount({ path }),
    ...chunk(departedIds, LIMITS.idsPerQuery).map((ids) =>
      fetchCount({ path, where: [['memberId', 'in', ids]] }),
    ),
  ]);
  return departed.reduce((rest, count) => rest - count, all);
}

/** One row, `{ count }`. Counting 2,000 receipts costs 2 reads, where listening to them costs 2,000. */
export const watchReadCount = (params, listener) =>
  watchByPolling(async () => [{ count: await fetchReadCount(params) }], RECOUNT_AFTER, listener);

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

export const remindUnread = ({ conversationId, id: messageId }) =>
  call('chat.remindUnread', { conversationId, messageId });
