import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { sizes } from '../theme';

function subscribe(onChange) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isWide = () => Dimensions.get('window').width >= sizes.wideFrom;

/** True where the rail, list and detail fit side by side. */
export const useIsWide = () => useSyncExternalStore(subscribe, isWide);
