import { useMemo } from 'react';
import { unreadNoticesQuery } from '../../redux/notifications/queries';
import { useLive } from '../useLive';

/** The latest, without those that were read on this device and are still in its outbox, and the `count` of all. */
export function useUnreadNotices() {
  const live = useLive(unreadNoticesQuery);
  return useMemo(() => {
    const rows = live.rows.filter(({ readAt }) => !readAt);
    const areOlderRead = live.pendingItems.some((item) => item.call);
    return { ...live, rows, count: rows.length + (areOlderRead ? 0 : live.unlisted) };
  }, [live]);
}
