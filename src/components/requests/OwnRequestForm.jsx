import { answersOfKind } from '@muster/domain/forms/kinds';
import { answersSchemaOf } from '@muster/domain/requests/schemas';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSendRequest } from '../../hooks/requests/useSendRequest';
import { useToday } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Form from '../common/form/Form';
import AnswerFields, { typedAnswers } from '../forms/AnswerFields';
import RoutePreview from './RoutePreview';

/** A RequestForm for one of the company's own forms, in the version that it had when it was opened. */
export default function OwnRequestForm({ id: requestId, definition, live }) {
  const record = live.row;
  const [{ id, formId = id, version, name, questions }] = useState(record?.fields ?? definition);
  const send = useSendRequest(requestId, live);
  const date = useToday();
  const company = useCompany();
  const { currency } = record ?? company;

  const form = useSchemaForm({
    schema: answersSchemaOf(questions),
    defaults: { currency, answers: typedAnswers(questions, record?.fields.answers) },
    draftKey: `request/${record ? requestId : formId}`,
    onSubmit: ({ answers }) =>
      send(
        { kind: 'form', currency, fields: { formId, version, answers } },
        { name, questions, date },
      ),
  });
  const draftOf = ({ answers }) => ({
    currency,
    fields: { formId },
    amounts: answersOfKind('amount', questions, answers),
  });

  return (
    <Form form={form} submitLabel={t('Send for approval')}>
      <AnswerFields form={form} name="answers" fields={questions} currency={currency} />
      <RoutePreview form={form} draftOf={draftOf} />
    </Form>
  );
}
