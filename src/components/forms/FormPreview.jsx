import { FIELD_KINDS } from '@muster/domain/forms/kinds';
import { t } from '@muster/domain/words';
import { useForm, useWatch } from 'react-hook-form';
import { useCompany } from '../../hooks/directory/usePeople';
import Card from '../common/Card';
import { LayoutContext } from '../common/layout';
import Section from '../common/Section';
import Stack from '../common/Stack';
import AnswerFields, { typedAnswers } from './AnswerFields';

function FieldPreview({ field }) {
  const form = useForm({ defaultValues: { answers: typedAnswers([field]) } });
  const shown = { ...field, label: field.label || FIELD_KINDS[field.kind].label };
  return (
    <AnswerFields form={form} name="answers" fields={[shown]} currency={useCompany().currency} />
  );
}

/** What a FormEditor holds, as people will see it. It can be tried, and stores nothing. */
export default function FormPreview({ form, name }) {
  const fields = useWatch({ control: form.control, name });
  if (fields.length === 0) return null;
  return (
    <Section title={t('Preview')}>
      <Card padded>
        <Stack gap="lg" role="group" aria-label={t('Preview')}>
          <LayoutContext value="narrow">
            {fields.map((field) => (
              <FieldPreview key={field.id} field={field} />
            ))}
          </LayoutContext>
        </Stack>
      </Card>
    </Section>
  );
}
