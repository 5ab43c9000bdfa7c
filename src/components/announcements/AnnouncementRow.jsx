import { excerpt } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useDates } from '../../hooks/useDates';
import { useRouter } from '../../hooks/useRouter';
import ListRow from '../common/ListRow';
import RecordPill from '../common/RecordPill';
import { APP_LOOK } from './appLooks';

const UNREAD = { label: t('Unread'), tone: 'amber' };

export default function AnnouncementRow({ announcement, isUnread = false }) {
  const { formatDay } = useDates();
  const router = useRouter();
  return (
    <ListRow
      {...APP_LOOK}
      title={announcement.title}
      subtitle={`${formatDay(announcement.publishedAt)}. ${excerpt(announcement.body, 120)}`}
      trailing={<RecordPill record={announcement} status={isUnread ? UNREAD : null} />}
      onPress={() => router.open('Announcement', { announcementId: announcement.id })}
    />
  );
}
