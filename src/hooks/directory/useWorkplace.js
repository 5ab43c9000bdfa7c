import { MAIN_WORKPLACE, workplaceNamed, workplacesOf } from '@muster/domain/directory/workplaces';
import { useMemo } from 'react';
import { useCompany, useMe } from './usePeople';

/** Where a member works. By default, the user. */
export function useWorkplace(member) {
  const company = useCompany();
  const me = useMe();
  const { workplaceId } = member ?? me;
  return useMemo(() => workplaceNamed(workplaceId, company), [workplaceId, company]);
}

/** A member's record names the main one by null, and a duty by its id. */
export const useWorkplaceOptions = (mainValue = MAIN_WORKPLACE) =>
  workplacesOf(useCompany()).map(({ id, officeName }) => ({
    value: id === MAIN_WORKPLACE ? mainValue : id,
    label: officeName,
  }));
