import { partyNameOf } from '@muster/domain/sales/kinds';
import { t } from '@muster/domain/words';
import { useMemo, useState } from 'react';
import { useActiveMembers, useMember } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { passRecordOn } from '../../services/sales/sales';
import { tellDone } from '../../utils/feedback';
import ConfirmSheet from '../common/ConfirmSheet';
import PeopleList from '../common/PeopleList';
import Sheet from '../common/Sheet';

export default function PassOnSheet({ collection, record, onClose }) {
  const router = useRouter();
  const members = useActiveMembers();
  const others = useMemo(
    () => members.filter(({ id }) => id !== record.ownerId),
    [members, record.ownerId],
  );
  const [toId, setToId] = useState(null);
  const name = useMember(toId)?.name;

  async function pass() {
    await passRecordOn({ collection, id: record.id, toId });
    onClose();
    router.back();
    tellDone(t('Passed to {name}', { name }));
  }

  return (
    <Sheet tall title={t('Pass to a colleague')} onClose={onClose}>
      <PeopleList people={others} onPick={setToId} />
      {toId !== null && (
        <ConfirmSheet
          tone="brand"
          title={t('Pass {record} to {name}?', { record: partyNameOf(record), name })}
          message={t(
            'Its history and any orders go with it. They or their managers can pass it back.',
          )}
          confirmLabel={t('Pass it on')}
          onConfirm={pass}
          onClose={() => setToId(null)}
        />
      )}
    </Sheet>
  );
}
