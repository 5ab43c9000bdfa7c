import { t } from '@muster/domain/words';
import {
  announcementsQuery,
  readMarksQuery,
  unreadBetweenQuery,
} from '../../redux/announcements/queries';
import { needFor } from '../../utils/needs';
import { useMe } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useIsUnread } from './useIsUnread';

function useUnreadNews() {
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

export function useAnnouncementNeeds() {
  const news = useUnreadNews();
  const need = needFor(news, {
    app: 'announcements',
    titleOf: (count) =>
      t('{count, plural, one {# unread announcement} other {# unread announcements}}', { count }),
    describe: ({ title }) => title,
    one: ['Announcement', 'announcementId'],
    many: ['Announcements'],
  });
  return { needs: [need], status: news.status };
}
