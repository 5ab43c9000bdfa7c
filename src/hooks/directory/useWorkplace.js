import { workplaceNamed, workplacesOf } from '@muster/domain/directory/workplaces';
import { useMemo } from 'react';
import { useCompany, useMe } from './usePeople';

/** Where a member works. By default, the user. */
export function useWorkplace(member) {
  const company = useCompany();
  const me = useMe();
  const { workplaceId } = member ?? me;
  return useMemo(() => workplaceNamed(workplaceId, company), [workplaceId, company]);
}

export const useWorkplaceOptions = () =>
  workplacesOf(useCompany()).map(({ id, officeName }) => ({ value: id, label: officeName }));
