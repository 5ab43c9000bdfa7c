import { mdiLockOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import BlankSlate from './BlankSlate';

export default function Unavailable() {
  return (
    <BlankSlate
      icon={mdiLockOutline}
      tone="slate"
      title={t('Not available')}
      message={t('This no longer exists, or you do not have access to it.')}
    />
  );
}
