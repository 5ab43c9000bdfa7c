import { mdiBellOffOutline, mdiBellRingOutline, mdiChatOutline } from '@mdi/js';
import { followsThread } from '@muster/domain/chat/threads';
import { t } from '@muster/domain/words';
import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useRoom } from '../../hooks/chat/useConversation';
import { useMessage } from '../../hooks/chat/useMessage';
import { useSought } from '../../hooks/chat/useSought';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { changeState } from '../../redux/chat/marker';
import { threadStateQuery } from '../../redux/chat/queries';
import { tellFailure } from '../../utils/feedback';
import Button from '../common/Button';
import SkeletonRows from '../common/SkeletonRows';
import Unavailable from '../common/Unavailable';
import ChatBar from './ChatBar';
import ReadersPanel from './ReadersPanel';
import Room from './Room';

/** A message and its replies, opened at `messageId` if one is given. `showMessage` leads out of it. */
export default function Thread({ conversation, threadId, messageId, showMessage }) {
  const dispatch = useDispatch();
  const router = useRouter();
  const room = useRoom(conversation.id, threadId);
  const state = useLive(threadStateQuery, { conversationId: conversation.id, threadId }).row;
  const { row: root, status } = useMessage(conversation.id, threadId);
  const { isSeeking, sought } = useSought(room, messageId);
  const [readersOf, showReaders] = useState(null);
  const frame = useMemo(
    () => ({
      showReaders,
      showMessage,
      showScheduled: () => router.open('Saved', { show: 'scheduled' }),
    }),
    [showMessage, router],
  );

  if (root ? root.threadId : status === 'live') return <Unavailable />;
  if (isSeeking) return <SkeletonRows />;

  const isFollowing = root ? followsThread(root, room.memberId, state) : state?.follows;
  const follow = (follows) => dispatch(changeState(room, { follows })).catch(tellFailure);
  return (
    <>
      <ChatBar
        icon={mdiChatOutline}
        tone={root ? 'brand' : 'slate'}
        title={status === 'denied' ? t('Begun before you joined') : t('Show in the chat')}
        onPress={() => root && showMessage(root)}
      >
        <Button
          variant="text"
          icon={isFollowing ? mdiBellOffOutline : mdiBellRingOutline}
          label={isFollowing ? t('Unfollow') : t('Follow')}
          onPress={() => follow(!isFollowing)}
        />
      </ChatBar>
      <Room
        conversation={conversation}
        room={room}
        frame={frame}
        sought={sought}
        isCovered={readersOf !== null}
        onSent={() => state?.follows === false && follow(true)}
      />
      {readersOf !== null && (
        <ReadersPanel
          inSheet
          found={readersOf}
          conversation={conversation}
          onClose={() => showReaders(null)}
        />
      )}
    </>
  );
}
