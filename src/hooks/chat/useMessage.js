import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectRoom } from '../../redux/chat/inbox';
import { latestMessagesQuery, messageQuery } from '../../redux/chat/queries';
import { selectOutbox } from '../../redux/outbox';
import { rowsWithPending } from '../../redux/pendingRows';
import { selectScope } from '../../redux/session';
import { messagePath } from '../../services/chat/messages';
import { useLive } from '../useLive';

/** A `useLive` result for one message. One that the open chat, or its thread, has loaded costs no read. */
export function useMessage(conversationId, messageId, threadId) {
  const scope = useSelector(selectScope);
  const path = messagePath({ ...scope, conversationId, messageId });
  const stored = useSelector((state) => {
    const findIn = (thread) =>
      latestMessagesQuery
        .select(state, selectRoom(state, conversationId, thread))
        .rows.find(({ id }) => id === messageId);
    return messageId && ((threadId && findIn(threadId)) || findIn());
  });
  const unsent = useSelector(
    (state) => selectOutbox(state).filter((item) => item.path === path),
    shallowEqual,
  );
  const listed = useMemo(
    () => stored && rowsWithPending(messageQuery, null, [stored], unsent)[0],
    [stored, unsent],
  );
  const live = useLive(messageQuery, messageId && !listed ? { conversationId, messageId } : null);
  return listed ? { ...live, row: listed, isLoaded: true } : live;
}
