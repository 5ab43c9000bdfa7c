import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import CreateOrJoinForm from '../../components/auth/CreateOrJoinForm';
import DeleteAccountSheet from '../../components/auth/DeleteAccountSheet';
import Invitation from '../../components/auth/Invitation';
import WelcomeFrame from '../../components/auth/WelcomeFrame';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { useAction } from '../../hooks/useAction';
import { useFetched } from '../../hooks/useFetched';
import { signOut } from '../../redux/changeSession';
import { fetchInvitations } from '../../services/auth/membership';

export default function CreateOrJoinScreen() {
  const dispatch = useDispatch();
  const { value: offers, failure, retry } = useFetched(fetchInvitations);
  const [dismissedCount, setDismissedCount] = useState(0);
  const [isDeleting, setIsDeleting] = useState(false);
  const [leave] = useAction(() => dispatch(signOut()));
  const offer = offers?.[dismissedCount];

  const footer = (
    <Stack row>
      <Button grow variant="text" label={t('Sign out')} onPress={leave} />
      <Button
        grow
        variant="text"
        tone="slate"
        label={t('Delete account')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Stack>
  );

  if (offer) {
    return (
      <Invitation
        key={dismissedCount}
        offer={offer}
        footer={footer}
        onDismiss={() => setDismissedCount(dismissedCount + 1)}
      />
    );
  }
  return (
    <WelcomeFrame
      title={t('Welcome')}
      subtitle={t('Join your colleagues, or start a company')}
      footer={footer}
    >
      <Banner
        tone="amber"
        message={failure && t('We could not check whether you have an invitation.')}
        action={{ label: t('Try again'), onPress: retry }}
      />
      {offers || failure ? (
        <CreateOrJoinForm />
      ) : (
        <Text color="muted" centered>
          {t('Looking for invitations…')}
        </Text>
      )}
    </WelcomeFrame>
  );
}
