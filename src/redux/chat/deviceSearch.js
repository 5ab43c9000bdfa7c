import { parseCriteria } from '../../services/chat/criteria';
import { selectInbox, selectRoom } from './inbox';
import { latestMessagesQuery } from './queries';

/** Resolves to the hits among the messages on this device: in one chat, or in all that the user is in. */
export const searchOnDevice =
  (criteria, onlyId) =>
  async (dispatch, getState, { cache }) => {
    async function readRoom(conversationId, threadId) {
      const key = latestMessagesQuery.keyOf(selectRoom(getState(), conversationId, threadId));
      return (await cache.read(key))?.rows ?? [];
    }

    async function readChat(id) {
      const messages = await readRoom(id);
      const threads = messages.filter(({ thread }) => thread).map((root) => readRoom(id, root.id));
      return [...messages, ...(await Promise.all(threads)).flat().filter(({ inChat }) => !inChat)];
    }

    const ids = onlyId ? [onlyId] : selectInbox(getState()).map(({ id }) => id);
    return (await Promise.all(ids.map(readChat)))
      .flat()
      .filter(parseCriteria(criteria).matches)
      .sort((a, b) => b.sentAt - a.sentAt);
  };
