import { useEffect, useId } from 'react';
import { keepScreenOn } from '../services/device/screen';

/** A phone that locks its screen stops recording and playing. */
export function useScreenOn(isNeeded) {
  const holder = useId();
  useEffect(() => (isNeeded ? keepScreenOn(holder) : undefined), [isNeeded, holder]);
}
