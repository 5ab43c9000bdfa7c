import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { explain } from '../../utils/feedback';
import Banner from './Banner';
import Button from './Button';
import Sheet from './Sheet';
import Stack from './Stack';
import Text from './Text';

/** Asks before a step that cannot be undone. It stays open, with the reason, if the step fails. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  tone = 'red',
  onConfirm,
  onClose,
  children,
}) {
  const [failure, setFailure] = useState(null);
  const [confirm, isBusy] = useAction(
    async () => {
      await onConfirm();
      onClose();
    },
    { onError: (error) => setFailure(explain(error)) },
  );

  return (
    <Sheet padded title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      {children}
      <Banner message={failure} />
      <Stack row>
        <Button grow variant="outlined" tone="slate" label={t('Cancel')} onPress={onClose} />
        <Button grow tone={tone} label={confirmLabel} isBusy={isBusy} onPress={confirm} />
      </Stack>
    </Sheet>
  );
}
