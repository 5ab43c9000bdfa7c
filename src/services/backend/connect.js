import { fetchSettings } from '../../config/settings';
import { reloadIfRedeployed } from '../device/redeploy';

let opening = null;

async function open() {
  // Firebase is half of the app's code, so it loads after the cached screens have painted.
  const [settings, { openClient }] = await Promise.all([
    fetchSettings(),
    import('../firebase/client'),
  ]);
  return openClient(settings);
}

/** Resolves to the Firebase client. After a failure, the next call starts afresh. */
export function connect() {
  opening ??= open()
    .catch(reloadIfRedeployed)
    .catch((error) => {
      opening = null;
      throw error;
    });
  return opening;
}
