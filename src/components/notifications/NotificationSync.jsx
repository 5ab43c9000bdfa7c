import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { useUnreadNoticeCount } from '../../hooks/notifications/useUnreadNoticeCount';
import { usePermission } from '../../hooks/usePermission';
import { useRouter } from '../../hooks/useRouter';
import { selectUnreadTotal } from '../../redux/chat/unread';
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

function showCount(count) {
  showUnreadCount(count).catch(logWarning);
}

/** Ties the device's notifications to the signed-in member. */
export default function NotificationSync() {
  const router = useRouter();
  const { isGranted, ask } = usePermission(notificationPermission);
  const count = useSelector(selectUnreadTotal) + useUnreadNoticeCount();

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
  useEffect(() => showCount(count), [count]);
  useEffect(() => () => showCount(0), []);

  return showInTray && <PageNotifications />;
}
