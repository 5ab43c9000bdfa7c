import pLimit from 'p-limit';
import { receipt } from '../../services/chat/receipts';
import { send } from '../outbox';

const MOST_REMEMBERED = 100;

// Each receipt reads and then extends its chat's list, so they take turns.
const inTurn = pLimit(1);

/** Queues a receipt, unless this device remembers sending it. Reopening a chat then costs nothing. */
export const sendReceipt =
  (input) =>
  (dispatch, getState, { cache }) => {
    async function sendOnce() {
      const key = `receipted/${input.conversationId}`;
      const sentIds = (await cache.read(key))?.rows ?? [];
      if (sentIds.includes(input.messageId)) return;

      await dispatch(send(receipt, input));
      cache.write(key, { rows: [...sentIds, input.messageId].slice(-MOST_REMEMBERED) });
    }
    return inTurn(sendOnce);
  };
