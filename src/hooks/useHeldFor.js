import { useEffect, useState } from 'react';

/** True once `condition` has held for `duration` without a break. */
export function useHeldFor(condition, duration) {
  const [hasHeld, setHasHeld] = useState(false);

  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasHeld(true), duration);
    return () => {
      clearTimeout(timer);
      setHasHeld(false);
    };
  }, [condition, duration]);

  return condition && hasHeld;
}
