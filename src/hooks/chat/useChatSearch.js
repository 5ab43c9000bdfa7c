import { chatNameOf, directConversation } from '@muster/domain/chat/conversation';
import { directConversationId } from '@muster/domain/directory/records';
import { createPeopleSearch } from '@muster/domain/directory/search';
import { indexById } from '@muster/domain/lists';
import { say, t } from '@muster/domain/words';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectInbox } from '../../redux/chat/inbox';
import { useColleagues, useMe } from '../directory/usePeople';

/**
 * The user's chats whose name matches `text`: those of the Messages list, any `otherChats`, then colleagues.
 * The order is fixed once chats have loaded, so that a new message moves no row from under a finger.
 */
export function useChatSearch(text, otherChats) {
  const me = useMe();
  const colleagues = useColleagues();
  const inbox = useSelector(selectInbox);
  const [recent, setRecent] = useState(inbox);
  if (inbox.length > recent.length) setRecent([...indexById([...recent, ...inbox]).values()]);

  const search = useMemo(() => {
    const chats = [...recent, ...(otherChats ?? [])];
    const entries = new Map(chats.map((chat) => [chat.id, { chat, name: say(chatNameOf(chat)) }]));
    for (const { id, name } of [...colleagues, { id: me.id, name: t('Notes to self') }]) {
      const chat = directConversation(directConversationId(me.id, id));
      entries.set(chat.id, { chat, name });
    }
    const named = [...entries.values()].filter(({ name }) => name);
    return createPeopleSearch(named);
  }, [recent, otherChats, colleagues, me.id]);

  return useMemo(() => search(text).map(({ chat }) => chat), [search, text]);
}
