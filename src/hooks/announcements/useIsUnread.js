import { readMarksQuery } from '../../redux/announcements/queries';
import { useMe } from '../directory/usePeople';
import { useLive } from '../useLive';

/** Returns a test of whether the user has yet to open one of `announcements`, which are newest first. */
export function useIsUnread(announcements) {
  const me = useMe();
  const since = announcements.at(-1)?.publishedAt;
  const marks = useLive(readMarksQuery, since ? { since } : null);
  return ({ id, authorId }) =>
    marks.isLoaded && authorId !== me.id && !marks.rows.some((mark) => mark.id === id);
}
