import { SECOND } from '@muster/domain/time';
import { useEffect, useState } from 'react';

/** `[secondsLeft, restart]`. It reads the clock, as timers stop while the person is in their mail app. */
export function useCountdown(duration) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [startedAt]);

  const elapsed = Math.max(now - startedAt, 0);
  return [Math.max(Math.round((duration - elapsed) / SECOND), 0), () => setStartedAt(Date.now())];
}
