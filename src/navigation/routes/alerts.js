export default [
  {
    name: 'UrgentSend',
    path: 'urgent/:conversationId/:messageId',
    tab: 'Messages',
    role: 'manager',
  },
  { name: 'Alerts', path: 'alerts', tab: 'Work' },
  { name: 'SentAlert', path: 'alerts/:sendId', tab: 'Work' },
  { name: 'RollCalls', path: 'roll-calls', tab: 'Work', role: 'manager' },
  { name: 'NewRollCall', path: 'roll-calls/new', tab: 'Work', role: 'manager' },
  { name: 'RollCall', path: 'roll-calls/:sendId', tab: 'Work', role: 'manager' },
  { name: 'AlertUsage', path: 'admin/alert-usage', tab: 'Admin', role: 'admin' },
];
