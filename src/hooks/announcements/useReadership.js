import { yetToRead } from '@muster/domain/announcements/readers';
import { readersQuery } from '../../redux/announcements/queries';
import { useActiveMembers } from '../directory/usePeople';
import { useLive } from '../useLive';

/** For admins: a `useLive` result whose rows are the members who have not read it, with `readCount`. */
export function useReadership(announcement) {
  const members = useActiveMembers();
  const live = useLive(readersQuery, { announcementId: announcement.id });
  const rows = live.isLoaded ? yetToRead(announcement, live.row, members) : [];
  return { ...live, rows, readCount: yetToRead(announcement, null, members).length - rows.length };
}
