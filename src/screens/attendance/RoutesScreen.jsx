import { formatDistance } from '@muster/domain/attendance/geo';
import { LIMITS } from '@muster/domain/limits';
import { t } from '@muster/domain/words';
import BlankSlate from '../../components/common/BlankSlate';
import ListRow from '../../components/common/ListRow';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import { APP_LOOKS } from '../../components/attendance/appLooks';
import { useDates } from '../../hooks/useDates';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { routesQuery } from '../../redux/attendance/queries';
import { formatClock } from '../../utils/dates';

export default function RoutesScreen() {
  const { formatMoment } = useDates();
  const router = useRouter();
  const renderRoute = ({ id, startedAt, endedAt, distanceM }) => (
    <ListRow
      {...APP_LOOKS.routes}
      title={formatDistance(distanceM)}
      subtitle={t('{start} to {end}', {
        start: formatMoment(startedAt),
        end: formatClock(endedAt),
      })}
      onPress={() => router.open('Route', { sessionId: id })}
    />
  );

  return (
    <Screen
      title={t('Past routes')}
      subtitle={t('Only you see them. Kept for {most} days', { most: LIMITS.trackDays })}
    >
      <LiveList
        inCard
        live={useLive(routesQuery)}
        renderRow={renderRoute}
        empty={
          <BlankSlate
            {...APP_LOOKS.routes}
            title={t('No routes yet')}
            message={t('Turn on Track in Check-in to record one.')}
          />
        }
      />
    </Screen>
  );
}
