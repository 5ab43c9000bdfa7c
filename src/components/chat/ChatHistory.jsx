import { mdiHandWaveOutline } from '@mdi/js';
import { isEditable, mediaUrlsOf } from '@muster/domain/chat/conversation';
import { t } from '@muster/domain/words';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useMessage } from '../../hooks/chat/useMessage';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { makeStyles } from '../../theme';
import BlankSlate from '../common/BlankSlate';
import NotLoaded from '../common/NotLoaded';
import PhotoViewer from '../media/PhotoViewer';
import { ChatContext } from './chatContexts';
import MessageList from './MessageList';
import MessageMenu from './MessageMenu';

/** A thread's first message stands above its earliest reply, and alone once it is clear that none will load. */
function useWithRoot({ room, messages, hasEarlier, status }) {
  const { row: root } = useMessage(room.conversationId, room.threadId);
  const isShown = root && !hasEarlier && status !== 'loading';
  return useMemo(() => (isShown ? [root, ...messages] : messages), [isShown, root, messages]);
}

/**
 * A room's messages, and the menu or photo of one if that is `shown`. It holds the timeline, so a new
 * message redraws neither header nor composer. The ref has `showMessage(message)`, `showLatest()` and
 * `findLastEditable()`.
 */
export default function ChatHistory({
  ref,
  conversation,
  room,
  sought,
  shown,
  isCovered,
  onClose,
}) {
  const styles = useStyles();
  const chat = useOpenChat(room, sought);
  const messages = useWithRoot(chat);
  const list = useRef(null);
  const chosen =
    shown.name === 'menu' && messages.find(({ id, recalled }) => id === shown.id && !recalled);

  useImperativeHandle(ref, () => ({
    showMessage: chat.showMessage,
    showLatest: () => (list.current ?? chat).showLatest(),
    findLastEditable: () =>
      !chat.hasLater &&
      messages.findLast((message) => message.senderId === room.memberId && isEditable(message)),
  }));

  function renderMessages() {
    if (messages.length > 0)
      return (
        <MessageList
          key={chat.place.key}
          ref={list}
          conversation={conversation}
          chat={chat}
          messages={messages}
          isCovered={isCovered || Boolean(chosen) || shown.name === 'photo'}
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

  const lacksReplies = !chat.isLoaded && room.threadId && messages[0]?.thread?.count > 0;
  return (
    <View style={styles.canvas}>
      <ChatContext value={conversation}>
        {renderMessages()}
        {Boolean(lacksReplies) && chat.messages.length === 0 && <NotLoaded live={chat} />}
        {Boolean(chosen) && (
          <MessageMenu message={chosen} firstStep={shown.step} onClose={onClose} />
        )}
      </ChatContext>
      {shown.name === 'photo' && (
        <PhotoViewer
          key={shown.url}
          urls={messages
            .flatMap((message) => (message.kind === 'image' ? mediaUrlsOf(message) : []))
            .filter((url) => shown.album?.includes(url) ?? true)}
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
