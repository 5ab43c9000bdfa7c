import { SIGN_IN_CODE } from '@muster/domain/auth/signInCode';
import { t } from '@muster/domain/words';
import { useEffect, useState } from 'react';
import CodeForm from '../../components/auth/CodeForm';
import ContactForm from '../../components/auth/ContactForm';
import OptOut from '../../components/auth/OptOut';
import PrivacyLink from '../../components/auth/PrivacyLink';
import WelcomeFrame from '../../components/auth/WelcomeFrame';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Text from '../../components/common/Text';
import { useWelcomeLink } from '../../hooks/auth/useWelcomeLink';
import { signInWithCode } from '../../services/auth/devices';
import { watchBackButton } from '../../services/device/backButton';

export default function SignInScreen({ notice }) {
  const link = useWelcomeLink();
  const [{ contact, isSent }, setStep] = useState({ contact: '', isSent: false });
  useEffect(() => {
    if (isSent) return watchBackButton(() => setStep({ contact, isSent: false }));
  }, [contact, isSent]);

  if (isSent) {
    return (
      <WelcomeFrame
        title={t('Enter your code')}
        subtitle={t('We sent it to {contact}', { contact })}
        footer={
          <Button
            variant="text"
            label={t('Use another email or phone')}
            onPress={() => setStep({ contact, isSent: false })}
          />
        }
      >
        <CodeForm contact={contact} submitLabel={t('Sign in')} onSubmit={signInWithCode} />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame
      title="Muster"
      subtitle={t('Everyone at work, in one place')}
      footer={
        <>
          {Boolean(link.key) && <OptOut key={link.key} link={link} />}
          <PrivacyLink />
        </>
      }
    >
      <Banner tone="amber" message={notice} />
      <ContactForm
        key={link.to}
        contact={contact || link.to}
        onSent={(sentTo) => setStep({ contact: sentTo, isSent: true })}
      />
      <Text variant="caption" color="muted" centered>
        {t('We’ll send you a {digits}-digit code. No password needed.', {
          digits: SIGN_IN_CODE.digits,
        })}
      </Text>
    </WelcomeFrame>
  );
}
