import { hasRole } from '@muster/domain/roles';
import { isStored } from '../../services/outbox/pendingRows';
import { useMe } from '../directory/usePeople';
import { useRouter } from '../useRouter';

/** The function that opens Urgent Send for a message, or null if it is not on offer. */
export function useSendAsUrgent(message) {
  const router = useRouter();
  const me = useMe();
  const { id: messageId, conversationId, kind, recalled } = message;

  const isFit = (kind === 'text' || kind === 'voice') && !recalled && isStored(message);
  if (!isFit || !hasRole(me, 'manager')) return null;
  return () => router.open('UrgentSend', { conversationId, messageId });
}
