import { t } from '@muster/domain/words';
import { unreadBetweenQuery } from '../../redux/announcements/queries';
import { needFor } from '../../utils/needs';
import { useMe } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useAnnouncements } from './useAnnouncements';
import { useOwed } from './useOwed';

const ROW = {
  app: 'announcements',
  describe: ({ title }) => title,
  one: ['Announcement', 'announcementId'],
  many: ['Announcements'],
};

export function useAnnouncementNeeds() {
  const { joinedAt } = useMe();
  const { keys, latest, standing } = useAnnouncements();
  const { owedFor, status } = useOwed(latest.rows);
  const since = latest.rows.at(-1)?.publishedAt;
  const older = useLive(
    unreadBetweenQuery,
    latest.hasMore && since > joinedAt ? { keys, after: joinedAt ?? 0, before: since } : null,
  );

  const toConfirm = needFor(
    { rows: standing.rows.filter((row) => owedFor(row) === 'confirm'), unlisted: 0 },
    {
      ...ROW,
      titleOf: (count) =>
        t('{count, plural, one {# notice} other {# notices}} to confirm', { count }),
    },
  );
  const unread = needFor(
    {
      rows: latest.rows.filter((row) => row.publishedAt > joinedAt && owedFor(row) === 'read'),
      unlisted: older.row?.count ?? 0,
    },
    {
      ...ROW,
      titleOf: (count) =>
        t('{count, plural, one {# unread announcement} other {# unread announcements}}', { count }),
    },
  );
  return { needs: [toConfirm, unread], status: latest.status === 'live' ? status : latest.status };
}
