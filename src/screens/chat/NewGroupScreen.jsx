import { createGroupSchema } from '@muster/domain/chat/schemas';
import { t } from '@muster/domain/words';
import Form from '../../components/common/form/Form';
import PeopleField from '../../components/common/form/PeopleField';
import TextField from '../../components/common/form/TextField';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import { useColleagues } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createGroup } from '../../services/chat/conversations';
import { newClientId } from '../../services/outbox/items';

export default function NewGroupScreen() {
  const router = useRouter();
  const colleagues = useColleagues();
  const form = useSchemaForm({
    schema: createGroupSchema,
    defaults: { name: '', memberIds: [] },
    newIds: () => ({ conversationId: newClientId() }),
    draftKey: 'new-group',
    onSubmit: async (input) => router.switchTo('Chat', await createGroup(input)),
  });

  return (
    <Screen title={t('New group')}>
      <Page>
        <Form form={form} submitLabel={t('Create group')}>
          <TextField form={form} name="name" label={t('Group name')} autoFocus />
          <PeopleField form={form} name="memberIds" label={t('Members')} people={colleagues} />
        </Form>
      </Page>
    </Screen>
  );
}
