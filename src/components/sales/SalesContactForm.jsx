import { formatPhone, parsePhone } from '@muster/domain/directory/contact';
import { customerSchema, leadSchema } from '@muster/domain/sales/schemas';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSalesForm } from '../../hooks/sales/useSalesForm';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import KnownPhoneWarning from './KnownPhoneWarning';
import { SALES_LOOKS } from './salesLook';

/** A lead or a customer. */
export default function SalesContactForm(target) {
  const { route, saveLabel } = SALES_LOOKS[target.collection];
  const isCustomer = target.collection === 'customers';
  const form = useSalesForm(target, {
    route,
    schema: isCustomer ? customerSchema : leadSchema,
    valuesOf: ({ name = '', company = '', phone = '', note = '', address = '' }) => ({
      name,
      company,
      phone: phone && formatPhone(phone),
      note,
      ...(isCustomer && { address }),
    }),
  });
  const typedPhone = parsePhone(
    useWatch({ control: form.control, name: 'phone' }),
    useCompany().country,
  );

  return (
    <Form form={form} submitLabel={saveLabel}>
      <TextField
        form={form}
        name="name"
        label={t('Name')}
        autoCapitalize="words"
        autoFocus={!target.live.row}
      />
      <TextField form={form} name="company" label={t('Company')} autoCapitalize="words" />
      <TextField form={form} name="phone" label={t('Phone')} inputMode="tel" />
      {typedPhone !== null && <KnownPhoneWarning id={target.id} phone={typedPhone} />}
      {isCustomer && <TextField form={form} name="address" label={t('Address')} />}
      <TextField form={form} name="note" label={t('Note')} multiline />
    </Form>
  );
}
