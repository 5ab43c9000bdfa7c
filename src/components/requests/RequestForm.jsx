import { typedAmount } from '@muster/domain/money';
import { requestFormSchema } from '@muster/domain/requests/schemas';
import { t } from '@muster/domain/words';
import { useCompany } from '../../hooks/directory/usePeople';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { deviceRegion } from '../../services/device/region';
import { requestSubmission } from '../../services/requests/requests';
import Form from '../common/form/Form';
import { REQUEST_FORMS } from './requestForms';

/** A new request or, if `live` has one, one that the server refused, to mend and send again. */
export default function RequestForm({ id: requestId, kind, date, absence, live }) {
  const record = live.row;
  const router = useRouter();
  const save = useSaveRecord(live);
  const today = useToday();
  const company = useCompany();
  const { currency } = record ?? company;
  const { Fields, blank } = REQUEST_FORMS[kind];

  const form = useSchemaForm({
    schema: requestFormSchema,
    context: { today },
    defaults: {
      kind,
      currency,
      fields: record?.fields ?? blank(date ?? today, absence),
      amount: record?.amount ? typedAmount(record.amount, deviceRegion().numberLocale) : '',
      imageUrls: record?.imageUrls ?? [],
    },
    draftKey: ['request', record ? requestId : kind, date, absence?.id].filter(Boolean).join('/'),
    async onSubmit(content) {
      await save(requestSubmission, { content, requestId });
      if (record) router.back();
      else router.replace('Request', { requestId });
    },
  });

  return (
    <Form form={form} submitLabel={t('Send for approval')}>
      <Fields form={form} currency={currency} />
    </Form>
  );
}
