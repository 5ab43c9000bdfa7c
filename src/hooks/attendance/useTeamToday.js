import { currentAccount } from '@muster/domain/attendance/today';
import { useMemo } from 'react';
import { useCurrentFacts } from './useFacts';

/**
 * A `useLive` result with the current account of each of `members`, under their `id`. `isEveryone`
 * lets an admin ask in one query.
 */
export function useTeamToday(members, isEveryone = false) {
  const current = useCurrentFacts(isEveryone ? null : members.map(({ id }) => id));

  return useMemo(() => {
    const { factsOf, punches, awaited } = current;
    if (awaited) return { ...awaited, rows: [] };
    const rows = members.map((member) => ({ id: member.id, ...currentAccount(factsOf(member)) }));
    return { ...punches, rows };
  }, [current, members]);
}
