import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { useReadOnSight } from '../../hooks/notifications/useReadOnSight';
import { useUnreadNotices } from '../../hooks/notifications/useUnreadNotices';
import { usePermission } from '../../hooks/usePermission';
import { useRouter } from '../../hooks/useRouter';
import { selectIsUnreadCurrent, selectUnreadTotal } from '../../redux/chat/unread';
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
import PageNotifications from './PageNotifications';

// On a phone a count of 0 also empties the tray, so it waits until it is known to be true.
function useIconCount() {
  const notices = useUnreadNotices();
  const count = useSelector(selectUnreadTotal) + notices.count;
  const isCurrent = useSelector(selectIsUnreadCurrent) && notices.status === 'live';
  const mayShow = count > 0 || isCurrent || showInTray !== null;
  useEffect(() => {
    if (mayShow) showUnreadCount(count).catch(logWarning);
  }, [count, mayShow]);
}

/** Ties the device's notifications to the signed-in member. */
export default function NotificationSync() {
  const router = useRouter();
  const { isGranted, ask } = usePermission(notificationPermission);
  useIconCount();
  useReadOnSight();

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
