import { mdiAccountRemoveOutline } from '@mdi/js';
import { editableFields } from '@muster/domain/admin/memberChanges';
import { memberSchema } from '@muster/domain/admin/schemas';
import { countPeople } from '@muster/domain/directory/names';
import MemberFields from '../../components/admin/MemberFields';
import Card from '../../components/common/Card';
import ConfirmRow from '../../components/common/ConfirmRow';
import SubmitButton from '../../components/common/form/SubmitButton';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Unavailable from '../../components/common/Unavailable';
import { useActiveMembers, useMe, useMember } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { removeMember, updateMember } from '../../services/admin/organisation';
import { showSuccess } from '../../utils/toast';

const CONTACT_HINTS = {
  joined: 'These show in the Directory. Only the member can change what they sign in with.',
  invited:
    'A new email or phone is a new invitation: chats, reports and tasks sent so far do not pass to it.',
};

function MemberForm({ member }) {
  const { id: memberId, name, userId, declined } = member;
  const router = useRouter();
  const me = useMe();
  const manager = useMember(member.managerId);
  const reports = useActiveMembers().filter(({ managerId }) => managerId === memberId);

  function finish(message) {
    showSuccess(message);
    router.back();
  }
  const form = useSchemaForm({
    schema: memberSchema,
    defaults: { memberId, ...editableFields(member) },
    async onSubmit(input) {
      const saved = await updateMember(input);
      if (saved.memberId === memberId) finish('Changes saved.');
      else router.switchTo('Profile', saved);
    },
  });
  const handover =
    reports.length > 0
      ? ` ${countPeople(reports.length)} under them will report to ${manager?.name ?? 'nobody'}.`
      : '';

  return (
    <Page>
      <MemberFields
        form={form}
        memberId={memberId}
        contactHint={CONTACT_HINTS[userId ? 'joined' : 'invited']}
      />
      <SubmitButton form={form} label={declined ? 'Save and invite again' : 'Save'} />
      {memberId !== me.id && (
        <Card>
          <ConfirmRow
            icon={mdiAccountRemoveOutline}
            title="Remove member"
            question={`Remove ${name}?`}
            message={`They lose access at once, and the invite codes they knew are replaced. Their messages stay, as from a former member.${handover}`}
            onConfirm={() => removeMember({ memberId }).then(() => finish(`${name} was removed.`))}
          />
        </Card>
      )}
    </Page>
  );
}

export default function EditMemberScreen({ memberId }) {
  const member = useMember(memberId);
  return (
    <Screen title="Edit member">
      {/* A form that began with a cached copy must not write that copy back. */}
      {member?.active ? (
        <MemberForm key={JSON.stringify(editableFields(member))} member={member} />
      ) : (
        <Unavailable />
      )}
    </Screen>
  );
}
