import { asksToConfirm, hasConfirmed } from '@muster/domain/announcements/announcement';
import { isInAudience } from '@muster/domain/directory/audience';
import { readMarksQuery } from '../../redux/announcements/queries';
import { useMe } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useAnnouncements } from './useAnnouncements';

/**
 * `owedFor(announcement)` is 'confirm', 'read' or null, for a standing one or one of `announcements`,
 * which are newest first. `markOf` gives the user's mark, and `status` is that of the marks.
 */
export function useOwed(announcements) {
  const me = useMe();
  const { keys = [], standing, marks: standingMarks } = useAnnouncements();
  const since = announcements.at(-1)?.publishedAt;
  const recentMarks = useLive(readMarksQuery, since ? { since } : null);
  const marksFor = ({ id }) =>
    standing.rows.some((row) => row.id === id) ? standingMarks : recentMarks;
  const markOf = (announcement) =>
    marksFor(announcement).rows.find(({ id }) => id === announcement.id);

  function owedFor(announcement) {
    const isAsked = announcement.authorId !== me.id && isInAudience(announcement.audience, keys);
    if (!isAsked || !marksFor(announcement).isLoaded) return null;
    const mark = markOf(announcement);
    if (asksToConfirm(announcement) && !hasConfirmed(announcement, mark)) return 'confirm';
    return mark ? null : 'read';
  }
  return { owedFor, markOf, status: since ? recentMarks.status : 'live' };
}
