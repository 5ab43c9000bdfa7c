import { useState } from 'react';
import { useMessageSearch } from './useMessageSearch';

const BLANK = { text: '' };

/** A search in one chat that outlasts its panel, with the `place` among its hits of the one being shown. */
export function useChatFinder(conversationId, showMessage) {
  const [criteria, setCriteria] = useState(BLANK);
  const [shownId, setShownId] = useState(null);
  const search = useMessageSearch(criteria, conversationId);

  return {
    ...search,
    criteria,
    setCriteria,
    place: search.hits.findIndex(({ id }) => id === shownId),
    show(hit) {
      setShownId(hit.id);
      showMessage(hit);
      if (search.hasMore && hit === search.hits.at(-1)) search.loadMore();
    },
    end() {
      setCriteria(BLANK);
      setShownId(null);
    },
  };
}
