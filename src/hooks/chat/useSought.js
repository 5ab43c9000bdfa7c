import { useState } from 'react';
import { useSelector } from 'react-redux';
import { latestMessagesQuery } from '../../redux/chat/queries';
import { selectIsConnected } from '../../redux/connection';
import { useLive } from '../useLive';
import { useMessage } from './useMessage';

/**
 * Looks once for the message that a room should open at, if any. Returns `{ isSeeking, message, sought }`,
 * where `sought` is `{ messageId, anchorAt }`. Offline it is found only among the latest, which need no anchor.
 */
export function useSought(room, messageId) {
  const [outcome, setOutcome] = useState({ isSeeking: Boolean(messageId) });
  const { isSeeking } = outcome;
  const isConnected = useSelector((state) => isSeeking && selectIsConnected(state));
  const latest = useLive(latestMessagesQuery, isSeeking ? room : null);
  const { row, status } = useMessage(room.conversationId, isSeeking && messageId, room.threadId);
  const mayCome =
    [status, latest.status].includes('loading') || (isConnected && status === 'reconnecting');

  if (isSeeking && (row || !mayCome)) {
    const anchorAt = !isConnected && latest.storedRows.includes(row) ? null : row?.sentAt;
    setOutcome({ isSeeking: false, message: row, sought: row && { messageId, anchorAt } });
  }
  return outcome;
}
