import { refuseMissingReceipt } from '@muster/domain/requests/expenses';
import { leaveTypeNamed } from '@muster/domain/requests/leaveTypes';
import { requestFormSchema } from '@muster/domain/requests/schemas';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSendRequest } from '../../hooks/requests/useSendRequest';
import { useToday } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { amountAsTyped } from '../../services/device/typedNumbers';
import Form from '../common/form/Form';
import { REQUEST_FORMS } from './requestForms';
import RoutePreview from './RoutePreview';

const draftOf = (values) => ({
  ...values,
  amounts: (values.fields.lines ?? [values]).map(({ amount }) => amount),
});

/** A new request or, if `live` has one, one that was refused or returned, to mend and send again. */
export default function RequestForm({ id: requestId, kind, date, absence, live }) {
  const record = live.row;
  const send = useSendRequest(requestId, live);
  const today = useToday();
  const company = useCompany();
  const { currency } = record ?? company;
  const { Fields, blank, typed = ({ leaveName, ...fields }) => fields } = REQUEST_FORMS[kind];

  const form = useSchemaForm({
    schema: requestFormSchema,
    context: { today },
    defaults: {
      kind,
      currency,
      fields: record ? typed(record.fields) : blank(date ?? today, { absence, company }),
      amount: amountAsTyped(kind === 'trip' ? record?.amount : null),
      mediaUrls: record?.mediaUrls ?? [],
    },
    draftKey: ['request', record ? requestId : kind, date, absence?.id].filter(Boolean).join('/'),
    onSubmit(filledIn) {
      if (kind === 'expense') refuseMissingReceipt(filledIn, company);
      return send(filledIn);
    },
  });
  const leaveType = useWatch({ control: form.control, name: 'fields.leaveType' });
  const countsAtOnce = leaveTypeNamed(leaveType, company)?.countsAtOnce;

  return (
    <Form form={form} submitLabel={countsAtOnce ? t('Report absence') : t('Send for approval')}>
      <Fields form={form} currency={currency} requestId={requestId} />
      <RoutePreview form={form} draftOf={draftOf} />
    </Form>
  );
}
