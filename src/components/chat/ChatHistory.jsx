import { mdiHandWaveOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { makeStyles } from '../../theme';
import BlankSlate from '../common/BlankSlate';
import NotLoaded from '../common/NotLoaded';
import PhotoViewer from '../media/PhotoViewer';
import { ChatContext } from './chatContexts';
import MessageList from './MessageList';
import MessageMenu from './MessageMenu';

/**
 * A chat's messages, and the menu or photo of one if that is `shown`. It holds the timeline, so a new
 * message redraws neither header nor composer. The ref has `showMessage(message)` and `showLatest()`.
 */
export default function ChatHistory({ ref, conversation, sought, shown, isCovered, onClose }) {
  const styles = useStyles();
  const chat = useOpenChat(conversation, sought);
  const { messages, showMessage } = chat;
  const list = useRef(null);
  const chosen =
    shown.name === 'messageMenu' &&
    messages.find(({ id, recalled }) => id === shown.id && !recalled);

  useImperativeHandle(ref, () => ({
    showMessage,
    showLatest: () => (list.current ?? chat).showLatest(),
  }));

  function renderMessages() {
    if (messages.length > 0)
      return (
        <MessageList
          key={chat.place.key}
          ref={list}
          conversation={conversation}
          chat={chat}
          isCovered={isCovered || Boolean(chosen)}
        />
      );
    if (!chat.isLoaded) return <NotLoaded live={chat} />;
    return (
      <BlankSlate
        icon={mdiHandWaveOutline}
        title={t('No messages yet')}
        message={t('Write the first one below.')}
      />
    );
  }

  return (
    <View style={styles.canvas}>
      <ChatContext value={conversation}>{renderMessages()}</ChatContext>
      {Boolean(chosen) && <MessageMenu message={chosen} onClose={onClose} />}
      {shown.name === 'photo' && (
        <PhotoViewer
          key={shown.url}
          urls={messages.flatMap(({ kind, mediaUrl }) => (kind === 'image' && mediaUrl) || [])}
          firstUrl={shown.url}
          onClose={onClose}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  canvas: { flex: 1, backgroundColor: colors.chat },
}));
