export default [
  { name: 'Console', path: 'me/admin', tab: 'Me', role: 'admin' },
  { name: 'Company', path: 'admin/company', tab: 'Admin', role: 'admin' },
  { name: 'Departments', path: 'admin/departments', tab: 'Admin', role: 'admin' },
  { name: 'Members', path: 'admin/members', tab: 'Admin', role: 'admin' },
  { name: 'NewMember', path: 'admin/new-member', tab: 'Admin', role: 'admin' },
  { name: 'EditMember', path: 'admin/members/:memberId', tab: 'Admin', role: 'admin' },
  { name: 'RemoveMember', path: 'admin/members/:memberId/remove', tab: 'Admin', role: 'admin' },
  { name: 'ExportRecords', path: 'admin/export', tab: 'Admin', role: 'admin' },
  { name: 'ImportStaff', path: 'admin/import', tab: 'Admin', role: 'admin' },
  { name: 'AuditLog', path: 'admin/audit', tab: 'Admin', role: 'admin' },
];
