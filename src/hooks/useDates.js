import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useSyncExternalStore } from 'react';
import { watchClock } from '../services/device/clock';
import { datesSeenFrom } from '../utils/dates';

const readToday = () => startOfDay(Date.now()).getTime();

/** The formats that say "Today" or "Yesterday". What uses them is drawn again after midnight. */
export function useDates() {
  const today = useSyncExternalStore(watchClock, readToday);
  return useMemo(() => datesSeenFrom(today), [today]);
}
