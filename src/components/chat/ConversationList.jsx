import { mdiChatOutline } from '@mdi/js';
import {
  memo,
  use,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { useLive } from '../../hooks/useLive';
import { OpenRouteContext } from '../../hooks/panes';
import { useRouter } from '../../hooks/useRouter';
import { selectFilteredInbox } from '../../redux/chat/filters';
import { selectRoom } from '../../redux/chat/inbox';
import { conversationsQuery, latestMessagesQuery } from '../../redux/chat/queries';
import { selectIsUnread } from '../../redux/chat/unread';
import { watchChatKeys } from '../../services/device/page';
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

function useChatKeys(rows, openId, onOpen) {
  const store = useStore();
  const step = useEffectEvent(({ by, onlyUnread }) => {
    const inOrder = by > 0 ? rows : [...rows].reverse();
    const start = inOrder.findIndex(({ id }) => id === openId) + 1;
    const next = [...inOrder.slice(start), ...inOrder.slice(0, start)].find(
      ({ id }) => id !== openId && (!onlyUnread || selectIsUnread(store.getState(), id)),
    );
    if (next) onOpen(next.id);
  });
  useEffect(() => watchChatKeys((move) => step(move)), []);
}

/** The chats that pass `filter`. `emptiness` holds the words and action for when none does. */
export default function ConversationList({ filter, ...props }) {
  const router = useRouter();
  const store = useStore();
  const live = useLive(conversationsQuery);
  const openId = use(OpenRouteContext)?.params?.conversationId;
  const [picked, setPicked] = useState({});
  const keptId = picked.filter === filter && picked.id === openId ? openId : null;
  const inbox = useSelector((state) => selectFilteredInbox(state, filter, keptId), shallowEqual);

  // A message is drawn in its chat before it moves its row here. Rows that come or go do not wait.
  const earlier = useDeferredValue(inbox);
  const rows = earlier.length === inbox.length ? earlier : inbox;

  const wantedId = useRef(null);
  const onOpen = useCallback(
    async (id) => {
      if (filter !== 'all') setPicked({ id, filter });
      wantedId.current = id;
      // The disk answers sooner than a loading screen could be drawn.
      await store.dispatch(latestMessagesQuery.preload(selectRoom(store.getState(), id)));
      if (wantedId.current === id) router.open('Chat', { conversationId: id });
    },
    [router, store, filter],
  );

  useChatKeys(rows, openId, onOpen);

  return <Rows live={live} rows={rows} openId={openId} onOpen={onOpen} {...props} />;
}
