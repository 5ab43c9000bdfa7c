import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { sizes } from '../theme';

function subscribe(onChange) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAtLeast = (width) => () => Dimensions.get('window').width >= width;
const isRoomyNow = isAtLeast(sizes.roomyFrom);

export const isWideNow = isAtLeast(sizes.wideFrom);

/** True where the rail, list and detail fit side by side. */
export const useIsWide = () => useSyncExternalStore(subscribe, isWideNow);

/** True where a table fits, or a list between the column of apps and its record. */
export const useIsRoomy = () => useSyncExternalStore(subscribe, isRoomyNow);
