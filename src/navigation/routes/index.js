import { laterScreen } from '../laterScreen';
import attendance from './attendance';
import chat from './chat';
import office from './office';
import sales from './sales';
import search from './search';
import mail from './mail';
import me from './me';
import directory from './directory';
import alerts from './alerts';
import notifications from './notifications';
import teams from './teams';
import admin from './admin';

/**
 * Every screen that opens over or beside the tabs, as `{ name, path, tab, role }`. `tab` is the list
 * that a link to it opens beside, and `role` the lowest that may see it. Params arrive as props.
 */
export const ROUTES = [
  ...attendance,
  ...chat,
  ...office,
  ...sales,
  ...search,
  ...mail,
  ...me,
  ...directory,
  ...alerts,
  ...notifications,
  ...teams,
  ...admin,
].map((route) => ({ ...route, Screen: laterScreen(route.name) }));
