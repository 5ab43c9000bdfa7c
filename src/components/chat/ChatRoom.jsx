import {
  mdiDotsVertical,
  mdiImageMultipleOutline,
  mdiInformationOutline,
  mdiMagnify,
} from '@mdi/js';
import { isWithColleague } from '@muster/domain/chat/conversation';
import { t } from '@muster/domain/words';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useChatFinder } from '../../hooks/chat/useChatFinder';
import { useChatName } from '../../hooks/chat/useConversation';
import { useIsWide } from '../../hooks/useIsWide';
import { useRouter } from '../../hooks/useRouter';
import { radius } from '../../theme';
import Screen from '../common/Screen';
import SidePanel from '../common/SidePanel';
import Touchable from '../common/Touchable';
import ChatAvatar from './ChatAvatar';
import { HitBar, NewRepliesBar, PinBar } from './ChatBars';
import ChatPanel from './ChatPanel';
import ConversationMenu from './ConversationMenu';
import PartnerStatus from './PartnerStatus';
import Room from './Room';
import Thread from './Thread';

/** What the chat's room leaves to this screen. A thread opens beside it, or on a phone over it. */
function useFrame({ conversationId, chat, setPanel, setThread }) {
  const router = useRouter();
  const isWide = useIsWide();

  return useMemo(() => {
    function openThread(threadId, messageId) {
      setPanel(null);
      if (isWide) setThread({ threadId, messageId });
      else router.open('Chat', { conversationId, threadId, messageId });
    }
    return {
      openThread,
      showReaders: (message) => setPanel({ name: 'readers', message }),
      showScheduled: () => setPanel({ name: 'scheduled' }),
      showMessage(message) {
        if (!message.inChat) return openThread(message.threadId, message.id);
        if (!isWide) setPanel(null);
        chat.current.showMessage(message);
      },
    };
  }, [conversationId, chat, setPanel, setThread, router, isWide]);
}

/** A chat with its header, bars and panels. `thread` is the `{ threadId, messageId }` that stands beside it. */
export default function ChatRoom({ conversation, room, sought, thread, setThread }) {
  const { id: conversationId, type } = conversation;
  const router = useRouter();
  const isWide = useIsWide();
  const { title, subtitle, partner } = useChatName(conversation);
  const chat = useRef(null);
  const [panel, setPanel] = useState(null);
  const [hasMenu, setHasMenu] = useState(false);
  const frame = useFrame({ conversationId, chat, setPanel, setThread });
  const { showMessage, openThread } = frame;
  const finder = useChatFinder(conversationId, showMessage);
  const showing = (name) => () => setPanel({ name });

  function showInfo() {
    if (type === 'direct') router.open('Profile', { memberId: partner?.id });
    else if (isWide) setPanel({ name: 'info' });
    else router.open('GroupInfo', { conversationId });
  }

  function closePanel() {
    if (panel.name === 'search' && (isWide || finder.place < 0)) finder.end();
    setPanel(null);
  }

  function closeThread() {
    chat.current.focus();
    setThread({});
  }

  function renderAside() {
    const shared = { conversation, showMessage };
    if (panel) return <ChatPanel panel={panel} finder={finder} onClose={closePanel} {...shared} />;
    if (!thread.threadId) return null;
    return (
      <SidePanel roomy title={t('Thread')} onClose={closeThread}>
        <Thread key={`${thread.threadId}/${thread.messageId}`} {...thread} {...shared} />
      </SidePanel>
    );
  }

  const infoLabel = type === 'direct' ? t('View profile') : t('Group info');
  return (
    <Screen
      title={title}
      subtitle={
        isWithColleague(conversation) ? (
          <PartnerStatus conversation={conversation} partner={partner} title={subtitle} />
        ) : (
          subtitle
        )
      }
      leading={
        <Touchable label={infoLabel} hitSlop={4} onPress={showInfo} style={styles.avatar}>
          <ChatAvatar conversation={conversation} partner={partner} size={40} />
        </Touchable>
      }
      onTitlePress={showInfo}
      actions={[
        { icon: mdiMagnify, label: t('Search this chat'), onPress: showing('search') },
        { icon: mdiDotsVertical, label: t('Chat options'), onPress: () => setHasMenu(true) },
      ]}
      aside={renderAside()}
    >
      {finder.place >= 0 && panel?.name !== 'search' ? (
        <HitBar finder={finder} onShowAll={showing('search')} />
      ) : (
        <PinBar conversation={conversation} showMessage={showMessage} onShowAll={showing('pins')} />
      )}
      <NewRepliesBar
        conversationId={conversationId}
        openId={thread.threadId}
        openThread={openThread}
      />
      <Room
        ref={chat}
        conversation={conversation}
        room={room}
        frame={frame}
        sought={sought}
        isCovered={hasMenu || (panel !== null && !isWide)}
      />
      {hasMenu && (
        <ConversationMenu
          conversation={conversation}
          firstActions={[
            { icon: mdiInformationOutline, label: infoLabel, onPress: showInfo },
            {
              icon: mdiImageMultipleOutline,
              label: t('Photos, files and links'),
              onPress: showing('shelf'),
            },
          ]}
          onPutAway={router.back}
          onClose={() => setHasMenu(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ avatar: { borderRadius: radius.field } });
