import { hasRole } from '@muster/domain/roles';
import { useNavigationState } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import CrashNotice from '../components/common/CrashNotice';
import Screen from '../components/common/Screen';
import Unavailable from '../components/common/Unavailable';
import { useMe } from '../hooks/directory/usePeople';
import { useIsWide } from '../hooks/useIsWide';
import { PaneContext } from '../hooks/useRouter';
import { ROUTES } from './routes';
import WhileFocused from './WhileFocused';

const renderCrash = (props) => (
  <Screen title="Muster">
    <CrashNotice {...props} />
  </Screen>
);

export default function RouteScene({ route }) {
  const { Screen: RouteScreen, role = 'employee' } = ROUTES.find(({ name }) => name === route.name);
  const isFirst = useNavigationState((state) => state.routes[1]?.key === route.key);
  const isWide = useIsWide();
  const me = useMe();

  return (
    <PaneContext value={isWide && isFirst ? 'detail' : 'stacked'}>
      <WhileFocused>
        {/* A link can change the params of an open screen, which then starts afresh. */}
        <ErrorBoundary key={JSON.stringify(route.params)} fallbackRender={renderCrash}>
          {hasRole(me, role) ? (
            <RouteScreen {...route.params} />
          ) : (
            <Screen title="Muster">
              <Unavailable />
            </Screen>
          )}
        </ErrorBoundary>
      </WhileFocused>
    </PaneContext>
  );
}
