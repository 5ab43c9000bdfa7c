import { useSelector } from 'react-redux';
import { latestMessagesQuery, messageQuery } from '../../redux/chat/queries';
import { selectScope } from '../../redux/session';
import { useLive } from '../useLive';

/** A `useLive` result for one message. One that the open chat has loaded costs no further read. */
export function useMessage(conversationId, messageId) {
  const scope = useSelector(selectScope);
  const listed = useSelector(
    (state) =>
      messageId &&
      latestMessagesQuery
        .select(state, { ...scope, conversationId })
        .rows.find(({ id }) => id === messageId),
  );
  const live = useLive(messageQuery, messageId && !listed ? { conversationId, messageId } : null);
  return listed ? { ...live, row: listed, isLoaded: true } : live;
}
