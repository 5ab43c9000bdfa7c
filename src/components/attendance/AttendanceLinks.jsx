import {
  mdiAccountGroupOutline,
  mdiCalendarClockOutline,
  mdiCalendarLockOutline,
  mdiCalendarMonthOutline,
  mdiCoffeeOutline,
  mdiOfficeBuildingMarkerOutline,
} from '@mdi/js';
import { qualifies } from '@muster/domain/duties';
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

const TIMESHEET = {
  route: 'Timesheet',
  ...APP_LOOKS.timesheet,
  title: t('Timesheet'),
  subtitle: t('Hours worked, for payroll'),
};

export const ATTENDANCE_ADMIN_ROWS = [
  TIMESHEET,
  {
    route: 'Workplaces',
    icon: mdiOfficeBuildingMarkerOutline,
    title: t('Workplaces'),
    subtitle: t('Locations, hours and holidays'),
  },
  {
    route: 'Rota',
    icon: mdiCalendarClockOutline,
    tone: 'blue',
    title: t('Rota'),
    subtitle: t('Shifts and part-time weeks'),
  },
  {
    route: 'HourRules',
    icon: mdiCoffeeOutline,
    tone: 'amber',
    title: t('Breaks and overtime'),
    subtitle: t('How hours are counted'),
  },
  {
    route: 'PayPeriods',
    icon: mdiCalendarLockOutline,
    tone: 'slate',
    title: t('Pay periods'),
    subtitle: t('Signing off and closing'),
  },
].map((row) => <RouteRow key={row.route} {...row} />);

export default function AttendanceLinks() {
  const router = useRouter();
  const me = useMe();
  const isAdmin = hasRole(me, 'admin');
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
        {!isAdmin && qualifies(me, ['manager', 'people', 'finance']) && <RouteRow {...TIMESHEET} />}
        {isAdmin && ATTENDANCE_ADMIN_ROWS}
      </Card>
    </Section>
  );
}
