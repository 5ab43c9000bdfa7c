import { mdiPlus } from '@mdi/js';
import { mayAnnounce } from '@muster/domain/announcements/announcement';
import { indexById } from '@muster/domain/lists';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import AnnouncementRow from '../../components/announcements/AnnouncementRow';
import { APP_LOOK } from '../../components/announcements/appLooks';
import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Segmented from '../../components/common/Segmented';
import Stack from '../../components/common/Stack';
import SwitchRow from '../../components/common/SwitchRow';
import { useAnnouncements } from '../../hooks/announcements/useAnnouncements';
import { useOwed } from '../../hooks/announcements/useOwed';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { announcementsQuery } from '../../redux/announcements/queries';
import { allowManagers } from '../../services/announcements/announcements';

const SCOPES = [
  { value: false, label: t('For me') },
  { value: true, label: t('Whole company') },
];

function ManagersSwitch() {
  const [allow, isBusy] = useAction(allowManagers);
  return (
    <Card>
      <SwitchRow
        title={t('Managers can announce')}
        subtitle={t('Only to the people under them')}
        value={Boolean(useCompany().managersAnnounce)}
        disabled={isBusy}
        onChange={allow}
      />
    </Card>
  );
}

export default function AnnouncementsScreen() {
  const router = useRouter();
  const me = useMe();
  const company = useCompany();
  const [showsAll, setShowsAll] = useState(false);
  const { latest, standing } = useAnnouncements();
  const all = useLive(announcementsQuery, showsAll ? {} : null);
  const live = showsAll ? all : latest;
  const { owedFor } = useOwed(live.rows);
  const onTop = standing.rows.filter(
    (row) => !showsAll && (row.isPinned || owedFor(row) === 'confirm'),
  );
  const compose = mayAnnounce(me, company) && {
    icon: mdiPlus,
    label: t('New announcement'),
    onPress: () => router.open('NewAnnouncement'),
  };

  const header = hasRole(me, 'admin') && (
    <Stack>
      <Segmented options={SCOPES} value={showsAll} onChange={setShowsAll} />
      {showsAll && <ManagersSwitch />}
    </Stack>
  );
  return (
    <Screen title={t('Announcements')} mainAction={compose}>
      <LiveList
        inCard
        live={live}
        rows={[...indexById([...onTop, ...live.rows]).values()]}
        header={header || undefined}
        renderRow={(announcement) => (
          <AnnouncementRow announcement={announcement} owed={owedFor(announcement)} />
        )}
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
