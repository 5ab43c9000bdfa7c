import {
  mdiAccountMultipleOutline,
  mdiDomain,
  mdiFileDelimitedOutline,
  mdiFileExcelOutline,
  mdiFolderZipOutline,
  mdiHistory,
  mdiPhoneAlertOutline,
  mdiQrcode,
  mdiSitemapOutline,
  mdiTrayArrowDown,
  mdiTrayArrowUp,
} from '@mdi/js';
import { countPeople } from '@muster/domain/directory/names';
import { hasRole } from '@muster/domain/roles';
import { formatCount } from '@muster/domain/text';
import { useState } from 'react';
import { ATTENDANCE_ADMIN_ROWS } from '../../components/attendance/AttendanceLinks';
import InviteSheet from '../../components/auth/InviteSheet';
import ActionSheet from '../../components/common/ActionSheet';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import RouteRow from '../../components/common/RouteRow';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Unavailable from '../../components/common/Unavailable';
import { useActiveMembers, useCompany, useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { replaceCompanyCode } from '../../services/admin/organisation';
import { exportStaff } from '../../services/admin/staff';

export default function ConsoleScreen() {
  const me = useMe();
  const company = useCompany();
  const members = useActiveMembers();
  const [sheet, setSheet] = useState(null);
  const [save, isExporting] = useAction(exportStaff);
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
            <RouteRow
              route="ImportStaff"
              icon={mdiTrayArrowUp}
              tone="green"
              title="Import staff"
              subtitle="From an Excel or CSV file"
            />
            <ListRow
              icon={mdiTrayArrowDown}
              title="Export staff"
              subtitle={isExporting ? 'Preparing the file…' : 'To edit and import again'}
              onPress={() => setSheet('export')}
            />
            <ListRow
              icon={mdiQrcode}
              tone="indigo"
              title="Invite code"
              subtitle="Lets people join by themselves"
              onPress={() => setSheet('invite')}
            />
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
      {sheet === 'invite' && (
        <InviteSheet
          target="company"
          name={company.name}
          hint="Anyone with this code can join at once. It changes whenever someone leaves."
          onReplace={replaceCompanyCode}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'export' && (
        <ActionSheet
          title="Export staff"
          actions={[
            {
              icon: mdiFileExcelOutline,
              tone: 'green',
              label: 'Excel workbook',
              onPress: () => save('xlsx'),
            },
            {
              icon: mdiFileDelimitedOutline,
              tone: 'slate',
              label: 'CSV file',
              onPress: () => save('csv'),
            },
          ]}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
