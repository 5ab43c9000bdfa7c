import { mdiBellOutline, mdiKeyOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import NotificationSync from '../../components/notifications/NotificationSync';
import NoticesScreen from './NoticesScreen';
import NotificationSettingsScreen from './NotificationSettingsScreen';

export default {
  screens: { Notices: NoticesScreen, NotificationSettings: NotificationSettingsScreen },
  tiles: {
    id: 'notices',
    name: t('Notifications'),
    icon: mdiBellOutline,
    tone: 'amber',
    route: ['Notices'],
    order: 125,
    isColumnOnly: true,
    isEssential: true,
  },
  noticeKinds: { account: { icon: mdiKeyOutline } },
  unsent: {
    settings: () => ({ icon: mdiBellOutline, tone: 'amber', title: t('Notification settings') }),
  },
  Background: NotificationSync,
};
