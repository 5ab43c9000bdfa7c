import { useEffect, useState } from 'react';
import { watchForeground } from '../services/device/foreground';
import { logWarning } from '../utils/log';

/**
 * A device permission that is asked for at first use. `permission` comes from a service, and has
 * `check()` and `request()`, which resolve as Expo's do. `ask()` resolves to whether it is granted.
 */
export function usePermission(permission) {
  const [answer, setAnswer] = useState(null);

  // The person may have been to the settings meanwhile.
  useEffect(() => {
    const check = () => permission.check().then(setAnswer, logWarning);
    check();
    return watchForeground((isInFront) => isInFront && check());
  }, [permission]);

  async function ask() {
    const given = await permission.request();
    setAnswer(given);
    return given.status === 'granted';
  }

  return { isGranted: answer?.status === 'granted', isDenied: answer?.status === 'denied', ask };
}
