export default [
  {
    name: 'UrgentSend',
    path: 'urgent/:conversationId/:messageId',
    tab: 'Messages',
    role: 'manager',
  },
  { name: 'Alerts', path: 'alerts' },
  { name: 'SentAlert', path: 'alerts/:sendId' },
  { name: 'RollCalls', path: 'roll-calls', role: 'manager' },
  { name: 'NewRollCall', path: 'roll-calls/new', role: 'manager' },
  { name: 'RollCall', path: 'roll-calls/:sendId', role: 'manager' },
  { name: 'AlertUsage', path: 'admin/alert-usage', tab: 'Admin', role: 'admin' },
];
