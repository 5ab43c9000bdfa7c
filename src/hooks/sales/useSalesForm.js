import { savedSalesRecord } from '../../services/sales/sales';
import { useCompany } from '../directory/usePeople';
import { useRouter } from '../useRouter';
import { useSchemaForm } from '../useSchemaForm';
import { useSendOver } from '../useSendOver';

/** The form of a RecordFormScreen for a lead, customer or order. A new record then opens as `route`. */
export function useSalesForm(
  { id, record, revision },
  { collection, route, draftName = 'new', toContent = (values) => values, ...form },
) {
  const router = useRouter();
  const send = useSendOver(record);
  const { country } = useCompany();

  return useSchemaForm({
    ...form,
    context: { country },
    draftKey: `${collection}/${record ? id : draftName}`,
    async onSubmit(values) {
      await send(savedSalesRecord, {
        collection,
        id,
        record,
        revision,
        content: toContent(values),
      });
      if (record) router.back();
      else router.replace(route, { id });
    },
  });
}
