export { default as AuditLogScreen } from './AuditLogScreen';
export { default as CompanyScreen } from './CompanyScreen';
export { default as ConsoleScreen } from './ConsoleScreen';
export { default as DepartmentsScreen } from './DepartmentsScreen';
export { default as EditMemberScreen } from './EditMemberScreen';
export { default as ImportStaffScreen } from './ImportStaffScreen';
export { default as MembersScreen } from './MembersScreen';
export { default as NewMemberScreen } from './NewMemberScreen';
