export default [
  {
    name: 'audit entry',
    path: 'auditLog/entry',
    fields: { actorId: 'admin', summary: 'Removed Ann' },
    change: { summary: 'Nothing' },
    read: ['admin'],
  },
];
