import { availabilityAt } from '@muster/domain/attendance/availability';
import { useMemo } from 'react';
import { awayDaysQuery } from '../../redux/attendance/queries';
import { useCompany } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useNow } from '../useNow';

const unknown = () => null;

/** Returns a function that gives any member's availability, now or `at` a time, or null while unknown. */
export function useAvailability(at) {
  const company = useCompany();
  const now = useNow();
  const time = at ?? now;
  const { dates, readFrom } = useMemo(() => availabilityAt(time, company), [time, company]);
  const { rows: days, isLoaded } = useLive(awayDaysQuery, { dates });
  return useMemo(() => (isLoaded ? readFrom(days) : unknown), [readFrom, days, isLoaded]);
}
