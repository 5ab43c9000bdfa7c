import { fetchSettings } from '../../config/settings';
import { once } from '../../utils/once';
import { laterBundle } from '../device/laterBundle';
import { openCalls } from '../firebase/calls';

/** Resolves to a client that can only call functions, and waits for no further code. */
export const connectAsGuest = once(async () => openCalls(await fetchSettings()));

// Auth and Firestore are large, and so a bundle of their own.
const wholeClient = laterBundle(() => import('../firebase/client'));

/** Resolves to the Firebase client. */
export const connect = once(async () => {
  const [calls, { openClient }] = await Promise.all([connectAsGuest(), wholeClient.load()]);
  return openClient(calls);
});
