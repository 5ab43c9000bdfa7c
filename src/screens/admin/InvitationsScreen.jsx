import { mdiAccountCheckOutline, mdiShieldCheckOutline } from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import CompanyInviteRow from '../../components/admin/CompanyInviteRow';
import InviteButtons from '../../components/admin/InviteButtons';
import InviteeRow from '../../components/admin/InviteeRow';
import JoinRequests from '../../components/admin/JoinRequests';
import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Stack from '../../components/common/Stack';
import SwitchRow from '../../components/common/SwitchRow';
import { useInvitations } from '../../hooks/admin/useInvitations';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { setApproval } from '../../services/admin/invitations';

function JoiningByCode() {
  const { requiresApproval = false } = useCompany();
  const [save, isSaving] = useAction(setApproval);
  return (
    <Card>
      <CompanyInviteRow />
      <SwitchRow
        icon={mdiShieldCheckOutline}
        tone="blue"
        title={t('Require approval')}
        subtitle={t('For people who join by code')}
        value={requiresApproval}
        disabled={isSaving}
        onChange={save}
      />
    </Card>
  );
}

const renderPerson = (person) => <InviteeRow person={person} />;

export default function InvitationsScreen() {
  const me = useMe();
  const invitations = useInvitations();
  const header = (
    <Stack gap="lg">
      <JoinRequests />
      <InviteButtons invitations={invitations} />
      {hasRole(me, 'admin') && <JoiningByCode />}
      {invitations.rows.length > 0 && <Section title={t('Not signed in')} />}
    </Stack>
  );

  return (
    <Screen title={t('Invitations')}>
      <LiveList
        inCard
        live={invitations}
        rowHeight={76}
        header={header}
        renderRow={renderPerson}
        empty={
          <BlankSlate
            icon={mdiAccountCheckOutline}
            tone="green"
            title={t('Nobody to invite')}
            message={t('People whom you add or import show here until they sign in.')}
          />
        }
      />
    </Screen>
  );
}
