import { availabilityAt } from '@muster/domain/attendance/availability';
import { currentDates } from '@muster/domain/attendance/today';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { useMemo } from 'react';
import { awayDaysQuery } from '../../redux/attendance/queries';
import { useCompany } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useNow } from '../useNow';

const unknown = () => null;

export function useAwayDays(at) {
  const company = useCompany();
  const dates = useMemo(() => currentDates(at, workplacesOf(company)), [at, company]);
  return useLive(awayDaysQuery, { dates });
}

/** Returns a function that gives any member's availability, now or `at` a time, or null while unknown. */
export function useAvailability(at) {
  const company = useCompany();
  const now = useNow();
  const time = at ?? now;
  const { rows: days, isLoaded } = useAwayDays(time);
  return useMemo(
    () => (isLoaded ? availabilityAt(time, company, days) : unknown),
    [time, company, days, isLoaded],
  );
}
