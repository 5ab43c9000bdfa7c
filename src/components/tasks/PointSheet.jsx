import { FIELD_KINDS } from '@muster/domain/forms/kinds';
import { pointSchemaOf } from '@muster/domain/tasks/schemas';
import { t } from '@muster/domain/words';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { asTyped } from '../../services/device/typedNumbers';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import ScrollSheet from '../common/ScrollSheet';
import { AnswerField } from '../forms/AnswerFields';

export default function PointSheet({ taskId, point, answer, onAnswer, onClose }) {
  const form = useSchemaForm({
    schema: pointSchemaOf(point),
    defaults: {
      value: asTyped(answer?.value ?? FIELD_KINDS[point.kind].blank),
      problem: answer?.problem ?? '',
    },
    draftKey: `point/${taskId}/${point.id}`,
    onSubmit: (values) => onAnswer(point, values).then(onClose),
  });
  return (
    <ScrollSheet title={t('Checklist point')} onClose={onClose}>
      <Form form={form} submitLabel={t('Save')}>
        <AnswerField
          form={form}
          name="value"
          field={{ ...point, isRequired: true }}
          label={point.label}
        />
        <TextField
          form={form}
          name="problem"
          label={t('Problem')}
          hint={t('If something is wrong, say what. Whoever gave the task is told at once.')}
          multiline
          short
        />
      </Form>
    </ScrollSheet>
  );
}
