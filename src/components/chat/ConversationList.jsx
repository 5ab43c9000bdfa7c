import { mdiChatOutline } from '@mdi/js';
import { memo, use, useCallback, useDeferredValue, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useLive } from '../../hooks/useLive';
import { OpenRouteContext, useRouter } from '../../hooks/useRouter';
import { selectFilteredInbox } from '../../redux/chat/filters';
import { conversationsQuery } from '../../redux/chat/queries';
import BlankSlate from '../common/BlankSlate';
import LiveList from '../common/LiveList';
import ConversationRow, { CONVERSATION_ROW_HEIGHT } from './ConversationRow';

const Rows = memo(function Rows({ live, rows, openId, emptiness, ...handlers }) {
  return (
    <LiveList
      live={live}
      rows={rows}
      rowHeight={CONVERSATION_ROW_HEIGHT}
      renderRow={(row) => (
        <ConversationRow conversation={row} isOpen={row.id === openId} {...handlers} />
      )}
      empty={<BlankSlate icon={mdiChatOutline} {...emptiness} />}
    />
  );
});

/** The chats that pass `filter`. `emptiness` holds the words and action for when none does. */
export default function ConversationList({ filter, ...props }) {
  const router = useRouter();
  const live = useLive(conversationsQuery);
  const openId = use(OpenRouteContext)?.params?.conversationId;
  const [picked, setPicked] = useState({});
  const keptId = picked.filter === filter && picked.id === openId ? openId : null;
  const inbox = useSelector((state) => selectFilteredInbox(state, filter, keptId), shallowEqual);

  // A message is drawn in its chat before it moves its row here. Rows that come or go do not wait.
  const earlier = useDeferredValue(inbox);
  const rows = earlier.length === inbox.length ? earlier : inbox;

  const onOpen = useCallback(
    (id) => {
      if (filter !== 'all') setPicked({ id, filter });
      router.open('Chat', { conversationId: id });
    },
    [router, filter],
  );

  return <Rows live={live} rows={rows} openId={openId} onOpen={onOpen} {...props} />;
}
