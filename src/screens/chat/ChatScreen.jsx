import { chatNameOf } from '@muster/domain/chat/conversation';
import { homeThreadOf } from '@muster/domain/chat/threads';
import { say, t } from '@muster/domain/words';
import { useCallback, useEffect, useState } from 'react';
import ChatRoom from '../../components/chat/ChatRoom';
import Thread from '../../components/chat/Thread';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import { useConversation, useRoom } from '../../hooks/chat/useConversation';
import { useSought } from '../../hooks/chat/useSought';
import { useIsWide } from '../../hooks/useIsWide';
import { useRouter } from '../../hooks/useRouter';

const whileMissing = (live) => (
  <Screen title={t('Chat')}>
    <NotLoaded live={live} />
  </Screen>
);

function OpenChat({ conversation, messageId, ...params }) {
  const { id: conversationId } = conversation;
  const router = useRouter();
  const isWide = useIsWide();
  const room = useRoom(conversationId);
  const { isSeeking, message, sought } = useSought(room, messageId);
  const homeId = message && homeThreadOf(message);
  const isInThread = Boolean(messageId) && !message?.inChat;
  const [replyId, setReplyId] = useState();
  const thread = {
    threadId: params.threadId ?? homeId,
    messageId: isInThread ? messageId : replyId,
  };

  // The address must name the open thread: it tells whether a push is about what is on screen.
  useEffect(() => {
    if (homeId && !isWide) router.setParams({ threadId: homeId });
  }, [homeId, isWide, router]);

  const setThread = useCallback(
    (next) => {
      setReplyId(next.messageId);
      router.setParams({
        threadId: next.threadId,
        ...(isInThread && { messageId: next.messageId }),
      });
    },
    [router, isInThread],
  );
  const showInChat = useCallback(
    ({ id }) => router.switchTo('Chat', { conversationId, messageId: id }),
    [router, conversationId],
  );

  if (isSeeking) return whileMissing({ status: 'loading' });
  if (thread.threadId && !isWide)
    return (
      <Screen title={t('Thread')} subtitle={say(chatNameOf(conversation))}>
        <Thread conversation={conversation} showMessage={showInChat} {...thread} />
      </Screen>
    );
  return (
    <ChatRoom
      conversation={conversation}
      room={room}
      sought={isInThread ? undefined : sought}
      thread={thread}
      setThread={setThread}
    />
  );
}

/** With `threadId` it opens that thread, and with `messageId` it opens at that message, wherever it is. */
export default function ChatScreen({ conversationId, ...params }) {
  const live = useConversation(conversationId);
  return live.row ? <OpenChat conversation={live.row} {...params} /> : whileMissing(live);
}
