import { useState } from 'react';
import { useSelector } from 'react-redux';
import { latestMessagesQuery } from '../../redux/chat/queries';
import { selectIsConnected } from '../../redux/connection';
import { useLive } from '../useLive';
import { useMessage } from './useMessage';

/**
 * Looks once for the message that a chat should open at, if any. Returns `{ isSeeking, sought }`, where
 * `sought` is `{ messageId, anchorAt }`. Offline it is found only among the latest, which need no anchor.
 */
export function useSought(conversationId, messageId) {
  const [outcome, setOutcome] = useState({ isSeeking: Boolean(messageId) });
  const { isSeeking } = outcome;
  const isConnected = useSelector((state) => isSeeking && selectIsConnected(state));
  const latest = useLive(latestMessagesQuery, isSeeking ? { conversationId } : null);
  const { row, status } = useMessage(conversationId, isSeeking ? messageId : null);
  const mayCome =
    [status, latest.status].includes('loading') || (isConnected && status === 'reconnecting');

  if (isSeeking && (row || !mayCome)) {
    const anchorAt = !isConnected && latest.storedRows.includes(row) ? null : row?.sentAt;
    setOutcome({ isSeeking: false, sought: row && { messageId, anchorAt } });
  }
  return outcome;
}
