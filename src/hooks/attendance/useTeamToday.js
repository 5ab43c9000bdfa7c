import { openPunchAt } from '@muster/domain/attendance/punches';
import { shiftAt } from '@muster/domain/attendance/shifts';
import { workplaceOf, workplacesOf } from '@muster/domain/attendance/workplaces';
import { useMemo } from 'react';
import { useCompany } from '../directory/usePeople';
import { useNow } from '../useNow';
import { useAvailability } from './useAvailability';
import { useRecentPunches } from './useRecentPunches';

function standingOf(punches, availability) {
  if (punches.length > 0) return punches[0].late ? 'late' : 'in';
  return availability?.endDate ? 'away' : 'notIn';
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
    const dates = new Map(
      workplacesOf(company).map((workplace) => [
        workplace.id,
        shiftAt({ at: now }, workplace).date,
      ]),
    );
    const recent = new Map(members.map(({ id }) => [id, []]));
    for (const punch of live.storedRows) recent.get(punch.memberId)?.push(punch);

    const rows = members.map((member) => {
      const date =
        openPunchAt(now, recent.get(member.id))?.shiftDate ??
        dates.get(workplaceOf(member, company).id);
      const punches = recent.get(member.id).filter(({ shiftDate }) => shiftDate === date);
      const availability = availabilityOf(member);
      return { id: member.id, punches, availability, standing: standingOf(punches, availability) };
    });
    return { ...live, rows: live.isLoaded ? rows : [] };
  }, [live, members, company, now, availabilityOf]);
}
