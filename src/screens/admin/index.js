import BringColleagues from '../../components/admin/BringColleagues';
import AuditLogScreen from './AuditLogScreen';
import CompanyScreen from './CompanyScreen';
import ConsoleScreen from './ConsoleScreen';
import DepartmentsScreen from './DepartmentsScreen';
import EditMemberScreen from './EditMemberScreen';
import ExportRecordsScreen from './ExportRecordsScreen';
import ImportStaffScreen from './ImportStaffScreen';
import MembersScreen from './MembersScreen';
import NewMemberScreen from './NewMemberScreen';
import RemoveMemberScreen from './RemoveMemberScreen';

export default {
  screens: {
    AuditLog: AuditLogScreen,
    Company: CompanyScreen,
    Console: ConsoleScreen,
    Departments: DepartmentsScreen,
    EditMember: EditMemberScreen,
    ExportRecords: ExportRecordsScreen,
    ImportStaff: ImportStaffScreen,
    Members: MembersScreen,
    NewMember: NewMemberScreen,
    RemoveMember: RemoveMemberScreen,
  },
  BringColleagues,
};
