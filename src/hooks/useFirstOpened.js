import { use, useEffect, useEffectEvent, useRef } from 'react';
import { OpenRouteContext, PaneContext } from './panes';

/**
 * On a computer, opens a `live` list's first record beside it, once for each `key`. It is not for records
 * that count as read when they are opened.
 */
export function useFirstOpened(live, key, open) {
  const isBeside = use(PaneContext) === 'records';
  const isAlone = use(OpenRouteContext) === null;
  const doneKey = useRef(null);
  const openFirst = useEffectEvent(() => live.row && open(live.row));

  useEffect(() => {
    if (!isAlone) doneKey.current ??= key;
    if (!isBeside || live.status !== 'live' || doneKey.current === key) return;
    // The tabs may be mounting in this same commit, and until then no state says which is open.
    const timer = setTimeout(() => {
      doneKey.current = key;
      openFirst();
    });
    return () => clearTimeout(timer);
  }, [isBeside, isAlone, key, live.status]);
}
