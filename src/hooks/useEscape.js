import { useEffect, useEffectEvent } from 'react';
import { watchEscape } from '../services/device/page';

const handlers = [];
let stopWatching;

/** Escape closes one thing: whatever was opened last. */
export function useEscape(onEscape) {
  const handle = useEffectEvent(onEscape);

  useEffect(() => {
    const handler = () => handle();
    if (handlers.push(handler) === 1) stopWatching = watchEscape(() => handlers.at(-1)());
    return () => {
      handlers.splice(handlers.indexOf(handler), 1);
      if (handlers.length === 0) stopWatching();
    };
  }, []);
}
