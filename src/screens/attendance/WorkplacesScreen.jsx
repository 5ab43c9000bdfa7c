import { mdiPlus } from '@mdi/js';
import { lacksLocation, workplaceOf, workplacesOf } from '@muster/domain/directory/workplaces';
import { countPeople } from '@muster/domain/directory/names';
import { say, t } from '@muster/domain/words';
import { formatHours } from '../../components/attendance/dayLook';
import List from '../../components/common/List';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import StatusPill from '../../components/common/StatusPill';
import { APP_LOOKS } from '../../components/attendance/appLooks';
import { useActiveMembers, useCompany } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';

export default function WorkplacesScreen() {
  const router = useRouter();
  const company = useCompany();
  const placeIds = useActiveMembers().map((member) => workplaceOf(member, company).id);

  const renderWorkplace = (workplace) => (
    <ListRow
      {...APP_LOOKS.checkIn}
      title={workplace.officeName}
      subtitle={say([
        formatHours(workplace),
        countPeople(placeIds.filter((id) => id === workplace.id).length),
      ])}
      subtitleLines={2}
      trailing={
        lacksLocation(workplace) ? <StatusPill label={t('No location')} tone="amber" /> : undefined
      }
      onPress={() => router.open('Workplace', { workplaceId: workplace.id })}
    />
  );
  return (
    <Screen
      title={t('Workplaces')}
      mainAction={{
        icon: mdiPlus,
        label: t('New workplace'),
        onPress: () => router.open('Workplace'),
      }}
    >
      <List inCard rows={workplacesOf(company)} renderRow={renderWorkplace} />
    </Screen>
  );
}
