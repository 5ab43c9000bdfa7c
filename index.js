import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import './src/services/attendance/backgroundTask';
import { loadLanguage } from './src/services/device/language';
import { logWarning } from './src/utils/log';

preventAutoHideAsync().catch(logWarning);

// If it cannot be loaded, the app opens in English.
const loadingLanguage = loadLanguage().catch(logWarning);

/** Screens word their constants as they load, so none is loaded before the language. */
function Launch() {
  const [hasLanguage, setHasLanguage] = useState(false);
  useEffect(() => {
    loadingLanguage.then(() => setHasLanguage(true));
  }, []);
  if (!hasLanguage) return null;

  const { default: App } = require('./App');
  return <App />;
}

registerRootComponent(Launch);
