import { mdiViewGridOutline } from '@mdi/js';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';

export default function WorkScreen() {
  return (
    <Screen title="Work">
      <EmptyState
        icon={mdiViewGridOutline}
        tone="indigo"
        title="Nothing needs you"
        message="Work that is waiting for you shows here."
      />
    </Screen>
  );
}
