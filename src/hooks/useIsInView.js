import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { isInForeground, watchForeground } from '../services/device/foreground';

/** True while this screen is the top one and the app is in front. */
export function useIsInView() {
  const isFocused = useIsFocused();
  return useSyncExternalStore(watchForeground, isInForeground) && isFocused;
}
