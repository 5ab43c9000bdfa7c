import { mdiAlarmLightOutline } from '@mdi/js';
import { rollCallPlacesOf } from '@muster/domain/alerts/rollCall';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import RouteRow from '../common/RouteRow';

export default function RollCallRow() {
  if (rollCallPlacesOf(useMe(), useCompany()).length === 0) return null;
  return (
    <RouteRow
      route="RollCalls"
      icon={mdiAlarmLightOutline}
      tone="red"
      title="Roll-call"
      subtitle="In an emergency, see who is safe"
      subtitleLines={2}
    />
  );
}
