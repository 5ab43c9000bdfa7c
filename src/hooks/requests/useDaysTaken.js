import { isFilledIn } from '@muster/domain/fields';
import { daysTakenBy } from '@muster/domain/requests/ledger';
import { spanSchema } from '@muster/domain/requests/schemas';
import { useMemo } from 'react';
import { useSchedule } from '../attendance/useSchedule';

/** A member's working days in a span, as `{ date, days }`, or null until the span is whole and they are known. */
export function useDaysTaken(member, { startDate, startHalf, endDate, endHalf }) {
  const span = useMemo(() => {
    const typed = { startDate, startHalf, endDate, endHalf };
    return isFilledIn(spanSchema, typed) && typed;
  }, [startDate, startHalf, endDate, endHalf]);
  const { schedule, awaited } = useSchedule(member, span);
  return useMemo(
    () => (member && span && !awaited ? daysTakenBy(span, schedule) : null),
    [member, span, schedule, awaited],
  );
}
