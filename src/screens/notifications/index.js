import { mdiBellOutline, mdiKeyOutline } from '@mdi/js';
import NotificationSync from '../../components/notifications/NotificationSync';
import NoticesScreen from './NoticesScreen';
import NotificationSettingsScreen from './NotificationSettingsScreen';

export default {
  screens: { Notices: NoticesScreen, NotificationSettings: NotificationSettingsScreen },
  noticeKinds: { account: { icon: mdiKeyOutline } },
  unsent: {
    settings: () => ({ icon: mdiBellOutline, tone: 'amber', title: 'Notification settings' }),
  },
  Background: NotificationSync,
};
