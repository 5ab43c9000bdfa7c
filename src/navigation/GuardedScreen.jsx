import { qualifies } from '@muster/domain/duties';
import { ErrorBoundary } from 'react-error-boundary';
import CrashNotice from '../components/common/CrashNotice';
import Screen from '../components/common/Screen';
import Unavailable from '../components/common/Unavailable';
import { useMe } from '../hooks/directory/usePeople';
import { routeNamed } from './routes';

const renderCrash = (props) => (
  <Screen title="Muster">
    <CrashNotice {...props} />
  </Screen>
);

/** A route's screen, for those who may see it. */
export default function GuardedScreen({ route }) {
  const { Screen: RouteScreen, role = 'employee', follows } = routeNamed(route.name);
  const me = useMe();

  // A link can change the params of an open screen. It then starts afresh, unless it `follows` that param.
  const { [follows]: followed, ...params } = route.params ?? {};
  return (
    <ErrorBoundary key={JSON.stringify([route.name, params])} fallbackRender={renderCrash}>
      {qualifies(me, role) ? (
        <RouteScreen {...route.params} />
      ) : (
        <Screen title="Muster">
          <Unavailable />
        </Screen>
      )}
    </ErrorBoundary>
  );
}
