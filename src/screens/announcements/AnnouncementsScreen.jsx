import { mdiPlus } from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import AnnouncementRow from '../../components/announcements/AnnouncementRow';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import { APP_LOOK } from '../../components/announcements/appLooks';
import { useIsUnread } from '../../hooks/announcements/useIsUnread';
import { useMe } from '../../hooks/directory/usePeople';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { announcementsQuery } from '../../redux/announcements/queries';

export default function AnnouncementsScreen() {
  const router = useRouter();
  const isAdmin = hasRole(useMe(), 'admin');
  const live = useLive(announcementsQuery);
  const isUnread = useIsUnread(live.rows);
  const compose = isAdmin && {
    icon: mdiPlus,
    label: t('New announcement'),
    onPress: () => router.open('NewAnnouncement'),
  };

  const renderRow = (announcement) => (
    <AnnouncementRow announcement={announcement} isUnread={isUnread(announcement)} />
  );
  return (
    <Screen title={t('Announcements')} mainAction={compose}>
      <LiveList
        inCard
        live={live}
        renderRow={renderRow}
        empty={
          <BlankSlate
            {...APP_LOOK}
            title={t('No announcements yet')}
            message={t('News for the whole company shows here.')}
            action={compose && { ...compose, label: t('Write the first') }}
          />
        }
      />
    </Screen>
  );
}
