import { useMemo } from 'react';
import { scheduledQuery } from '../../redux/chat/laterQueries';
import { useLive } from '../useLive';

/** A `useLive` result for what the user has scheduled, in one chat or in all, the next first. */
export function useScheduled(conversationId) {
  const live = useLive(scheduledQuery);
  return useMemo(() => {
    const rows = live.rows
      .filter((row) => row.status !== 'cancelled')
      .filter((row) => !conversationId || row.conversationId === conversationId)
      .sort((a, b) => a.dueAt - b.dueAt);
    return { ...live, rows };
  }, [live, conversationId]);
}
