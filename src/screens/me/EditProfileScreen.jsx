import { profileSchema } from '@muster/domain/directory/schemas';
import { editInput } from '@muster/domain/edits';
import { t } from '@muster/domain/words';
import { useSelector } from 'react-redux';
import Card from '../../components/common/Card';
import Facts from '../../components/common/Facts';
import Form from '../../components/common/form/Form';
import TextField from '../../components/common/form/TextField';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import AvatarPicker from '../../components/media/AvatarPicker';
import { useDepartments } from '../../hooks/directory/useDepartments';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { selectScope } from '../../redux/session';
import { saveProfile } from '../../services/directory/people';
import { tellDone } from '../../utils/feedback';

export default function EditProfileScreen() {
  const router = useRouter();
  const scope = useSelector(selectScope);
  const me = useMe();
  const manager = useMember(me.managerId);
  const department = useDepartments().byId.get(me.departmentId);
  const form = useSchemaForm({
    schema: profileSchema,
    stored: { name: me.name },
    draftKey: 'profile',
    async onSubmit(fields) {
      await saveProfile({ ...scope, ...editInput(me, fields) });
      tellDone(t('Profile saved.'));
      router.back();
    },
  });

  return (
    <Screen title={t('Edit profile')}>
      <Page>
        <Form form={form} submitLabel={t('Save')}>
          <AvatarPicker />
          <TextField
            form={form}
            name="name"
            label={t('Your name')}
            autoComplete="name"
            autoCapitalize="words"
            onSubmitEditing={form.submit}
          />
        </Form>
        <Section title={t('Set by your admins')}>
          <Card padded>
            <Facts
              facts={{
                [t('Job title')]: me.title || t('None'),
                [t('Staff number')]: me.staffNumber,
                [t('Department')]: department?.path ?? t('None'),
                [t('Manager')]: manager?.name ?? t('None'),
              }}
            />
          </Card>
        </Section>
      </Page>
    </Screen>
  );
}
