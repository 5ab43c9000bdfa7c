import { mdiAt, mdiChatOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import PostInChats from '../../components/chat/PostInChats';
import UnsentMessage from '../../components/chat/UnsentMessage';
import { useMessageArrivals } from '../../hooks/chat/useMessageArrivals';
import { selectIsUnreadCurrent, selectUnreadTotal } from '../../redux/chat/unread';
import ChatScreen from './ChatScreen';
import NewChatScreen from './NewChatScreen';
import NewGroupScreen from './NewGroupScreen';

export default {
  order: 1,
  screens: { Chat: ChatScreen, NewChat: NewChatScreen, NewGroup: NewGroupScreen },
  noticeKinds: {
    messages: { title: t('Messages'), icon: mdiChatOutline, tone: 'brand' },
    mentions: {
      title: t('Mentions'),
      subtitle: t('Also in muted chats'),
      icon: mdiAt,
      tone: 'brand',
    },
  },
  unsent: { messages: () => ({ Row: UnsentMessage }) },
  unread: {
    selectCount: selectUnreadTotal,
    selectIsCurrent: selectIsUnreadCurrent,
    useArrivals: useMessageArrivals,
  },
  PostInChats,
};
