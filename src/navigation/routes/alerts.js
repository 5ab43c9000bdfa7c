export default [
  {
    name: 'UrgentSend',
    path: 'urgent/:conversationId/:messageId',
    tab: 'Messages',
    role: 'manager',
  },
  { name: 'Alerts', path: 'alerts', tab: 'Work' },
  { name: 'SentAlert', path: 'alerts/:sendId', tab: 'Work' },
  { name: 'AlertUsage', path: 'admin/alert-usage', tab: 'Admin', role: 'admin' },
];
