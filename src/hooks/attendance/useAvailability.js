import { availabilityAt } from '@muster/domain/attendance/availability';
import { mayHaveRota } from '@muster/domain/attendance/schedule';
import { datesNear } from '@muster/domain/attendance/shifts';
import { currentDates } from '@muster/domain/attendance/today';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { useMemo } from 'react';
import { awayDaysQuery, shiftDaysQuery } from '../../redux/attendance/queries';
import { useCompany } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useNow } from '../useNow';

const NO_DAYS = { rows: [], isLoaded: true };

const unknown = () => null;

export function useAwayDays(at) {
  const company = useCompany();
  const dates = useMemo(() => currentDates(at, workplacesOf(company)), [at, company]);
  return useLive(awayDaysQuery, { dates });
}

/** Everyone's published hours from yesterday to tomorrow. With no rota there are none to wait for. */
export function useShiftDays(isWanted = true) {
  const [company, now] = [useCompany(), useNow()];
  const near = workplacesOf(company).flatMap(({ timeZone }) => datesNear(now, timeZone));
  const dates = [...new Set(near)].sort();
  const isNeeded = mayHaveRota(company) && isWanted;
  const live = useLive(shiftDaysQuery, isNeeded ? { dates } : null);
  return isNeeded ? live : NO_DAYS;
}

/**
 * Returns a function that gives any member's availability, or null while unknown. `at` another time than
 * now, only their absence is certain.
 */
export function useAvailability(at) {
  const company = useCompany();
  const now = useNow();
  const time = at ?? now;
  const [{ rows: days, ...away }, { rows: shiftDays, ...shifts }] = [
    useAwayDays(time),
    useShiftDays(),
  ];
  const isLoaded = away.isLoaded && shifts.isLoaded;
  return useMemo(
    () => (isLoaded ? availabilityAt(time, company, days, shiftDays) : unknown),
    [time, company, days, shiftDays, isLoaded],
  );
}
