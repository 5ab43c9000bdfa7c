import { mdiPinOutline } from '@mdi/js';
import { withoutMarks } from '@muster/domain/formatting';
import { excerpt } from '@muster/domain/text';
import { useDates } from '../../hooks/useDates';
import { useRouter } from '../../hooks/useRouter';
import ListRow from '../common/ListRow';
import RecordPill from '../common/RecordPill';
import { announcementStatus } from './announcementLook';
import { APP_LOOK } from './appLooks';

export default function AnnouncementRow({ announcement, owed }) {
  const { formatDay } = useDates();
  const router = useRouter();
  return (
    <ListRow
      {...APP_LOOK}
      {...(announcement.isPinned && { icon: mdiPinOutline })}
      title={announcement.title}
      subtitle={`${formatDay(announcement.publishedAt)}. ${excerpt(withoutMarks(announcement.body), 120)}`}
      trailing={
        <RecordPill record={announcement} status={announcementStatus(announcement, owed)} />
      }
      onPress={() => router.open('Announcement', { announcementId: announcement.id })}
    />
  );
}
