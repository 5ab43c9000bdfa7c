export default [
  { name: 'Console', path: 'me/admin', tab: 'Me', role: 'people' },
  { name: 'Company', path: 'admin/company', tab: 'Admin', role: 'admin' },
  { name: 'Departments', path: 'admin/departments', tab: 'Admin', role: 'people' },
  { name: 'Members', path: 'admin/members', tab: 'Admin', role: 'people' },
  { name: 'NewMember', path: 'admin/new-member', tab: 'Admin', role: 'people' },
  { name: 'EditMember', path: 'admin/members/:memberId', tab: 'Admin', role: 'people' },
  { name: 'RemoveMember', path: 'admin/members/:memberId/remove', tab: 'Admin', role: 'people' },
  { name: 'ExportRecords', path: 'admin/export', tab: 'Admin', role: 'admin' },
  { name: 'ImportStaff', path: 'admin/import', tab: 'Admin', role: 'people' },
  { name: 'Invitations', path: 'admin/invitations', tab: 'Admin', role: 'people' },
  { name: 'Apps', path: 'admin/apps', tab: 'Admin', role: 'admin' },
  { name: 'AuditLog', path: 'admin/audit', tab: 'Admin', role: 'admin' },
];
