import {
  mdiAccountGroupOutline,
  mdiCalendarMonthOutline,
  mdiOfficeBuildingMarkerOutline,
  mdiTableClock,
} from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useMe } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useRouter } from '../../hooks/useRouter';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import RouteRow from '../common/RouteRow';
import Section from '../common/Section';
import { APP_LOOKS } from './appLooks';

export const ATTENDANCE_ADMIN_ROWS = [
  {
    route: 'Timesheet',
    icon: mdiTableClock,
    tone: 'green',
    title: t('Timesheet'),
    subtitle: t('Everyone’s month, for payroll'),
  },
  {
    route: 'Workplaces',
    icon: mdiOfficeBuildingMarkerOutline,
    title: t('Workplaces'),
    subtitle: t('Locations, hours and holidays'),
  },
].map((row) => <RouteRow key={row.route} {...row} />);

export default function AttendanceLinks() {
  const router = useRouter();
  const isAdmin = hasRole(useMe(), 'admin');
  const hasTeam = useSubordinates().length > 0;

  return (
    <Section title={t('Records')}>
      <Card>
        <RouteRow
          route="Month"
          icon={mdiCalendarMonthOutline}
          tone="violet"
          title={t('My month')}
        />
        <ListRow
          {...APP_LOOKS.correction}
          title={t('Corrections')}
          onPress={() => router.open('Requests', { kind: 'correction' })}
        />
        {(hasTeam || isAdmin) && (
          <RouteRow
            route="TeamToday"
            icon={mdiAccountGroupOutline}
            tone="blue"
            title={t('Team today')}
          />
        )}
        {isAdmin && ATTENDANCE_ADMIN_ROWS}
      </Card>
    </Section>
  );
}
