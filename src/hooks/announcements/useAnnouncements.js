import { announcementsQuery, marksQuery, standingQuery } from '../../redux/announcements/queries';
import { placementQuery } from '../../redux/directory/queries';
import { useLive } from '../useLive';

/** The user's `latest`, those that are `standing` on top of them, and their `marks` for these. */
export function useAnnouncements() {
  const placement = useLive(placementQuery);
  const keys = placement.row?.keys;
  const latest = useLive(announcementsQuery, keys ? { keys } : null);
  const standing = useLive(standingQuery, keys ? { keys, isStanding: true } : null);
  const ids = standing.rows.map(({ id }) => id);
  const marks = useLive(marksQuery, ids.length > 0 ? { ids } : null);
  return { keys, latest: keys ? latest : placement, standing, marks };
}
