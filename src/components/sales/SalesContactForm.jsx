import { mdiPlus } from '@mdi/js';
import { formatPhone, parsePhoneWithExtension } from '@muster/domain/directory/contact';
import { LIMITS } from '@muster/domain/limits';
import { customerSchema, leadSchema } from '@muster/domain/sales/schemas';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSalesForm } from '../../hooks/sales/useSalesForm';
import { amountAsTyped } from '../../services/device/typedNumbers';
import Button from '../common/Button';
import FieldPair from '../common/form/FieldPair';
import Form from '../common/form/Form';
import RowsField from '../common/form/RowsField';
import TextField from '../common/form/TextField';
import KnownPhoneWarning from './KnownPhoneWarning';
import { SALES_LOOKS } from './salesLook';

const typedPerson = ({ name = '', phone = '', email = '' }) => ({
  name,
  phone: phone && formatPhone(phone),
  email,
});

const PARTICULARS = {
  leads: {
    schema: leadSchema,
    valuesOf: ({ source = '', amount, currency }, company) => ({
      source,
      amount: amountAsTyped(amount),
      currency: currency ?? company.currency,
    }),
    toContent: (values) => ({ ...values, currency: values.amount && values.currency }),
  },
  customers: {
    schema: customerSchema,
    valuesOf: ({ address = '', contacts = [] }) => ({
      address,
      contacts: contacts.map((one) => ({ ...typedPerson(one), title: one.title })),
    }),
  },
};

const EMAIL = { label: t('Email'), inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };

function ContactsField({ form }) {
  return (
    <RowsField
      form={form}
      name="contacts"
      least={0}
      most={LIMITS.customerContacts}
      titleOf={(number) => t('Further contact {number}', { number })}
      renderAdding={(append) => (
        <Button
          variant="text"
          icon={mdiPlus}
          label={t('Add a contact')}
          onPress={() => append({ ...typedPerson({}), title: '' })}
        />
      )}
    >
      {(path) => (
        <>
          <TextField form={form} name={`${path}.name`} label={t('Name')} autoCapitalize="words" />
          <TextField form={form} name={`${path}.title`} label={t('Job title')} />
          <TextField form={form} name={`${path}.phone`} label={t('Phone')} inputMode="tel" />
          <TextField form={form} name={`${path}.email`} {...EMAIL} />
        </>
      )}
    </RowsField>
  );
}

/** A lead or a customer. */
export default function SalesContactForm(target) {
  const company = useCompany();
  const { route, saveLabel } = SALES_LOOKS[target.collection];
  const { valuesOf, ...particulars } = PARTICULARS[target.collection];
  const isCustomer = target.collection === 'customers';
  const form = useSalesForm(target, {
    route,
    ...particulars,
    valuesOf: (record) => ({
      ...typedPerson(record),
      company: record.company ?? '',
      note: record.note ?? '',
      ...valuesOf(record, company),
    }),
  });
  const [phone, currency] = useWatch({ control: form.control, name: ['phone', 'currency'] });
  const typedPhone = parsePhoneWithExtension(phone, company.country);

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
      <TextField form={form} name="email" {...EMAIL} />
      {isCustomer ? (
        <TextField form={form} name="address" label={t('Address')} />
      ) : (
        <FieldPair>
          <TextField
            form={form}
            name="amount"
            label={t('Value in {currency}', { currency })}
            inputMode="decimal"
          />
          <TextField
            form={form}
            name="source"
            label={t('Source')}
            placeholder={t('Referral, website')}
          />
        </FieldPair>
      )}
      <TextField form={form} name="note" label={t('Note')} multiline />
      {isCustomer && <ContactsField form={form} />}
    </Form>
  );
}
