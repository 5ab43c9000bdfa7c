import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { useArrivals } from '../../hooks/notifications/useArrivals';
import { useLocaleSync } from '../../hooks/notifications/useNotificationSettings';
import { useReadOnSight } from '../../hooks/notifications/useReadOnSight';
import { useTray } from '../../hooks/notifications/useTray';
import { useUnreadNotices } from '../../hooks/notifications/useUnreadNotices';
import { useDeclared } from '../../hooks/useDeclared';
import { usePermission } from '../../hooks/usePermission';
import { useRouter } from '../../hooks/useRouter';
import { selectUnsentCount } from '../../redux/outbox';
import { askOnce } from '../../services/notifications/firstUse';
import { keepRegistered } from '../../services/notifications/registration';
import {
  attendTray,
  notificationPermission,
  showInTray,
  showUnreadCount,
} from '../../services/notifications/tray';
import { logWarning } from '../../utils/log';

// On a phone a count of 0 also empties the tray, so it waits until it is known to be true.
function useIconCount() {
  const notices = useUnreadNotices();
  const others = useDeclared('unread');
  const count = useSelector((state) =>
    others.reduce((sum, { selectCount }) => sum + selectCount(state), notices.count),
  );
  const isCurrent =
    useSelector((state) => others.every(({ selectIsCurrent }) => selectIsCurrent(state))) &&
    notices.status === 'live';
  const mayShow = count > 0 || isCurrent || showInTray !== null;
  useEffect(() => {
    if (mayShow) showUnreadCount(count).catch(logWarning);
  }, [count, mayShow]);
}

/** A browser gets no pushes, so it notifies from the live lists. */
function PageNotifications() {
  const show = useTray();
  useArrivals(useUnreadNotices(), 'createdAt', (row) => show(row).catch(logWarning));
  for (const other of useDeclared('unread')) other.useArrivals(show);
  return null;
}

/** Ties the device's notifications to the signed-in member. */
export default function NotificationSync() {
  const router = useRouter();
  const { isGranted, ask } = usePermission(notificationPermission);
  useIconCount();
  useReadOnSight();
  useLocaleSync();

  // A browser asks only in answer to something that the person did: here, first sending something.
  const mayAsk = useSelector(
    (state) => !notificationPermission.needsGesture || selectUnsentCount(state) > 0,
  );
  const askAtFirstUse = useEffectEvent(() => askOnce(ask).catch(logWarning));
  useEffect(() => {
    if (mayAsk) askAtFirstUse();
  }, [mayAsk]);

  useEffect(() => (isGranted ? keepRegistered() : undefined), [isGranted]);
  useEffect(() => attendTray(router), [router]);

  return showInTray && <PageNotifications />;
}
