import { announcementFormSchema } from '@muster/domain/announcements/schemas';
import { t } from '@muster/domain/words';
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
    <Screen title={t('New announcement')}>
      <Page>
        <Form form={form} submitLabel={t('Publish')}>
          <TextField form={form} name="title" label={t('Title')} autoFocus />
          <TextField
            form={form}
            name="body"
            label={t('Text')}
            hint={t('Everyone in the company is notified.')}
            multiline
          />
        </Form>
      </Page>
    </Screen>
  );
}
