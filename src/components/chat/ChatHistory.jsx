import { mdiHandWaveOutline } from '@mdi/js';
import { isEditable, mediaUrlsOf } from '@muster/domain/chat/conversation';
import { SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useMessage } from '../../hooks/chat/useMessage';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { useHeldFor } from '../../hooks/useHeldFor';
import { makeStyles } from '../../theme';
import BlankSlate from '../common/BlankSlate';
import NotLoaded from '../common/NotLoaded';
import PhotoViewer from '../media/PhotoViewer';
import { ChatContext } from './chatContexts';
import MessageList from './MessageList';
import MessageMenu from './MessageMenu';

/** A thread's first message stands above its earliest reply, or `isAlone` while its replies cannot load. */
function useWithRoot({ room, messages, hasEarlier, isLoaded, status }) {
  const { row: root } = useMessage(room.conversationId, room.threadId);
  const isWaiting = !isLoaded && messages.length === 0;
  const isAlone = useHeldFor(Boolean(root) && isWaiting && status === 'reconnecting', SECOND);
  const isShown = root && !hasEarlier && (!isWaiting || isAlone);
  return {
    messages: useMemo(() => (isShown ? [root, ...messages] : messages), [isShown, root, messages]),
    isAlone,
  };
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
  const { messages, isAlone } = useWithRoot(chat);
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
          key={`${chat.place.key}/${isAlone}`}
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

  return (
    <View style={styles.canvas}>
      <ChatContext value={conversation}>
        {renderMessages()}
        {isAlone && messages[0]?.thread?.count > 0 && <NotLoaded live={chat} />}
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
