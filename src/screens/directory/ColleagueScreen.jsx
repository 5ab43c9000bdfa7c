import { mdiAccountOffOutline, mdiChatOutline, mdiPencilOutline, mdiPhoneOutline } from '@mdi/js';
import { formatPhone } from '@muster/domain/directory/contact';
import { countPeople } from '@muster/domain/directory/names';
import { workplaceOf, workplacesOf } from '@muster/domain/directory/workplaces';
import { DUTIES, hasDuty } from '@muster/domain/duties';
import { say, t } from '@muster/domain/words';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import BlankSlate from '../../components/common/BlankSlate';
import Facts from '../../components/common/Facts';
import List from '../../components/common/List';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Stack from '../../components/common/Stack';
import StatusPill from '../../components/common/StatusPill';
import Unavailable from '../../components/common/Unavailable';
import ProfileCard from '../../components/directory/ProfileCard';
import ProfileRow from '../../components/directory/ProfileRow';
import { useDepartments } from '../../hooks/directory/useDepartments';
import { useActiveMembers, useCompany, useMe, useMember } from '../../hooks/directory/usePeople';
import { useReach } from '../../hooks/directory/useReach';
import { useRouter } from '../../hooks/useRouter';

function Details({ member, reportCount }) {
  const me = useMe();
  const company = useCompany();
  const department = useDepartments().byId.get(member.departmentId);
  const { chat, call } = useReach(member);
  const { email, phone, managerId } = member;

  return (
    <Stack gap="lg">
      <ProfileCard member={member} place={department?.name ?? company.name}>
        {member.id !== me.id && (
          <Stack row>
            <Button grow icon={mdiChatOutline} label={t('Chat')} onPress={chat} />
            <Button
              grow
              variant="outlined"
              icon={mdiPhoneOutline}
              label={t('Call')}
              disabled={!phone}
              onPress={call}
            />
          </Stack>
        )}
      </ProfileCard>
      <Card padded>
        <Facts
          facts={{
            [t('Phone')]: phone ? formatPhone(phone) : t('No phone number'),
            [t('Email')]: email,
            [t('Department')]: department?.path,
            [t('Workplace')]:
              workplacesOf(company).length > 1 && workplaceOf(member, company).officeName,
            [t('Duties')]: say(member.duties.map((duty) => DUTIES[duty].label)),
          }}
        />
      </Card>
      {Boolean(managerId) && (
        <Section title={t('Reports to')}>
          <Card>
            <ProfileRow memberId={managerId} />
          </Card>
        </Section>
      )}
      {reportCount > 0 && (
        <Section
          title={t('Direct reports')}
          trailing={<StatusPill label={countPeople(reportCount)} />}
        />
      )}
    </Stack>
  );
}

export default function ColleagueScreen({ memberId }) {
  const router = useRouter();
  const me = useMe();
  const member = useMember(memberId);
  const reports = useActiveMembers().filter(({ managerId }) => managerId === memberId);

  if (!member?.active) {
    return (
      <Screen title={t('Profile')}>
        {member ? (
          <BlankSlate
            icon={mdiAccountOffOutline}
            tone="slate"
            title={t('Former member')}
            message={t('This person is no longer in the company.')}
          />
        ) : (
          <Unavailable />
        )}
      </Screen>
    );
  }
  const details = <Details member={member} reportCount={reports.length} />;
  const edit = {
    icon: mdiPencilOutline,
    label: t('Edit member'),
    onPress: () => router.open('EditMember', { memberId }),
  };
  return (
    <Screen title={t('Profile')} actions={[hasDuty(me, 'people') && edit]}>
      {reports.length > 0 ? (
        <List
          inCard
          rows={reports}
          header={details}
          renderRow={({ id }) => <ProfileRow memberId={id} />}
        />
      ) : (
        <Page>{details}</Page>
      )}
    </Screen>
  );
}
