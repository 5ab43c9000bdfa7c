import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { sizes } from '../theme';

function subscribe(onChange) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

const useIsAtLeast = (width) =>
  useSyncExternalStore(subscribe, () => Dimensions.get('window').width >= width);

/** True where the rail, list and detail fit side by side. */
export const useIsWide = () => useIsAtLeast(sizes.wideFrom);

/** True where a table fits, or a list between the column of apps and its record. */
export const useIsRoomy = () => useIsAtLeast(sizes.roomyFrom);
