import { saveFormSchema } from '@muster/domain/requests/settingSchemas';
import { say, t } from '@muster/domain/words';
import TextField from '../../components/common/form/TextField';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import Unavailable from '../../components/common/Unavailable';
import EditorPage from '../../components/forms/EditorPage';
import { editableFields } from '../../components/forms/FormEditor';
import { useRequestForms } from '../../hooks/requests/useRequestForms';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newClientId } from '../../services/outbox/items';
import { saveRequestForm } from '../../services/requests/settings';

const EXAMPLE = {
  name: '',
  questions: [{ id: 'fwhat', kind: 'text', label: t('What do you need?'), isRequired: true }],
};

function Editor({ definition }) {
  const router = useRouter();
  const form = useSchemaForm({
    schema: saveFormSchema,
    ...(definition
      ? {
          defaults: { formId: definition.id },
          stored: { name: say(definition.name), questions: editableFields(definition.questions) },
        }
      : { defaults: EXAMPLE, newIds: () => ({ formId: newClientId() }) }),
    draftKey: `request-form/${definition?.id ?? 'new'}`,
    onSubmit: (values) => saveRequestForm(values).then(router.back),
  });

  return (
    <EditorPage form={form}>
      <TextField form={form} name="name" label={t('Name of the form')} />
    </EditorPage>
  );
}

export default function EditRequestFormScreen({ formId }) {
  const { forms, awaited } = useRequestForms();
  const definition = forms.find(({ id }) => id === formId);
  const editor = formId && !definition ? <Unavailable /> : <Editor definition={definition} />;
  return (
    <Screen title={formId ? t('Edit form') : t('New form')}>
      {formId && awaited ? <NotLoaded live={awaited} /> : editor}
    </Screen>
  );
}
