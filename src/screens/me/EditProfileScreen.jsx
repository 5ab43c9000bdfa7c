import { profileSchema } from '@muster/domain/directory/schemas';
import { editInput } from '@muster/domain/edits';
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
      tellDone('Profile saved.');
      router.back();
    },
  });

  return (
    <Screen title="Edit profile">
      <Page>
        <Form form={form} submitLabel="Save">
          <AvatarPicker />
          <TextField
            form={form}
            name="name"
            label="Your name"
            autoComplete="name"
            autoCapitalize="words"
            onSubmitEditing={form.submit}
          />
        </Form>
        <Section title="Set by your admins">
          <Card padded>
            <Facts
              facts={{
                'Job title': me.title || 'None',
                'Staff number': me.staffNumber,
                Department: department?.path ?? 'None',
                Manager: manager?.name ?? 'None',
              }}
            />
          </Card>
        </Section>
      </Page>
    </Screen>
  );
}
