import { mdiTableClock } from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { APP_LOOKS } from '../../components/attendance/appLooks';
import {
  describeAvailability,
  withAvailability,
} from '../../components/attendance/availabilityLook';
import MyTeamToday from '../../components/attendance/MyTeamToday';
import TrackSync from '../../components/attendance/TrackSync';
import { useAvailability } from '../../hooks/attendance/useAvailability';
import { useClockInNeeds } from '../../hooks/attendance/useClockInNeeds';
import CheckInScreen from './CheckInScreen';
import MonthScreen from './MonthScreen';
import RouteScreen from './RouteScreen';
import RoutesScreen from './RoutesScreen';
import TeamTodayScreen from './TeamTodayScreen';
import TimesheetScreen from './TimesheetScreen';
import WorkplaceScreen from './WorkplaceScreen';
import WorkplacesScreen from './WorkplacesScreen';

export default {
  order: 50,
  screens: {
    CheckIn: CheckInScreen,
    Month: MonthScreen,
    Route: RouteScreen,
    Routes: RoutesScreen,
    TeamToday: TeamTodayScreen,
    Timesheet: TimesheetScreen,
    Workplace: WorkplaceScreen,
    Workplaces: WorkplacesScreen,
  },
  tiles: [
    {
      id: 'checkIn',
      name: t('Check-in'),
      ...APP_LOOKS.checkIn,
      route: ['CheckIn'],
      group: 'time',
      order: 30,
    },
    {
      id: 'timesheet',
      name: t('Timesheet'),
      icon: mdiTableClock,
      tone: 'green',
      route: ['Timesheet'],
      group: 'time',
      order: 35,
      isColumnOnly: true,
      isFor: (me) => hasRole(me, 'admin'),
    },
  ],
  useNeeds: useClockInNeeds,
  TodayCard: MyTeamToday,
  unsent: {
    attendance: ({ fields }) => ({
      ...APP_LOOKS.checkIn,
      title: fields.kind === 'in' ? t('Clock-in') : t('Clock-out'),
      texts: [fields.note],
    }),
  },
  availability: { useAvailability, describeAvailability, withAvailability },
  Background: TrackSync,
};
