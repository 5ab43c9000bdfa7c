import { qualifies } from '@muster/domain/duties';
import { hasPayPeriods } from '@muster/domain/payroll/periods';
import { t } from '@muster/domain/words';
import { APP_LOOKS } from '../../components/attendance/appLooks';
import PayPeriodsScreen from './PayPeriodsScreen';
import TimesheetScreen from './TimesheetScreen';

export default {
  screens: { PayPeriods: PayPeriodsScreen, Timesheet: TimesheetScreen },
  tiles: [
    {
      id: 'timesheet',
      name: t('Timesheet'),
      ...APP_LOOKS.timesheet,
      route: ['Timesheet'],
      innerRoutes: ['MonthTotals', 'PayPeriods'],
      group: 'time',
      order: 35,
      reachedBy: 'checkIn',
      isFor: (me, company) =>
        qualifies(me, ['people', 'finance']) ||
        (hasPayPeriods(company) && qualifies(me, 'manager')),
    },
  ],
};
