import { useMe } from '../directory/usePeople';
import { useDeclared } from '../useDeclared';
import { useRouter } from '../useRouter';

/** What other areas offer to do with a message, each with the function that `open`s it. */
export function useMessageOffers(message) {
  const router = useRouter();
  const me = useMe();
  const params = { conversationId: message.conversationId, messageId: message.id };
  return useDeclared('messageOffers')
    .filter(({ isFor }) => isFor(me, message))
    .map((offer) => ({ ...offer, open: () => router.open(offer.route, params) }));
}
