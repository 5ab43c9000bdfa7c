import { lacksLocation } from '@muster/domain/attendance/workplaces';
import { clockAt } from '@muster/domain/calendar';
import { callsForReport, reportIdOf } from '@muster/domain/reports/periods';
import { useMyDay } from '../attendance/useMyDay';
import { useMe } from '../directory/usePeople';
import { useRecord } from '../useRecord';

/** The clock-in and the daily report that the user still owes, as rows of "Needs you". */
export function useOwedToday() {
  const me = useMe();
  const { account, isLoaded } = useMyDay();
  const { date, workplace, standing, duties } = account;
  const period = { type: 'daily', periodStart: date };
  const report = useRecord(
    'reports',
    isLoaded && me.managerId && callsForReport('daily', account) && reportIdOf(me.id, period),
  );
  const owesClockIn = isLoaded && standing === 'missing' && !lacksLocation(workplace);

  return [
    owesClockIn && {
      app: 'checkIn',
      title: 'You have not clocked in',
      subtitle: `You were due at ${clockAt(duties[0].startAt, workplace.timeZone)}`,
      route: ['CheckIn'],
    },
    report.isLoaded &&
      !report.row && {
        app: 'reports',
        title: 'Today’s report',
        subtitle: 'It starts as a draft from your day',
        route: ['WriteReport', period],
      },
  ].filter(Boolean);
}
