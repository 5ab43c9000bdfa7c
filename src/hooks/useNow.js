import { dateAt } from '@muster/domain/calendar';
import { SECOND } from '@muster/domain/time';
import { useEffect, useState } from 'react';
import { watchForeground } from '../services/device/foreground';
import { useWorkplace } from './attendance/useWorkplace';

const TICK = 30 * SECOND;

/** The time, for what changes by itself, such as a task becoming overdue. */
export function useNow() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, TICK);
    const stopWatching = watchForeground(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);

  return now;
}

/** Today's date where the user works, whatever zone their device is in. */
export const useToday = () => dateAt(useNow(), useWorkplace().timeZone);
