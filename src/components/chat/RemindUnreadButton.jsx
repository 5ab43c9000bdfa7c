import { mdiBellRingOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { remindUnread } from '../../services/chat/receipts';
import { explain } from '../../utils/feedback';
import Banner from '../common/Banner';
import Button from '../common/Button';

export default function RemindUnreadButton({ message, atWorkCount }) {
  const [isDone, setIsDone] = useState(Boolean(message.remindedAt));
  const [failure, setFailure] = useState(null);
  const [remind, isBusy] = useAction(() => remindUnread(message).then(() => setIsDone(true)), {
    onError: (error) => setFailure(explain(error)),
  });

  if (isDone)
    return (
      <Banner tone="green" icon={mdiBellRingOutline} message={t('Those at work were reminded.')} />
    );
  if (atWorkCount === 0) return null;
  return (
    <>
      <Banner message={failure} />
      <Button
        icon={mdiBellRingOutline}
        label={t('Remind {count, number} at work', { count: atWorkCount })}
        isBusy={isBusy}
        onPress={remind}
      />
    </>
  );
}
