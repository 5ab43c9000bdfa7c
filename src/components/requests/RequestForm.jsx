import { typedAmount } from '@muster/domain/money';
import { requestFormSchema } from '@muster/domain/requests/schemas';
import { useCompany } from '../../hooks/directory/usePeople';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSendOver } from '../../hooks/useSendOver';
import { deviceRegion } from '../../services/device/region';
import { requestSubmission } from '../../services/requests/requests';
import SubmitButton from '../common/form/SubmitButton';
import { REQUEST_FORMS } from './requestForms';

/** A new request or, with `record`, one that the server refused, to mend and send again. */
export default function RequestForm({ id: requestId, kind, date, record }) {
  const router = useRouter();
  const send = useSendOver(record);
  const today = useToday();
  const { currency } = useCompany();
  const { Fields, blank } = REQUEST_FORMS[kind];

  const form = useSchemaForm({
    schema: requestFormSchema,
    defaults: {
      kind,
      fields: record?.fields ?? blank(date ?? today),
      amount: record?.amount ? typedAmount(record.amount, deviceRegion().locale) : '',
      imageUrls: record?.imageUrls ?? [],
    },
    draftKey: `request/${record ? requestId : kind}`,
    async onSubmit(values) {
      await send(requestSubmission, { ...values, requestId, currency });
      if (record) router.back();
      else router.replace('Request', { requestId });
    },
  });

  return (
    <>
      <Fields form={form} currency={currency} />
      <SubmitButton form={form} label="Send for approval" />
    </>
  );
}
