import { everyoneUnder } from '@muster/domain/directory/chain';
import { useMemo } from 'react';
import { useActiveMembers, useMe } from './usePeople';

/** Everyone whose manager chain includes the user, by name. */
export function useSubordinates() {
  const { id } = useMe();
  const members = useActiveMembers();
  return useMemo(() => {
    const under = new Set(everyoneUnder(id, members));
    return members.filter((member) => under.has(member.id));
  }, [id, members]);
}
