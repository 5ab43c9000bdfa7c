import { mdiAccountRemoveOutline, mdiLockOutline, mdiLogoutVariant } from '@mdi/js';
import { obstacleToEditing } from '@muster/domain/admin/peopleDuty';
import { editableFields } from '@muster/domain/directory/memberChanges';
import { memberSchema } from '@muster/domain/admin/schemas';
import { editInput } from '@muster/domain/edits';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import MemberFields from '../../components/admin/MemberFields';
import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import ConfirmRow from '../../components/common/ConfirmRow';
import Form from '../../components/common/form/Form';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Unavailable from '../../components/common/Unavailable';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { updateMember } from '../../services/admin/organisation';
import { signOutMember } from '../../services/auth/devices';
import { tellDone } from '../../utils/feedback';

const CONTACT_HINTS = {
  joined: t('These show in the Directory. Only the member can change what they sign in with.'),
  invited: t('Chats and work sent so far open only with a contact that stays as it is.'),
};

function MemberForm({ member }) {
  const { id: memberId, name, userId, declined } = member;
  const router = useRouter();
  const me = useMe();
  const stored = { memberId, ...editableFields(member) };
  const form = useSchemaForm({
    schema: memberSchema,
    stored,
    draftKey: `member/${memberId}`,
    async onSubmit(values) {
      const saved = await updateMember({ memberId, ...editInput(stored, values) });
      if (saved.memberId !== memberId) return router.switchTo('Profile', saved);
      tellDone(t('Changes saved.'));
      router.back();
    },
  });

  return (
    <Page>
      <Form form={form} submitLabel={declined ? t('Save and invite again') : t('Save')}>
        <MemberFields
          form={form}
          memberId={memberId}
          contactHint={CONTACT_HINTS[userId ? 'joined' : 'invited']}
        />
      </Form>
      {memberId !== me.id && (
        <Card>
          {Boolean(userId) && hasRole(me, 'admin') && (
            <ConfirmRow
              icon={mdiLogoutVariant}
              title={t('Sign out their devices')}
              question={t('Sign {name} out everywhere?', { name })}
              message={t(
                'Their devices lose access at once, and wipe what Muster keeps on them when they connect. They can sign in again with a code.',
              )}
              onConfirm={() =>
                signOutMember(memberId).then(() =>
                  tellDone(t('{name} is signed out everywhere.', { name })),
                )
              }
            />
          )}
          <ListRow
            icon={mdiAccountRemoveOutline}
            tone="red"
            title={t('Remove member')}
            onPress={() => router.replace('RemoveMember', { memberId })}
          />
        </Card>
      )}
    </Page>
  );
}

export default function EditMemberScreen({ memberId }) {
  const me = useMe();
  const member = useMember(memberId);

  function renderBody() {
    if (!member?.active) return <Unavailable />;
    const obstacle = obstacleToEditing(me, member);
    if (!obstacle) return <MemberForm member={member} />;
    return <BlankSlate icon={mdiLockOutline} tone="slate" title={member.name} message={obstacle} />;
  }
  return <Screen title={t('Edit member')}>{renderBody()}</Screen>;
}
