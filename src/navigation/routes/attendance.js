export default [
  { name: 'CheckIn', path: 'check-in' },
  { name: 'Routes', path: 'routes', isList: true },
  { name: 'Route', path: 'routes/:sessionId', list: 'Routes' },
  { name: 'Month', path: 'month' },
  { name: 'TeamToday', path: 'team-today' },
  { name: 'MonthTotals', path: 'timesheet/months', role: ['people', 'finance'] },
  { name: 'HourRules', path: 'hour-rules', role: 'admin' },
  { name: 'Workplaces', path: 'workplaces', role: 'admin', isList: true },
  { name: 'Workplace', path: 'workplace/:workplaceId?', role: 'admin', list: 'Workplaces' },
];
