import { mdiAccountPlusOutline } from '@mdi/js';
import BringColleagues from '../../components/admin/BringColleagues';
import SetUpChecklist from '../../components/admin/SetUpChecklist';
import { useJoinNeeds } from '../../hooks/admin/useJoinNeeds';
import AppsScreen from './AppsScreen';
import AuditLogScreen from './AuditLogScreen';
import CompanyScreen from './CompanyScreen';
import ConsoleScreen from './ConsoleScreen';
import DepartmentsScreen from './DepartmentsScreen';
import EditMemberScreen from './EditMemberScreen';
import ExportRecordsScreen from './ExportRecordsScreen';
import ImportStaffScreen from './ImportStaffScreen';
import InvitationsScreen from './InvitationsScreen';
import MembersScreen from './MembersScreen';
import NewMemberScreen from './NewMemberScreen';
import RemoveMemberScreen from './RemoveMemberScreen';

export default {
  order: 5,
  screens: {
    Apps: AppsScreen,
    AuditLog: AuditLogScreen,
    Company: CompanyScreen,
    Console: ConsoleScreen,
    Departments: DepartmentsScreen,
    EditMember: EditMemberScreen,
    ExportRecords: ExportRecordsScreen,
    ImportStaff: ImportStaffScreen,
    Invitations: InvitationsScreen,
    Members: MembersScreen,
    NewMember: NewMemberScreen,
    RemoveMember: RemoveMemberScreen,
  },
  useNeeds: useJoinNeeds,
  TodayCard: SetUpChecklist,
  noticeKinds: { joining: { icon: mdiAccountPlusOutline, tone: 'blue' } },
  BringColleagues,
};
