import { formatList } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { linkAccount } from '../../services/auth/devices';
import { acceptInvitation, declineInvitation } from '../../services/auth/membership';
import { tellFailure } from '../../utils/feedback';
import Avatar from '../common/Avatar';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import Stack from '../common/Stack';
import Text from '../common/Text';
import ProveContact from './ProveContact';
import WelcomeFrame from './WelcomeFrame';

/** A record that an admin made with the user's email or phone. */
export default function Invitation({ offer, footer, onDismiss }) {
  const { companyId, memberId, companyName, name, title, contacts, takenWith, sentTo } = offer;
  const [accept, isAccepting] = useAction(() => acceptInvitation({ companyId, memberId }), {
    onError(error) {
      tellFailure(error);
      if (error.code === 'not-found') onDismiss();
    },
  });
  const [isDeclining, setIsDeclining] = useState(false);

  if (takenWith) {
    return (
      <WelcomeFrame
        title={t('Is this you?')}
        subtitle={t('{name} has already joined {companyName}', { name, companyName })}
        footer={footer}
      >
        <Text>
          {t(
            'Confirm {takenWith} once, and what you just used will sign you in to the same account.',
            { takenWith },
          )}
        </Text>
        <ProveContact label={t('The email or phone you joined with')} onSubmit={linkAccount} />
        <Button variant="outlined" tone="slate" label={t('That is not me')} onPress={onDismiss} />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame
      title={t('Join {companyName}', { companyName })}
      subtitle={t('An admin has invited you')}
      footer={footer}
    >
      <Stack row>
        <Avatar member={{ id: memberId, name, active: true }} size={52} />
        <Stack grow gap="xs">
          <Text variant="heading">{name}</Text>
          {Boolean(title) && (
            <Text variant="small" color="muted">
              {title}
            </Text>
          )}
        </Stack>
      </Stack>
      <Text variant="small" color="muted">
        {t(
          'Alerts and missed messages go to {contacts}. {count, plural, =1 {Accept only if that is yours.} other {Accept only if both are yours.}}',
          { contacts: formatList(contacts), count: contacts.length },
        )}
      </Text>
      <Banner
        tone="amber"
        message={
          sentTo &&
          t(
            'Chats and work are waiting for {sentTo}. To get them, sign out and sign in with that. If you join now, you start without them.',
            { sentTo },
          )
        }
      />
      <Button label={t('Accept and join')} isBusy={isAccepting} onPress={accept} />
      <Button
        variant="outlined"
        tone="slate"
        label={t('Decline')}
        onPress={() => setIsDeclining(true)}
      />
      {isDeclining && (
        <ConfirmSheet
          title={t('Decline this invitation?')}
          message={t(
            'The admins of {companyName} will see that you declined, and can invite you again.',
            { companyName },
          )}
          confirmLabel={t('Decline')}
          onConfirm={() => declineInvitation({ companyId, memberId }).then(onDismiss)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </WelcomeFrame>
  );
}
