export const APPS = [
  { id: 'reports', name: 'Reports', route: ['Reports'] },
  { id: 'tasks', name: 'Tasks', route: ['Tasks'] },
  { id: 'checkIn', name: 'Check-in', route: ['CheckIn'] },
  { id: 'mail', name: 'Mail', route: ['Mail'] },
  { id: 'leave', name: 'Leave', route: ['Requests', { kind: 'leave' }] },
  { id: 'expense', name: 'Expenses', route: ['Requests', { kind: 'expense' }] },
  { id: 'trip', name: 'Trips', route: ['Requests', { kind: 'trip' }] },
  { id: 'leads', name: 'Leads', route: ['Leads'] },
  { id: 'customers', name: 'Customers', route: ['Customers'] },
  { id: 'announcements', name: 'Announcements', route: ['Announcements'] },
  { id: 'orders', name: 'Sales', route: ['Sales'] },
  { id: 'approvals', name: 'Approvals', route: ['Approvals'] },
];
