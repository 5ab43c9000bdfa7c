import { editableFields } from '@muster/domain/directory/memberChanges';
import { newMemberSchema } from '@muster/domain/admin/schemas';
import { newMember } from '@muster/domain/directory/records';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import MemberFields from '../../components/admin/MemberFields';
import Card from '../../components/common/Card';
import Form from '../../components/common/form/Form';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import SwitchRow from '../../components/common/SwitchRow';
import { useSendInvitations } from '../../hooks/admin/useInvitations';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { addMember } from '../../services/admin/organisation';
import { newClientId } from '../../services/outbox/items';
import { tellDone } from '../../utils/feedback';

export default function NewMemberScreen() {
  const router = useRouter();
  const [isInvited, setIsInvited] = useState(false);
  const { send } = useSendInvitations();
  const form = useSchemaForm({
    schema: newMemberSchema,
    defaults: editableFields(newMember({ name: '' })),
    newIds: () => ({ memberId: newClientId() }),
    draftKey: 'new-member',
    async onSubmit(input) {
      await addMember(input);
      if (isInvited) await send([{ id: input.memberId }]);
      else tellDone(t('{name} can now sign in.', { name: input.name }));
      router.back();
    },
  });

  return (
    <Screen title={t('Add a member')}>
      <Page>
        <Form form={form} submitLabel={t('Add member')}>
          <MemberFields
            form={form}
            contactHint={t('They sign in with the email or the phone, and accept this record.')}
          />
          <Card>
            <SwitchRow
              title={t('Send the invitation now')}
              subtitle={t('Or later, under Invitations')}
              value={isInvited}
              onChange={setIsInvited}
            />
          </Card>
        </Form>
      </Page>
    </Screen>
  );
}
