import { directConversation } from '@muster/domain/chat/conversation';
import { directConversationId } from '@muster/domain/directory/records';
import { createPeopleSearch } from '@muster/domain/directory/search';
import { indexById } from '@muster/domain/lists';
import { t } from '@muster/domain/words';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectInbox } from '../../redux/chat/inbox';
import { conversationsQuery } from '../../redux/chat/queries';
import { useColleagues, useMe } from '../directory/usePeople';
import { useLive } from '../useLive';

/**
 * The user's chats whose name matches `text`: recent ones, then other colleagues.
 * The order is fixed once chats have loaded, so that a new message moves no row from under a finger.
 */
export function useChatSearch(text) {
  const me = useMe();
  const colleagues = useColleagues();
  const inbox = useSelector(selectInbox);
  const [recent, setRecent] = useState(inbox);
  if (inbox.length > recent.length) setRecent([...indexById([...recent, ...inbox]).values()]);

  // A name may belong to a chat beyond the list's pages.
  const listed = useLive(conversationsQuery);
  const isSearching = text.trim() !== '';
  useEffect(() => {
    if (isSearching) listed.loadMore();
  }, [isSearching, listed]);

  const search = useMemo(() => {
    const entries = new Map(recent.map((chat) => [chat.id, { chat, name: chat.name }]));
    for (const { id, name } of [...colleagues, { id: me.id, name: t('Notes to self') }]) {
      const chat = directConversation(directConversationId(me.id, id));
      entries.set(chat.id, { chat, name });
    }
    const named = [...entries.values()].filter(({ name }) => name);
    return createPeopleSearch(named);
  }, [recent, colleagues, me.id]);

  return useMemo(() => search(text).map(({ chat }) => chat), [search, text]);
}
