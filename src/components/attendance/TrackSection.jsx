import { mdiHistory, mdiShareVariantOutline } from '@mdi/js';
import { formatDistance } from '@muster/domain/attendance/geo';
import { t } from '@muster/domain/words';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { startTracking, stopTracking } from '../../services/attendance/tracker';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import RouteRow from '../common/RouteRow';
import Section from '../common/Section';
import SwitchRow from '../common/SwitchRow';
import { APP_LOOKS } from './appLooks';

export default function TrackSection({ recording, permission }) {
  const router = useRouter();
  const [toggle] = useAction(async (isOn) =>
    isOn ? (await permission.ask()) && startTracking() : stopTracking(),
  );
  const state = recording
    ? t('Recording, {distance}. Only you see it.', {
        distance: formatDistance(recording.distanceM),
      })
    : t('Records your field route. Only you see it.');

  return (
    <Section title={t('Route')}>
      <Card>
        <SwitchRow
          {...APP_LOOKS.routes}
          title={t('Track')}
          subtitle={state}
          value={recording !== null}
          disabled={permission.isDenied && !recording}
          onChange={toggle}
        />
        {recording !== null && (
          <ListRow
            icon={mdiShareVariantOutline}
            tone="blue"
            title={t('Share')}
            subtitle={t('Post the route in a chat')}
            onPress={() => router.open('Route', { sessionId: recording.sessionId })}
          />
        )}
        <RouteRow route="Routes" icon={mdiHistory} tone="slate" title={t('Past routes')} />
      </Card>
    </Section>
  );
}
