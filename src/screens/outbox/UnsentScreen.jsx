import { mdiCloudCheckOutline } from '@mdi/js';
import { shallowEqual, useSelector } from 'react-redux';
import EmptyState from '../../components/common/EmptyState';
import List from '../../components/common/List';
import Screen from '../../components/common/Screen';
import UnsentItem from '../../components/outbox/UnsentItem';
import { describeUnsent } from '../../components/outbox/unsentKinds';
import UnsentMessage from '../../components/outbox/UnsentMessage';
import { useRouter } from '../../hooks/useRouter';
import { selectUnsent } from '../../redux/outbox';

export default function UnsentScreen() {
  const router = useRouter();
  const items = useSelector(selectUnsent, shallowEqual);

  function renderItem(item) {
    const { form, ...look } = describeUnsent(item);
    if (look.conversationId) return <UnsentMessage item={item} {...look} />;
    return <UnsentItem item={item} {...look} onEdit={form && (() => router.open(...form))} />;
  }

  return (
    <Screen title="Not sent" subtitle={items.length > 0 && 'Only this device has these'}>
      <List
        inCard
        rows={items}
        rowHeight={140}
        renderRow={renderItem}
        empty={
          <EmptyState
            icon={mdiCloudCheckOutline}
            title="Everything has been sent"
            message="What waits for a connection, or was refused, shows here."
          />
        }
      />
    </Screen>
  );
}
