import { markerOf } from '@muster/domain/chat/conversation';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectAreChatStatesLoaded, selectChatStates } from '../../redux/chat/inbox';
import { useMe } from '../directory/usePeople';
import { useTimeline } from './useTimeline';

const LATEST = { anchorAt: null, messageId: null };

/**
 * A chat's timeline, and the place in it to show: at first, `sought` or else the first unread message.
 * `place` is `{ key, messageId, isSought }`. A new key starts the list afresh, and no message means the end.
 */
export function useOpenChat(conversation, sought) {
  const me = useMe();
  const marker = useSelector((state) =>
    selectAreChatStatesLoaded(state)
      ? markerOf(conversation, selectChatStates(state).get(conversation.id), me.id)
      : null,
  );
  const [markerAtOpening, setMarkerAtOpening] = useState(marker);
  if (markerAtOpening === null && marker !== null) setMarkerAtOpening(marker);

  const [view, setView] = useState(sought ? { ...sought, jumps: 1 } : { anchorAt: null });
  const timeline = useTimeline(conversation.id, view.anchorAt);
  const { messages, status, hasEarlier } = timeline;
  const isLoaded = timeline.isLoaded && markerAtOpening !== null;

  // The "New messages" line is fixed by the server's first answer, and later arrivals leave it be.
  const [settled, setSettled] = useState(sought ? { firstUnreadId: null } : null);
  const isNew = ({ senderId, sentAt, kind }) =>
    senderId !== me.id && kind !== 'system' && sentAt > markerAtOpening;
  const firstUnreadId = settled ? settled.firstUnreadId : (messages.find(isNew)?.id ?? null);
  if (!settled && isLoaded && status === 'live') {
    const isFurtherBack =
      view.anchorAt === null && hasEarlier && messages[0].sentAt > markerAtOpening;
    if (isFurtherBack) setView({ anchorAt: markerAtOpening });
    else setSettled({ firstUnreadId });
  }

  const { anchorAt, messageId = firstUnreadId, jumps = 0 } = view;
  return {
    ...timeline,
    isLoaded,
    status: isLoaded || status !== 'live' ? status : 'loading',
    marker,
    markerAtOpening,
    firstUnreadId,
    place: { key: `${anchorAt}/${messageId}/${jumps}`, messageId, isSought: jumps > 0 },
    isAnchored: anchorAt !== null,
    showMessage({ id, sentAt }) {
      const isAtHand = messages.some((message) => message.id === id);
      setSettled({ firstUnreadId });
      setView({ anchorAt: isAtHand ? anchorAt : sentAt, messageId: id, jumps: jumps + 1 });
    },
    showLatest() {
      setSettled({ firstUnreadId });
      setView(LATEST);
    },
  };
}
