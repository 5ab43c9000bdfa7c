import { announcementFormSchema } from '@muster/domain/announcements/schemas';
import Form from '../../components/common/form/Form';
import TextField from '../../components/common/form/TextField';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSend } from '../../hooks/useSend';
import { newAnnouncement } from '../../services/announcements/announcements';

export default function NewAnnouncementScreen() {
  const router = useRouter();
  const send = useSend();
  const form = useSchemaForm({
    schema: announcementFormSchema,
    defaults: { title: '', body: '' },
    draftKey: 'new-announcement',
    onSubmit: (values) => send(newAnnouncement, values).then(router.back),
  });

  return (
    <Screen title="New announcement">
      <Page>
        <Form form={form} submitLabel="Publish">
          <TextField form={form} name="title" label="Title" autoFocus />
          <TextField
            form={form}
            name="body"
            label="Text"
            hint="Everyone in the company is notified."
            multiline
          />
        </Form>
      </Page>
    </Screen>
  );
}
