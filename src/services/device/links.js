import Constants from 'expo-constants';
import { createURL } from 'expo-linking';

/** A link to a path in the app, to share. A phone gives the web app's, which works without installing. */
export function appLink(path, queryParams) {
  const { appUrl } = Constants.expoConfig?.extra?.settings ?? {};
  if (!appUrl) return createURL(path, { queryParams });
  return new URL(`/${path}?${new URLSearchParams(queryParams)}`, appUrl).href;
}
