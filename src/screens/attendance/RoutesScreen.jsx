import { formatDistance } from '@muster/domain/attendance/geo';
import { LIMITS } from '@muster/domain/limits';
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
      subtitle={`${formatMoment(startedAt)} to ${formatClock(endedAt)}`}
      onPress={() => router.open('Route', { sessionId: id })}
    />
  );

  return (
    <Screen title="Past routes" subtitle={`Only you see them. Kept for ${LIMITS.trackDays} days`}>
      <LiveList
        inCard
        live={useLive(routesQuery)}
        renderRow={renderRoute}
        empty={
          <BlankSlate
            {...APP_LOOKS.routes}
            title="No routes yet"
            message="Turn on Track in Check-in to record one."
          />
        }
      />
    </Screen>
  );
}
