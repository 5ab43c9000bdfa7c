import { audienceKey, audienceKeysOf } from '@muster/domain/directory/audience';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { groupBy } from '@muster/domain/groupBy';
import { useMemo } from 'react';
import { useDepartments } from './useDepartments';
import { useCompany } from './usePeople';

/** `{ department, workplace }`: each one as `{ id, name, memberIds }` among `people`, by audience key. */
export function useGroups(people) {
  const company = useCompany();
  const departments = useDepartments();

  return useMemo(() => {
    const places = people.flatMap((person) =>
      audienceKeysOf(person, departments.byId).map((key) => ({ key, memberId: person.id })),
    );
    const byKey = groupBy(places, ({ key }) => key);
    const groupOf = (id, name) => ({
      id,
      name,
      memberIds: byKey.get(id)?.map(({ memberId }) => memberId) ?? [],
    });
    return {
      department: departments.rows.map(({ id, path }) =>
        groupOf(audienceKey('department', id), path),
      ),
      workplace: workplacesOf(company).map(({ id, officeName }) =>
        groupOf(audienceKey('workplace', id), officeName),
      ),
    };
  }, [people, company, departments]);
}
