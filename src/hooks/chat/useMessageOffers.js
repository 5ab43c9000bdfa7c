import { useMe } from '../directory/usePeople';
import { useDeclared } from '../useDeclared';
import { useRouter } from '../useRouter';
import { useIsAppHidden } from '../useTiles';

/** What other areas offer to do with a message, each with the function that `open`s it. */
export function useMessageOffers(message) {
  const router = useRouter();
  const me = useMe();
  const isHidden = useIsAppHidden();
  const params = { conversationId: message.conversationId, messageId: message.id };
  return useDeclared('messageOffers')
    .filter(({ app, isFor }) => !isHidden(app) && isFor(me, message))
    .map((offer) => ({ ...offer, open: () => router.open(offer.route, params) }));
}
