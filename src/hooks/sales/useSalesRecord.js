import { mdiPencilOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { savedSalesRecord } from '../../services/sales/sales';
import { useMe, useMember } from '../directory/usePeople';
import { useAction } from '../useAction';
import { useRecord } from '../useRecord';
import { useRouter } from '../useRouter';
import { useSaveRecord } from '../useSaveRecord';

/** What the detail screens share. `formRoute` edits the record, and `change(fields)` does so at once. */
export function useSalesRecord(collection, id, formRoute) {
  const router = useRouter();
  const me = useMe();
  const live = useRecord(collection, id);
  const record = live.row;
  const save = useSaveRecord(live);
  const owner = useMember(record?.ownerId);
  const mayEdit = owner === me && record.stage !== 'converted';
  const [change] = useAction((content) => save(savedSalesRecord, { collection, id, content }));

  return {
    live,
    change,
    mayChange: mayEdit && record.outbox?.status !== 'failed',
    ownerName: owner === me ? '' : nameOf(owner),
    actions: () => [
      mayEdit && {
        icon: mdiPencilOutline,
        label: t('Edit'),
        onPress: () => router.open(formRoute, { id }),
      },
    ],
  };
}
