import { useEffect, useState } from 'react';
import { fetchSettings } from '../config/settings';
import { logWarning } from '../utils/log';

/** What the operator has set for the app, such as `tileUrl` and `privacyUrl`. Empty at first. */
export function useAppSettings() {
  const [settings, setSettings] = useState({});
  useEffect(() => {
    fetchSettings().then(setSettings, logWarning);
  }, []);
  return settings;
}
