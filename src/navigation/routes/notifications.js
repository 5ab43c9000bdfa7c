export default [
  { name: 'Notices', path: 'notifications', tab: 'Work' },
  { name: 'NotificationSettings', path: 'me/notifications', tab: 'Me' },
];
