import { audienceOf, departedReadersOf, splitByReceipt } from '@muster/domain/chat/receipts';
import { useMemo } from 'react';
import { readCountQuery, receiptsQuery } from '../../redux/chat/queries';
import { useMembersById } from '../directory/usePeople';
import { useLive } from '../useLive';

const MOST_WATCHED_BY_NAME = 50;

function useAudience({ senderId, sentAt }, conversation) {
  const membersById = useMembersById();
  return useMemo(() => {
    const isActive = (id) => membersById.get(id)?.active !== false;
    return {
      audience: audienceOf({ senderId, sentAt }, conversation, isActive),
      departedIds: departedReadersOf({ sentAt }, conversation, isActive),
    };
  }, [senderId, sentAt, conversation, membersById]);
}

/** A `useLive` result for a message's receipts, with `read` and `unreadIds` added. */
export function useReaders(message, conversation) {
  const { audience } = useAudience(message, conversation);
  const live = useLive(receiptsQuery, { conversationId: conversation.id, messageId: message.id });
  return useMemo(() => ({ ...live, ...splitByReceipt(audience, live.rows) }), [audience, live]);
}

/** How many have yet to read a message. It is null until that is known, and if nobody could. */
export function useUnreadCount(message, conversation) {
  const { audience, departedIds } = useAudience(message, conversation);
  const isLarge = conversation.memberIds.length > MOST_WATCHED_BY_NAME;
  const params = { conversationId: conversation.id, messageId: message.id };
  const named = useLive(receiptsQuery, isLarge ? null : params);
  const counted = useLive(readCountQuery, isLarge ? { ...params, departedIds } : null);

  if (audience.length === 0) return null;
  if (counted.row) return Math.max(audience.length - counted.row.count, 0);
  return named.isLoaded ? splitByReceipt(audience, named.rows).unreadIds.length : null;
}
