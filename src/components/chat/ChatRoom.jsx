import {
  mdiAccountOffOutline,
  mdiDotsVertical,
  mdiHandWaveOutline,
  mdiInformationOutline,
  mdiMagnify,
} from '@mdi/js';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAvailability } from '../../hooks/attendance/useAvailability';
import { useDispatch } from 'react-redux';
import { composerKeys } from '../../hooks/chat/useComposer';
import { useChatName } from '../../hooks/chat/useConversation';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { useIsWide } from '../../hooks/useIsWide';
import { useRouter } from '../../hooks/useRouter';
import { saveDraft } from '../../redux/drafts';
import { radius, useTheme } from '../../theme';
import { showError } from '../../utils/toast';
import { withAvailability } from '../attendance/availabilityLook';
import Banner from '../common/Banner';
import EmptyState from '../common/EmptyState';
import { KeyboardAvoidingView } from '../common/keyboard';
import NotLoaded from '../common/NotLoaded';
import Screen from '../common/Screen';
import SidePanel from '../common/SidePanel';
import Touchable from '../common/Touchable';
import PhotoViewer from '../media/PhotoViewer';
import ChatAvatar from './ChatAvatar';
import { ChatActionsContext, ChatContext } from './chatContexts';
import Composer from './Composer';
import ConversationMenu from './ConversationMenu';
import MessageList from './MessageList';
import MessageMenu from './MessageMenu';
import MessageSearch from './MessageSearch';
import ReadersPanel from './ReadersPanel';

/** What a bubble can ask of its chat. It never changes, so it redraws no bubble. */
function useActions(conversationId, chat, setShown) {
  const dispatch = useDispatch();
  const latest = useRef(chat);
  useLayoutEffect(() => {
    latest.current = chat;
  });

  return useMemo(() => {
    const compose = (name, value) =>
      dispatch(saveDraft(composerKeys(conversationId)[name], value)).catch(showError);
    return {
      showReaders: ({ id }) => setShown({ name: 'readers', id }),
      showMenu: ({ id }) => setShown({ name: 'messageMenu', id }),
      showPhoto: (url) => setShown({ name: 'photo', url }),
      showMessage: (message) => latest.current.showMessage(message),
      edit: (message) => compose('edit', { message, text: message.body }),
      reply: ({ id }) => Promise.all([compose('edit', null), compose('replyToId', id)]),
    };
  }, [conversationId, dispatch, setShown]);
}

export default function ChatRoom({ conversation, sought }) {
  const { colors } = useTheme();
  const router = useRouter();
  const isWide = useIsWide();
  const { title, subtitle, partner } = useChatName(conversation);
  const availability = useAvailability()(partner);
  const chat = useOpenChat(conversation, sought);
  const list = useRef(null);

  // The one menu, panel or viewer that is open.
  const [shown, setShown] = useState({});
  const onClose = () => setShown({});
  const actions = useActions(conversation.id, chat, setShown);
  const message = chat.messages.find(({ id, recalled }) => id === shown.id && !recalled);

  const isDirect = conversation.type === 'direct';
  const info = {
    icon: mdiInformationOutline,
    label: isDirect ? 'View profile' : 'Group info',
    onPress: () =>
      isDirect
        ? router.open('Profile', { memberId: partner?.id })
        : router.open('GroupInfo', { conversationId: conversation.id }),
  };

  function showHit(hit) {
    if (!isWide) onClose();
    chat.showMessage(hit);
  }

  function renderAside() {
    if (shown.name === 'search')
      return (
        <SidePanel title="Search this chat" onClose={onClose}>
          <MessageSearch conversationId={conversation.id} onPick={showHit} />
        </SidePanel>
      );
    if (shown.name !== 'readers' || !message) return null;
    return (
      <ReadersPanel
        key={message.id}
        message={message}
        conversation={conversation}
        onClose={onClose}
      />
    );
  }

  function renderHistory() {
    if (!chat.isLoaded && chat.messages.length === 0) return <NotLoaded live={chat} />;
    if (chat.messages.length === 0)
      return (
        <EmptyState
          icon={mdiHandWaveOutline}
          title="No messages yet"
          message="Write the first one below."
        />
      );
    return <MessageList key={chat.place.key} ref={list} conversation={conversation} chat={chat} />;
  }

  return (
    <Screen
      title={title}
      subtitle={withAvailability(subtitle, availability)}
      leading={
        <Touchable label={info.label} hitSlop={4} onPress={info.onPress} style={styles.avatar}>
          <ChatAvatar conversation={conversation} partner={partner} size={40} />
        </Touchable>
      }
      onTitlePress={info.onPress}
      actions={[
        {
          icon: mdiMagnify,
          label: 'Search this chat',
          onPress: () => setShown({ name: 'search' }),
        },
        {
          icon: mdiDotsVertical,
          label: 'Chat options',
          onPress: () => setShown({ name: 'chatMenu' }),
        },
      ]}
      aside={renderAside()}
    >
      <ChatActionsContext value={actions}>
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
          <View style={[styles.fill, { backgroundColor: colors.chat }]}>
            <ChatContext value={conversation}>{renderHistory()}</ChatContext>
          </View>
          {isDirect && !partner?.active ? (
            <Banner
              fullWidth
              tone="slate"
              icon={mdiAccountOffOutline}
              message="This person is no longer in the company."
            />
          ) : (
            <Composer conversation={conversation} onSent={() => list.current?.showLatest()} />
          )}
        </KeyboardAvoidingView>
        {shown.name === 'messageMenu' && Boolean(message) && (
          <MessageMenu message={message} onClose={onClose} />
        )}
      </ChatActionsContext>
      {shown.name === 'chatMenu' && (
        <ConversationMenu conversation={conversation} firstAction={info} onClose={onClose} />
      )}
      {shown.name === 'photo' && (
        <PhotoViewer
          key={shown.url}
          urls={chat.messages.flatMap(({ kind, mediaUrl }) => (kind === 'image' && mediaUrl) || [])}
          firstUrl={shown.url}
          onClose={onClose}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, avatar: { borderRadius: radius.field } });
