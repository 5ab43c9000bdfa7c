import { dateAt, instantOf } from '@muster/domain/calendar';
import { typedAmount } from '@muster/domain/money';
import { ORDER_STATUSES } from '@muster/domain/sales/kinds';
import { orderSchema } from '@muster/domain/sales/schemas';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSalesForm } from '../../hooks/sales/useSalesForm';
import { useNow } from '../../hooks/useNow';
import { deviceRegion } from '../../services/device/region';
import { optionsOf } from '../../utils/options';
import ChoiceField from '../common/form/ChoiceField';
import DateField from '../common/form/DateField';
import FieldPair from '../common/form/FieldPair';
import SubmitButton from '../common/form/SubmitButton';
import TextField from '../common/form/TextField';
import CustomerField from './CustomerField';

export default function OrderForm({ customer = null, ...target }) {
  const company = useCompany();
  const now = useNow();
  const {
    customerId,
    customerName,
    title = '',
    amount,
    currency = company.currency,
    status = 'draft',
    closedAt,
  } = target.record ?? {};

  const form = useSalesForm(target, {
    collection: 'orders',
    route: 'Order',
    draftName: `for-${customer?.id}`,
    schema: orderSchema,
    defaults: {
      customer: customerId ? { id: customerId, name: customerName } : customer,
      title,
      amount: amount ? typedAmount(amount, deviceRegion().locale) : '',
      currency,
      status,
      closedOn: dateAt(closedAt ?? now, company.timeZone),
    },
    toContent: ({ customer: { id, name }, closedOn, ...rest }) => ({
      ...rest,
      customerId: id,
      customerName: name,
      closedAt: rest.status === 'draft' ? null : instantOf(closedOn, '12:00', company.timeZone),
    }),
  });
  const isDraft = useWatch({ control: form.control, name: 'status' }) === 'draft';

  return (
    <>
      <CustomerField form={form} />
      <TextField form={form} name="title" label="Description" placeholder="What is being sold" />
      <FieldPair>
        <TextField form={form} name="amount" label="Amount" inputMode="decimal" />
        <TextField
          form={form}
          name="currency"
          label="Currency"
          autoCapitalize="characters"
          maxLength={3}
        />
      </FieldPair>
      <ChoiceField form={form} name="status" label="Status" options={optionsOf(ORDER_STATUSES)} />
      {!isDraft && <DateField form={form} name="closedOn" label="Closing date" />}
      <SubmitButton form={form} label="Save order" />
    </>
  );
}
