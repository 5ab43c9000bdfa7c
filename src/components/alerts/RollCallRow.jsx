import { mdiAlarmLightOutline } from '@mdi/js';
import { rollCallPlacesOf } from '@muster/domain/alerts/rollCall';
import { t } from '@muster/domain/words';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import RouteRow from '../common/RouteRow';

export default function RollCallRow() {
  if (rollCallPlacesOf(useMe(), useCompany()).length === 0) return null;
  return (
    <RouteRow
      route="RollCalls"
      icon={mdiAlarmLightOutline}
      tone="red"
      title={t('Roll-call')}
      subtitle={t('In an emergency, see who is safe')}
      subtitleLines={2}
    />
  );
}
