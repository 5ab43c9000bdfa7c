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
import HourRulesScreen from './HourRulesScreen';
import MonthScreen from './MonthScreen';
import MonthTotalsScreen from './MonthTotalsScreen';
import RouteScreen from './RouteScreen';
import RoutesScreen from './RoutesScreen';
import TeamTodayScreen from './TeamTodayScreen';
import WorkplaceScreen from './WorkplaceScreen';
import WorkplacesScreen from './WorkplacesScreen';

export default {
  order: 50,
  screens: {
    CheckIn: CheckInScreen,
    HourRules: HourRulesScreen,
    Month: MonthScreen,
    MonthTotals: MonthTotalsScreen,
    Route: RouteScreen,
    Routes: RoutesScreen,
    TeamToday: TeamTodayScreen,
    Workplace: WorkplaceScreen,
    Workplaces: WorkplacesScreen,
  },
  tiles: [
    {
      id: 'checkIn',
      name: t('Check-in'),
      ...APP_LOOKS.checkIn,
      route: ['CheckIn'],
      innerRoutes: ['Month', 'Routes', 'TeamToday'],
      group: 'time',
      order: 30,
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
  noticeKinds: { timesheet: APP_LOOKS.timesheet },
  availability: { useAvailability, describeAvailability, withAvailability },
  Background: TrackSync,
};
