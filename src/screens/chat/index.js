import { mdiAt, mdiChatOutline, mdiClockOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import PostInChats from '../../components/chat/PostInChats';
import ShareRecordSheet from '../../components/chat/ShareRecordSheet';
import UnsentMessage from '../../components/chat/UnsentMessage';
import { useMessageArrivals } from '../../hooks/chat/useMessageArrivals';
import { selectIsUnreadCurrent, selectUnreadTotal } from '../../redux/chat/unread';
import ChatScreen from './ChatScreen';
import ManagedChatsScreen from './ManagedChatsScreen';
import NewChatScreen from './NewChatScreen';
import NewGroupScreen from './NewGroupScreen';
import SavedScreen from './SavedScreen';

export default {
  order: 1,
  screens: {
    Chat: ChatScreen,
    NewChat: NewChatScreen,
    NewGroup: NewGroupScreen,
    Saved: SavedScreen,
    ManagedChats: ManagedChatsScreen,
  },
  noticeKinds: {
    messages: { title: t('Messages'), icon: mdiChatOutline, tone: 'brand' },
    mentions: {
      title: t('Mentions'),
      subtitle: t('Also in muted chats'),
      icon: mdiAt,
      tone: 'brand',
    },
    chats: { icon: mdiChatOutline, tone: 'amber' },
  },
  unsent: {
    messages: () => ({ Row: UnsentMessage }),
    scheduledMessages: ({ merge, fields }) =>
      merge
        ? { icon: mdiClockOutline, title: t('Scheduled message'), texts: [fields.body] }
        : { Row: UnsentMessage },
  },
  unread: {
    selectCount: selectUnreadTotal,
    selectIsCurrent: selectIsUnreadCurrent,
    useArrivals: useMessageArrivals,
  },
  PostInChats,
  ShareRecordSheet,
};
