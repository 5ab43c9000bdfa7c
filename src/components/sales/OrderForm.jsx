import { dateAt, instantOf } from '@muster/domain/calendar';
import { ORDER_STATUSES } from '@muster/domain/sales/kinds';
import { orderAmount } from '@muster/domain/sales/orders';
import { orderSchema } from '@muster/domain/sales/schemas';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSalesForm } from '../../hooks/sales/useSalesForm';
import { useNow } from '../../hooks/useNow';
import { amountAsTyped, asTyped } from '../../services/device/typedNumbers';
import { optionsOf } from '../../utils/options';
import ChoiceField from '../common/form/ChoiceField';
import DateField from '../common/form/DateField';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import CustomerField from './CustomerField';
import OrderLinesField from './OrderLinesField';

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
      date: order.date ?? dateOf(now),
      lines: (order.lines ?? []).map(({ item, quantity, price }) => ({
        item,
        quantity: asTyped(quantity),
        price: asTyped(price),
      })),
      amount: amountAsTyped(order.amount),
      currency: order.currency ?? company.currency,
      status: order.status ?? 'draft',
      closedOn: dateOf(order.closedAt ?? now),
    }),
    toContent: ({ customer: { id, name }, closedOn, ...rest }) => ({
      ...rest,
      amount: orderAmount(rest),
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
      <DateField form={form} name="date" label={t('Date of the order')} />
      <OrderLinesField form={form} />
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
