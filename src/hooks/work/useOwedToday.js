import { shiftAt } from '@muster/domain/attendance/shifts';
import { lacksLocation } from '@muster/domain/attendance/workplaces';
import { isWorkingDay } from '@muster/domain/calendar';
import { reportIdOf } from '@muster/domain/reports/periods';
import { useAvailability } from '../attendance/useAvailability';
import { useMyShift } from '../attendance/useRecentPunches';
import { useWorkplace } from '../attendance/useWorkplace';
import { useMe } from '../directory/usePeople';
import { useRecord } from '../useRecord';

/** The clock-in and the daily report that the user still owes, as rows of "Needs you". */
export function useOwedToday(now) {
  const me = useMe();
  const workplace = useWorkplace();
  const availability = useAvailability(now)(me);
  const shift = useMyShift(now);
  const { date, startAt } = shiftAt({ at: now }, workplace);
  const period = { type: 'daily', periodStart: date };

  const hasWorked =
    isWorkingDay(date, workplace) &&
    now >= startAt &&
    availability &&
    availability.kind !== 'leave';
  const report = useRecord(
    'reports',
    hasWorked && workplace.expectsReports && me.managerId && reportIdOf(me.id, period),
  );
  const owesClockIn =
    availability?.kind === 'working' &&
    !lacksLocation(workplace) &&
    shift.isLoaded &&
    shift.punches.length === 0;

  return [
    owesClockIn && {
      app: 'checkIn',
      title: 'You have not clocked in',
      subtitle: `Your shift began at ${workplace.workStart}`,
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
