import { fetchSettings } from '../../config/settings';
import { reloadIfRedeployed } from '../device/redeploy';
import { openCalls } from '../firebase/calls';

/** Callers share one opening. After a failure, the next one starts afresh. */
function shared(open) {
  let opening = null;
  return () => {
    opening ??= open().catch((error) => {
      opening = null;
      throw error;
    });
    return opening;
  };
}

/** Resolves to a client that can only call functions, and waits for no further code. */
export const connectAsGuest = shared(async () => openCalls(await fetchSettings()));

// Auth and Firestore are large, and so a bundle of their own.
async function openWhole() {
  const [calls, { openClient }] = await Promise.all([
    connectAsGuest(),
    import('../firebase/client'),
  ]);
  return openClient(calls);
}

/** Resolves to the Firebase client. */
export const connect = shared(() => openWhole().catch(reloadIfRedeployed));
