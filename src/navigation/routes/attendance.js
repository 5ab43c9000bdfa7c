export default [
  { name: 'CheckIn', path: 'check-in' },
  { name: 'Routes', path: 'routes' },
  { name: 'Route', path: 'routes/:sessionId' },
  { name: 'Month', path: 'month' },
  { name: 'TeamToday', path: 'team-today' },
  { name: 'Timesheet', path: 'timesheet', role: 'admin' },
  { name: 'Workplaces', path: 'workplaces', role: 'admin' },
  { name: 'Workplace', path: 'workplace/:workplaceId?', role: 'admin' },
];
