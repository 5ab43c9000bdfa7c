import { mdiAccountOutline } from '@mdi/js';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestCode } from '../../services/auth/account';
import { deviceRegion } from '../../services/device/region';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import CountryField from './CountryField';

const NATIONAL_NUMBER = /^(?!\s*00)[^\p{L}@+＋]{4,}$/u;

const PHONE_INPUT = { placeholder: '+1 201 555 0123', autoComplete: 'tel', inputMode: 'tel' };

const WRONG_KIND = {
  email: t('Enter an email address, like name@company.com.'),
  phone: t('That is an email address. Enter a phone number here.'),
};

/** Sends a code, and tells `onSent` where it went. A `kind` of contact admits no other. */
export default function ContactForm({
  label = t('Work email or phone'),
  kind,
  contact = '',
  onSent,
}) {
  const form = useSchemaForm({
    defaults: { contact, country: deviceRegion().country },
    async onSubmit(input) {
      if (kind && input.contact.normalize('NFKC').includes('@') !== (kind === 'email'))
        throw new Refusal(WRONG_KIND[kind], { field: 'contact' });
      onSent((await requestCode(input)).sentTo);
    },
  });
  const typed = useWatch({ control: form.control, name: 'contact' });

  return (
    <Form form={form} submitLabel={t('Send code')}>
      <TextField
        form={form}
        name="contact"
        label={label}
        icon={mdiAccountOutline}
        placeholder={t('name@company.com')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...(kind === 'phone' && PHONE_INPUT)}
      />
      {NATIONAL_NUMBER.test(typed) && <CountryField form={form} />}
    </Form>
  );
}
