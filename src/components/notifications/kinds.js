import {
  mdiAt,
  mdiBullhornOutline,
  mdiChatOutline,
  mdiCheckboxMarkedOutline,
  mdiEmailOutline,
  mdiFileDocumentOutline,
  mdiMapMarkerOutline,
  mdiPhoneAlertOutline,
  mdiStamper,
} from '@mdi/js';

export const KINDS = {
  messages: { title: 'Messages', icon: mdiChatOutline, tone: 'brand' },
  mentions: { title: 'Mentions', subtitle: 'Also in muted chats', icon: mdiAt, tone: 'brand' },
  alerts: {
    title: 'Urgent alerts',
    subtitle: 'Calls, SMS and the banner always reach you',
    icon: mdiPhoneAlertOutline,
    tone: 'red',
  },
  reports: { title: 'Reports', icon: mdiFileDocumentOutline, tone: 'blue' },
  tasks: { title: 'Tasks', icon: mdiCheckboxMarkedOutline, tone: 'indigo' },
  requests: { title: 'Requests', icon: mdiStamper, tone: 'violet' },
  announcements: { title: 'Announcements', icon: mdiBullhornOutline, tone: 'amber' },
  attendance: { title: 'Attendance', icon: mdiMapMarkerOutline, tone: 'green' },
  mail: { title: 'Important mail', icon: mdiEmailOutline, tone: 'rose' },
};
