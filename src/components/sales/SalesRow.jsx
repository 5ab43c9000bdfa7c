import { firstNameOf } from '@muster/domain/directory/names';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import ListRow from '../common/ListRow';
import RecordPill from '../common/RecordPill';
import { APP_LOOKS } from './appLooks';
import { SALES_LOOKS } from './salesLook';

export default function SalesRow({ collection, record, ...props }) {
  const router = useRouter();
  const me = useMe();
  const owner = useMember(record.ownerId);
  const { route, describe } = SALES_LOOKS[collection];
  const { title, details, status } = describe(record, useToday());

  return (
    <ListRow
      {...APP_LOOKS[collection]}
      title={title}
      subtitle={[owner !== me && firstNameOf(owner), ...details].filter(Boolean).join(' · ')}
      subtitleLines={2}
      trailing={<RecordPill record={record} status={status} />}
      onPress={() => router.open(route, { id: record.id })}
      {...props}
    />
  );
}
