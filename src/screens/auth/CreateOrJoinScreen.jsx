import { mdiEmailOpenOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import CreateOrJoinForm from '../../components/auth/CreateOrJoinForm';
import DeleteAccountSheet from '../../components/auth/DeleteAccountSheet';
import Invitation from '../../components/auth/Invitation';
import JoinRequest from '../../components/auth/JoinRequest';
import WelcomeFrame from '../../components/auth/WelcomeFrame';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { useJoinRequest, useOffers } from '../../hooks/auth/useWaysIn';
import { useWelcomeLink } from '../../hooks/auth/useWelcomeLink';
import { useAction } from '../../hooks/useAction';
import { useToggledIds } from '../../hooks/useToggledIds';
import { signOut } from '../../redux/changeSession';

export default function CreateOrJoinScreen() {
  const dispatch = useDispatch();
  const { offers, hasFailed } = useOffers();
  const joinRequest = useJoinRequest();
  const { invite } = useWelcomeLink();
  const [dismissedIds, dismiss] = useToggledIds();
  const [wantsLateOffers, setWantsLateOffers] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [leave] = useAction(() => dispatch(signOut()));
  const offer = offers?.find(({ memberId }) => !dismissedIds.includes(memberId));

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

  // One that arrives meanwhile must not take away what is being typed.
  if (offer && (!offer.isLate || wantsLateOffers)) {
    return (
      <Invitation
        key={offer.memberId}
        offer={offer}
        footer={footer}
        onDismiss={() => dismiss(offer.memberId)}
      />
    );
  }
  const wayIn = joinRequest ? (
    <JoinRequest request={joinRequest} />
  ) : (
    <CreateOrJoinForm key={invite} inviteCode={invite} />
  );
  return (
    <WelcomeFrame
      title={t('Welcome')}
      subtitle={t('Join your colleagues, or start a company')}
      footer={footer}
    >
      <Banner
        tone="amber"
        message={hasFailed && t('We could not check whether you have an invitation.')}
      />
      <Banner
        tone="green"
        icon={mdiEmailOpenOutline}
        message={offer && t('{companyName} has invited you.', { companyName: offer.companyName })}
        action={{ label: t('See the invitation'), onPress: () => setWantsLateOffers(true) }}
      />
      {offers || hasFailed ? (
        wayIn
      ) : (
        <Text color="muted" centered>
          {t('Looking for invitations…')}
        </Text>
      )}
    </WelcomeFrame>
  );
}
