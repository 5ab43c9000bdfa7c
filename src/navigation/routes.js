import { laterScreen } from './laterScreen';
import { ROUTE_FILES } from './routeFiles';

/**
 * Every screen that opens over or beside the tabs, from the areas' files in routes/, as
 * `{ name, path, tab, role }`. `tab` is the list that a link to it opens beside, and `role` who may
 * see it, as `qualifies` takes it. Params arrive as props, and a change to any but the one that it `follows`
 * starts it afresh. That one names a part that opens beside it, or on a phone over it. On a computer, one
 * that `isList` stays beside the records that it opens.
 * A record's `list` is the one that stands there otherwise: a name, or `(params, state)` gives the route.
 */
export const ROUTES = ROUTE_FILES.flatMap((file) => file.default).map((route) => ({
  tab: 'Work',
  ...route,
  Screen: laterScreen(route.name),
}));

export const routeNamed = (name) => ROUTES.find((route) => route.name === name);
