import { useEffect, useEffectEvent, useState } from 'react';
import { watchEscape } from '../services/device/page';

const handlers = [];
let stopWatching;
let opened = 0;

const takeTurn = () => (opened += 1);

/** Escape closes one thing: whatever was opened last. */
export function useEscape(onEscape) {
  const handle = useEffectEvent(onEscape);
  // Effects run from the inside out, and a panel may open together with what holds it.
  const [turn] = useState(takeTurn);

  useEffect(() => {
    const handler = { turn, run: () => handle() };
    if (handlers.push(handler) === 1) stopWatching = watchEscape(() => handlers.at(-1).run());
    handlers.sort((a, b) => a.turn - b.turn);
    return () => {
      handlers.splice(handlers.indexOf(handler), 1);
      if (handlers.length === 0) stopWatching();
    };
  }, [turn]);
}
