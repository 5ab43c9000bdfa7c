import { outlineDepartments } from '@muster/domain/directory/departments';
import { indexById } from '@muster/domain/lists';
import { t } from '@muster/domain/words';
import { useMemo } from 'react';
import { departmentsQuery } from '../../redux/directory/queries';
import { useLive } from '../useLive';
import { useActiveMembers } from './usePeople';

/** A `useLive` result whose rows are the departments' outline, with `byId` beside them. */
export function useDepartments() {
  const live = useLive(departmentsQuery);
  const members = useActiveMembers();

  return useMemo(() => {
    const current = live.rows.filter(({ deleted }) => !deleted);
    const rows = outlineDepartments(current, members);
    return { ...live, rows, byId: indexById(rows) };
  }, [live, members]);
}

export const departmentOptions = (departments, noneLabel = t('No department')) => [
  { value: null, label: noneLabel },
  ...departments.map(({ id, path }) => ({ value: id, label: path })),
];
