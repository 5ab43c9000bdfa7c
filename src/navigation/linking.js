import { getStateFromPath } from '@react-navigation/native';
import { routeNamed, ROUTES } from './routes';
import { TABS } from './tabs';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const config = { screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(ROUTES) } };

const tabsAt = (name) => ({ name: 'Tabs', state: { routes: [{ name }] } });

/** A link opens its screen on top of that screen's tab, so that Back has somewhere to go. */
function stateFromPath(path, options) {
  // The usual start is spared building a pattern for every route.
  if (path === '/') return { routes: [tabsAt(TABS[0].name)] };
  const state = getStateFromPath(path, options);
  const tab = ROUTES.find(({ name }) => name === state?.routes[0].name)?.tab;
  if (!tab) return state;
  return { index: 1, routes: [tabsAt(tab), ...state.routes] };
}

export const linking = {
  prefixes: ['muster://', 'https://*'],
  config,
  getStateFromPath: stateFromPath,
  followedParamOf: (name) => routeNamed(name)?.follows,
};
