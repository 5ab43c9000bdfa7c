import { mdiCheck } from '@mdi/js';
import { distanceBetween, formatDistance } from '@muster/domain/attendance/geo';
import { isInRange } from '@muster/domain/attendance/punches';
import { officeOf } from '@muster/domain/directory/workplaces';
import ListRow from '../common/ListRow';
import StatusPill from '../common/StatusPill';

export default function PositionLine({ fix, workplace }) {
  const office = officeOf(workplace);
  if (!fix) return <ListRow title="Your position is not known yet" />;
  if (!office) return <ListRow title={`Found you to within ${formatDistance(fix.accuracyM)}`} />;

  const pill = isInRange(fix, workplace)
    ? { label: 'In range', tone: 'green', icon: mdiCheck }
    : { label: 'Too far', tone: 'red' };
  return (
    <ListRow
      title={`${formatDistance(distanceBetween(fix, office))} from the office`}
      trailing={<StatusPill {...pill} />}
    />
  );
}
