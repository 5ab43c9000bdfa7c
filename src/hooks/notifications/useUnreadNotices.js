import { useMemo } from 'react';
import { unreadNoticesQuery } from '../../redux/notifications/queries';
import { useLive } from '../useLive';

/** The latest 100, without those that were read on this device and are still in its outbox. */
export function useUnreadNotices() {
  const live = useLive(unreadNoticesQuery);
  return useMemo(() => ({ ...live, rows: live.rows.filter(({ readAt }) => !readAt) }), [live]);
}
