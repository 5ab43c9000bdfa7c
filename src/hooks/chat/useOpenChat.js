import { awaitsReading, reachesMarker } from '@muster/domain/chat/reading';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectMarker } from '../../redux/chat/marker';
import { selectIsConnected, selectIsOnline } from '../../redux/connection';
import { tellFailure } from '../../utils/feedback';
import { useMe } from '../directory/usePeople';
import { useTimeline } from './useTimeline';

const NOT_ON_DEVICE = t('That part of the chat is not on this device. This needs a connection.');

/**
 * A room's timeline, and the place in it to show: at first, `sought` or else the first unread message.
 * `place` is `{ key, messageId, isSought }`. A new key starts the list afresh, and no message means the end.
 * `readIds` gathers the messages that have been on screen for long enough.
 */
export function useOpenChat(room, sought) {
  const store = useStore();
  const me = useMe();
  const [readIds] = useState(() => new Set());
  const marker = useSelector((state) => selectMarker(state, room));
  const [markerAtOpening, setMarkerAtOpening] = useState(marker);
  if (markerAtOpening === null && marker !== null) setMarkerAtOpening(marker);

  const [view, setView] = useState({
    anchorAt: null,
    moves: 0,
    ...sought,
    isSought: Boolean(sought),
  });
  const moveTo = (place) => setView({ anchorAt: null, ...place, moves: view.moves + 1 });
  const timeline = useTimeline(room, view.anchorAt);
  const { messages, status } = timeline;
  const isLoaded = timeline.isLoaded && markerAtOpening !== null;

  // What is on screen stays there until the place of a far jump has loaded.
  const ahead = useTimeline(room, view.next?.anchorAt ?? null);
  if (view.next && ahead.isLoaded) moveTo(view.next);

  // The "New messages" line is fixed by the server's first answer, and later arrivals leave it be.
  const [settled, setSettled] = useState(sought ? { firstUnreadId: null } : null);
  const isNew = (message) =>
    markerAtOpening !== null && awaitsReading(message, me.id, markerAtOpening);
  const firstUnreadId = settled ? settled.firstUnreadId : (messages.find(isNew)?.id ?? null);
  if (!settled && isLoaded && status === 'live') {
    const isFurtherBack = view.anchorAt === null && !reachesMarker(timeline, markerAtOpening);
    if (isFurtherBack) moveTo({ anchorAt: markerAtOpening });
    else setSettled({ firstUnreadId });
  }

  function canReach(isAtHand) {
    const isConnecting = status === 'cached' && selectIsOnline(store.getState());
    if (isAtHand || isConnecting || selectIsConnected(store.getState())) return true;
    tellFailure(new Refusal(NOT_ON_DEVICE));
    return false;
  }

  const { anchorAt, messageId = firstUnreadId, moves, isSought = false } = view;
  return {
    ...timeline,
    room,
    isLoaded,
    status: isLoaded || status !== 'live' ? status : 'loading',
    marker,
    markerAtOpening,
    readIds,
    firstUnreadId,
    place: { key: `${messageId}/${moves}`, messageId, isSought },
    isAnchored: anchorAt !== null,

    showMessage({ id, sentAt }) {
      const isAtHand = messages.some((message) => message.id === id);
      if (!canReach(isAtHand)) return;
      const place = { messageId: id, isSought: true };
      setSettled({ firstUnreadId });
      if (isAtHand) moveTo({ ...place, anchorAt });
      else setView({ ...view, next: { ...place, anchorAt: sentAt } });
    },

    showFirstUnread() {
      if (!canReach(status === 'live' || reachesMarker(timeline, marker))) return;
      setMarkerAtOpening(marker);
      setSettled(null);
      moveTo({});
    },

    showLatest() {
      setSettled({ firstUnreadId });
      moveTo({ messageId: null });
    },
  };
}
