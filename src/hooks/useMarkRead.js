import { useEffect, useEffectEvent, useRef } from 'react';
import { logWarning } from '../utils/log';
import { useIsInView } from './useIsInView';
import { useSend } from './useSend';

/** Sends an outbox item, once, when something unread is in front of the user. */
export function useMarkRead(isUnread, describe, input) {
  const send = useSend();
  const isDue = useIsInView() && isUnread;
  const isSent = useRef(false);
  const mark = useEffectEvent(() => send(describe, input).catch(logWarning));

  useEffect(() => {
    if (!isDue || isSent.current) return;
    isSent.current = true;
    mark();
  }, [isDue]);
}
