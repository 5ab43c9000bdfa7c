import { laterScreen } from '../laterScreen';
import chat from './chat';

/**
 * Every screen that opens over or beside the tabs, as `{ name, path, tab, role }`. `tab` is the list
 * that a link to it opens beside, and `role` the lowest that may see it. Params arrive as props.
 */
export const ROUTES = [...chat].map((route) => ({ ...route, Screen: laterScreen(route.name) }));
