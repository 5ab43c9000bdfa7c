import { SIGN_IN_CODE } from '@muster/domain/auth/signInCode';
import { useEffect, useState } from 'react';
import CodeForm from '../../components/auth/CodeForm';
import ContactForm from '../../components/auth/ContactForm';
import PrivacyLink from '../../components/auth/PrivacyLink';
import WelcomeFrame from '../../components/auth/WelcomeFrame';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Text from '../../components/common/Text';
import { signInWithCode } from '../../services/auth/account';
import { watchBackButton } from '../../services/device/backButton';

export default function SignInScreen({ notice }) {
  const [{ contact, isSent }, setStep] = useState({ contact: '', isSent: false });
  useEffect(() => {
    if (isSent) return watchBackButton(() => setStep({ contact, isSent: false }));
  }, [contact, isSent]);

  if (isSent) {
    return (
      <WelcomeFrame
        title="Enter your code"
        subtitle={`We sent it to ${contact}`}
        footer={
          <Button
            variant="text"
            label="Use another email or phone"
            onPress={() => setStep({ contact, isSent: false })}
          />
        }
      >
        <CodeForm contact={contact} submitLabel="Sign in" onSubmit={signInWithCode} />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame title="Muster" subtitle="Everyone at work, in one place" footer={<PrivacyLink />}>
      <Banner tone="amber" message={notice} />
      <ContactForm
        contact={contact}
        onSent={(sentTo) => setStep({ contact: sentTo, isSent: true })}
      />
      <Text variant="caption" color="muted" centered>
        We’ll send you a {SIGN_IN_CODE.digits}-digit code. No password needed.
      </Text>
    </WelcomeFrame>
  );
}
