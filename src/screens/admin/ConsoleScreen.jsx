import {
  mdiAccountMultipleOutline,
  mdiDomain,
  mdiEmailFastOutline,
  mdiFolderZipOutline,
  mdiForumOutline,
  mdiHistory,
  mdiPhoneAlertOutline,
  mdiSitemapOutline,
  mdiStamper,
  mdiTextBoxEditOutline,
  mdiViewGridOutline,
} from '@mdi/js';
import { countPeople } from '@muster/domain/directory/names';
import { hasDuty } from '@muster/domain/duties';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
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

function AdminSections() {
  const company = useCompany();
  return (
    <>
      <Section title={t('Attendance')}>
        <Card>{ATTENDANCE_ADMIN_ROWS}</Card>
      </Section>
      <Section title={t('Company')}>
        <Card>
          <RouteRow
            route="Company"
            icon={mdiDomain}
            tone="violet"
            title={t('Name and region')}
            subtitle={company.name}
          />
          <RouteRow
            route="ManagedChats"
            icon={mdiForumOutline}
            title={t('Company chats')}
            subtitle={t('They follow the directory')}
          />
          <RouteRow
            route="RequestSettings"
            icon={mdiStamper}
            tone="indigo"
            title={t('Requests')}
            subtitle={t('Routes, forms and leave')}
          />
          <RouteRow
            route="Apps"
            icon={mdiViewGridOutline}
            tone="indigo"
            title={t('Who sees which app')}
            subtitle={t('Hide what people do not need')}
          />
          <RouteRow
            route="ReportTemplates"
            icon={mdiTextBoxEditOutline}
            tone="blue"
            title={t('Report templates')}
            subtitle={t('Questions and deadlines')}
          />
          <RouteRow
            route="AlertUsage"
            icon={mdiPhoneAlertOutline}
            tone="red"
            title={t('Calls and SMS')}
            subtitle={t('This month’s allowance')}
          />
          <RouteRow
            route="ExportRecords"
            icon={mdiFolderZipOutline}
            tone="green"
            title={t('Export records')}
            subtitle={t('Attendance, requests, sales and more')}
          />
          <RouteRow
            route="AuditLog"
            icon={mdiHistory}
            tone="slate"
            title={t('Audit log')}
            subtitle={t('Who changed what')}
          />
        </Card>
      </Section>
    </>
  );
}

export default function ConsoleScreen() {
  const me = useMe();
  const members = useActiveMembers();
  const waiting = members.filter(({ userId }) => !userId).length;

  const isAdmin = hasRole(me, 'admin');
  if (!hasDuty(me, 'people'))
    return (
      <Screen title={t('section|Admin')}>
        <Unavailable />
      </Screen>
    );
  return (
    <Screen title={t('section|Admin')}>
      <Page>
        <Section title={t('People')}>
          <Card>
            <RouteRow
              route="Members"
              icon={mdiAccountMultipleOutline}
              tone="blue"
              title={t('Members')}
              subtitle={countPeople(members.length)}
            />
            <RouteRow
              route="Departments"
              icon={mdiSitemapOutline}
              tone="amber"
              title={t('Departments')}
              subtitle={t('Add, move and order')}
            />
            <RouteRow
              route="Invitations"
              icon={mdiEmailFastOutline}
              tone="rose"
              title={t('Invitations')}
              subtitle={
                waiting > 0
                  ? t('{waiting, number} not signed in', { waiting })
                  : t('By mail or SMS')
              }
            />
            <ImportStaffRow />
            <ExportStaffRow />
            {isAdmin && <CompanyInviteRow />}
          </Card>
        </Section>
        {isAdmin && <AdminSections />}
      </Page>
    </Screen>
  );
}
