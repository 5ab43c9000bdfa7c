import { directConversation, directConversationId } from '@muster/domain/chat/conversation';
import { createPeopleSearch } from '@muster/domain/directory/search';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectInbox } from '../../redux/chat/inbox';
import { useColleagues, useMe } from '../directory/usePeople';

/**
 * The chats that the user can write to whose name matches `text`: recent ones, then other colleagues.
 * The order is fixed once chats have loaded, so that a new message moves no row from under a finger.
 */
export function useChatSearch(text) {
  const me = useMe();
  const colleagues = useColleagues();
  const inbox = useSelector(selectInbox);
  const [recent, setRecent] = useState(inbox);
  if (recent.length === 0 && inbox.length > 0) setRecent(inbox);

  const search = useMemo(() => {
    const entries = new Map(recent.map((chat) => [chat.id, { chat, name: chat.name }]));
    for (const { id, name } of colleagues) {
      const chat = directConversation(directConversationId(me.id, id));
      entries.set(chat.id, { chat, name });
    }
    const named = [...entries.values()].filter(({ name }) => name);
    return createPeopleSearch(named);
  }, [recent, colleagues, me.id]);

  return useMemo(() => search(text).map(({ chat }) => chat), [search, text]);
}
