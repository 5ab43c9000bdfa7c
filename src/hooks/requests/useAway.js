import { absencesIn } from '@muster/domain/attendance/availability';
import { t } from '@muster/domain/words';
import { useActiveMembers, useMe } from '../directory/usePeople';
import { useSubordinates } from '../directory/useSubordinates';

export const CIRCLES = {
  team: {
    label: t('My team'),
    includes: (member, me, teamIds) =>
      teamIds.has(member.id) || (me.managerId && member.managerId === me.managerId),
  },
  workplace: {
    label: t('My workplace'),
    includes: (member, me) => member.workplaceId === me.workplaceId,
  },
  everyone: { label: t('Everyone'), includes: () => true },
};

/** Those of a `circle` who are away in some days' documents, as `{ id, member, absences }`. */
export function useAway(days, circle) {
  const me = useMe();
  const teamIds = new Set([me.id, me.managerId, ...useSubordinates().map(({ id }) => id)]);
  const awayIds = new Set(days.flatMap(({ people }) => Object.keys(people)));
  return useActiveMembers()
    .filter((member) => awayIds.has(member.id) && CIRCLES[circle].includes(member, me, teamIds))
    .map((member) => ({ id: member.id, member, absences: absencesIn(days, member.id) }))
    .filter(({ absences }) => absences.length > 0);
}
