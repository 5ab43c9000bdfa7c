export default [
  { name: 'Timesheet', path: 'timesheet', role: ['manager', 'people', 'finance'] },
  { name: 'PayPeriods', path: 'pay-periods', role: 'admin' },
];
