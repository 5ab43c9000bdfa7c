import { dateAt } from '@muster/domain/calendar';
import { useEffect, useState } from 'react';
import { watchClock } from '../services/device/clock';
import { useWorkplace } from './directory/useWorkplace';

/** The time, for what changes by itself, such as what becomes overdue. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => watchClock(() => setNow(Date.now())), []);
  return now;
}

/** Today's date where the user works, whatever zone their device is in. */
export const useToday = () => dateAt(useNow(), useWorkplace().timeZone);
