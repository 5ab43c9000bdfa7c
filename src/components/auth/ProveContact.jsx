import { t } from '@muster/domain/words';
import { useState } from 'react';
import Button from '../common/Button';
import Text from '../common/Text';
import CodeForm from './CodeForm';
import ContactForm from './ContactForm';

/** Asks for a contact, then for its code, and hands `{ contact, code }` to `onSubmit`. */
export default function ProveContact({ label, kind, suggested = '', onSubmit }) {
  const [{ contact, isSent }, setStep] = useState({ contact: suggested, isSent: false });

  if (!isSent) {
    return (
      <ContactForm
        label={label}
        kind={kind}
        contact={contact}
        onSent={(sentTo) => setStep({ contact: sentTo, isSent: true })}
      />
    );
  }
  return (
    <>
      <Text variant="small" color="muted">
        {t('We sent a code to {contact}.', { contact })}
      </Text>
      <CodeForm contact={contact} submitLabel={t('Confirm')} onSubmit={onSubmit} />
      <Button
        variant="text"
        label={t('Use another email or phone')}
        onPress={() => setStep({ contact, isSent: false })}
      />
    </>
  );
}
