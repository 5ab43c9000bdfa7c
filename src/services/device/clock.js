import { SECOND } from '@muster/domain/time';
import { watchForeground } from './foreground';

const TICK = 30 * SECOND;

const watchers = new Set();
let stopTicking;

function startTicking() {
  const tick = () => watchers.forEach((onTick) => onTick());
  const timer = setInterval(tick, TICK);
  const stopWatching = watchForeground(tick);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** One timer for all that shows the time. It also ticks when the app returns to the front. */
export function watchClock(onTick) {
  if (watchers.size === 0) stopTicking = startTicking();
  watchers.add(onTick);
  return () => {
    watchers.delete(onTick);
    if (watchers.size === 0) stopTicking();
  };
}
