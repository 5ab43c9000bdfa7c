import { dateAt } from '@muster/domain/calendar';
import { UNFINISHED } from '@muster/domain/tasks/task';
import { useEffect } from 'react';
import {
  announcementsQuery,
  readMarksQuery,
  unreadBetweenQuery,
} from '../../redux/announcements/queries';
import { reportsQuery } from '../../redux/reports/queries';
import { tasksQuery } from '../../redux/tasks/queries';
import { useIsUnread } from '../announcements/useIsUnread';
import { useWorkplace } from '../attendance/useWorkplace';
import { useMe } from '../directory/usePeople';
import { useLive } from '../useLive';

// Each returns a `useLive` result whose `rows` wait for the user, with `unlisted` more beyond them.

export function useDueTasks(now) {
  const { timeZone } = useWorkplace();
  const live = useLive(tasksQuery, { side: 'assigned', isFinished: false });
  const today = dateAt(now, timeZone);
  const due = live.rows.filter(({ dueAt }) => dateAt(dueAt, timeZone) <= today);

  // They come by due time.
  const mayGoOn = live.hasMore && due.length === live.rows.length;
  useEffect(() => {
    if (mayGoOn) live.loadMore();
  }, [mayGoOn, live]);

  return { ...live, rows: due.filter(({ status }) => UNFINISHED.includes(status)) };
}

export function useUnreadReports() {
  const live = useLive(reportsQuery, { side: 'recipientId', isUnread: true });
  return { ...live, rows: live.rows.filter(({ readAt }) => !readAt) };
}

export function useUnreadNews() {
  const { joinedAt } = useMe();
  const live = useLive(announcementsQuery);
  const since = live.rows.at(-1)?.publishedAt;
  const isUnread = useIsUnread(live.rows);
  const marks = useLive(readMarksQuery, since ? { since } : null);
  const older = useLive(
    unreadBetweenQuery,
    live.hasMore && since > joinedAt ? { after: joinedAt ?? 0, before: since } : null,
  );

  return {
    status: live.status === 'live' && since ? marks.status : live.status,
    rows: live.rows.filter((row) => row.publishedAt > joinedAt && isUnread(row)),
    unlisted: older.row?.count ?? 0,
  };
}
