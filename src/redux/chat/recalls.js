import { RECALLED, RECALLS_LISTED } from '@muster/domain/chat/conversation';
import { forgetMedia } from '../../services/media/local';
import { selectRoom } from './inbox';
import { latestMessagesQuery } from './queries';

const CACHE_KEY = 'recallsFollowed';

/**
 * Takes recalled messages and their media off this device, without their chats being opened.
 * A conversation lists its latest `recalledIds`, with their threads and the photos of their albums.
 */
export const followRecalls =
  (conversations) =>
  async (dispatch, getState, { cache }) => {
    const followed = (await cache.read(CACHE_KEY)) ?? {};
    const behind = conversations.filter(
      ({ id, recalledIds }) => followed[id] !== recalledIds.at(-1),
    );
    if (behind.length === 0) return;

    for (const { id: conversationId, recalledIds, recalledThreadIds = [] } of behind) {
      const erase = (row) => (recalledIds.includes(row.id) ? { ...row, ...RECALLED } : row);
      const mayHaveMissedSome =
        recalledIds.length === RECALLS_LISTED && !recalledIds.includes(followed[conversationId]);
      for (const threadId of [undefined, ...recalledThreadIds]) {
        const key = latestMessagesQuery.keyOf(selectRoom(getState(), conversationId, threadId));
        const saved = await cache.read(key);
        if (saved)
          cache.write(key, mayHaveMissedSome ? null : { ...saved, rows: saved.rows.map(erase) });
      }
      followed[conversationId] = recalledIds.at(-1);
    }
    await forgetMedia(
      ...behind.flatMap(({ recalledIds, recalledPhotoIds = [] }) => [
        ...recalledIds,
        ...recalledPhotoIds,
      ]),
    );
    cache.write(CACHE_KEY, followed);
  };
