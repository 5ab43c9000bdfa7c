import { mdiCheck } from '@mdi/js';
import { distanceBetween, formatDistance } from '@muster/domain/attendance/geo';
import { isInRange } from '@muster/domain/attendance/punches';
import { officeOf } from '@muster/domain/directory/workplaces';
import { t } from '@muster/domain/words';
import ListRow from '../common/ListRow';
import StatusPill from '../common/StatusPill';

export default function PositionLine({ fix, workplace }) {
  const office = officeOf(workplace);
  if (!fix) return <ListRow title={t('Your position is not known yet')} />;
  if (!office)
    return (
      <ListRow
        title={t('Found you to within {distance}', { distance: formatDistance(fix.accuracyM) })}
      />
    );

  const pill = isInRange(fix, workplace)
    ? { label: t('In range'), tone: 'green', icon: mdiCheck }
    : { label: t('Too far'), tone: 'red' };
  return (
    <ListRow
      title={t('{distance} from the office', {
        distance: formatDistance(distanceBetween(fix, office)),
      })}
      trailing={<StatusPill {...pill} />}
    />
  );
}
