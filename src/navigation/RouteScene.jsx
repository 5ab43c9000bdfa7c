import { useNavigationState } from '@react-navigation/native';
import { use } from 'react';
import { useIsWide } from '../hooks/useIsWide';
import { ListRouteContext, PaneContext } from '../hooks/panes';
import GuardedScreen from './GuardedScreen';
import WhileFocused from './WhileFocused';

export default function RouteScene({ route }) {
  const isFirst = useNavigationState((state) => state.routes[1]?.key === route.key);
  const isWide = useIsWide();
  if (use(ListRouteContext)?.name === route.name) return null;

  return (
    <PaneContext value={isWide && isFirst ? 'detail' : 'stacked'}>
      <WhileFocused>
        <GuardedScreen route={route} />
      </WhileFocused>
    </PaneContext>
  );
}
