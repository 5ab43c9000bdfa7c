import { mdiEmailOffOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { stopInvitations } from '../../services/auth/membership';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';

/** For someone who came by an invitation's link. Opening that changes nothing, since scanners open links. */
export default function OptOut({ link: { to: contact, key, stop } }) {
  const [isAsking, setIsAsking] = useState(Boolean(stop));
  const [isStopped, setIsStopped] = useState(false);
  const save = (wanted) =>
    stopInvitations({ contact, key, isStopped: wanted }).then(() => setIsStopped(wanted));
  const [undo, isBusy] = useAction(() => save(false));

  return (
    <>
      {isStopped ? (
        <Banner
          tone="green"
          icon={mdiEmailOffOutline}
          message={t('{contact} gets no more invitations.', { contact })}
          action={{ label: t('Undo'), isBusy, onPress: undo }}
        />
      ) : (
        <Button
          variant="text"
          tone="slate"
          label={t('Stop these invitations')}
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <ConfirmSheet
          title={t('Stop invitations?')}
          message={t('Muster will send {contact} no more, from any company.', { contact })}
          confirmLabel={t('Stop them')}
          onConfirm={() => save(true)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
