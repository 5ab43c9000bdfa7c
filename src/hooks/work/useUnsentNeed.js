import { mdiCloudAlertOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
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
      title: t('{count, plural, one {# item} other {# items}} not sent', { count }),
      subtitle: failed > 0 ? t('{count} failed', { count: failed }) : t('Waiting for a connection'),
      route: ['Unsent'],
    }
  );
}
