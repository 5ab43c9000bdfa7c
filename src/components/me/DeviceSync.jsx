import { DAY } from '@muster/domain/time';
import { useEffect } from 'react';
import { useDevices } from '../../hooks/auth/useDevices';
import { useNow } from '../../hooks/useNow';
import { noteDevice } from '../../services/auth/devices';
import { logWarning } from '../../utils/log';

/** Tells the server, once a day, that this device is in use. One without a number gets it so. */
export default function DeviceSync() {
  const { status, signIn, here } = useDevices();
  const now = useNow();
  const isDue = status === 'live' && (signIn === 0 || here?.seenAt < now - DAY);
  useEffect(() => {
    if (isDue) noteDevice().catch(logWarning);
  }, [isDue]);
  return null;
}
