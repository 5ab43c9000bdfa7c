import { mdiLockOutline } from '@mdi/js';
import EmptyState from './EmptyState';

export default function Unavailable() {
  return (
    <EmptyState
      icon={mdiLockOutline}
      tone="slate"
      title="Not available"
      message="This no longer exists, or you do not have access to it."
    />
  );
}
