import { mdiPlus } from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
import { excerpt } from '@muster/domain/text';
import EmptyState from '../../components/common/EmptyState';
import ListRow from '../../components/common/ListRow';
import LiveList from '../../components/common/LiveList';
import RecordPill from '../../components/common/RecordPill';
import Screen from '../../components/common/Screen';
import { APP_LOOKS } from '../../components/work/appLooks';
import { useIsUnread } from '../../hooks/announcements/useIsUnread';
import { useMe } from '../../hooks/directory/usePeople';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { announcementsQuery } from '../../redux/announcements/queries';
import { formatDay } from '../../utils/dates';

const UNREAD = { label: 'Unread', tone: 'amber' };

export default function AnnouncementsScreen() {
  const router = useRouter();
  const isAdmin = hasRole(useMe(), 'admin');
  const live = useLive(announcementsQuery);
  const isUnread = useIsUnread(live.rows);
  const compose = isAdmin && {
    icon: mdiPlus,
    label: 'New announcement',
    onPress: () => router.open('NewAnnouncement'),
  };

  const renderRow = (announcement) => (
    <ListRow
      {...APP_LOOKS.announcements}
      title={announcement.title}
      subtitle={`${formatDay(announcement.publishedAt)}. ${excerpt(announcement.body, 120)}`}
      trailing={
        <RecordPill record={announcement} status={isUnread(announcement) ? UNREAD : null} />
      }
      onPress={() => router.open('Announcement', { announcementId: announcement.id })}
    />
  );
  return (
    <Screen title="Announcements" mainAction={compose}>
      <LiveList
        inCard
        live={live}
        renderRow={renderRow}
        empty={
          <EmptyState
            {...APP_LOOKS.announcements}
            title="No announcements yet"
            message="News for the whole company shows here."
            action={compose && { ...compose, label: 'Write the first' }}
          />
        }
      />
    </Screen>
  );
}
