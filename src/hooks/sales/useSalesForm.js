import { savedSalesRecord } from '../../services/sales/sales';
import { useCompany } from '../directory/usePeople';
import { useRouter } from '../useRouter';
import { useSaveRecord } from '../useSaveRecord';
import { useSchemaForm } from '../useSchemaForm';

/**
 * The form of a RecordFormScreen for a lead, customer or order. `valuesOf(record)` fills it, and
 * `toContent(values)` leads back. A new record then opens as `route`.
 */
export function useSalesForm(
  { collection, id, live },
  { route, schema, context, draftName = 'new', valuesOf, toContent = (values) => values },
) {
  const router = useRouter();
  const save = useSaveRecord(live);
  const { country } = useCompany();
  const record = live.row;

  return useSchemaForm({
    schema,
    context: { country, ...context },
    defaults: valuesOf({}),
    stored: record && valuesOf(record),
    draftKey: `${collection}/${record ? id : draftName}`,
    async onSubmit(values) {
      await save(savedSalesRecord, { collection, id, content: toContent(values) });
      if (record) router.back();
      else router.replace(route, { id });
    },
  });
}
