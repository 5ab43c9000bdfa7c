import { mdiLockOutline } from '@mdi/js';
import BlankSlate from './BlankSlate';

export default function Unavailable() {
  return (
    <BlankSlate
      icon={mdiLockOutline}
      tone="slate"
      title="Not available"
      message="This no longer exists, or you do not have access to it."
    />
  );
}
