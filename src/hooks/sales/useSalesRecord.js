import { mdiDotsVertical, mdiPencilOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { isStored } from '../../services/outbox/pendingRows';
import { savedSalesRecord } from '../../services/sales/sales';
import { useMe, useMember } from '../directory/usePeople';
import { useSubordinates } from '../directory/useSubordinates';
import { useAction } from '../useAction';
import { useRecord } from '../useRecord';
import { useRouter } from '../useRouter';
import { useSaveRecord } from '../useSaveRecord';

/**
 * What the detail screens share. `formRoute` edits the record, and `change(fields)` does so at once.
 * `menu` holds the props of its RecordMenu.
 */
export function useSalesRecord(collection, id, formRoute) {
  const router = useRouter();
  const me = useMe();
  const team = useSubordinates();
  const live = useRecord(collection, id);
  const record = live.row;
  const save = useSaveRecord(live);
  const owner = useMember(record?.ownerId);
  const [step, setStep] = useState(null);
  const isOpen = record?.stage !== 'converted';
  const mayEdit = owner === me && isOpen;
  const mayPass =
    collection !== 'orders' && isOpen && (mayEdit || hasRole(me, 'admin') || team.includes(owner));
  const [change] = useAction((content) => save(savedSalesRecord, { collection, id, content }));

  return {
    live,
    change,
    mayChange: mayEdit && record.outbox?.status !== 'failed',
    ownerName: owner === me ? '' : nameOf(owner),
    menu: { collection, record, mayEdit, mayPass, step, setStep },
    actions: () => [
      mayEdit && {
        icon: mdiPencilOutline,
        label: t('Edit'),
        onPress: () => router.open(formRoute, { id }),
      },
      (mayEdit || mayPass) && {
        icon: mdiDotsVertical,
        label: t('More'),
        disabled: !isStored(record),
        onPress: () => setStep('menu'),
      },
    ],
  };
}
