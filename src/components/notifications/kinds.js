import {
  mdiAlarmLightOutline,
  mdiAt,
  mdiChatOutline,
  mdiKeyOutline,
  mdiPhoneAlertOutline,
} from '@mdi/js';
import { APP_LOOKS } from '../work/appLooks';

/** The kinds that a member can silence. */
export const KINDS = {
  messages: { title: 'Messages', icon: mdiChatOutline, tone: 'brand' },
  mentions: { title: 'Mentions', subtitle: 'Also in muted chats', icon: mdiAt, tone: 'brand' },
  alerts: {
    title: 'Urgent alerts',
    subtitle: 'Calls, SMS and the banner always reach you',
    icon: mdiPhoneAlertOutline,
    tone: 'red',
  },
  reports: { ...APP_LOOKS.reports, title: 'Reports' },
  tasks: { ...APP_LOOKS.tasks, title: 'Tasks' },
  requests: { ...APP_LOOKS.approvals, title: 'Requests' },
  announcements: { ...APP_LOOKS.announcements, title: 'Announcements' },
  mail: { ...APP_LOOKS.mail, title: 'Important mail' },
};

export const NOTICE_LOOKS = {
  ...KINDS,
  account: { icon: mdiKeyOutline },
  sales: APP_LOOKS.orders,
  rollCalls: { icon: mdiAlarmLightOutline, tone: 'red' },
};
