import { mdiChatOutline, mdiMagnify, mdiPlus } from '@mdi/js';
import { use, useCallback, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import ConversationMenu from '../../components/chat/ConversationMenu';
import ConversationRow, { CONVERSATION_ROW_HEIGHT } from '../../components/chat/ConversationRow';
import InboxFilters, { FILTERS } from '../../components/chat/InboxFilters';
import EmptyState from '../../components/common/EmptyState';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import { useIsWide } from '../../hooks/useIsWide';
import { useLive } from '../../hooks/useLive';
import { OpenRouteContext, useRouter } from '../../hooks/useRouter';
import { selectFilteredInbox } from '../../redux/chat/filters';
import { conversationsQuery } from '../../redux/chat/queries';

export default function MessagesScreen() {
  const router = useRouter();
  const isWide = useIsWide();
  const live = useLive(conversationsQuery);
  const openId = use(OpenRouteContext)?.params?.conversationId;
  const [{ filter, pickedId }, setView] = useState({ filter: 'all' });
  const keptId = pickedId === openId ? openId : null;
  const inbox = useSelector((state) => selectFilteredInbox(state, filter, keptId), shallowEqual);
  const [menuFor, setMenuFor] = useState(null);

  const openChat = useCallback(
    (conversationId) => {
      setView((view) => (view.filter === 'all' ? view : { ...view, pickedId: conversationId }));
      router.open('Chat', { conversationId });
    },
    [router],
  );
  const search = () => router.open('Search');
  const show = (chosen) => setView({ filter: chosen });

  const { whenEmpty } = FILTERS.find(({ value }) => value === filter);
  const emptiness = whenEmpty
    ? { title: whenEmpty, action: { label: 'Show all chats', onPress: () => show('all') } }
    : {
        title: 'Say hello',
        message: 'No conversations yet — start one from the Directory.',
        action: { label: 'Open the Directory', onPress: () => router.openTab('Directory') },
      };

  return (
    <Screen
      title="Messages"
      background="card"
      actions={[!isWide && { icon: mdiMagnify, label: 'Search', onPress: search }]}
      mainAction={{ icon: mdiPlus, label: 'New chat', onPress: () => router.open('NewChat') }}
    >
      <InboxFilters filter={filter} onChange={show} onSearch={isWide && search} />
      <LiveList
        live={live}
        rows={inbox}
        rowHeight={CONVERSATION_ROW_HEIGHT}
        renderRow={(row) => (
          <ConversationRow
            conversation={row}
            isOpen={row.id === openId}
            onOpen={openChat}
            onMenu={setMenuFor}
          />
        )}
        empty={<EmptyState icon={mdiChatOutline} {...emptiness} />}
      />
      {menuFor !== null && (
        <ConversationMenu conversation={menuFor} onClose={() => setMenuFor(null)} />
      )}
    </Screen>
  );
}
