import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMe } from '../directory/usePeople';
import { useSubordinates } from '../directory/useSubordinates';

/** Whose records to show: `ownerIds`, and the props of the Segmented that switches between them. */
export function useOwners() {
  const me = useMe();
  const team = useSubordinates();
  const [whose, setWhose] = useState('mine');
  const options = [
    { value: 'mine', label: t('Mine'), ownerIds: [me.id] },
    team.length > 0 && {
      value: 'team',
      label: t('My team'),
      ownerIds: [me, ...team].map(({ id }) => id),
    },
    hasRole(me, 'admin') && { value: 'everyone', label: t('Everyone'), ownerIds: null },
  ].filter(Boolean);

  const { value, ownerIds } = options.find((option) => option.value === whose) ?? options[0];
  return { ownerIds, picker: { options, value, onChange: setWhose } };
}
