import { mdiBellRingOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useAction } from '../../hooks/useAction';
import Button from './Button';

export default function RemindButton({ count, onRemind }) {
  const [remind, isBusy] = useAction(onRemind, { success: t('They have been reminded.') });
  if (count === 0) return null;
  return (
    <Button
      icon={mdiBellRingOutline}
      label={t('Remind {count, plural, one {# person} other {# people}}', { count })}
      isBusy={isBusy}
      onPress={remind}
    />
  );
}
