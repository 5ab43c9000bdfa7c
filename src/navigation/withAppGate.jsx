import Screen from '../components/common/Screen';
import Unavailable from '../components/common/Unavailable';
import { useIsAppHidden } from '../hooks/useTiles';
import { ROUTE_FILES } from './routeFiles';

const LIST_OF = new Map(
  ROUTE_FILES.flatMap((file) => file.default).map(({ name, list }) => [name, list]),
);

/**
 * Closes a hidden app's own screen, and those beside it that name no record, such as its forms.
 * A record still opens for whoever was sent it.
 */
export function withAppGate(name, Inner, tiles) {
  const apps = tiles.filter(({ route }) => [name, LIST_OF.get(name)].includes(route[0]));
  if (apps.length === 0) return Inner;

  function isPartOf({ route: [home, homeParams = {}] }, params) {
    if (home !== name) return Object.values(params).every((value) => !value);
    return Object.entries(homeParams).every(([key, value]) => params[key] === value);
  }

  return function AppGate(params) {
    const isHidden = useIsAppHidden();
    const hidden = apps.find((app) => isHidden(app.id) && isPartOf(app, params));
    if (!hidden) return <Inner {...params} />;
    return (
      <Screen title={hidden.name}>
        <Unavailable />
      </Screen>
    );
  };
}
