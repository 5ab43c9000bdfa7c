import { chatNameOf, directConversation, isNotes } from '@muster/domain/chat/conversation';
import { partnerIdIn } from '@muster/domain/chat/rights';
import { nameOf } from '@muster/domain/directory/names';
import { say, t } from '@muster/domain/words';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectRecentConversations, selectRoom } from '../../redux/chat/inbox';
import { conversationQuery } from '../../redux/chat/queries';
import { selectScope } from '../../redux/session';
import { useMember } from '../directory/usePeople';
import { useLive } from '../useLive';

/** Stands in for a chat that the user has left. */
export const OUT_OF_REACH = { name: t('A chat that you cannot open'), memberIds: [] };

/** A `useLive` result for one conversation. One that the Messages list has costs no further read. */
export function useConversation(conversationId) {
  const listed = useSelector((state) => selectRecentConversations(state).get(conversationId));
  const live = useLive(conversationQuery, listed ? null : { conversationId });
  const unstarted = useMemo(() => directConversation(conversationId), [conversationId]);
  return { ...live, row: listed ?? live.row ?? (live.status === 'denied' ? null : unstarted) };
}

export const useRoom = (conversationId, threadId) =>
  useSelector((state) => selectRoom(state, conversationId, threadId), shallowEqual);

/** A chat's `title` and `subtitle` and, if it is a direct one, the `partner` at its other end. */
export function useChatName(conversation) {
  const { type, memberIds } = conversation;
  const partner = useMember(partnerIdIn(conversation, useSelector(selectScope).memberId));
  if (isNotes(conversation)) return { title: t('Notes to self'), subtitle: t('Only you'), partner };
  const subtitle =
    type === 'direct'
      ? partner?.active && partner.title
      : t('{count, plural, one {# member} other {# members}}', { count: memberIds.length });
  return { title: say(chatNameOf(conversation)) ?? nameOf(partner), subtitle, partner };
}
