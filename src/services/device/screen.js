import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { logWarning } from '../../utils/log';

/** Returns the function that lets the screen lock again. */
export function keepScreenOn(holder) {
  const held = activateKeepAwakeAsync(holder).then(() => true, logWarning);
  return () => void held.then((isHeld) => isHeld && deactivateKeepAwake(holder)).catch(logWarning);
}
