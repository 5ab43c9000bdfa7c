import { asksToConfirm } from '@muster/domain/announcements/announcement';
import { DAY } from '@muster/domain/time';
import { useMe } from '../directory/usePeople';
import { useNow } from '../useNow';
import { useAnnouncements } from './useAnnouncements';

const FOLLOWED_FOR = 14 * DAY;

/** The recent notices that the user has asked others to confirm. */
export function useFollowedNotices() {
  const [me, now] = [useMe(), useNow()];
  return useAnnouncements().standing.rows.filter(
    (notice) =>
      notice.authorId === me.id &&
      asksToConfirm(notice) &&
      !notice.outbox &&
      notice.publishedAt > now - FOLLOWED_FOR,
  );
}
