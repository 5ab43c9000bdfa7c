import { availabilityAt, momentAt } from '@muster/domain/attendance/availability';
import { MAIN_WORKPLACE, workplacesOf } from '@muster/domain/attendance/workplaces';
import { useCallback, useMemo } from 'react';
import { awayDaysQuery } from '../../redux/attendance/queries';
import { useCompany } from '../directory/usePeople';
import { useLive } from '../useLive';

/** Returns a function that gives any member's availability at a time, or null until that is known. */
export function useAvailability(at) {
  const company = useCompany();
  const moments = useMemo(
    () =>
      new Map(workplacesOf(company).map((workplace) => [workplace.id, momentAt(at, workplace)])),
    [at, company],
  );
  const dates = [...new Set([...moments.values()].map(({ date }) => date))].sort();
  const { rows: days, isLoaded } = useLive(awayDaysQuery, { dates });

  return useCallback(
    (member) => {
      const moment = moments.get(member.workplaceId) ?? moments.get(MAIN_WORKPLACE);
      return isLoaded
        ? availabilityAt(
            moment,
            days.find(({ id }) => id === moment.date),
            member.id,
          )
        : null;
    },
    [moments, days, isLoaded],
  );
}
