import { dateAt, instantOf } from '@muster/domain/calendar';
import { typedAmount } from '@muster/domain/money';
import { ORDER_STATUSES } from '@muster/domain/sales/kinds';
import { orderSchema } from '@muster/domain/sales/schemas';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSalesForm } from '../../hooks/sales/useSalesForm';
import { useNow } from '../../hooks/useNow';
import { deviceRegion } from '../../services/device/region';
import { optionsOf } from '../../utils/options';
import ChoiceField from '../common/form/ChoiceField';
import DateField from '../common/form/DateField';
import FieldPair from '../common/form/FieldPair';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import CustomerField from './CustomerField';

export default function OrderForm({ customer = null, ...target }) {
  const company = useCompany();
  const now = useNow();
  const dateOf = (time) => dateAt(time, company.timeZone);

  function closingTime(closedOn) {
    const { closedAt } = target.live.row ?? {};
    const isUntouched = closedAt && dateOf(closedAt) === closedOn;
    return isUntouched ? closedAt : instantOf(closedOn, '12:00', company.timeZone);
  }

  const form = useSalesForm(target, {
    route: 'Order',
    draftName: `for-${customer?.id}`,
    schema: orderSchema,
    context: { today: dateOf(now) },
    valuesOf: (order) => ({
      customer: order.customerId ? { id: order.customerId, name: order.customerName } : customer,
      title: order.title ?? '',
      amount: order.amount ? typedAmount(order.amount, deviceRegion().numberLocale) : '',
      currency: order.currency ?? company.currency,
      status: order.status ?? 'draft',
      closedOn: dateOf(order.closedAt ?? now),
    }),
    toContent: ({ customer: { id, name }, closedOn, ...rest }) => ({
      ...rest,
      customerId: id,
      customerName: name,
      closedAt: rest.status === 'draft' ? null : closingTime(closedOn),
    }),
  });
  const isDraft = useWatch({ control: form.control, name: 'status' }) === 'draft';

  return (
    <Form form={form} submitLabel={t('Save order')}>
      <CustomerField form={form} />
      <TextField
        form={form}
        name="title"
        label={t('Description')}
        placeholder={t('What is being sold')}
      />
      <FieldPair>
        <TextField form={form} name="amount" label={t('Amount')} inputMode="decimal" />
        <TextField
          form={form}
          name="currency"
          label={t('Currency')}
          autoCapitalize="characters"
          maxLength={3}
        />
      </FieldPair>
      <ChoiceField
        form={form}
        name="status"
        label={t('Status')}
        options={optionsOf(ORDER_STATUSES)}
      />
      {!isDraft && <DateField form={form} name="closedOn" label={t('Closing date')} />}
    </Form>
  );
}
