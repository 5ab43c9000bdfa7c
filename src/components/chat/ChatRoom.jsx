import { mdiAccountOffOutline, mdiDotsVertical, mdiHandWaveOutline } from '@mdi/js';
import { plural } from '@muster/domain/text';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChatName } from '../../hooks/chat/useConversation';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { useTheme } from '../../theme';
import Banner from '../common/Banner';
import EmptyState from '../common/EmptyState';
import { KeyboardAvoidingView } from '../common/keyboard';
import NotLoaded from '../common/NotLoaded';
import Screen from '../common/Screen';
import ChatAvatar from './ChatAvatar';
import { ChatActionsContext, ChatContext } from './chatContexts';
import Composer from './Composer';
import ConversationMenu from './ConversationMenu';
import MessageList from './MessageList';
import ReadersPanel from './ReadersPanel';

export default function ChatRoom({ conversation }) {
  const { colors } = useTheme();
  const { title, partner } = useChatName(conversation);
  const chat = useOpenChat(conversation);
  const list = useRef(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [readersOf, setReadersOf] = useState(null);
  const actions = useMemo(() => ({ showReaders: setReadersOf }), []);
  const isDirect = conversation.type === 'direct';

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
      subtitle={
        isDirect
          ? partner?.active && partner.title
          : plural(conversation.memberIds.length, 'member')
      }
      leading={<ChatAvatar conversation={conversation} partner={partner} size={40} />}
      actions={[
        { icon: mdiDotsVertical, label: 'Chat options', onPress: () => setIsMenuOpen(true) },
      ]}
      aside={
        readersOf && (
          <ReadersPanel
            key={readersOf.id}
            message={readersOf}
            conversation={conversation}
            onClose={() => setReadersOf(null)}
          />
        )
      }
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <View style={[styles.fill, { backgroundColor: colors.chat }]}>
          <ChatContext value={conversation}>
            <ChatActionsContext value={actions}>{renderHistory()}</ChatActionsContext>
          </ChatContext>
        </View>
        {isDirect && !partner?.active ? (
          <Banner
            fullWidth
            tone="slate"
            icon={mdiAccountOffOutline}
            message="This person is no longer in the company."
          />
        ) : (
          <Composer conversationId={conversation.id} onSent={() => list.current?.showLatest()} />
        )}
      </KeyboardAvoidingView>
      {isMenuOpen && (
        <ConversationMenu conversation={conversation} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
