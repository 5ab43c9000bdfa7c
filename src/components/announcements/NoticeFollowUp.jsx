import { readershipOf } from '@muster/domain/announcements/readers';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { readersQuery, rollQuery } from '../../redux/announcements/queries';
import ProgressRow from '../common/ProgressRow';
import { countAnswered, describeTotal } from './announcementLook';
import { APP_LOOK } from './appLooks';

// Each confirmation is a read, so a larger audience is counted only on the notice's own screen.
const MOST_COUNTED = 200;

export default function NoticeFollowUp({ announcement }) {
  const router = useRouter();
  const params = { announcementId: announcement.id };
  const { row: roll } = useLive(rollQuery, params);
  const isCounted = roll?.askedIds.length > 0 && roll.askedIds.length <= MOST_COUNTED;
  const readers = useLive(readersQuery, isCounted ? params : null);
  const asked =
    isCounted &&
    readers.isLoaded &&
    readershipOf(announcement, roll, readers.rows).filter(({ isLater }) => !isLater);

  return (
    <ProgressRow
      {...APP_LOOK}
      title={announcement.title}
      {...(asked && {
        words: describeTotal(announcement, asked),
        share: countAnswered(announcement, asked) / asked.length,
      })}
      onPress={() => router.open('Announcement', params)}
    />
  );
}
