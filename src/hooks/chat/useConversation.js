import { directConversation } from '@muster/domain/chat/conversation';
import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectRecentConversations } from '../../redux/chat/inbox';
import { conversationQuery } from '../../redux/chat/queries';
import { selectScope } from '../../redux/session';
import { useMember } from '../directory/usePeople';
import { useLive } from '../useLive';

/** A `useLive` result for one conversation. One that the Messages list has costs no further read. */
export function useConversation(conversationId) {
  const listed = useSelector((state) => selectRecentConversations(state).get(conversationId));
  const live = useLive(conversationQuery, listed ? null : { conversationId });
  const unstarted = useMemo(() => directConversation(conversationId), [conversationId]);
  return { ...live, row: listed ?? live.row ?? (live.status === 'denied' ? null : unstarted) };
}

/** A chat's `title` and `subtitle` and, if it is a direct one, the `partner` at its other end. */
export function useChatName({ type, name, memberIds }) {
  const { memberId } = useSelector(selectScope);
  const partner = useMember(type === 'direct' ? memberIds.find((id) => id !== memberId) : null);
  const subtitle =
    type === 'direct'
      ? partner?.active && partner.title
      : t('{count, plural, one {# member} other {# members}}', { count: memberIds.length });
  return { title: name ?? nameOf(partner), subtitle, partner };
}
