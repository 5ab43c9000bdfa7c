import { searchableTextOf } from '@muster/domain/chat/conversation';
import { parseSearch } from '@muster/domain/search/textTerms';
import { selectInbox } from './inbox';
import { latestMessagesQuery } from './queries';
import { selectScope } from '../session';

/** Resolves to the hits among the messages on this device: in one chat, or in all that the user is in. */
export const searchSavedMessages =
  (text, onlyId) =>
  async (dispatch, getState, { cache }) => {
    const { terms, matches } = parseSearch(text);
    if (terms.length === 0) return [];

    const readChat = (conversationId) =>
      cache.read(latestMessagesQuery.keyOf({ ...selectScope(getState()), conversationId }));
    const ids = onlyId ? [onlyId] : selectInbox(getState()).map(({ id }) => id);
    return (await Promise.all(ids.map(readChat)))
      .flatMap((saved) => saved?.rows ?? [])
      .filter((message) => message.kind !== 'system' && matches(searchableTextOf(message)))
      .sort((a, b) => b.sentAt - a.sentAt);
  };
