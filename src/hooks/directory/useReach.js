import { directConversationId } from '@muster/domain/directory/records';
import { dialNumber } from '../../services/device/dial';
import { tellFailure } from '../../utils/feedback';
import { useRouter } from '../useRouter';
import { useMe } from './usePeople';

/** The ways to get hold of a colleague. */
export function useReach(member) {
  const router = useRouter();
  const me = useMe();
  return {
    chat: () => router.open('Chat', { conversationId: directConversationId(me.id, member.id) }),
    call: () => dialNumber(member.phone).catch(tellFailure),
  };
}
