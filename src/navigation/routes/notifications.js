export default [
  { name: 'Notices', path: 'notifications' },
  { name: 'NotificationSettings', path: 'me/notifications', tab: 'Me' },
];
