export default [
  {
    name: 'UrgentSend',
    path: 'urgent/:conversationId/:messageId',
    tab: 'Messages',
    role: 'manager',
  },
  { name: 'Alerts', path: 'alerts', isList: true },
  { name: 'SentAlert', path: 'alerts/:sendId', list: 'Alerts' },
  { name: 'RollCalls', path: 'roll-calls', role: 'manager', isList: true },
  { name: 'NewRollCall', path: 'roll-calls/new', role: 'manager', list: 'RollCalls' },
  { name: 'RollCall', path: 'roll-calls/:sendId', role: 'manager', list: 'RollCalls' },
  { name: 'AlertUsage', path: 'admin/alert-usage', tab: 'Admin', role: 'admin' },
];
