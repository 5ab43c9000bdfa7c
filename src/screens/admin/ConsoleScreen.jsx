import {
  mdiAccountMultipleOutline,
  mdiDomain,
  mdiFolderZipOutline,
  mdiHistory,
  mdiPhoneAlertOutline,
  mdiSitemapOutline,
} from '@mdi/js';
import { countPeople } from '@muster/domain/directory/names';
import { hasRole } from '@muster/domain/roles';
import { formatCount } from '@muster/domain/text';
import CompanyInviteRow from '../../components/admin/CompanyInviteRow';
import ExportStaffRow from '../../components/admin/ExportStaffRow';
import ImportStaffRow from '../../components/admin/ImportStaffRow';
import { ATTENDANCE_ADMIN_ROWS } from '../../components/attendance/AttendanceLinks';
import Card from '../../components/common/Card';
import Page from '../../components/common/Page';
import RouteRow from '../../components/common/RouteRow';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Unavailable from '../../components/common/Unavailable';
import { useActiveMembers, useCompany, useMe } from '../../hooks/directory/usePeople';

export default function ConsoleScreen() {
  const me = useMe();
  const company = useCompany();
  const members = useActiveMembers();
  const waiting = members.filter(({ userId }) => !userId).length;
  const headcount = [
    countPeople(members.length),
    waiting > 0 && `${formatCount(waiting)} not signed in`,
  ];

  if (!hasRole(me, 'admin'))
    return (
      <Screen title="Admin">
        <Unavailable />
      </Screen>
    );
  return (
    <Screen title="Admin">
      <Page>
        <Section title="People">
          <Card>
            <RouteRow
              route="Members"
              icon={mdiAccountMultipleOutline}
              tone="blue"
              title="Members"
              subtitle={headcount.filter(Boolean).join(', ')}
            />
            <RouteRow
              route="Departments"
              icon={mdiSitemapOutline}
              tone="amber"
              title="Departments"
              subtitle="Add, move and order"
            />
            <ImportStaffRow />
            <ExportStaffRow />
            <CompanyInviteRow />
          </Card>
        </Section>
        <Section title="Attendance">
          <Card>{ATTENDANCE_ADMIN_ROWS}</Card>
        </Section>
        <Section title="Company">
          <Card>
            <RouteRow
              route="Company"
              icon={mdiDomain}
              tone="violet"
              title="Name and region"
              subtitle={company.name}
            />
            <RouteRow
              route="AlertUsage"
              icon={mdiPhoneAlertOutline}
              tone="red"
              title="Calls and SMS"
              subtitle="This month’s allowance"
            />
            <RouteRow
              route="ExportRecords"
              icon={mdiFolderZipOutline}
              tone="green"
              title="Export records"
              subtitle="Attendance, requests, sales and more"
            />
            <RouteRow
              route="AuditLog"
              icon={mdiHistory}
              tone="slate"
              title="Audit log"
              subtitle="Who changed what"
            />
          </Card>
        </Section>
      </Page>
    </Screen>
  );
}
