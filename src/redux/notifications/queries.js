import {
  noticesPath,
  watchNotices,
  watchUnreadNotices,
} from '../../services/notifications/notices';
import {
  notificationSettingsPath,
  watchNotificationSettings,
} from '../../services/notifications/settings';
import { liveQuery } from '../liveQuery';

export const noticesQuery = liveQuery('notices', watchNotices, {
  pageSize: 30,
  pendingIn: noticesPath,
});

export const unreadNoticesQuery = liveQuery('unreadNotices', watchUnreadNotices, {
  pageSize: 100,
  isCounted: () => true,
  pendingIn: noticesPath,
});

export const notificationSettingsQuery = liveQuery(
  'notificationSettings',
  watchNotificationSettings,
  { pendingIn: notificationSettingsPath, belongs: () => true },
);
