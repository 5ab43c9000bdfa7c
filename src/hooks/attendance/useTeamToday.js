import { openPunchAt } from '@muster/domain/attendance/punches';
import { shiftAt } from '@muster/domain/attendance/shifts';
import { workplaceOf, workplacesOf } from '@muster/domain/attendance/workplaces';
import { isWorkingDay } from '@muster/domain/calendar';
import { useMemo } from 'react';
import { useCompany } from '../directory/usePeople';
import { useNow } from '../useNow';
import { useAvailability } from './useAvailability';
import { useRecentPunches } from './useRecentPunches';

function standingOf(punches, availability, { isDue }) {
  if (punches.length > 0) return punches[0].late ? 'late' : 'in';
  return isDue && !availability?.endDate ? 'notIn' : 'away';
}

/**
 * A `useLive` result with a row for each of `members`: `{ id, standing, punches, availability }`.
 * `isEveryone` lets an admin ask in one query.
 */
export function useTeamToday(members, isEveryone = false) {
  const now = useNow();
  const company = useCompany();
  const availabilityOf = useAvailability(now);
  const live = useRecentPunches(isEveryone ? null : members.map(({ id }) => id));

  return useMemo(() => {
    const shifts = new Map(
      workplacesOf(company).map((workplace) => {
        const { date, startAt } = shiftAt({ at: now }, workplace);
        return [workplace.id, { date, isDue: isWorkingDay(date, workplace) && now >= startAt }];
      }),
    );
    const recent = new Map(members.map(({ id }) => [id, []]));
    for (const punch of live.storedRows) recent.get(punch.memberId)?.push(punch);

    const rows = members.map((member) => {
      const shift = shifts.get(workplaceOf(member, company).id);
      const date = openPunchAt(now, recent.get(member.id))?.shiftDate ?? shift.date;
      const punches = recent.get(member.id).filter(({ shiftDate }) => shiftDate === date);
      const availability = availabilityOf(member);
      return {
        id: member.id,
        punches,
        availability,
        standing: standingOf(punches, availability, shift),
      };
    });
    return { ...live, rows: live.isLoaded ? rows : [] };
  }, [live, members, company, now, availabilityOf]);
}
