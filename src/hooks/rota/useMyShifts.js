import { absencesOf } from '@muster/domain/attendance/absences';
import { isPlanned, rotaOf, shiftsOn, spanAhead } from '@muster/domain/attendance/schedule';
import { dutiesLeftIn } from '@muster/domain/attendance/today';
import { startOfMonth } from '@muster/domain/calendar';
import { LIMITS } from '@muster/domain/limits';
import { indexById } from '@muster/domain/lists';
import { openRowOf } from '@muster/domain/rota/rows';
import { keyOfSlot, slotOf } from '@muster/domain/rota/slots';
import { obstacleToTrade } from '@muster/domain/rota/trades';
import { useMemo } from 'react';
import { monthApprovalsQuery, rotaQuery } from '../../redux/attendance/queries';
import { swapsQuery } from '../../redux/rota/queries';
import { useMySchedule } from '../attendance/useSchedule';
import { useWorkplace } from '../directory/useWorkplace';
import { useLive } from '../useLive';
import { useNow, useToday } from '../useNow';

/** The user's `row` of the rota, their `shifts` that have yet to end, and the `changedDates` among them. */
export function useMyShifts() {
  const now = useNow();
  const { schedule, weeks, awaited } = useMySchedule();
  const month = startOfMonth(useToday());
  const { rows: requests } = useLive(monthApprovalsQuery, { whoseId: schedule.member.id, month });

  return useMemo(() => {
    const row = { ...schedule, draft: {}, absences: absencesOf(requests), now };
    const { startDate, endDate } = spanAhead(now, row);
    const furthest = spanAhead(now, row, LIMITS.rotaDaysAhead).endDate;
    const published = Object.keys(row.rota).filter((date) => date <= furthest);
    const span = { startDate, endDate: [endDate, ...published].sort().at(-1) };
    return {
      row,
      awaited,
      shifts: dutiesLeftIn(span, { ...row, punches: [], corrections: [] }).filter(isPlanned),
      changedDates: weeks.flatMap((week) => week.changedDates ?? []),
    };
  }, [schedule, weeks, awaited, requests, now]);
}

/** The `shifts` that the user could take, as `{ id, date, slot }`. One that a colleague offers has its `swap`. */
export function useOpenShifts(own) {
  const { id: workplaceId } = useWorkplace();
  const member = openRowOf(workplaceId);
  const weeks = useLive(rotaQuery, { whoseId: member.id });
  const rota = rotaOf(weeks.rows);
  const offers = useLive(swapsQuery, { workplaceId, status: 'offered' });

  const open = Object.keys(rota)
    .flatMap((date) => shiftsOn(date, { ...own, member, rota }))
    .filter(({ endAt }) => endAt > own.now)
    .map((shift) => ({ ...shift, id: `${shift.date} ${keyOfSlot(shift)}`, slot: slotOf(shift) }));
  const offered = offers.rows
    .filter(({ askerId, startAt }) => askerId !== own.member.id && startAt > own.now)
    .map((swap) => ({ ...swap.give, id: swap.id, startAt: swap.startAt, swap }));
  const shifts = [...indexById(open).values(), ...offered]
    .filter((take) => !obstacleToTrade({ take }, own))
    .sort((a, b) => a.startAt - b.startAt);
  return { shifts, isLoaded: weeks.isLoaded && offers.isLoaded };
}
