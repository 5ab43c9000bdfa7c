import { mdiCloudAlertOutline } from '@mdi/js';
import { plural } from '@muster/domain/text';
import { shallowEqual, useSelector } from 'react-redux';
import { selectHeldUp } from '../../redux/outbox';

function selectCounts(state) {
  const items = selectHeldUp(state);
  return [items.length, items.filter(({ status }) => status === 'failed').length];
}

export function useUnsentNeed() {
  const [count, failed] = useSelector(selectCounts, shallowEqual);
  return (
    count > 0 && {
      icon: mdiCloudAlertOutline,
      tone: 'red',
      count,
      title: `${plural(count, 'item')} not sent`,
      subtitle: failed > 0 ? `${failed} failed` : 'Waiting for a connection',
      route: ['Unsent'],
    }
  );
}
