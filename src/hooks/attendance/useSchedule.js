import { mayHaveRota, rotaOf } from '@muster/domain/attendance/schedule';
import { startOfWeek } from '@muster/domain/calendar';
import { qualifies } from '@muster/domain/duties';
import { useMemo } from 'react';
import { rotaQuery } from '../../redux/attendance/queries';
import { useCompany, useMe } from '../directory/usePeople';
import { useSubordinates } from '../directory/useSubordinates';
import { useLive } from '../useLive';

function useRotaOf(member, weeks) {
  const company = useCompany();
  const isNeeded = mayHaveRota(company);
  const live = useLive(rotaQuery, isNeeded && weeks ? { whoseId: member.id, ...weeks } : null);
  return useMemo(
    () => ({
      schedule: { member, company, rota: rotaOf(live.rows) },
      weeks: live.rows,
      awaited: isNeeded && !live.isLoaded ? live : null,
    }),
    [member, company, live, isNeeded],
  );
}

/** The user's `schedule` from last week on, and its `weeks`. `awaited` is a `useLive` result until then. */
export const useMySchedule = () => useRotaOf(useMe(), {});

/** The same for a member over a span. It stays awaited with no span, or if it is not the user's to read. */
export function useSchedule(member, span) {
  const me = useMe();
  const isAbove = useSubordinates().includes(member);
  const mayRead = member && (member === me || isAbove || qualifies(me, ['people', 'finance']));
  return useRotaOf(
    member,
    mayRead &&
      span && { firstWeek: startOfWeek(span.startDate), lastWeek: startOfWeek(span.endDate) },
  );
}
