import { formatPhone, parsePhone } from '@muster/domain/directory/contact';
import { customerSchema, leadSchema } from '@muster/domain/sales/schemas';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSalesForm } from '../../hooks/sales/useSalesForm';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import KnownPhoneWarning from './KnownPhoneWarning';
import { SALES_LOOKS } from './salesLook';

/** A lead or a customer. */
export default function SalesContactForm(target) {
  const { route, noun } = SALES_LOOKS[target.collection];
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
    <Form form={form} submitLabel={`Save ${noun}`}>
      <TextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!target.live.row}
      />
      <TextField form={form} name="company" label="Company" autoCapitalize="words" />
      <TextField form={form} name="phone" label="Phone" inputMode="tel" />
      {typedPhone !== null && <KnownPhoneWarning id={target.id} phone={typedPhone} />}
      {isCustomer && <TextField form={form} name="address" label="Address" />}
      <TextField form={form} name="note" label="Note" multiline />
    </Form>
  );
}
