import { useEffect, useEffectEvent, useRef } from 'react';
import { logWarning } from '../utils/log';
import { useIsInView } from './useIsInView';
import { useSend } from './useSend';

/** Sends an outbox item, once for each `input`, when something unread is in front of the user. */
export function useMarkRead(isUnread, describe, input) {
  const send = useSend();
  const dueKey = useIsInView() && isUnread && JSON.stringify(input);
  const sentKey = useRef(null);
  const mark = useEffectEvent(() => send(describe, input).catch(logWarning));

  useEffect(() => {
    if (!dueKey || sentKey.current === dueKey) return;
    sentKey.current = dueKey;
    mark();
  }, [dueKey]);
}
