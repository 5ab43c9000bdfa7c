import { mdiBellRingOutline } from '@mdi/js';
import { plural } from '@muster/domain/text';
import { useAction } from '../../hooks/useAction';
import Button from './Button';

export default function RemindButton({ count, onRemind }) {
  const [remind, isBusy] = useAction(onRemind, { success: 'They have been reminded.' });
  if (count === 0) return null;
  return (
    <Button
      icon={mdiBellRingOutline}
      label={`Remind ${plural(count, 'person', 'people')}`}
      isBusy={isBusy}
      onPress={remind}
    />
  );
}
