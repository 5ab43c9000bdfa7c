import { formatPhone, parsePhone } from '@muster/domain/auth/contact';
import { customerSchema, leadSchema } from '@muster/domain/sales/schemas';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSalesForm } from '../../hooks/sales/useSalesForm';
import SubmitButton from '../common/form/SubmitButton';
import TextField from '../common/form/TextField';
import KnownPhoneWarning from './KnownPhoneWarning';
import { SALES_LOOKS } from './salesLook';

/** A lead or a customer. */
export default function SalesContactForm({ collection, ...target }) {
  const { name = '', company = '', phone = '', note = '', address = '' } = target.record ?? {};
  const { route, noun } = SALES_LOOKS[collection];
  const isCustomer = collection === 'customers';
  const form = useSalesForm(target, {
    collection,
    route,
    schema: isCustomer ? customerSchema : leadSchema,
    defaults: {
      name,
      company,
      phone: phone && formatPhone(phone),
      note,
      ...(isCustomer && { address }),
    },
  });
  const typedPhone = parsePhone(
    useWatch({ control: form.control, name: 'phone' }),
    useCompany().country,
  );

  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!target.record}
      />
      <TextField form={form} name="company" label="Company" autoCapitalize="words" />
      <TextField form={form} name="phone" label="Phone" inputMode="tel" />
      {typedPhone !== null && <KnownPhoneWarning id={target.id} phone={typedPhone} />}
      {isCustomer && <TextField form={form} name="address" label="Address" />}
      <TextField form={form} name="note" label="Note" multiline />
      <SubmitButton form={form} label={`Save ${noun}`} />
    </>
  );
}
