import { workplaceOf, workplacesOf } from '@muster/domain/directory/workplaces';
import { hasRotaDuty } from '@muster/domain/duties';
import { groupBy } from '@muster/domain/groupBy';
import { openRowOf, plans } from '@muster/domain/rota/rows';
import { useMemo } from 'react';
import { useActiveMembers, useCompany, useMe } from '../directory/usePeople';
import { useSubordinates } from '../directory/useSubordinates';

/**
 * The workplaces whose rota the user sees, each with the `members` of its rows, whether those are its
 * `isWhole` staff, and whether the user `mayEdit` it. Someone who plans nobody reads their own.
 */
export function usePlannedPlaces() {
  const [me, company, everyone, team] = [
    useMe(),
    useCompany(),
    useActiveMembers(),
    useSubordinates(),
  ];
  return useMemo(() => {
    const underIds = new Set(team.map(({ id }) => id));
    const isPlanned = (member) => plans(me, underIds, member, company);
    const mayEdit = everyone.some(isPlanned);
    const seenOf = (members) => (mayEdit ? members.filter(isPlanned) : members);
    const byPlace = groupBy(seenOf(everyone), (member) => workplaceOf(member, company).id);
    return (mayEdit ? workplacesOf(company) : [workplaceOf(me, company)])
      .filter(({ id }) => byPlace.has(id))
      .map((workplace) => ({
        ...workplace,
        members: [...seenOf([openRowOf(workplace.id)]), ...byPlace.get(workplace.id)],
        isWhole: !mayEdit || hasRotaDuty(me, workplace.id),
        mayEdit,
      }));
  }, [me, company, everyone, team]);
}
