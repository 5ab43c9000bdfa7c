import { optionalSetting } from '../platform/settings.js';

/** The web address of a path in the app, or null if the operator has not said where the app is. */
export function linkTo(path) {
  const appUrl = optionalSetting('APP_URL');
  return appUrl && new URL(path, appUrl).href;
}
